import { Mutex } from 'async-mutex';
import { isEqual, noop } from 'es-toolkit';
import type { LocalDatabase } from '@/lib/database/database';
import type { AppServices } from '@/lib/services/app-services';
import type { LiveProgress } from '@/lib/services/live-progress';
import type { UploadQueue } from '@/lib/uploads/upload-queue';
import { countUploads, findActiveEventId } from '@/lib/uploads/upload-rows';
import { summarizeProgress } from './progress-summary';
import type { TetherSession } from './tether-session';

/** Both systems drop more frequent updates. */
const UPDATE_INTERVAL_MS = 1000;
/** iOS treats a Live Activity that has had no update for three minutes as that of a stopped app. */
const HEARTBEAT_INTERVAL_MS = 60_000;

/** Shows live progress outside the app while a camera session or an upload is under way. */
export class ProgressMirror {
  private readonly mutex = new Mutex();
  private displayed: { eventId: string; progress: LiveProgress; timeMs: number } | null = null;
  private pendingUpdate: { dueAtMs: number; cancelTimer(): void } | null = null;
  private isStarted = false;

  constructor(
    private readonly services: Pick<AppServices, 'background' | 'liveProgress'>,
    private readonly database: LocalDatabase,
    private readonly uploadQueue: UploadQueue,
    private readonly tether: TetherSession,
  ) {}

  /** Runs until the returned function is called, at sign-out. */
  startMirroring(): () => void {
    this.isStarted = true;
    const subscriptions = [
      this.uploadQueue.changes.subscribe(() => this.scheduleUpdate(UPDATE_INTERVAL_MS)),
      this.uploadQueue.conditions.subscribe(() => this.scheduleUpdate(0)),
      this.tether.store.subscribe(() => this.scheduleUpdate(0)),
    ];
    this.scheduleUpdate(0);
    return () => {
      this.isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.scheduleUpdate(0);
    };
  }

  private scheduleUpdate(delayMs: number): void {
    const dueAtMs = Date.now() + delayMs;
    if (this.pendingUpdate && this.pendingUpdate.dueAtMs <= dueAtMs) return;
    this.pendingUpdate?.cancelTimer();
    const cancelTimer = this.services.background.startTimer(() => {
      this.pendingUpdate = null;
      // The system may refuse the display. Uploads continue, and the next change tries again.
      this.mutex.runExclusive(() => this.updateDisplay()).catch(noop);
    }, delayMs);
    this.pendingUpdate = { dueAtMs, cancelTimer };
  }

  private async updateDisplay(): Promise<void> {
    const { liveProgress } = this.services;
    const { displayed } = this;
    const eventId = await this.findEventId();
    if (!eventId) return this.endDisplay();

    const progress = await this.readProgress(eventId);
    this.scheduleUpdate(HEARTBEAT_INTERVAL_MS);
    const isCurrent =
      displayed &&
      isEqual(displayed.progress, progress) &&
      Date.now() - displayed.timeMs < HEARTBEAT_INTERVAL_MS;
    if (isCurrent) return;
    await (displayed
      ? liveProgress.updateProgress(progress)
      : liveProgress.startProgress(progress));
    this.displayed = { eventId, progress, timeMs: Date.now() };
  }

  private async endDisplay(): Promise<void> {
    if (!this.displayed) return;
    const progress = await this.readProgress(this.displayed.eventId);
    this.displayed = null;
    await this.services.liveProgress.endProgress(
      this.isStarted
        ? progress
        : { ...progress, statusText: 'Sign in to continue', needsAttention: true },
    );
  }

  private async findEventId(): Promise<string | undefined> {
    if (!this.isStarted) return undefined;
    const { status, setup } = this.tether.store.getState();
    return status === 'idle' ? findActiveEventId(this.database) : setup?.eventId;
  }

  private async readProgress(eventId: string): Promise<LiveProgress> {
    const counts = await countUploads(this.database, eventId);
    return summarizeProgress(
      this.tether.store.getState(),
      this.uploadQueue.conditions.getState(),
      counts,
    );
  }
}
