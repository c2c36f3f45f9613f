import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { runArt } from '../../db/schema/run-art.js';
import { runs, runTracks } from '../../db/schema/runs.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { deleteArtWithFiles } from '../run-art/files.js';
import { addRunCoverage, removeRunCoverage } from '../territory/coverage.js';
import { commitRunChange, hasTombstone } from './changes.js';
import { assertPlausibleRun } from './plausibility.js';
import type { RunText, RunUpload } from './schemas.js';

/** Returns whether `user` has the run. Throws `run_deleted` for a deleted one: deletion wins. */
async function writeRunText(
  executor: QueryExecutor,
  user: UserRow,
  runId: string,
  { title, notes }: RunText,
): Promise<boolean> {
  if (await hasTombstone(executor, user, runId)) {
    throw new ApiError('run_deleted', `Run ${runId} has been deleted`);
  }
  const updatedRows = await executor
    .update(runs)
    .set({ title, notes })
    .where(and(eq(runs.id, runId), eq(runs.userId, user.id)))
    .returning({ id: runs.id });
  return updatedRows.length > 0;
}

/** Stores a new run. Its track and metrics never change, so a repeat updates only the text. */
export async function saveRun(
  context: AppContext,
  user: UserRow,
  runId: string,
  upload: RunUpload,
): Promise<void> {
  assertPlausibleRun(upload);
  const { points, pauses, ...fields } = upload;
  await commitRunChange(context, user, runId, async (transaction) => {
    if (await writeRunText(transaction, user, runId, fields)) return;
    const [run] = await transaction
      .insert(runs)
      .values({ ...fields, id: runId, userId: user.id, startedAt: new Date(fields.startedAt) })
      .onConflictDoNothing()
      .returning();
    if (!run) throw new ApiError('forbidden', `Run ${runId} belongs to another user`);
    await transaction.insert(runTracks).values({ runId, points, pauses });
    await addRunCoverage(transaction, run);
  });
}

export function updateRunText(
  context: AppContext,
  user: UserRow,
  runId: string,
  text: RunText,
): Promise<void> {
  return commitRunChange(context, user, runId, async (transaction) => {
    if (await writeRunText(transaction, user, runId, text)) return;
    throw new ApiError('not_found', `Run ${runId} does not exist`);
  });
}

/** Also leaves a tombstone for an unknown `runId`, whose upload may still be in flight. */
export function deleteRun(context: AppContext, user: UserRow, runId: string): Promise<void> {
  return commitRunChange(context, user, runId, async (transaction) => {
    await removeRunCoverage(transaction, user.id, runId);
    await deleteArtWithFiles(transaction, eq(runArt.runId, runId), eq(runArt.userId, user.id));
    await transaction.delete(runs).where(and(eq(runs.id, runId), eq(runs.userId, user.id)));
  });
}
