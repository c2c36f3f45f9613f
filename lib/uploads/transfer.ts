import { noop } from 'es-toolkit';
import { createApiSender, type ApiClient, type ApiCredentials } from '@/lib/api/client';
import { NetworkError } from '@/lib/api/errors';
import type { UploadRow } from '@/lib/database/schema/uploads';
import type { AppServices } from '@/lib/services/app-services';
import type { SettingsStore } from '@/lib/settings/settings-store';
import { deleteStoredFile, storeReducedCopy } from './local-copies';
import type { UploadChanges } from './transitions';
import { appendToUpload, createUpload, fetchUploadOffset } from './tus';

export interface TransferDependencies {
  services: Pick<AppServices, 'background' | 'files' | 'images' | 'network'>;
  api: ApiClient;
  credentials: ApiCredentials;
  settings: SettingsStore;
}

const PROGRESS_STEP_COUNT = 20;
const STALL_TIMEOUT_MS = 60_000;

/** One attempt to send the bytes of an upload. `upload` follows each change that it saves. */
export class Transfer {
  private readonly controller = new AbortController();
  private lastProgressAtMs = Infinity;

  constructor(
    private readonly dependencies: TransferDependencies,
    public upload: UploadRow,
    private readonly writeChanges: (changes: UploadChanges) => Promise<void>,
  ) {}

  get isCancelled(): boolean {
    return this.controller.signal.aborted;
  }

  get isStalled(): boolean {
    return Date.now() - this.lastProgressAtMs > STALL_TIMEOUT_MS;
  }

  cancelTransfer(): void {
    this.controller.abort();
  }

  /** Resolves once the server has every byte. */
  async sendRemainingBytes(): Promise<void> {
    const { api, credentials, settings } = this.dependencies;
    let id = this.upload.photoId;
    let offset = id ? await fetchUploadOffset(api, id) : null;
    if (id === null || offset === null) {
      if (settings.getState().uploadSize === 'reduced' && !this.upload.isOnlyCopy)
        await this.reduceFile();
      id = await createUpload(api, this.upload);
      offset = 0;
    }
    // An attempt that moved the offset was no failure, however it ended.
    const failureCount = offset > this.upload.confirmedBytes ? 0 : this.upload.failureCount;
    await this.saveChanges({
      photoId: id,
      sentBytes: offset,
      confirmedBytes: offset,
      failureCount,
    });

    const { fileKey, sizeBytes } = this.upload;
    if (offset < sizeBytes) {
      const sendWithBody = createApiSender((request) => this.sendFile(request), credentials);
      offset = await appendToUpload(api, { id, offset }, sendWithBody);
    }
    if (offset < sizeBytes)
      throw new RangeError(`${fileKey} ends at offset ${offset} of ${sizeBytes}`);
  }

  private async reduceFile(): Promise<void> {
    const { services } = this.dependencies;
    const originalKey = this.upload.fileKey;
    const fileKey = await storeReducedCopy(services, originalKey);
    if (!fileKey) return;
    const sizeBytes = await services.files.getSizeBytes(
      await services.files.getStoredFileUri(fileKey),
    );
    await this.saveChanges({ fileKey, sizeBytes, photoId: null });
    await deleteStoredFile(services.files, originalKey);
  }

  private async sendFile(request: Request): Promise<Response> {
    const { files, network } = this.dependencies.services;
    const { fileKey, confirmedBytes: offset } = this.upload;
    const uri = await files.getStoredFileUri(fileKey);
    const onProgress = (bodyBytes: number): void => this.recordProgress(offset + bodyBytes);
    this.lastProgressAtMs = Date.now();
    try {
      return await network.sendFile(request, { uri, offset, onProgress }, this.controller.signal);
    } catch {
      throw new NetworkError('unreachable');
    }
  }

  private recordProgress(sentBytes: number): void {
    this.lastProgressAtMs = Date.now();
    if (sentBytes - this.upload.sentBytes < this.upload.sizeBytes / PROGRESS_STEP_COUNT) return;
    // `sentBytes` only draws the progress bar, so a failed write is harmless.
    this.saveChanges({ sentBytes }).catch(noop);
  }

  private saveChanges(changes: UploadChanges): Promise<void> {
    this.upload = { ...this.upload, ...changes };
    return this.writeChanges(changes);
  }
}
