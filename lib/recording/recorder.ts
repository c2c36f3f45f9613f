import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import type { LocalDatabase } from '@/lib/database/database';
import type { Recording } from '@/lib/database/schema/runs';
import { getLocalDateTime } from '@/lib/runs/calendar';
import { saveRun, type RunText } from '@/lib/runs/run-repository';
import type { AppServices } from '@/lib/services/app-services';
import type { FixBatch } from '@/lib/services/location';
import { insertWorkoutStart } from '@/lib/workouts/allowance';
import { advancePlayback, startNextStep } from '@/lib/workouts/playback';
import { buildRun } from './build-run';
import {
  applyBatch,
  createLiveState,
  isLiveState,
  updateWorkout,
  type LiveState,
  type PlaybackTransition,
  type RecorderState,
} from './recorder-state';
import {
  deleteRecording,
  findUnsavedRecording,
  insertTrackPoints,
  listTrackPoints,
  writeRecording,
} from './recording-repository';

const COUNTDOWN_MS = 3000;
/** A background relaunch within this time of the last fix is only a gap in the signal. */
const MAX_BRIDGED_GAP_MS = 30_000;
/** A background relaunch after this time no longer resumes the run unasked. */
const MAX_RESUMED_GAP_MS = 10 * 60_000;

export type RecordingOptions = Pick<
  Recording,
  'id' | 'source' | 'timeZone' | 'isAutopauseEnabled' | 'workout'
>;

