import { range, round } from 'es-toolkit';
import { createAltitudeInterpolator, type ElevationSample } from './elevation';
import { createInterpolator } from './interpolation';
import { DISTANCE_TOLERANCE_M, type DistanceSample } from './track';

/** A shorter remainder has no meaningful pace. */
const MIN_PARTIAL_SPLIT_M = 10;

export interface Split {
  distanceM: number;
  /** Moving seconds per whole split distance, also for a partial split. */
  paceS: number;
  /** Null for a run without altitudes. */
  elevDeltaM: number | null;
}

export interface SplitTable {
  splits: Split[];
  /** What follows the last whole split. */
  partialSplit: Split | null;
}

export function countSplits(distanceM: number, splitDistanceM: number): number {
  return Math.floor((distanceM + DISTANCE_TOLERANCE_M) / splitDistanceM);
}

export function computeSplits(
  samples: DistanceSample[],
  splitDistanceM: number,
  elevations: ElevationSample[] = [],
): SplitTable {
  const totalM = samples.at(-1)?.distanceM ?? 0;
  const getMovingS = createInterpolator(
    samples.map(({ distanceM }) => distanceM),
    samples.map(({ movingS }) => movingS),
  );
  const getAltitudeM = createAltitudeInterpolator(elevations);

  function measureSplit(startM: number, endM: number): Split {
    // The first split includes the wait for the first fix, so that the splits add up to the run.
    const startS = startM === 0 ? 0 : getMovingS(startM);
    const startAltM = elevations.length > 0 ? getAltitudeM(startM) : null;
    return {
      distanceM: round(endM - startM, 1),
      paceS: round(((getMovingS(endM) - startS) * splitDistanceM) / (endM - startM), 1),
      elevDeltaM: startAltM === null ? null : round(getAltitudeM(endM) - startAltM, 1),
    };
  }

  const splits = range(countSplits(totalM, splitDistanceM)).map((index) =>
    measureSplit(index * splitDistanceM, (index + 1) * splitDistanceM),
  );
  const splitsEndM = splits.length * splitDistanceM;
  const hasPartialSplit = totalM - splitsEndM >= MIN_PARTIAL_SPLIT_M;
  return { splits, partialSplit: hasPartialSplit ? measureSplit(splitsEndM, totalM) : null };
}
