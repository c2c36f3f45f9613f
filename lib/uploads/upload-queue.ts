import { Mutex } from 'async-mutex';
import { and, eq, notInArray, type SQL } from 'drizzle-orm';
import { createStore } from 'zustand';
import { readData, type ApiClient } from '@/lib/api/client';
import type { LocalDatabase } from '@/lib/database/database';
import { uploads, type UploadRow } from '@/lib/database/schema/uploads';
import type { AppServices } from '@/lib/services/app-services';
import {
  getProcessingChanges,
  getTransferFailureChanges,
  MANUAL_RETRY,
  needsLocalCopy,
  type UploadChanges,
} from './transitions';
import { createUpload, fetchUploadOffset, sendChunk } from './tus';
import { claimNextUpload, countUploads, isUploadSettled } from './upload-rows';

const MAX_CONCURRENT_UPLOADS = 3;
const CHUNK_SIZE_BYTES = 1024 * 1024;
const POLL_INTERVAL_MS = 1000;
const MAX_STATUS_BATCH_SIZE = 200;

/**
 * Sends one account's photos to their events: queued → uploading → processing → onSale or failed.
 * Its state is in SQLite, so it continues from the same byte after a restart.
 */
export class UploadQueue {
  /** `revision` counts every change, and `processedCount` the photos that finished processing. */
  readonly changes = createStore(() => ({ revision: 0, processedCount: 0 }));

  private readonly activeUploadIds = new Set<number>();
  private readonly claimMutex = new Mutex();
  private isRunning = false;
  private isPollScheduled = false;

  constructor(
    private readonly services: Pick<AppServices, 'files' | 'network'>,
    private readonly api: ApiClient,
    private readonly database: LocalDatabase,
  ) {}

  /** Runs the queue whenever the phone is online, until the returned function is called. */
  startUploading(): () => void {
    const stopWatching = this.services.network.watchConnection((isOnline) => {
      this.isRunning = isOnline;
      void this.startDueUploads();
    });
    return () => {
      stopWatching();
      this.isRunning = false;
    };
  }

  /** Queues the file that `FileService` stores under `fileKey`. The queue deletes it when done. */
  async addUpload(upload: Pick<UploadRow, 'eventId' | 'filename' | 'fileKey'>): Promise<void> {
    const { files } = this.services;
    const sizeBytes = await files.getSizeBytes(await files.getStoredFileUri(upload.fileKey));
    await this.database.insert(uploads).values({ ...upload, sizeBytes });
    this.publishChange();
    await this.startDueUploads();
  }

  /** Queues the event's retryable failures again, or only the one with `uploadId`. */
  async retryUploads(eventId: string, uploadId?: number): Promise<void> {
    const idFilter = uploadId === undefined ? undefined : eq(uploads.id, uploadId);
    await this.updateUploads(
      and(eq(uploads.eventId, eventId), eq(uploads.isRetryable, true), idFilter),
      MANUAL_RETRY,
    );
    await this.startDueUploads();
  }

  /** Gives up on a failed upload and deletes its local copy. */
  async discardUpload(upload: UploadRow): Promise<void> {
    await this.deleteLocalCopy(upload);
    await this.database.delete(uploads).where(eq(uploads.id, upload.id));
    this.publishChange();
  }

  async clearSettledUploads(eventId: string): Promise<void> {
    await this.database.delete(uploads).where(and(eq(uploads.eventId, eventId), isUploadSettled()));
    this.publishChange();
  }

  private startDueUploads(): Promise<void> {
    return this.claimMutex.runExclusive(async () => {
      // A row that is uploading without a transfer in this process was interrupted by a restart.
      await this.database
        .update(uploads)
        .set({ status: 'queued' })
        .where(
          and(eq(uploads.status, 'uploading'), notInArray(uploads.id, [...this.activeUploadIds])),
        );

      while (this.isRunning && this.activeUploadIds.size < MAX_CONCURRENT_UPLOADS) {
        const upload = await claimNextUpload(this.database, Date.now());
        if (!upload) break;
        void this.runUpload(upload);
      }
      const { queued, processing } = await countUploads(this.database);
      if (queued + processing > 0) this.schedulePoll();
    });
  }

  private schedulePoll(): void {
    if (!this.isRunning || this.isPollScheduled) return;
    this.isPollScheduled = true;
    setTimeout(async () => {
      // A failed status request changes nothing, and the next poll repeats it.
      await Promise.allSettled([this.checkProcessingUploads()]);
      this.isPollScheduled = false;
      await this.startDueUploads();
    }, POLL_INTERVAL_MS);
  }

  private async runUpload(upload: UploadRow): Promise<void> {
    this.activeUploadIds.add(upload.id);
    try {
      await this.transferFile(upload);
      await this.applyTransition(upload, { status: 'processing' });
    } catch (error) {
      const conditions = { isOnline: this.isRunning, nowMs: Date.now() };
      await this.applyTransition(upload, getTransferFailureChanges(upload, error, conditions));
    } finally {
      this.activeUploadIds.delete(upload.id);
    }
    await this.startDueUploads();
  }

  private async transferFile(upload: UploadRow): Promise<void> {
    const {
      api,
      services: { files },
    } = this;
    const uri = await files.getStoredFileUri(upload.fileKey);
    let { photoId } = upload;
    let offset = photoId ? await fetchUploadOffset(api, photoId) : null;
    if (photoId === null || offset === null) {
      photoId = await createUpload(api, upload);
      offset = 0;
    }
    await this.updateUploads(eq(uploads.id, upload.id), { photoId, sentBytes: offset });

    while (offset < upload.sizeBytes) {
      const bytes = await files.readBytes(uri, { offset, length: CHUNK_SIZE_BYTES });
      if (bytes.length === 0)
        throw new RangeError(`${upload.fileKey} ends at offset ${offset} of ${upload.sizeBytes}`);
      offset = await sendChunk(api, photoId, offset, bytes);
      await this.updateUploads(eq(uploads.id, upload.id), { sentBytes: offset });
    }
  }

  private async checkProcessingUploads(): Promise<void> {
    const rows = await this.database
      .select()
      .from(uploads)
      .where(eq(uploads.status, 'processing'))
      .orderBy(uploads.id)
      .limit(MAX_STATUS_BATCH_SIZE);
    if (rows.length === 0) return;
    const ids = rows.flatMap((upload) => upload.photoId ?? []);
    const { items: photos } = await readData(this.api.POST('/photos/statuses', { body: { ids } }));

    for (const upload of rows) {
      const changes = getProcessingChanges(photos.find((photo) => photo.id === upload.photoId));
      if (!changes) continue;
      await this.applyTransition(upload, changes);
      this.changes.setState((state) => ({ processedCount: state.processedCount + 1 }));
    }
  }

  private async applyTransition(upload: UploadRow, changes: UploadChanges): Promise<void> {
    await this.updateUploads(eq(uploads.id, upload.id), changes);
    if (!needsLocalCopy(changes)) await this.deleteLocalCopy(upload);
  }

  private async deleteLocalCopy(upload: UploadRow): Promise<void> {
    const { files } = this.services;
    await files.deleteFile(await files.getStoredFileUri(upload.fileKey));
  }

  private async updateUploads(filter: SQL | undefined, changes: UploadChanges): Promise<void> {
    await this.database.update(uploads).set(changes).where(filter);
    this.publishChange();
  }

  private publishChange(): void {
    this.changes.setState((state) => ({ revision: state.revision + 1 }));
  }
}
