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

/** Returns the shortest elapsed time over any `distanceM` of a run, or null if it is shorter. */
function findBestEffortS(
  distancesM: number[],
  timesMs: number[],
  distanceM: number,
): number | null {
  const windowM = distanceM - DISTANCE_TOLERANCE_M;
  const totalM = distancesM.at(-1) ?? 0;
  if (totalM < windowM) return null;

  // Time is piecewise linear in distance, so the fastest window starts or ends at a sample.
  const getStartMs = createInterpolator(distancesM, timesMs);
  const getEndMs = createInterpolator(distancesM, timesMs);
  let bestMs = Infinity;
  for (let index = 0; index < distancesM.length; index += 1) {
    const sampleM = distancesM[index]!;
    const sampleMs = timesMs[index]!;
    if (sampleM >= windowM) bestMs = Math.min(bestMs, sampleMs - getStartMs(sampleM - windowM));
    if (sampleM + windowM <= totalM)
      bestMs = Math.min(bestMs, getEndMs(sampleM + windowM) - sampleMs);
  }
  return (bestMs / 1000) * (distanceM / windowM);
}

export function findBestEfforts(samples: DistanceSample[]): BestEfforts {
  const distancesM = samples.map(({ distanceM }) => distanceM);
  const timesMs = samples.map(({ t }) => t);
  const bestEfforts: BestEfforts = {};
  for (const distance of RECORD_DISTANCES) {
    const timeS = findBestEffortS(distancesM, timesMs, RECORD_DISTANCES_M[distance]);
    if (timeS !== null) bestEfforts[distance] = round(timeS, 1);
  }
  return bestEfforts;
}
