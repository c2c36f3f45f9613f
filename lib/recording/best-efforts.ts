import { round } from 'es-toolkit';
import { createInterpolator } from './interpolation';
import { DISTANCE_TOLERANCE_M, type DistanceSample } from './track';

export const RECORD_DISTANCES = ['1k', '5k', '10k', '21k', '42k'] as const;

export type RecordDistance = (typeof RECORD_DISTANCES)[number];
export type BestEfforts = Partial<Record<RecordDistance, number>>;

export const RECORD_DISTANCES_M: Record<RecordDistance, number> = {
  '1k': 1000,
  '5k': 5000,
  '10k': 10_000,
  '21k': 21_097.5,
  '42k': 42_195,
};

/** Returns the shortest elapsed time over any `distanceM` of `samples`, or null if they are shorter. */
function findBestEffortS(samples: DistanceSample[], distanceM: number): number | null {
  const windowM = distanceM - DISTANCE_TOLERANCE_M;
  const totalM = samples.at(-1)?.distanceM ?? 0;
  if (totalM < windowM) return null;

  // Time is piecewise linear in distance, so the fastest window starts or ends at a sample.
  const getStartMs = createInterpolator(samples, ({ t }) => t);
  const getEndMs = createInterpolator(samples, ({ t }) => t);
  let bestMs = Infinity;
  for (const { t, distanceM: sampleM } of samples) {
    if (sampleM >= windowM) bestMs = Math.min(bestMs, t - getStartMs(sampleM - windowM));
    if (sampleM + windowM <= totalM) bestMs = Math.min(bestMs, getEndMs(sampleM + windowM) - t);
  }
  return (bestMs / 1000) * (distanceM / windowM);
}

export function findBestEfforts(samples: DistanceSample[]): BestEfforts {
  const bestEfforts: BestEfforts = {};
  for (const distance of RECORD_DISTANCES) {
    const timeS = findBestEffortS(samples, RECORD_DISTANCES_M[distance]);
    if (timeS !== null) bestEfforts[distance] = round(timeS, 1);
  }
  return bestEfforts;
}
