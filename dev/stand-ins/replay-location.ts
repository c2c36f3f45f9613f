import { clamp } from 'es-toolkit';
import { isLiveState, type RecorderState } from '@/lib/recording/recorder-state';
import type { Track, TrackPoint } from '@/lib/recording/track';
import type { AppRuntime } from '@/lib/runtime';
import type { FixBatch, LocationAccess, LocationService } from '@/lib/services/location';
import { getDevControls } from '../controls';
import { generateTrack, type TrackPlan } from '../sample-runs/generate-track';
import { advanceClock, browserClock } from './browser-clock';

export const REPLAY_PLANS: Record<string, TrackPlan> = {
  '5.2 km at 5:00/km': { seed: 'steady', distanceM: 5200, paceS: 300, isSteady: true },
  '5.2 km at 4:48/km': { seed: 'faster', distanceM: 5200, paceS: 288, isSteady: true },
  'Hilly 10.4 km': { seed: 'hilly', distanceM: 10_400, paceS: 280 },
};

const TICK_INTERVAL_MS = 250;
const FAST_REPLAY_RATE = 100;
/** A fast replay runs this far past the end of its track, where the runner stands until autopause. */
const FINAL_STANDSTILL_MS = 15_000;

/** Returns the fixes of `source`, a key of `REPLAY_PLANS` or a file's URI, with `t` counted from 0. */
async function loadTrack(source: string): Promise<TrackPoint[]> {
  const plan = REPLAY_PLANS[source];
  if (plan) return generateTrack(plan);
  const { points } = (await (await fetch(source)).json()) as Track;
  return points.map((point) => ({ ...point, t: point.t - (points[0]?.t ?? 0) }));
}

/** Returns the fixes in (`fromMs`, `toMs`]. After the end of `track`, its last position repeats. */
function sliceTrack(track: TrackPoint[], fromMs: number, toMs: number): TrackPoint[] {
  const fixes = track.filter(({ t }) => t > fromMs && t <= toMs);
  const lastFix = track.at(-1);
  if (!lastFix) return [];
  const firstSecond = Math.floor(Math.max(fromMs, lastFix.t) / 1000) + 1;
  for (let t = firstSecond * 1000; t <= toMs; t += 1000) fixes.push({ ...lastFix, t, speedMps: 0 });
  return fixes;
}

/** A simulated runner, who follows a track whenever the recorder's clock is running. */
export class ReplayLocation implements LocationService {
  private handleBatch?: (batch: FixBatch) => Promise<void>;
  private timer?: ReturnType<typeof setInterval>;
  private track: TrackPoint[] = [];
  /** The track time up to which fixes have been delivered. */
  private replayedMs = 0;
  private lastTickAtMs = 0;

  constructor(private readonly getRuntime: () => AppRuntime) {}

  async getAccess(): Promise<LocationAccess> {
    return getDevControls().locationAccess;
  }

  requestAccess(): Promise<LocationAccess> {
    return this.getAccess();
  }

  defineTask(handleBatch: (batch: FixBatch) => Promise<void>): void {
    this.handleBatch = handleBatch;
  }

  async startUpdates(): Promise<void> {
    this.track = await loadTrack(getDevControls().replaySource);
    const state = await this.getRecorderState();
    // After a reload, the runner goes on from where the recording was interrupted.
    this.replayedMs = isLiveState(state)
      ? 1000 * state.tracker.getProgress(browserClock.getTimeMs()).activeS
      : -1;
    this.lastTickAtMs = Date.now();
    this.timer = setInterval(() => void this.deliverFixes(), TICK_INTERVAL_MS);
  }

  async stopUpdates(): Promise<void> {
    clearInterval(this.timer);
  }

  private async getRecorderState(): Promise<RecorderState> {
    const { session, getAccount } = this.getRuntime();
    const userId = session.getCredentials()?.user.id;
    return userId ? (await getAccount(userId)).recorder.store.getState() : { status: 'idle' };
  }

  private async deliverFixes(): Promise<void> {
    const tickMs = Date.now() - this.lastTickAtMs;
    this.lastTickAtMs += tickMs;
    const state = await this.getRecorderState();
    if (state.status !== 'recording' || browserClock.getTimeMs() < state.recording.startedAtMs)
      return;

    const { isReplayFast, fastReplayLimitS, isGpsLost, locationAccess } = getDevControls();
    if (isReplayFast) {
      const trackEndMs = (this.track.at(-1)?.t ?? 0) + FINAL_STANDSTILL_MS;
      const remainingMs =
        Math.min(trackEndMs, 1000 * (fastReplayLimitS ?? Infinity)) - this.replayedMs;
      advanceClock(clamp(remainingMs, 0, tickMs * (FAST_REPLAY_RATE - 1)));
    }

    const nowMs = browserClock.getTimeMs();
    const activeMs = Math.round(1000 * state.tracker.getProgress(nowMs).activeS);
    const fixes = sliceTrack(this.track, this.replayedMs, activeMs).map((fix) => ({
      ...fix,
      t: fix.t + nowMs - activeMs,
    }));
    this.replayedMs = activeMs;
    if (fixes.length > 0 && !isGpsLost && locationAccess === 'granted')
      await this.handleBatch?.({ fixes, isAppInBackground: false });
  }
}
