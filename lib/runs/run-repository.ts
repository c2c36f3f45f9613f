import { eq } from 'drizzle-orm';
import type { Schemas } from '@/lib/api/types';
import type { LocalDatabase } from '@/lib/database/database';
import { bestEfforts, runOutbox, runs } from '@/lib/database/schema/runs';
import { RECORD_DISTANCES } from '@/lib/recording/best-efforts';
import { deleteRecording } from '@/lib/recording/recording-repository';

export type Run = Schemas['Run'];
export type RunText = Pick<Run, 'title' | 'notes'>;

export function findRun(database: LocalDatabase, runId: string): Promise<Run | undefined> {
  return database.select().from(runs).where(eq(runs.id, runId)).get();
}

/** Writes `run` without queueing it for the server. Only the text of an existing run changes. */
export async function writeRunRows(transaction: LocalDatabase, run: Run): Promise<void> {
  const { id: runId, title, notes, startedAt } = run;
  await transaction
    .insert(runs)
    .values(run)
    .onConflictDoUpdate({ target: runs.id, set: { title, notes } });
  const efforts = RECORD_DISTANCES.flatMap((distance) => {
    const timeS = run.bestEffortsS[distance];
    return timeS === undefined ? [] : { runId, distance, timeS: Math.round(timeS), startedAt };
  });
  if (efforts.length > 0)
    await transaction.insert(bestEfforts).values(efforts).onConflictDoNothing();
}

/** Removes everything of a run without queueing the deletion for the server. */
export async function deleteRunRows(transaction: LocalDatabase, runId: string): Promise<void> {
  await deleteRecording(transaction, runId);
  await transaction.delete(runs).where(eq(runs.id, runId));
  await transaction.delete(runOutbox).where(eq(runOutbox.runId, runId));
}

/** Runs `applyChange` in a transaction that also queues the run for the server. */
function commitLocalChange(
  database: LocalDatabase,
  runId: string,
  applyChange: (transaction: LocalDatabase) => Promise<unknown>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await applyChange(transaction);
    await transaction.delete(runOutbox).where(eq(runOutbox.runId, runId));
    await transaction.insert(runOutbox).values({ runId });
  });
}

/** Saves the run of a stored recording. */
export function saveRun(database: LocalDatabase, run: Run): Promise<void> {
  return commitLocalChange(database, run.id, (transaction) => writeRunRows(transaction, run));
}

export function updateRunText(
  database: LocalDatabase,
  runId: string,
  text: RunText,
): Promise<void> {
  return commitLocalChange(database, runId, (transaction) =>
    transaction.update(runs).set(text).where(eq(runs.id, runId)),
  );
}

export function deleteRun(database: LocalDatabase, runId: string): Promise<void> {
  return commitLocalChange(database, runId, (transaction) => deleteRunRows(transaction, runId));
}
