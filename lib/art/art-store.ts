import { Mutex } from 'async-mutex';
import { and, desc, eq, isNull, notInArray } from 'drizzle-orm';
import { createBinaryBody, readData, type ApiClient } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/error-messages';
import { hasErrorCode, type ErrorCode } from '@/lib/api/errors';
import type { LocalDatabase } from '@/lib/database/database';
import { runArt, type RunArtRow } from '@/lib/database/schema/run-art';
import type { AppServices } from '@/lib/services/app-services';
import type { FileService } from '@/lib/services/files';
import type { ArtTemplate } from './design';

export interface SavedArt extends RunArtRow {
  uri: string;
}

/** Sending the same image again would get the same answer. */
const REFUSAL_CODES: ErrorCode[] = [
  'invalid_image',
  'invalid_request',
  'payload_too_large',
  'pro_required',
  'run_deleted',
];

/** Returns a temporary copy of the stored image at `uri`, for an export to take over. */
export function copyArtImage(files: FileService, uri: string): Promise<string> {
  return files.copyFile(uri, `splitframe-${Date.now()}.jpg`);
}

/** One account's saved art: the phone's copy, and its exchange with the server. */
export class ArtStore {
  private readonly syncMutex = new Mutex();

  constructor(
    private readonly services: Pick<AppServices, 'apiUrl' | 'files'>,
    private readonly api: ApiClient,
    private readonly database: LocalDatabase,
    private readonly userId: string,
  ) {}

  async listArt(runId: string): Promise<SavedArt[]> {
    const rows = await this.database
      .select()
      .from(runArt)
      .where(eq(runArt.runId, runId))
      .orderBy(desc(runArt.createdAt));
    return Promise.all(rows.map(async (row) => ({ ...row, uri: await this.getImageUri(row.id) })));
  }

  async findArt(artId: string): Promise<SavedArt | undefined> {
    const row = await this.database.select().from(runArt).where(eq(runArt.id, artId)).get();
    return row?.runId ? { ...row, uri: await this.getImageUri(artId) } : undefined;
  }

  /** Takes over the file at `temporaryUri`, and returns its stored URI. */
  async saveArt(
    { id, runId, template }: { id: string; runId: string; template: ArtTemplate },
    temporaryUri: string,
  ): Promise<string> {
    await this.services.files.storeFile(temporaryUri, this.getImageKey(id));
    await this.database
      .insert(runArt)
      .values({ id, runId, template, createdAt: new Date().toISOString(), isSynced: false });
    return this.getImageUri(id);
  }

  /** A row without a run is a deletion that waits for the next push. */
  deleteArt(artId: string): Promise<void> {
    return this.updateRow(artId, { runId: null });
  }

  /** Lets the next push send refused art again. */
  clearRefusal(artId: string): Promise<void> {
    return this.updateRow(artId, { refusalMessage: null });
  }

  /** Sends deletions and new art. Rejects if the server is unavailable; every step can be repeated. */
  pushChanges(): Promise<void> {
    const { api, database, services } = this;
    return this.syncMutex.runExclusive(async () => {
      for (const { id } of await database.select().from(runArt).where(isNull(runArt.runId))) {
        await services.files.deleteFile(await this.getImageUri(id));
        await api.DELETE('/run-art/{id}', { params: { path: { id } } });
        await database.delete(runArt).where(eq(runArt.id, id));
      }
      const unsyncedRows = await database
        .select()
        .from(runArt)
        .where(and(eq(runArt.isSynced, false), isNull(runArt.refusalMessage)));
      for (const row of unsyncedRows) await this.uploadArt(row);
    });
  }

  /** Applies what the user's other phones have added to the run or deleted from it. */
  pullArt(runId: string): Promise<void> {
    const { api, database } = this;
    const { apiUrl, files } = this.services;
    return this.syncMutex.runExclusive(async () => {
      const { items } = await readData(
        api.GET('/runs/{id}/art', { params: { path: { id: runId } } }),
      );
      const serverIds = items.map(({ id }) => id);
      await database
        .update(runArt)
        .set({ runId: null })
        .where(
          and(eq(runArt.runId, runId), eq(runArt.isSynced, true), notInArray(runArt.id, serverIds)),
        );
      for (const { imageUrl, ...art } of items) {
        if (await database.select().from(runArt).where(eq(runArt.id, art.id)).get()) continue;
        const key = this.getImageKey(art.id);
        await files.storeFile(await files.downloadFile(`${apiUrl}${imageUrl}`, key), key);
        await database.insert(runArt).values({ ...art, isSynced: true });
      }
    });
  }

  private async uploadArt({ id, runId, template, createdAt }: RunArtRow): Promise<void> {
    if (!runId) return;
    const bytes = await this.services.files.readBytes(await this.getImageUri(id));
    try {
      await this.api.PUT('/run-art/{id}', {
        params: { path: { id }, query: { runId, template, createdAt } },
        ...createBinaryBody(bytes, 'image/jpeg'),
      });
      await this.updateRow(id, { isSynced: true });
    } catch (error) {
      // The run has not reached the server yet, and a push follows every sync of the runs.
      if (hasErrorCode(error, 'not_found')) return;
      if (!REFUSAL_CODES.some((code) => hasErrorCode(error, code))) throw error;
      await this.updateRow(id, { refusalMessage: getErrorMessage(error) });
    }
  }

  private async updateRow(artId: string, changes: Partial<RunArtRow>): Promise<void> {
    await this.database.update(runArt).set(changes).where(eq(runArt.id, artId));
  }

  /** Account deletion finds an account's files by the `userId` in their keys. */
  private getImageKey(artId: string): string {
    return `art-${this.userId}-${artId}.jpg`;
  }

  private getImageUri(artId: string): Promise<string> {
    return this.services.files.getStoredFileUri(this.getImageKey(artId));
  }
}
