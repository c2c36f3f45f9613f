import { mapValues, maxBy, sortBy } from 'es-toolkit';
import type { Recording } from '@/lib/database/schema/runs';
import type { Run } from '@/lib/runs/run-repository';
import { UNIT_DISTANCES_M, type Units } from '@/lib/runs/units';
import { advancePlayback, type WorkoutPlayback } from '@/lib/workouts/playback';
import { isAccurateFix } from './fix-filter';
import { RunTracker, type RunProgress } from './run-tracker';
import { computeSplits, countSplits, type Split } from './splits';
import type { TrackPoint } from './track';

const WEAK_SIGNAL_TIMEOUT_MS = 10_000;

export interface LiveState {
  /** `interrupted` is a recording whose process died. It is paused at its last fix. */
  status: 'recording' | 'paused' | 'interrupted';
  recording: Recording;
  /** Mutable. The recorder publishes a new state after each change to it. */
  tracker: RunTracker;
  completedSplits: Record<Units, Split[]>;
  /** The latest fix that is accurate enough to use. */
  latestFix: TrackPoint | undefined;
}

export type RecorderState = { status: 'idle' } | LiveState | { status: 'finished'; run: Run };

/** What the live screen reports: the recorder's status, refined by the clock and the signal. */
export type LiveStatus =
  LiveState['status'] | 'countdown' | 'waitingForGps' | 'weakSignal' | 'autopaused';

export function isLiveState(state: RecorderState): state is LiveState {
  return state.status !== 'idle' && state.status !== 'finished';
}

/** Adds `fixes` to the tracker of `state`. The splits are recomputed only when one is completed. */
function applyFixes(state: LiveState, fixes: TrackPoint[]): LiveState {
  const { tracker } = state;
  tracker.addFixes(fixes);
  const latestFix = maxBy(fixes.filter(isAccurateFix), ({ t }) => t);
  if (!latestFix) return state;

  const { distanceM } = tracker.getProgress(latestFix.t);
  const completedSplits = mapValues(state.completedSplits, (splits, units) =>
    countSplits(distanceM, UNIT_DISTANCES_M[units]) > splits.length
      ? computeSplits(tracker.getSamples().flat(), UNIT_DISTANCES_M[units]).splits
      : splits,
  );
  return { ...state, latestFix, completedSplits };
}

export type PlaybackTransition = (
  playback: WorkoutPlayback,
  progress: RunProgress,
) => WorkoutPlayback;

/** Returns `state` itself for a free run, and if `getNextPlayback` changes nothing at `timeMs`. */
export function updateWorkout(
  state: LiveState,
  timeMs: number,
  getNextPlayback: PlaybackTransition,
): LiveState {
  const { recording, tracker } = state;
  const workout =
    recording.workout && getNextPlayback(recording.workout, tracker.getProgress(timeMs));
  return workout === recording.workout ? state : { ...state, recording: { ...recording, workout } };
}

/** Takes new fixes one at a time, so that a workout's steps end alike however they are batched. */
export function applyBatch(state: LiveState, fixes: TrackPoint[]): LiveState {
  return sortBy(fixes, ['t']).reduce(
    (currentState, fix) => updateWorkout(applyFixes(currentState, [fix]), fix.t, advancePlayback),
    state,
  );
}

export function createLiveState(
  status: LiveState['status'],
  recording: Recording,
  points: TrackPoint[] = [],
): LiveState {
  const tracker = new RunTracker(
    recording.startedAtMs,
    recording.pauses,
    recording.isAutopauseEnabled,
  );
  if (recording.pausedAtMs !== null) tracker.endSegment(recording.pausedAtMs);
  const completedSplits = { km: [], mi: [] };
  return applyFixes({ status, recording, tracker, completedSplits, latestFix: undefined }, points);
}

export function getLiveStatus(
  { status, recording, tracker, latestFix }: LiveState,
  nowMs: number,
): LiveStatus {
  if (status !== 'recording') return status;
  if (nowMs < recording.startedAtMs) return 'countdown';
  if (!latestFix) return 'waitingForGps';
  if (nowMs - latestFix.t > WEAK_SIGNAL_TIMEOUT_MS) return 'weakSignal';
  return tracker.getProgress(nowMs).isAutopaused ? 'autopaused' : 'recording';
}
