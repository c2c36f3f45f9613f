/** sRGB components from 0 to 1. */
export type Rgb = [number, number, number];

export type ColorTransform = (color: Rgb) => Rgb;

/** The effects that depend on a pixel's position or neighbours. Amounts are 0 for no effect. */
export interface SpatialEffects {
  /** From -1 to 1. */
  clarity: number;
  /** From 0 to 1.5. */
  sharpening: number;
  sharpeningRadiusPx: number;
  /** From -1 (dark corners) to 1. */
  vignette: number;
  /** From 0 (it starts at the centre) to 1. */
  vignetteMidpoint: number;
}

/** A preset reduced to what rendering needs. */
export interface Style {
  /** An output of `buildLut`, which holds every colour and tone setting. */
  lut: Buffer;
  effects: SpatialEffects;
}

export const NO_EFFECTS: SpatialEffects = {
  clarity: 0,
  sharpening: 0,
  sharpeningRadiusPx: 1,
  vignette: 0,
  vignetteMidpoint: 0.5,
};

export function mapChannels(
  color: Rgb,
  transform: (value: number, channel: 0 | 1 | 2) => number,
): Rgb {
  return [transform(color[0], 0), transform(color[1], 1), transform(color[2], 2)];
}

export function clampUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}
