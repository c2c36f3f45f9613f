import { Mutex } from 'async-mutex';
import { and, eq, notInArray, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand';
import { readData } from '@/lib/api/client';
import type { LocalDatabase } from '@/lib/database/database';
import { uploads, type UploadRow } from '@/lib/database/schema/uploads';
import { deleteStoredFile } from './local-copies';
import { Transfer, type TransferDependencies } from './transfer';
import {
  getProcessingChanges,
  getTransferFailureChanges,
  isEventRefusal,
  isPossibleOutage,
  MANUAL_RETRY,
  needsLocalCopy,
  type UploadChanges,
} from './transitions';
import {
  claimNextUpload,
  findActiveEventId,
  insertUpload,
  isUploadSettled,
  listFailedUploads,
  listProcessingUploads,
  type NewUpload,
} from './upload-rows';

export interface QueueConditions {
  /** `unreachable`: the phone has a network, such as a camera's, that does not lead to the server. */
  connection: 'online' | 'offline' | 'unreachable';
  /** The event whose camera frames wait for the camera to reconnect. */
  pausedEventId: string | null;
  isAppSuspended: boolean;
}

const MAX_TRANSFER_COUNT = 3;
/** iOS continues only the transfers that it was given before it suspended the app. */
const MAX_SUSPENDED_TRANSFER_COUNT = 100;
const POLL_INTERVAL_MS = 1000;
const UNREACHABLE_POLL_INTERVAL_MS = 3000;
const MAX_STATUS_BATCH_SIZE = 200;

/**
 * Sends one account's photos to their events: queued → uploading → processing → onSale or failed.
 * Its state is in SQLite, so it continues from the same byte after a restart.
 */
export class UploadQueue {
  /** `revision` counts every change, and `processedCount` the photos that finished processing. */
  readonly changes = createStore(() => ({ revision: 0, processedCount: 0 }));
  readonly conditions = createStore<QueueConditions>(() => ({
    connection: 'online',
    pausedEventId: null,
    isAppSuspended: false,
  }));

  private readonly transfers = new Map<number, Transfer>();
  private readonly claimMutex = new Mutex();
  private isStarted = false;
  private isPollScheduled = false;

  constructor(
    private readonly dependencies: TransferDependencies & { userId: string },
    private readonly database: LocalDatabase,
  ) {}

  /** Runs the queue whenever the phone is online, until the returned function is called. */
  startUploading(): () => void {
    const { network, background } = this.dependencies.services;
    this.isStarted = true;
    const stopWatchingNetwork = network.watchConnection((isOnline) =>
      this.setConditions({ connection: isOnline ? 'online' : 'offline' }),
    );
    const stopWatchingSuspension = background.watchSuspension((isAppSuspended) =>
      this.setConditions({ isAppSuspended }),
    );
    return () => {
      stopWatchingNetwork();
      stopWatchingSuspension();
      this.isStarted = false;
      this.transfers.forEach((transfer) => transfer.cancelTransfer());
    };
  }

  /** Holds back the camera frames of `pausedEventId`, also those under way. Null resumes them. */
  setPausedEvent(pausedEventId: string | null): void {
    this.setConditions({ pausedEventId });
  }

  /**
   * Moves the file at `temporaryUri` into the queue, which deletes it when done.
   * `writeRelatedRows` runs in the transaction that inserts the upload.
   */
  async addUpload(
    temporaryUri: string,
    upload: NewUpload,
    writeRelatedRows?: (transaction: LocalDatabase) => Promise<void>,
  ): Promise<void> {
    const { services, userId } = this.dependencies;
    const sizeBytes = await services.files.getSizeBytes(temporaryUri);
    await this.database.transaction(async (transaction) => {
      const fileKey = await insertUpload(transaction, userId, { ...upload, sizeBytes });
      await services.files.storeFile(temporaryUri, fileKey);
      await writeRelatedRows?.(transaction);
    });
    this.publishChange();
    await this.updateTransfers();
  }

  /** Queues the event's retryable failures again, or only the one with `uploadId`. */
  async retryUploads(eventId: string, uploadId?: number): Promise<void> {
    const idFilter = uploadId === undefined ? undefined : eq(uploads.id, uploadId);
    await this.updateUploads(
      and(eq(uploads.eventId, eventId), eq(uploads.isRetryable, true), idFilter),
      MANUAL_RETRY,
    );
    await this.updateTransfers();
  }

  /** Gives up on a failed upload and deletes its local copy. */
  async discardUpload(upload: UploadRow): Promise<void> {
    await deleteStoredFile(this.dependencies.services.files, upload.fileKey);
    await this.database.delete(uploads).where(eq(uploads.id, upload.id));
    this.publishChange();
  }

  /** Keeps each frame that exists nowhere else, which only `discardUpload` deletes. */
  async discardFailedUploads(eventId: string): Promise<void> {
    const failedUploads = await listFailedUploads(this.database, eventId);
    for (const upload of failedUploads) {
      if (!upload.isOnlyCopy) await this.discardUpload(upload);
    }
  }

  async clearSettledUploads(eventId: string): Promise<void> {
    await this.database.delete(uploads).where(and(eq(uploads.eventId, eventId), isUploadSettled()));
    this.publishChange();
  }

  private setConditions(conditions: Partial<QueueConditions>): void {
    this.conditions.setState(conditions);
    void this.updateTransfers();
  }

  /** Cancels the transfers that may not continue, and starts those that are due. */
  private updateTransfers(): Promise<void> {
    return this.claimMutex.runExclusive(async () => {
      if (!this.isStarted) return;
      const { connection, pausedEventId, isAppSuspended } = this.conditions.getState();
      for (const transfer of this.transfers.values()) {
        const isPaused = transfer.upload.isFromCamera && transfer.upload.eventId === pausedEventId;
        // While the app is suspended, the system waits for a connection on its behalf.
        const isBlocked = !isAppSuspended && (connection === 'offline' || transfer.isStalled);
        if (isPaused || isBlocked) transfer.cancelTransfer();
      }

      // A row that is uploading without a transfer in this process was interrupted by a restart.
      await this.database
        .update(uploads)
        .set({ status: 'queued' })
        .where(
          and(eq(uploads.status, 'uploading'), notInArray(uploads.id, [...this.transfers.keys()])),
        );

      const maxCount = isAppSuspended ? MAX_SUSPENDED_TRANSFER_COUNT : MAX_TRANSFER_COUNT;
      while (connection === 'online' && this.transfers.size < maxCount) {
        const upload = await claimNextUpload(this.database, { nowMs: Date.now(), pausedEventId });
        if (!upload || !this.isStarted) break;
        void this.runTransfer(upload);
      }
      if (connection !== 'offline' && (await findActiveEventId(this.database))) this.schedulePoll();
    });
  }

  private schedulePoll(): void {
    if (this.isPollScheduled) return;
    this.isPollScheduled = true;
    const isUnreachable = this.conditions.getState().connection === 'unreachable';
    this.dependencies.services.background.startTimer(
      async () => {
        // A failed status request changes nothing, and the next poll repeats it.
        await Promise.allSettled([
          isUnreachable ? this.probeServer() : this.checkProcessingUploads(),
        ]);
        this.isPollScheduled = false;
        await this.updateTransfers();
      },
      isUnreachable ? UNREACHABLE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    );
  }

  private async probeServer(): Promise<void> {
    const [probe] = await Promise.allSettled([this.dependencies.api.GET('/health')]);
    if (this.conditions.getState().connection === 'offline') return;
    this.conditions.setState({
      connection: probe.status === 'fulfilled' ? 'online' : 'unreachable',
    });
  }

  private async runTransfer(upload: UploadRow): Promise<void> {
    const transfer = new Transfer(this.dependencies, upload, (changes) =>
      this.updateUploads(eq(uploads.id, upload.id), changes),
    );
    this.transfers.set(upload.id, transfer);
    this.publishChange();
    try {
      await transfer.sendRemainingBytes();
      await this.applyTransition(transfer.upload, { status: 'processing' });
    } catch (error) {
      await this.handleTransferFailure(transfer, error);
    } finally {
      this.transfers.delete(upload.id);
    }
    await this.updateTransfers();
  }

  private async handleTransferFailure(
    { upload, isCancelled }: Transfer,
    error: unknown,
  ): Promise<void> {
    if (!isCancelled && isPossibleOutage(error)) await this.probeServer();
    const wasInterrupted = isCancelled || this.conditions.getState().connection !== 'online';
    const changes = getTransferFailureChanges(upload, error, { wasInterrupted, nowMs: Date.now() });
    await this.applyTransition(upload, changes);
    if (isEventRefusal(error)) {
      await this.updateUploads(
        and(eq(uploads.eventId, upload.eventId), eq(uploads.status, 'queued')),
        changes,
      );
    }
  }

  private async checkProcessingUploads(): Promise<void> {
    const rows = await listProcessingUploads(this.database, MAX_STATUS_BATCH_SIZE);
    if (rows.length === 0) return;
    const body = { ids: rows.flatMap((upload) => upload.photoId ?? []) };
    const { items: photos } = await readData(
      this.dependencies.api.POST('/photos/statuses', { body }),
    );

    for (const upload of rows) {
      const changes = getProcessingChanges(photos.find((photo) => photo.id === upload.photoId));
      if (!changes) continue;
      await this.applyTransition(upload, changes);
      this.changes.setState((state) => ({ processedCount: state.processedCount + 1 }));
    }
  }

  private async applyTransition(upload: UploadRow, transition: UploadChanges): Promise<void> {
    // Only the user may discard a failed frame that exists nowhere else.
    const isKept = upload.isOnlyCopy && transition.status === 'failed';
    const changes = isKept ? { ...transition, isRetryable: true } : transition;
    // The file goes first, so that a restart between the two steps leaves no file without a row.
    if (!needsLocalCopy(changes))
      await deleteStoredFile(this.dependencies.services.files, upload.fileKey);
    await this.updateUploads(eq(uploads.id, upload.id), changes);
  }

  private async updateUploads(filter: SQL | undefined, changes: UploadChanges): Promise<void> {
    await this.database.update(uploads).set(changes).where(filter);
    this.publishChange();
  }

  private publishChange(): void {
    this.changes.setState((state) => ({ revision: state.revision + 1 }));
  }
}
