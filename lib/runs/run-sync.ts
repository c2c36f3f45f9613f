import { Mutex } from 'async-mutex';
import { eq, isNull } from 'drizzle-orm';
import { gzipSync, strToU8 } from 'fflate';
import { readData, type ApiClient } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/error-messages';
import { hasErrorCode, type ErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { LocalDatabase } from '@/lib/database/database';
import { runOutbox, runSyncCursors } from '@/lib/database/schema/runs';
import {
  deleteRecording,
  findRecording,
  listTrackPoints,
} from '@/lib/recording/recording-repository';
import { deleteRunRows, findRun, writeRunRows } from './run-repository';

/** Sending the same change again would get the same answer. */
const REFUSAL_CODES: ErrorCode[] = [
  'forbidden',
  'impossible_run',
  'invalid_request',
  'not_found',
  'payload_too_large',
  'run_deleted',
];

/** A marathon's track is over a megabyte of JSON, which would time out on a weak signal. */
const GZIP_BODY_OPTIONS = {
  headers: { 'Content-Encoding': 'gzip' },
  bodySerializer: (body: unknown): Uint8Array =>
    gzipSync(strToU8(JSON.stringify(body)), { level: 1 }),
};

function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.some((code) => hasErrorCode(error, code));
}

/** Exchanges one account's run changes with the server. Every step is safe to repeat. */
export class RunSync {
  private readonly mutex = new Mutex();

  constructor(
    private readonly api: ApiClient,
    private readonly database: LocalDatabase,
  ) {}

  /** Rejects if the server is unavailable. Whatever was not sent stays in the outbox. */
  syncRuns(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const serverErrors = await this.pushChanges();
      await this.pullChanges();
      if (serverErrors.length > 0) throw serverErrors[0];
    });
  }

  /** Lets the next sync send a refused run again. */
  async clearRefusal(runId: string): Promise<void> {
    await this.database
      .update(runOutbox)
      .set({ refusalMessage: null })
      .where(eq(runOutbox.runId, runId));
  }

  /** Returns internal server errors instead of throwing, so that one run cannot block the rest. */
  private async pushChanges(): Promise<unknown[]> {
    const { database } = this;
    const serverErrors: unknown[] = [];
    const changes = await database
      .select()
      .from(runOutbox)
      .where(isNull(runOutbox.refusalMessage))
      .orderBy(runOutbox.id);
    for (const { id, runId } of changes) {
      try {
        await this.pushRun(runId);
        await database.delete(runOutbox).where(eq(runOutbox.id, id));
      } catch (error) {
        if (hasErrorCode(error, 'internal_error')) serverErrors.push(error);
        else if (isRefusal(error)) await this.recordRefusal(id, getErrorMessage(error));
        else throw error;
      }
    }
    return serverErrors;
  }

  private async recordRefusal(changeId: number, refusalMessage: string): Promise<void> {
    await this.database.update(runOutbox).set({ refusalMessage }).where(eq(runOutbox.id, changeId));
  }

  private async pushRun(runId: string): Promise<void> {
    const { api, database } = this;
    const params = { path: { id: runId } };
    const { run, recording, points } = await database.transaction(async (transaction) => ({
      run: await findRun(transaction, runId),
      recording: await findRecording(transaction, runId),
      points: await listTrackPoints(transaction, runId),
    }));

    if (!run) {
      await api.DELETE('/runs/{id}', { params });
    } else if (recording) {
      await api.PUT('/runs/{id}', {
        params,
        body: { ...run, points, pauses: recording.pauses },
        ...GZIP_BODY_OPTIONS,
      });
      await deleteRecording(database, runId);
    } else {
      await api.PATCH('/runs/{id}', { params, body: { title: run.title, notes: run.notes } });
    }
  }

  private async pullChanges(): Promise<void> {
    let hasNextPage = true;
    while (hasNextPage) {
      const query = await this.database.select().from(runSyncCursors).get();
      const page = await readData(this.api.GET('/runs/changes', { params: { query } }));
      if (page.syncCursor) await this.applyChanges(page.items, page.syncCursor);
      hasNextPage = page.nextCursor !== null;
    }
  }

  private applyChanges(changes: Schemas['RunChange'][], cursor: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const outbox = await transaction.select().from(runOutbox);
      const locallyChangedIds = new Set(outbox.map(({ runId }) => runId));
      for (const { id, run } of changes) {
        // A deletion always wins. Otherwise a change that is still in the outbox is the newer one.
        if (!run) await deleteRunRows(transaction, id);
        else if (!locallyChangedIds.has(id)) await writeRunRows(transaction, run);
      }
      await transaction.delete(runSyncCursors);
      await transaction.insert(runSyncCursors).values({ cursor });
    });
  }
}
