import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { photos, type PhotoRow } from '../../db/schema/photos.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { requireEventPhotographer } from '../events/access.js';
import { lockPhoto, updatePhoto } from '../photos/changes.js';
import { enqueueFileDeletion, getOriginalKey } from '../photos/files.js';
import { assertPresetUsable } from '../presets/service.js';
import { enqueueProcessing } from '../processing/jobs.js';

const MAX_PHOTO_BYTES = 60_000_000;

export const UPLOAD_LIMIT_PER_USER: RateLimit = {
  name: 'create-upload',
  maxRequestCount: 50_000,
  windowS: 24 * 60 * 60,
};

/** A client that lost the last response can still confirm a repeated upload for this long. */
const DUPLICATE_FILE_RETENTION = { hours: 1 };

export async function requireOpenEvent(
  context: AppContext,
  user: UserRow,
  eventId: string,
): Promise<void> {
  const { event } = await requireEventPhotographer(context.database, user, eventId);
  if (event.status === 'closed') throw new ApiError('event_closed', `Event ${eventId} is closed`);
  if (event.status === 'draft') throw new ApiError('event_not_open', `Event ${eventId} is a draft`);
}

export async function createUpload(
  context: AppContext,
  user: UserRow,
  eventId: string,
  { filename, sizeBytes, presetId }: { filename: string; sizeBytes: number; presetId?: string },
): Promise<PhotoRow> {
  await requireOpenEvent(context, user, eventId);
  if (sizeBytes > MAX_PHOTO_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `Upload-Length must be at most ${MAX_PHOTO_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  await enforceRateLimit(context, UPLOAD_LIMIT_PER_USER, user.id);
  if (presetId) await assertPresetUsable(context, user, presetId);
  const rows = await context.database
    .insert(photos)
    .values({ eventId, photographerId: user.id, filename, presetId, status: 'uploading' })
    .returning();
  return getSingleRow(rows);
}

/** Returns an upload that `user` created. An unfinished one needs its event to be still open. */
export async function requireUpload(
  context: AppContext,
  user: UserRow,
  photoId: string,
): Promise<PhotoRow> {
  const [photo] = await context.database
    .select()
    .from(photos)
    .where(
      and(eq(photos.id, photoId), eq(photos.photographerId, user.id), isNull(photos.deletedAt)),
    );
  if (!photo) throw new ApiError('not_found', `Upload ${photoId} does not exist`);
  if (photo.status === 'uploading') await requireOpenEvent(context, user, photo.eventId);
  return photo;
}

/** Flushes the file to disk, since the client may now delete its copy, and returns its SHA-256. */
async function flushAndHashFile(filePath: string): Promise<string> {
  const file = await open(filePath, 'r+');
  try {
    await file.sync();
    const hash = createHash('sha256');
    await pipeline(file.createReadStream(), hash);
    return hash.digest('hex');
  } finally {
    await file.close();
  }
}

/** Queues a completely received photo for processing, or marks it as a duplicate. Idempotent. */
export async function finishUpload(context: AppContext, photo: PhotoRow): Promise<void> {
  if (photo.status !== 'uploading') return;
  const contentHash = await flushAndHashFile(context.mediaStore.getPath(getOriginalKey(photo)));

  await context.database.transaction(async (transaction) => {
    const { status } = await lockPhoto(transaction, photo);
    if (status !== 'uploading') return;
    const [firstCopy] = await transaction
      .select({ id: photos.id })
      .from(photos)
      .where(
        and(
          eq(photos.eventId, photo.eventId),
          eq(photos.contentHash, contentHash),
          inArray(photos.status, ['processing', 'onSale']),
          isNull(photos.deletedAt),
        ),
      );
    await updatePhoto(transaction, photo, {
      contentHash,
      uploadedAt: new Date(),
      status: firstCopy ? 'duplicate' : 'processing',
      duplicateOfPhotoId: firstCopy?.id,
    });
    if (firstCopy) {
      const runAt = DateTime.utc().plus(DUPLICATE_FILE_RETENTION).toJSDate();
      await enqueueFileDeletion(transaction, photo, runAt);
    } else {
      await enqueueProcessing(transaction, photo.id);
    }
  });
}
