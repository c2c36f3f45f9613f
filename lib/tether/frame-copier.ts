import { asyncNoop, mapValues } from 'es-toolkit';
import { waitForDelay } from '@/lib/background/timers';
import type { LocalDatabase } from '@/lib/database/database';
import { RESPONSES } from '@/lib/ptp/codes';
import type { ObjectInfo } from '@/lib/ptp/datasets';
import { hasResponseCode, PtpResponseError } from '@/lib/ptp/errors';
import type { AppServices } from '@/lib/services/app-services';
import { deleteStoredFile, hasSpaceFor } from '@/lib/uploads/local-copies';
import { getFrameKey, type Baseline } from './baseline';
import type { CameraConnection } from './connection';
import { FormatMonitor, getStillFormat } from './formats';
import { ObjectFeed, type PendingObject } from './object-feed';
import type { CameraState, ExistingGroup } from './tether-state';

type ExistingFrame = PendingObject & { info: ObjectInfo };

interface CopierListener {
  /** Takes over the file at `uri`, and calls `markCopied` in the transaction that queues it. */
  queueFrame(
    uri: string,
    frame: { filename: string; isOnlyCopy: boolean },
    markCopied: (transaction: LocalDatabase) => Promise<void>,
  ): Promise<void>;
  reportState(changes: Partial<CameraState>): void;
}

const POLL_INTERVAL_MS = 200;
const FULL_PHONE_POLL_INTERVAL_MS = 2000;
const BATTERY_INTERVAL_MS = 60_000;
const MAX_READ_ATTEMPT_COUNT = 3;
/** These concern the whole camera, not one object. */
const CAMERA_REFUSALS = [
  RESPONSES.sessionNotOpen,
  RESPONSES.operationNotSupported,
  RESPONSES.accessDenied,
  RESPONSES.storeNotAvailable,
  RESPONSES.deviceBusy,
];

/** Copies each new JPEG from one camera connection to the phone, once. */
export class FrameCopier {
  private readonly feed: ObjectFeed;
  private readonly formatMonitor = new FormatMonitor();
  private readonly existingFrames = {
    earlier: new Map<string, ExistingFrame>(),
    betweenSessions: new Map<string, ExistingFrame>(),
  };
  private readonly unreadableHandles = new Set<number>();
  private batteryReadAtMs = -Infinity;

  constructor(
    private readonly services: Pick<AppServices, 'background' | 'files'>,
    private readonly userId: string,
    private readonly connection: CameraConnection,
    private readonly baseline: Baseline,
    private readonly listener: CopierListener,
  ) {
    this.feed = new ObjectFeed(connection.client, connection.driver);
  }

  /** Rejects if the camera refuses access to its card. Every later shot is a new one. */
  async openCard(): Promise<void> {
    await this.feed.listCardIfDue();
    await this.feed.pollEvents();
    await this.examineNextObject();
  }

  /** Runs until `signal` aborts, and rejects when the connection fails. */
  async copyFrames(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.feed.pollEvents();
      await this.feed.listCardIfDue();
      await this.readBatteryIfDue();
      const hadObject = await this.examineNextObject();
      this.reportCardState();
      if (!hadObject) await waitForDelay(this.services.background, POLL_INTERVAL_MS);
    }
  }

  async includeExistingFrames(group: ExistingGroup): Promise<void> {
    const frames = [...this.existingFrames[group].values()];
    this.existingFrames[group].clear();
    await this.baseline.markRequested(frames.map((frame) => frame.info));
    for (const frame of frames) this.feed.addObject(frame);
  }

  private reportCardState(): void {
    const isReadingCard = this.feed.hasListedObjects;
    this.listener.reportState({
      isReadingCard,
      unreadableFrameCount: this.unreadableHandles.size,
      unsupportedFormat: this.formatMonitor.getUnsupportedFormat(),
    });
    if (isReadingCard) return;
    this.listener.reportState({
      existingFrameCounts: mapValues(this.existingFrames, (frames) => frames.size),
    });
  }

  private async readBatteryIfDue(): Promise<void> {
    if (Date.now() - this.batteryReadAtMs < BATTERY_INTERVAL_MS) return;
    this.batteryReadAtMs = Date.now();
    this.listener.reportState({ batteryPercent: await this.connection.driver.getBatteryPercent() });
  }

  private async examineNextObject(): Promise<boolean> {
    const object = this.feed.takeNextObject();
    if (!object) return false;
    await this.examineObject(object).catch((error) => this.handleReadError(object, error));
    return true;
  }

  private async examineObject(object: PendingObject): Promise<void> {
    const { client, driver } = this.connection;
    const info = object.info ?? (await client.getObjectInfo(object.handle));
    if (object.isLive) this.formatMonitor.recordFile(info.filename);

    const isJpeg = getStillFormat(info.filename) === 'JPEG' && info.sizeBytes > 0;
    const frameClass = isJpeg ? await this.baseline.classifyFrame(info, object.isLive) : null;
    if (frameClass === 'new') return this.copyFrame(object, info);
    if (frameClass === 'existing') {
      this.existingFrames[this.baseline.getExistingGroup(info)].set(getFrameKey(info), {
        ...object,
        info,
        isLive: false,
      });
    }
    // An unread object would block the camera's memory.
    if (object.isBuffered) await driver.readObject(object, info.sizeBytes, asyncNoop);
  }

  private async copyFrame(object: PendingObject, info: ObjectInfo): Promise<void> {
    const { background, files } = this.services;
    const isOnlyCopy = object.isOnlyCopy ?? false;
    const isPhoneFull = !(await hasSpaceFor(files, info.sizeBytes));
    this.listener.reportState({ isPhoneFull, isCardBypassed: isOnlyCopy });
    if (isPhoneFull) {
      this.feed.addObject(object);
      return waitForDelay(background, FULL_PHONE_POLL_INTERVAL_MS);
    }

    const partialFileKey = `camera-frame-${this.userId}.part`;
    await deleteStoredFile(files, partialFileKey);
    await this.connection.driver.readObject(object, info.sizeBytes, async (bytes) => {
      await files.appendBytes(partialFileKey, bytes);
      // The camera's event queue is short. But a failed poll must not lose a buffered object.
      if (!object.isBuffered) await this.feed.pollEvents();
    });
    await this.listener.queueFrame(
      await files.getStoredFileUri(partialFileKey),
      { filename: info.filename, isOnlyCopy },
      (transaction) => this.baseline.markCopied(transaction, info, object.isLive),
    );
  }

  /** One damaged or deleted file must not hold up the others. */
  private handleReadError(object: PendingObject, error: unknown): void {
    if (!(error instanceof PtpResponseError) || hasResponseCode(error, ...CAMERA_REFUSALS))
      throw error;
    // A buffered object blocks those behind it. The next connection announces it again.
    if (object.isBuffered) throw error;
    if (hasResponseCode(error, RESPONSES.invalidObjectHandle)) return;
    const failureCount = (object.failureCount ?? 0) + 1;
    if (failureCount < MAX_READ_ATTEMPT_COUNT) this.feed.addObject({ ...object, failureCount });
    else this.unreadableHandles.add(object.handle);
  }
}
