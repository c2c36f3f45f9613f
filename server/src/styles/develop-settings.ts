import { clamp } from 'es-toolkit';
import { PresetError } from './preset-error.js';

/** Lightroom's develop settings by key, as text. A tone curve is its coordinates joined by commas. */
export type DevelopSettings = Map<string, string>;

/** Returns the first of `keys` that is set, within ±`limit`, or undefined if none is. */
export function readNumber(
  settings: DevelopSettings,
  keys: string[],
  limit: number,
): number | undefined {
  const key = keys.find((candidate) => settings.has(candidate));
  if (!key) return undefined;
  const value = Number(settings.get(key));
  if (Number.isNaN(value)) throw new PresetError('preset_malformed', `${key} is not a number`);
  return clamp(value, -limit, limit);
}

/** Returns a slider that runs from -100 to 100 as -1 to 1. */
export function readSlider(settings: DevelopSettings, ...keys: string[]): number {
  return (readNumber(settings, keys, 100) ?? 0) / 100;
}