/**
 * idle → recording ⇄ paused → finished → idle, with `interrupted` after the process has died.
 * Each transition reaches SQLite before `store`, and one that does not apply to the current state
 * does nothing. No timer is involved: `store` is updated from the location task, so its subscribers
 * also run while the screen is locked.
 */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ status: 'idle' }));
  private readonly mutex = new Mutex();
  private hasStartedUpdates = false;

  constructor(
    private readonly services: Pick<AppServices, 'clock' | 'location'>,
    private readonly database: LocalDatabase,
  ) {}

  /** Loads the recording that an earlier process left unsaved. */
  restoreRecording(): Promise<void> {
    return this.runTransition(async (state) => {
      const recording = await findUnsavedRecording(this.database);
      if (!recording) return state;
      const { id, startedAtMs, pauses, pausedAtMs, finishedAtMs } = recording;
      const points = await listTrackPoints(this.database, id);
      if (finishedAtMs !== null)
        return { status: 'finished', run: buildRun(recording, finishedAtMs, points) };
      if (pausedAtMs !== null) return createLiveState('paused', recording, points);
      const lastActivityMs = Math.max(pauses.at(-1)?.[1] ?? startedAtMs, points.at(-1)?.t ?? 0);
      return createLiveState('interrupted', { ...recording, pausedAtMs: lastActivityMs }, points);
    });
  }

  /** The run starts when the countdown ends, even if the phone has been locked by then. */
  startRecording(options: RecordingOptions): Promise<void> {
    return this.runTransition(async (state, nowMs) => {
      if (state.status !== 'idle') return state;
      await this.startUpdates();
      const startedAtMs = nowMs + COUNTDOWN_MS;
      const recording = {
        ...options,
        ...getLocalDateTime(startedAtMs),
        startedAtMs,
        pauses: [],
        pausedAtMs: null,
        finishedAtMs: null,
      };
      await this.database.transaction(async (transaction) => {
        await writeRecording(transaction, recording);
        if (recording.workout) await insertWorkoutStart(transaction, recording);
      });
      return createLiveState('recording', recording);
    });
  }

  skipCountdown(): Promise<void> {
    return this.runTransition(async (state, nowMs) => {
      if (state.status !== 'recording' || nowMs >= state.recording.startedAtMs) return state;
      const recording = await this.updateRecording(state, { startedAtMs: nowMs });
      return { ...createLiveState('recording', recording), latestFix: state.latestFix };
    });
  }

  /** Location updates go on, because Android cannot restart them from the background. */
  pauseRecording(): Promise<void> {
    return this.runTransition(async (state, nowMs) => {
      if (state.status !== 'recording') return state;
      const recording = await this.updateRecording(state, { pausedAtMs: nowMs });
      state.tracker.endSegment(nowMs);
      return { ...state, status: 'paused', recording };
    });
  }

  resumeRecording(): Promise<void> {
    return this.runTransition(async (state, nowMs) => {
      if (state.status !== 'paused' && state.status !== 'interrupted') return state;
      if (!this.hasStartedUpdates) await this.startUpdates();
      return this.endPause(state, nowMs);
    });
  }

  skipWorkoutStep(): Promise<void> {
    return this.runWorkoutTransition(startNextStep);
  }

  /** Ends a timed step while no fix arrives. With a signal, `handleBatch` does that. */
  advanceWorkout(): Promise<void> {
    return this.runWorkoutTransition(advancePlayback);
  }

  /** A paused run ends where its pause began. */
  finishRecording(): Promise<void> {
    return this.runTransition(async (state, nowMs) => {
      if (!isLiveState(state)) return state;
      const { id, startedAtMs, pausedAtMs } = state.recording;
      const finishedAtMs = Math.max(startedAtMs, pausedAtMs ?? nowMs);
      const recording = await this.updateRecording(state, { finishedAtMs });
      await this.stopUpdates();
      const points = await listTrackPoints(this.database, id);
      return { status: 'finished', run: buildRun(recording, finishedAtMs, points) };
    });
  }

  saveRecording(text: RunText): Promise<void> {
    return this.runTransition(async (state) => {
      if (state.status !== 'finished') return state;
      await saveRun(this.database, { ...state.run, ...text });
      return { status: 'idle' };
    });
  }

  discardRecording(): Promise<void> {
    return this.runTransition(async (state) => {
      if (state.status !== 'finished') return state;
      await deleteRecording(this.database, state.run.id);
      return { status: 'idle' };
    });
  }

  /** Stops the updates if no run needs them: the system restores them after the process has died. */
  handleBatch(batch: FixBatch): Promise<void> {
    return this.runTransition(async (currentState) => {
      const state =
        currentState.status === 'interrupted'
          ? await this.resumeAfterRelaunch(currentState, batch)
          : currentState;
      if (state.status !== 'recording' && state.status !== 'paused') {
        await this.stopUpdates();
        return state;
      }
      // Where the runner goes during a pause is no part of the run, and must not reach the server.
      const { id, pausedAtMs } = state.recording;
      const runFixes = batch.fixes.filter(({ t }) => t <= (pausedAtMs ?? Infinity));
      await insertTrackPoints(this.database, id, runFixes);
      return this.commitWorkout(applyBatch(state, batch.fixes), state);
    });
  }

  /** When the system relaunches the app in the runner's pocket, nobody can be asked to resume. */
  private async resumeAfterRelaunch(
    state: LiveState,
    { fixes: [fix], isAppInBackground }: FixBatch,
  ): Promise<LiveState> {
    const { recording } = state;
    if (!fix || !isAppInBackground) return state;
    const gapMs = fix.t - (recording.pausedAtMs ?? fix.t);
    if (gapMs > MAX_RESUMED_GAP_MS) return state;
    if (gapMs > MAX_BRIDGED_GAP_MS) return this.endPause(state, fix.t);
    const points = await listTrackPoints(this.database, recording.id);
    return createLiveState('recording', { ...recording, pausedAtMs: null }, points);
  }

  private async endPause(state: LiveState, timeMs: number): Promise<LiveState> {
    const startMs = state.recording.pausedAtMs ?? timeMs;
    // The phone's clock can have been set back during the pause.
    const endMs = Math.max(startMs, timeMs);
    const recording = await this.updateRecording(state, {
      pauses: [...state.recording.pauses, [startMs, endMs]],
      pausedAtMs: null,
    });
    state.tracker.startSegment(endMs);
    return { ...state, status: 'recording', recording };
  }

  private async commitWorkout(state: LiveState, previousState: LiveState): Promise<LiveState> {
    if (state.recording.workout !== previousState.recording.workout)
      await writeRecording(this.database, state.recording);
    return state;
  }

  private runWorkoutTransition(getNextPlayback: PlaybackTransition): Promise<void> {
    return this.runTransition(async (state, nowMs) =>
      isLiveState(state)
        ? this.commitWorkout(updateWorkout(state, nowMs, getNextPlayback), state)
        : state,
    );
  }

  private async updateRecording(state: LiveState, changes: Partial<Recording>): Promise<Recording> {
    const recording = { ...state.recording, ...changes };
    await writeRecording(this.database, recording);
    return recording;
  }

  private async startUpdates(): Promise<void> {
    await this.services.location.startUpdates();
    this.hasStartedUpdates = true;
  }

  private async stopUpdates(): Promise<void> {
    await this.services.location.stopUpdates();
    this.hasStartedUpdates = false;
  }

  /** Transitions run one at a time. `nowMs` is the time of the call, not of its turn. */
  private runTransition(
    getNextState: (state: RecorderState, nowMs: number) => Promise<RecorderState>,
  ): Promise<void> {
    const nowMs = this.services.clock.getTimeMs();
    return this.mutex.runExclusive(async () => {
      this.store.setState(await getNextState(this.store.getState(), nowMs), true);
    });
  }
}
