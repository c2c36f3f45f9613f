import { median } from 'es-toolkit';
import { getImpliedSpeedMps, getIntervalS } from './geometry';
import type { TrackPoint } from './track';

const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 12;
/** This many consecutive rejected fixes that agree with each other outvote the last accepted one. */
const REANCHOR_FIX_COUNT = 5;
const RECENT_SPEED_COUNT = 15;
/** A first fix that no other follows within this time is a cached position, not a GPS lock. */
const FIRST_FIX_TIMEOUT_S = 30;
/** More consecutive rejected fixes than this are a ride in a vehicle, not a GPS error. */
const MAX_BRIDGED_REJECTION_COUNT = 45;

/**
 * `speedLimitMps` is set on the first fix after a position jump. Part of the step to that fix is
 * GPS error, so it counts at no more than the runner's recent speed.
 */
type FixListener = (fix: TrackPoint, speedLimitMps?: number) => void;

export function isAccurateFix({ accM }: TrackPoint): boolean {
  return (accM ?? 0) <= MAX_ACCURACY_M;
}

/** Drops repeated, inaccurate and impossibly fast fixes, and passes the rest to `listener`. */
export class FixFilter {
  private latestTimeMs = -Infinity;
  private acceptedFix: TrackPoint | undefined;
  private acceptedFixCount = 0;
  private rejectionCount = 0;
  /** The latest rejected fixes that agree with each other. */
  private rejectedFixes: TrackPoint[] = [];
  private readonly recentSpeedsMps: number[] = [];

  constructor(private readonly listener: FixListener) {}

  addFix(fix: TrackPoint): void {
    if (fix.t <= this.latestTimeMs || !isAccurateFix(fix)) return;
    this.latestTimeMs = fix.t;
    if (!this.acceptedFix) return this.acceptFix(fix);

    const speedMps = getImpliedSpeedMps(this.acceptedFix, fix);
    if (speedMps > MAX_SPEED_MPS) return this.rejectFix(fix);
    const followsCachedFix =
      this.acceptedFixCount === 1 && getIntervalS(this.acceptedFix, fix) > FIRST_FIX_TIMEOUT_S;
    if (followsCachedFix || this.rejectedFixes.length > 0) {
      return this.acceptFix(fix, this.getSpeedLimitMps());
    }

    this.recentSpeedsMps.push(speedMps);
    if (this.recentSpeedsMps.length > RECENT_SPEED_COUNT) this.recentSpeedsMps.shift();
    this.acceptFix(fix);
  }

  private acceptFix(fix: TrackPoint, speedLimitMps?: number): void {
    this.acceptedFix = fix;
    this.acceptedFixCount += 1;
    this.rejectionCount = 0;
    this.rejectedFixes = [];
    this.listener(fix, speedLimitMps);
  }

  private rejectFix(fix: TrackPoint): void {
    this.rejectionCount += 1;
    const previousFix = this.rejectedFixes.at(-1);
    if (previousFix && getImpliedSpeedMps(previousFix, fix) > MAX_SPEED_MPS)
      this.rejectedFixes = [];
    this.rejectedFixes.push(fix);

    const [firstFix, ...laterFixes] = this.rejectedFixes;
    if (!firstFix || this.rejectedFixes.length < REANCHOR_FIX_COUNT) return;
    this.acceptFix(firstFix, this.getSpeedLimitMps());
    for (const laterFix of laterFixes) this.acceptFix(laterFix);
  }

  private getSpeedLimitMps(): number {
    const wasRunning =
      this.recentSpeedsMps.length > 0 && this.rejectionCount <= MAX_BRIDGED_REJECTION_COUNT;
    return wasRunning ? median(this.recentSpeedsMps) : 0;
  }
}
