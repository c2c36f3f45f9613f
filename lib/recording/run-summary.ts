import { flatten, round } from 'es-toolkit';
import { findBestEfforts, type BestEfforts } from './best-efforts';
import { buildElevationProfile, computeElevation } from './elevation';
import { RunTracker } from './run-tracker';
import { computeSplits, type SplitTable } from './splits';
import type { RouteSample, Track } from './track';

interface RunMetrics {
  distanceM: number;
  /** Moving time: without manual pauses and autopauses. */
  durationS: number;
  elapsedS: number;
  elevGainM: number;
  /** Elapsed seconds, for each record distance that the run covers. */
  bestEffortsS: BestEfforts;
  /** Altitudes at equal distances from start to finish. */
  elevationProfileM: number[];
}

interface TrackAnalysis {
  metrics: RunMetrics;
  route: RouteSample[][];
  computeSplitTable(splitDistanceM: number): SplitTable;
}

export function analyzeTrack(
  {
    points,
    pauses,
    startedAtMs = points.reduce((minMs, { t }) => Math.min(minMs, t), points[0]?.t ?? 0),
    finishedAtMs = points.reduce((maxMs, { t }) => Math.max(maxMs, t), startedAtMs),
  }: Track,
  isAutopauseEnabled: boolean,
): TrackAnalysis {
  const tracker = new RunTracker(startedAtMs, pauses, isAutopauseEnabled);
  tracker.endSegment(finishedAtMs);
  tracker.addFixes(points);

  const { distanceM, durationS } = tracker.getProgress(finishedAtMs);
  const segments = tracker.getSamples();
  const samples = flatten(segments);
  const { ascentM, elevations } = computeElevation(segments);
  return {
    metrics: {
      distanceM: round(distanceM, 1),
      durationS: round(durationS, 1),
      elapsedS: round((finishedAtMs - startedAtMs) / 1000, 1),
      elevGainM: round(ascentM, 1),
      bestEffortsS: findBestEfforts(samples),
      elevationProfileM: buildElevationProfile(elevations, distanceM),
    },
    route: segments,
    computeSplitTable: (splitDistanceM) => computeSplits(samples, splitDistanceM, elevations),
  };
}

export function computeRunSummary(
  track: Track,
  { isAutopauseEnabled = true, splitDistanceM = 1000 } = {},
): RunMetrics & SplitTable & Pick<TrackAnalysis, 'route'> {
  const { metrics, route, computeSplitTable } = analyzeTrack(track, isAutopauseEnabled);
  return { ...metrics, ...computeSplitTable(splitDistanceM), route };
}
