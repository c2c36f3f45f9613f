import { and, count, desc, eq, inArray, lt, lte, or, type SQL } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/database/database';
import { uploads, type UploadRow } from '@/lib/database/schema/uploads';

export type UploadStatus = UploadRow['status'];
export type UploadCounts = Record<UploadStatus, number>;

/** Marks the oldest due upload as uploading and returns it, in one statement. */
export async function claimNextUpload(
  database: LocalDatabase,
  nowMs: number,
): Promise<UploadRow | undefined> {
  const nextId = database
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.status, 'queued'), lte(uploads.nextAttemptAtMs, nowMs)))
    .orderBy(uploads.id)
    .limit(1);
  const [upload] = await database
    .update(uploads)
    .set({ status: 'uploading' })
    .where(inArray(uploads.id, nextId))
    .returning();
  return upload;
}

/** Counts the uploads of one event, or of all events. */
export async function countUploads(
  database: LocalDatabase,
  eventId?: string,
): Promise<UploadCounts> {
  const rows = await database
    .select({ status: uploads.status, rowCount: count() })
    .from(uploads)
    .where(eventId ? eq(uploads.eventId, eventId) : undefined)
    .groupBy(uploads.status);
  const counts = { queued: 0, uploading: 0, processing: 0, onSale: 0, failed: 0 };
  for (const { status, rowCount } of rows) counts[status] = rowCount;
  return counts;
}

export interface UploadListFilter {
  eventId: string;
  status?: UploadStatus;
}

/** Returns at most `limit` uploads with an id below `beforeId`, newest first. */
export function listUploads(
  database: LocalDatabase,
  { eventId, status }: UploadListFilter,
  { beforeId, limit }: { beforeId: number; limit: number },
): Promise<UploadRow[]> {
  return database
    .select()
    .from(uploads)
    .where(
      and(
        eq(uploads.eventId, eventId),
        status && eq(uploads.status, status),
        lt(uploads.id, beforeId),
      ),
    )
    .orderBy(desc(uploads.id))
    .limit(limit);
}

/** Matches the uploads that have ended for good, and so no longer have a local copy. */
export function isUploadSettled(): SQL | undefined {
  return or(
    eq(uploads.status, 'onSale'),
    and(eq(uploads.status, 'failed'), eq(uploads.isRetryable, false)),
  );
}
