import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';
import { waitForDelay } from '@/lib/background/timers';
import type { LocalDatabase } from '@/lib/database/database';
import { tetherSessions, type TetherSetup } from '@/lib/database/schema/tether';
import type { AppServices } from '@/lib/services/app-services';
import type { UploadQueue } from '@/lib/uploads/upload-queue';
import { closeBaselines, openBaseline } from './baseline';
import {
  getCameraProblem,
  joinCameraNetwork,
  runWithCamera,
  type CameraConnection,
} from './connection';
import { FrameCopier } from './frame-copier';
import {
  createCameraState,
  type CameraProblem,
  type CameraState,
  type ExistingGroup,
  type TetherState,
} from './tether-state';

interface TetherDependencies {
  services: Pick<AppServices, 'background' | 'cameraLink' | 'files'>;
  database: LocalDatabase;
  uploadQueue: UploadQueue;
  userId: string;
  /** Returns the Style preset for a frame that is copied now. */
  getPresetId(): string | null;
}

const RECONNECT_DELAY_MS = 1000;
/** A refusal takes the user a while to resolve, and its instruction must stay readable. */
const REFUSAL_RECONNECT_DELAY_MS = 5000;
/** At least an hour. A forgotten session would otherwise drain the battery and hold the queue. */
const MAX_FAILED_ATTEMPT_COUNT = 3600;
const RESUME_WINDOW_MS = 24 * 60 * 60 * 1000;
/** Another attempt would repeat a question that the user has declined. */
const BLOCKING_PROBLEMS: CameraProblem[] = ['permissionDenied', 'pairingRejected'];

/** Keeps a camera connected to one event, from `startSession` until `endSession`. */
export class TetherSession {
  readonly store = createStore<TetherState>(() => ({
    status: 'idle',
    setup: null,
    problem: null,
    camera: null,
  }));

  /** A new session waits until the previous one has released the camera. */
  private readonly cameraMutex = new Mutex();
  private controller = new AbortController();
  private copier: FrameCopier | null = null;
  private shouldPauseOnFailure = false;
  private failedAttemptCount = 0;

  constructor(private readonly dependencies: TetherDependencies) {}

  /** Loads the last set-up, and resumes its session if the user had not ended it. */
  async restoreSession(): Promise<void> {
    const row = await this.dependencies.database.select().from(tetherSessions).get();
    if (!row) return;
    const { resumeUntilMs, ...setup } = row;
    this.store.setState({ setup });
    if (Date.now() < resumeUntilMs) this.connectCamera();
  }

  async startSession(setup: TetherSetup): Promise<void> {
    // The previous session must have left its network before this one joins.
    if (setup.ssid) await this.cameraMutex.waitForUnlock();
    await joinCameraNetwork(this.dependencies.services, setup);
    await this.dependencies.database.transaction(async (transaction) => {
      await closeBaselines(transaction);
      await transaction.delete(tetherSessions);
      await transaction
        .insert(tetherSessions)
        .values({ ...setup, resumeUntilMs: Date.now() + RESUME_WINDOW_MS });
    });
    this.store.setState({ setup });
    this.connectCamera();
  }

  /** Starts to look for the session's camera, also after `blocked`. */
  connectCamera(): void {
    const { setup } = this.store.getState();
    if (!setup) return;
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.failedAttemptCount = 0;
    this.store.setState({ status: 'searching', problem: null });
    void this.cameraMutex.runExclusive(() => this.maintainConnection(setup, signal));
  }

  /** Releases the camera and leaves the session to `restoreSession`. Copied frames upload. */
  disconnectCamera(): void {
    this.controller.abort();
    this.shouldPauseOnFailure = false;
    this.store.setState({ status: 'idle', problem: null, camera: null });
    this.dependencies.uploadQueue.setPausedEvent(null);
    void this.cameraMutex.runExclusive(() => this.dependencies.services.cameraLink.leaveNetwork());
  }

  async endSession(): Promise<void> {
    this.disconnectCamera();
    await this.dependencies.database.update(tetherSessions).set({ resumeUntilMs: 0 });
  }

  /** Uploads the JPEGs that were on the connected camera's card before the session. */
  async includeExistingFrames(group: ExistingGroup): Promise<void> {
    await this.copier?.includeExistingFrames(group);
  }

  private async maintainConnection(setup: TetherSetup, signal: AbortSignal): Promise<void> {
    const { services, userId } = this.dependencies;
    const onPairing = (): void => {
      if (!signal.aborted) this.store.setState({ status: 'pairing', problem: null });
    };
    while (!signal.aborted) {
      try {
        await runWithCamera(
          services,
          { setup, initiatorId: userId, signal, onPairing },
          (connection) => this.copyFrames(setup, connection, signal),
        );
      } catch (error) {
        if (signal.aborted) return;
        if (++this.failedAttemptCount > MAX_FAILED_ATTEMPT_COUNT) return this.endSession();
        const problem = getCameraProblem(error, this.store.getState().status === 'connected');
        this.reportProblem(setup, problem);
        if (BLOCKING_PROBLEMS.includes(problem)) return;
        const delayMs =
          problem === 'transferRefused' ? REFUSAL_RECONNECT_DELAY_MS : RECONNECT_DELAY_MS;
        await waitForDelay(services.background, delayMs);
      }
    }
  }

  private async copyFrames(
    { eventId }: TetherSetup,
    connection: CameraConnection,
    signal: AbortSignal,
  ): Promise<void> {
    const { services, database, uploadQueue, getPresetId, userId } = this.dependencies;
    const { device, driver } = connection;
    const baseline = await openBaseline(database, {
      eventId,
      cameraId: `${device.model} ${device.serialNumber}`,
      clockTime: await driver.getClockTime(),
    });
    this.copier = new FrameCopier(services, userId, connection, baseline, {
      queueFrame: (uri, frame, markCopied) =>
        uploadQueue.addUpload(
          uri,
          { ...frame, eventId, isFromCamera: true, presetId: getPresetId() },
          markCopied,
        ),
      reportState: (changes) => this.updateCamera(changes),
    });
    try {
      await this.copier.openCard();
      if (signal.aborted) return;
      const camera = createCameraState(device.model, driver.listingIntervalMs !== null);
      this.store.setState({ status: 'connected', problem: null, camera });
      this.shouldPauseOnFailure = true;
      this.failedAttemptCount = 0;
      uploadQueue.setPausedEvent(null);
      await this.copier.copyFrames(signal);
    } finally {
      this.copier = null;
    }
  }

  /** Each poll and each attempt reports its result, which mostly changes nothing. */
  private updateState(changes: Partial<TetherState>): void {
    const state = this.store.getState();
    if (!isEqual(state, { ...state, ...changes })) this.store.setState(changes);
  }

  private updateCamera(changes: Partial<CameraState>): void {
    const { camera } = this.store.getState();
    this.updateState({ camera: camera && { ...camera, ...changes } });
  }

  private reportProblem({ eventId }: TetherSetup, problem: CameraProblem): void {
    const { uploadQueue } = this.dependencies;
    const waitingStatus = this.store.getState().camera ? 'disconnected' : 'searching';
    this.updateState({
      status: BLOCKING_PROBLEMS.includes(problem) ? 'blocked' : waitingStatus,
      problem,
    });
    // iOS cuts the camera off in the background, where the copied frames should go on uploading.
    if (this.shouldPauseOnFailure && !uploadQueue.conditions.getState().isAppSuspended) {
      this.shouldPauseOnFailure = false;
      uploadQueue.setPausedEvent(eventId);
    }
  }
}
