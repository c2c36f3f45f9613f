import { range, sumBy } from 'es-toolkit';
import { SegmentTracker } from './segment-tracker';
import type { Pause, Route, RouteSample, TrackPoint } from './track';

const CURRENT_SPEED_WINDOW_S = 15;

export interface RunProgress {
  distanceM: number;
  /** Moving time: without manual pauses and autopauses. */
  durationS: number;
  /** Time without manual pauses. */
  activeS: number;
  /** Zero while unknown or standing. */
  currentSpeedMps: number;
  isAutopaused: boolean;
}

/** Accumulates a run one fix at a time, for the live screen and for the summary alike. */
export class RunTracker {
  private currentSegment: SegmentTracker;
  private readonly segments: SegmentTracker[];

  constructor(
    startedAtMs: number,
    pauses: Pause[],
    private readonly isAutopauseEnabled: boolean,
  ) {
    this.currentSegment = new SegmentTracker(startedAtMs, isAutopauseEnabled);
    this.segments = [this.currentSegment];
    for (const [startMs, endMs] of pauses) {
      this.endSegment(startMs);
      this.startSegment(endMs);
    }
  }

  endSegment(endMs: number): void {
    this.currentSegment.endMs = Math.max(endMs, this.currentSegment.startMs);
  }

  startSegment(startMs: number): void {
    this.currentSegment = new SegmentTracker(startMs, this.isAutopauseEnabled);
    this.segments.push(this.currentSegment);
  }

  /** Assigns each fix by its timestamp, so one that is delivered after a pause began still counts. */
  addFixes(fixes: TrackPoint[]): void {
    for (const fix of [...fixes].sort((first, second) => first.t - second.t)) {
      const segment = this.segments.findLast(({ startMs }) => startMs <= fix.t);
      if (segment && fix.t <= segment.endMs) segment.addFix(fix);
    }
  }

  getProgress(nowMs: number): RunProgress {
    const totals = this.segments.map((segment) => segment.getTotals(nowMs));
    const activeMs = sumBy(this.segments, ({ startMs, endMs }) =>
      Math.max(0, Math.min(nowMs, endMs) - startMs),
    );
    const isAutopaused = this.currentSegment.isAutopaused();
    return {
      distanceM: sumBy(totals, ({ distanceM }) => distanceM),
      durationS: sumBy(totals, ({ movingS }) => movingS),
      activeS: activeMs / 1000,
      currentSpeedMps: isAutopaused
        ? 0
        : this.currentSegment.getRecentSpeedMps(CURRENT_SPEED_WINDOW_S),
      isAutopaused,
    };
  }

  /** Returns the samples of each segment with a fix, with totals from the start of the run. */
  getSamples(): RouteSample[][] {
    const sampleLists: RouteSample[][] = [];
    let offsetM = 0;
    let offsetS = 0;
    for (const segment of this.segments) {
      const latestSample = segment.getLatestSample();
      if (latestSample) {
        sampleLists.push(
          [...segment.samples, latestSample].map(({ t, lat, lng, altM, distanceM, movingS }) => ({
            t,
            lat,
            lng,
            altM,
            distanceM: distanceM + offsetM,
            movingS: movingS + offsetS,
          })),
        );
      }
      const totals = segment.getTotals(segment.endMs);
      offsetM += totals.distanceM;
      offsetS += totals.movingS;
    }
    return sampleLists;
  }

  /** Returns the route thinned to about `pointCount` positions, at a cost independent of its length. */
  getRouteOutline(pointCount: number): Route {
    const sampleLists = this.segments.map(({ samples }) => samples).filter(({ length }) => length);
    const stride = Math.ceil(sumBy(sampleLists, ({ length }) => length) / pointCount);
    return sampleLists.map((samples) => {
      const lastIndex = samples.length - 1;
      return [...range(0, lastIndex, stride), lastIndex].flatMap((index) => samples[index] ?? []);
    });
  }
}
