import { clamp, medianBy } from 'es-toolkit';
import {
  getDistanceM,
  getImpliedSpeedMps,
  getIntervalS,
  projectPosition,
  unprojectPoint,
} from './geometry';
import type { Position, TrackPoint } from './track';

export const STOP_SPEED_MPS = 0.5;
export const STOP_WINDOW_S = 10;
/** Above `STOP_SPEED_MPS`, so that noise in the reported speed does not end a stop. */
const RESUME_SPEED_MPS = 1;
const RESUME_FIX_COUNT = 3;
const MIN_DRIFT_RADIUS_M = 15;
const MAX_DRIFT_RADIUS_M = 60;
/** Accuracy is about one standard deviation, and minutes of standing reach beyond three. */
const DRIFT_RADIUS_ACCURACY_FACTOR = 4;

/** Returns how far the fixes of a standing runner can drift at the accuracy of `fix`. */
export function getDriftRadiusM(fix: TrackPoint): number {
  return clamp(
    DRIFT_RADIUS_ACCURACY_FACTOR * (fix.accM ?? 0),
    MIN_DRIFT_RADIUS_M,
    MAX_DRIFT_RADIUS_M,
  );
}

/** Decides from the last `STOP_WINDOW_S` seconds of fixes whether the runner stands still. */
export class StopDetector {
  /** The average position of the current stop, or null while the runner moves. */
  stopCenter: Position | null = null;
  private stopFixCount = 0;
  private readonly window: TrackPoint[] = [];

  addFix(fix: TrackPoint): void {
    const { window } = this;
    window.push(fix);
    while (window[1] && getIntervalS(window[1], fix) >= STOP_WINDOW_S) window.shift();

    if (!this.stopCenter) {
      if (this.isStandingStill(fix)) this.beginStop(fix);
    } else if (this.hasLeftStop(this.stopCenter, fix)) {
      this.stopCenter = null;
    } else {
      this.extendStop(this.stopCenter, fix);
    }
  }

  /** Returns the speed over the last few fixes up to `fix`, the latest one. */
  getDepartureSpeedMps(fix: TrackPoint): number {
    const [earlierFix = fix] = this.window.slice(-RESUME_FIX_COUNT - 1);
    return Math.max(STOP_SPEED_MPS, getImpliedSpeedMps(earlierFix, fix));
  }

  private isStandingStill(fix: TrackPoint): boolean {
    const oldestFix = this.window[0] ?? fix;
    // A turnaround also ends where it began, but the fix halfway through it lies elsewhere.
    const middleFix = this.window[Math.floor(this.window.length / 2)] ?? fix;
    const windowS = getIntervalS(oldestFix, fix);
    return (
      windowS >= STOP_WINDOW_S &&
      getDistanceM(oldestFix, fix) < STOP_SPEED_MPS * windowS &&
      getDistanceM(middleFix, fix) < STOP_SPEED_MPS * windowS &&
      medianBy(this.window, ({ speedMps }) => speedMps ?? 0) < STOP_SPEED_MPS
    );
  }

  private hasLeftStop(center: Position, fix: TrackPoint): boolean {
    return (
      getDistanceM(center, fix) > getDriftRadiusM(fix) ||
      this.window
        .slice(-RESUME_FIX_COUNT)
        .every(({ speedMps }) => (speedMps ?? 0) >= RESUME_SPEED_MPS)
    );
  }

  private beginStop(fix: TrackPoint): void {
    const offsets = this.window.map((windowFix) => projectPosition(fix, windowFix));
    this.stopFixCount = offsets.length;
    this.stopCenter = unprojectPoint(fix, {
      x: medianBy(offsets, ({ x }) => x),
      y: medianBy(offsets, ({ y }) => y),
    });
  }

  private extendStop(center: Position, fix: TrackPoint): void {
    const { x, y } = projectPosition(center, fix);
    this.stopFixCount += 1;
    this.stopCenter = unprojectPoint(center, {
      x: x / this.stopFixCount,
      y: y / this.stopFixCount,
    });
  }
}
