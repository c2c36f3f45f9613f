import type { Schemas } from '@/lib/api/types';

export type Units = Schemas['Units'];

/** The length of one unit of distance, which is also the length of a split. */
export const UNIT_DISTANCES_M: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** Converts seconds per kilometre to seconds per unit of `units`. */
export function convertPaceS(paceSPerKm: number, units: Units): number {
  return (paceSPerKm * UNIT_DISTANCES_M[units]) / UNIT_DISTANCES_M.km;
}

export const UNIT_NAMES: Record<Units, string> = { km: 'kilometre', mi: 'mile' };

export const ELEVATION_UNITS: Record<Units, { symbol: string; lengthM: number }> = {
  km: { symbol: 'm', lengthM: 1 },
  mi: { symbol: 'ft', lengthM: 0.3048 },
};
