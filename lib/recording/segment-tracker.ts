import { FixFilter } from './fix-filter';
import { getDistanceM, getIntervalS } from './geometry';
import { getDriftRadiusM, STOP_SPEED_MPS, STOP_WINDOW_S, StopDetector } from './stop-detector';
import type { DistanceSample, Position, RouteSample, TrackPoint } from './track';

/** A step within the accuracy of its fix, up to this length, is mostly noise and waits for the next. */
const MAX_NOISE_STEP_M = 5;

function createSample(fix: TrackPoint, distanceM: number, movingS: number): RouteSample {
  return { t: fix.t, lat: fix.lat, lng: fix.lng, altM: fix.altM, distanceM, movingS };
}

function advanceSample(previous: RouteSample, fix: TrackPoint, stepM: number): RouteSample {
  const movingS = previous.movingS + getIntervalS(previous, fix);
  return createSample(fix, previous.distanceM + stepM, movingS);
}

/** Turns the fixes between two manual pauses into samples whose totals start at zero. */
export class SegmentTracker {
  endMs = Infinity;

  private latestFix: TrackPoint | undefined;
  readonly samples: RouteSample[] = [];
  private readonly filter = new FixFilter((fix, limit) => this.addFilteredFix(fix, limit));
  private readonly stopDetector = new StopDetector();

  constructor(
    readonly startMs: number,
    private readonly isAutopauseEnabled: boolean,
  ) {}

  addFix(fix: TrackPoint): void {
    this.filter.addFix(fix);
  }

  isAutopaused(): boolean {
    return this.stopDetector.stopCenter !== null;
  }

  /** Returns the totals at the latest fix, which can be less than a step past the last sample. */
  getLatestSample(): RouteSample | undefined {
    const lastSample = this.samples.at(-1);
    if (!lastSample || !this.latestFix || this.isAutopaused()) return lastSample;
    return advanceSample(lastSample, this.latestFix, getDistanceM(lastSample, this.latestFix));
  }

  /** Returns the totals at `nowMs`. The clock also runs while no fix arrives. */
  getTotals(nowMs: number): DistanceSample {
    const sample = this.getLatestSample() ?? { t: this.startMs, distanceM: 0, movingS: 0 };
    const t = Math.max(sample.t, Math.min(nowMs, this.endMs));
    const addedS = this.isAutopaused() ? 0 : getIntervalS(sample, { t });
    return { t, distanceM: sample.distanceM, movingS: sample.movingS + addedS };
  }

  /** Returns the mean speed over the last `windowS` seconds of moving time, or 0 if unknown. */
  getRecentSpeedMps(windowS: number): number {
    const last = this.samples.at(-1);
    if (!last) return 0;
    const first =
      this.samples.findLast(({ movingS }) => last.movingS - movingS >= windowS) ?? this.samples[0];
    if (!first || first.movingS === last.movingS) return 0;
    return (last.distanceM - first.distanceM) / (last.movingS - first.movingS);
  }

  private addFilteredFix(fix: TrackPoint, speedLimitMps?: number): void {
    const lastSample = this.samples.at(-1);
    const wasAutopaused = this.isAutopaused();
    this.latestFix = fix;
    if (this.isAutopauseEnabled) this.stopDetector.addFix(fix);
    const { stopCenter } = this.stopDetector;

    if (!lastSample) {
      this.samples.push(createSample(fix, 0, (fix.t - this.startMs) / 1000));
    } else if (stopCenter) {
      if (!wasAutopaused) this.backdateArrival(stopCenter, fix);
    } else if (wasAutopaused) {
      // A position jump during a stop moves the route, but the runner has covered no ground.
      if (speedLimitMps === undefined) this.backdateDeparture(lastSample, fix);
      else this.samples.push(createSample(fix, lastSample.distanceM, lastSample.movingS));
    } else {
      this.addStep(lastSample, fix, speedLimitMps);
    }
  }

  private addStep(lastSample: RouteSample, fix: TrackPoint, speedLimitMps?: number): void {
    const stepM = getDistanceM(lastSample, fix);
    if (speedLimitMps !== undefined) {
      const maxStepM = speedLimitMps * getIntervalS(lastSample, fix);
      this.samples.push(advanceSample(lastSample, fix, Math.min(stepM, maxStepM)));
    } else if (stepM > Math.min(fix.accM ?? 0, MAX_NOISE_STEP_M)) {
      this.samples.push(advanceSample(lastSample, fix, stepM));
    }
  }

  /**
   * Returns the index of the last sample that still closes in on `center`, or -1 if the runner has
   * not left its drift radius in this segment.
   */
  private findApproachIndex(center: Position, radiusM: number): number {
    const entryIndex = this.samples.findLastIndex(
      (sample) => getDistanceM(sample, center) > radiusM,
    );
    if (entryIndex < 0) return entryIndex;
    const stepCount = this.samples.slice(entryIndex).findIndex((sample, index, samples) => {
      const next = samples[index + 1] ?? sample;
      const approachM = getDistanceM(sample, center) - getDistanceM(next, center);
      return approachM <= STOP_SPEED_MPS * getIntervalS(sample, next);
    });
    return entryIndex + stepCount;
  }

  /**
   * A stop is detected late, after drift has been counted. This replaces the drift with one last
   * step to `center` at the speed that the runner had before.
   */
  private backdateArrival(center: Position, fix: TrackPoint): void {
    const index = this.findApproachIndex(center, getDriftRadiusM(fix));
    const lastSample = this.samples[index];
    this.samples.length = Math.max(index + 1, 1);
    if (!lastSample) return;

    const speedMps = Math.max(STOP_SPEED_MPS, this.getRecentSpeedMps(STOP_WINDOW_S));
    const maxStepM = speedMps * getIntervalS(lastSample, fix);
    const stepM = Math.min(getDistanceM(lastSample, center), maxStepM);
    const t = lastSample.t + (stepM / speedMps) * 1000;
    this.samples.push(advanceSample(lastSample, { ...fix, ...center, t }, stepM));
  }

  /** A departure is detected late too, so the clock restarts when the runner must have left. */
  private backdateDeparture(stop: RouteSample, fix: TrackPoint): void {
    const stepM = getDistanceM(stop, fix);
    const travelMs = (stepM / this.stopDetector.getDepartureSpeedMps(fix)) * 1000;
    const departure = { ...stop, t: Math.max(stop.t, fix.t - travelMs) };
    this.samples.push(departure, advanceSample(departure, fix, stepM));
  }
}
