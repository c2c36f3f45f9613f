import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { runRevisions, runs, type RunRow } from '../../db/schema/runs.js';
import type { UserRow } from '../../db/schema/users.js';
import { buildPage, decodeCursor, encodeCursor, type PageQuery } from '../../http/pagination.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { lockUser } from '../users/locks.js';
import { runSchema, type Run, type RunChangePage } from './schemas.js';

const CHANGE_LIMIT_PER_USER: RateLimit = {
  name: 'change-run',
  maxRequestCount: 500,
  windowS: 60 * 60,
};

const isRunOfRevision = and(eq(runs.id, runRevisions.runId), eq(runs.userId, runRevisions.userId));

/** Runs `applyChange` in a transaction that also puts the run at the end of the change feed. */
export async function commitRunChange(
  context: AppContext,
  user: UserRow,
  runId: string,
  applyChange: (transaction: QueryExecutor) => Promise<void>,
): Promise<void> {
  await enforceRateLimit(context, CHANGE_LIMIT_PER_USER, user.id);
  await context.database.transaction(async (transaction) => {
    // With this lock a user's revisions commit in order, so that no cursor skips one.
    await lockUser(transaction, user.id);
    await applyChange(transaction);
    await transaction
      .insert(runRevisions)
      .values({ userId: user.id, runId })
      .onConflictDoUpdate({
        target: [runRevisions.userId, runRevisions.runId],
        set: { revision: sql`excluded.revision` },
      });
  });
}

export async function hasTombstone(
  executor: QueryExecutor,
  user: UserRow,
  runId: string,
): Promise<boolean> {
  const tombstones = await executor
    .select({ runId: runRevisions.runId })
    .from(runRevisions)
    .leftJoin(runs, isRunOfRevision)
    .where(and(eq(runRevisions.userId, user.id), eq(runRevisions.runId, runId), isNull(runs.id)));
  return tombstones.length > 0;
}

/** Parsing drops the columns that are not part of the response. */
function mapRun(row: RunRow): Run {
  return runSchema.parse({ ...row, startedAt: row.startedAt.toISOString() });
}

export async function listRunChanges(
  context: AppContext,
  user: UserRow,
  { cursor, limit }: PageQuery,
): Promise<RunChangePage> {
  const knownRevision = decodeCursor(cursor, z.int()) ?? 0;
  const rows = await context.database
    .select({ id: runRevisions.runId, revision: runRevisions.revision, run: runs })
    .from(runRevisions)
    .leftJoin(runs, isRunOfRevision)
    .where(and(eq(runRevisions.userId, user.id), gt(runRevisions.revision, knownRevision)))
    .orderBy(runRevisions.revision)
    .limit(limit + 1);
  const page = buildPage(rows, {
    limit,
    getSortKey: ({ revision }) => revision,
    mapRow: ({ id, run }) => ({ id, run: run && mapRun(run) }),
  });
  const lastRow = rows[page.items.length - 1];
  return { ...page, syncCursor: lastRow ? encodeCursor(lastRow.revision) : null };
}
