import { and, count, desc, eq, inArray, lt, lte, ne, or, type SQL } from 'drizzle-orm';
import { sum } from 'es-toolkit';
import type { LocalDatabase } from '@/lib/database/database';
import { uploads, type UploadRow } from '@/lib/database/schema/uploads';

export type UploadStatus = UploadRow['status'];
export type UploadCounts = Record<UploadStatus, number>;
export type NewUpload = Pick<
  typeof uploads.$inferInsert,
  'eventId' | 'filename' | 'isFromCamera' | 'isOnlyCopy' | 'presetId'
>;

/**
 * Inserts an upload and returns the key for its file. The key contains the row's id, which the next
 * insert reuses after a rollback, so a file that a restart left without a row gets overwritten.
 */
export async function insertUpload(
  transaction: LocalDatabase,
  userId: string,
  upload: NewUpload & Pick<UploadRow, 'sizeBytes'>,
): Promise<string> {
  const { id } = await transaction
    .insert(uploads)
    .values({ ...upload, fileKey: '' })
    .returning({ id: uploads.id })
    .get();
  const fileKey = `upload-${id}-${userId}.jpg`;
  await transaction.update(uploads).set({ fileKey }).where(eq(uploads.id, id));
  return fileKey;
}

/** Marks the oldest due upload as uploading and returns it, in one statement. */
export async function claimNextUpload(
  database: LocalDatabase,
  { nowMs, pausedEventId }: { nowMs: number; pausedEventId: string | null },
): Promise<UploadRow | undefined> {
  const isNotPaused = pausedEventId
    ? or(ne(uploads.eventId, pausedEventId), eq(uploads.isFromCamera, false))
    : undefined;
  const nextId = database
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(eq(uploads.status, 'queued'), lte(uploads.nextAttemptAtMs, nowMs), isNotPaused))
    .orderBy(uploads.id)
    .limit(1);
  const [upload] = await database
    .update(uploads)
    .set({ status: 'uploading' })
    .where(inArray(uploads.id, nextId))
    .returning();
  return upload;
}

export async function countUploads(
  database: LocalDatabase,
  eventId: string,
): Promise<UploadCounts> {
  const rows = await database
    .select({ status: uploads.status, rowCount: count() })
    .from(uploads)
    .where(eq(uploads.eventId, eventId))
    .groupBy(uploads.status);
  const counts = { queued: 0, uploading: 0, processing: 0, onSale: 0, failed: 0 };
  for (const { status, rowCount } of rows) counts[status] = rowCount;
  return counts;
}

export function getSentFraction({ sentBytes, sizeBytes }: UploadRow): number {
  return sentBytes / (sizeBytes || 1);
}

export function countAllUploads(counts: UploadCounts): number {
  return sum(Object.values(counts));
}

/** The uploads whose bytes the server does not have in full yet. */
export function countUnsentUploads(counts: UploadCounts): number {
  return counts.queued + counts.uploading;
}

/** Returns the event of an upload that is still on its way. */
export async function findActiveEventId(database: LocalDatabase): Promise<string | undefined> {
  const [upload] = await database
    .select({ eventId: uploads.eventId })
    .from(uploads)
    .where(inArray(uploads.status, ['queued', 'uploading', 'processing']))
    .limit(1);
  return upload?.eventId;
}

export function listProcessingUploads(
  database: LocalDatabase,
  limit: number,
): Promise<UploadRow[]> {
  return database
    .select()
    .from(uploads)
    .where(eq(uploads.status, 'processing'))
    .orderBy(uploads.id)
    .limit(limit);
}

export function listFailedUploads(database: LocalDatabase, eventId: string): Promise<UploadRow[]> {
  return database
    .select()
    .from(uploads)
    .where(and(eq(uploads.eventId, eventId), eq(uploads.status, 'failed')));
}

export async function findRetryableFailure(
  database: LocalDatabase,
  eventId: string,
): Promise<UploadRow | null> {
  const [upload] = await database
    .select()
    .from(uploads)
    .where(
      and(
        eq(uploads.eventId, eventId),
        eq(uploads.status, 'failed'),
        eq(uploads.isRetryable, true),
      ),
    )
    .orderBy(desc(uploads.id))
    .limit(1);
  return upload ?? null;
}

/** Returns the events whose failed uploads still occupy the phone's storage. */
export async function listFailedEventIds(database: LocalDatabase): Promise<string[]> {
  const rows = await database
    .selectDistinct({ eventId: uploads.eventId })
    .from(uploads)
    .where(and(eq(uploads.status, 'failed'), eq(uploads.isRetryable, true)));
  return rows.map(({ eventId }) => eventId);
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
