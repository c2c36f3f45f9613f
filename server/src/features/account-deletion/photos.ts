import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.js';
import { events } from '../../db/schema/events.js';
import { purchases } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { removePhoto } from '../corrections/service.js';
import { lockEvent } from '../events/access.js';
import { enqueueFileDeletion, getUploadInfoKey } from '../photos/files.js';
import { isPhotoOnSale } from '../photos/visibility.js';

/** Erases the bibs, faces and files of a deleted account's photos, which is too slow for a request. */
export const erasePhotosJob: Job<{ photographerId: string }> = {
  name: 'erase_photos',
  payloadSchema: z.object({ photographerId: z.uuid() }),
  async runJob({ database, mediaStore }, { photographerId }) {
    const ownPhotos = await database
      .select({ id: photos.id, eventId: photos.eventId })
      .from(photos)
      .where(eq(photos.photographerId, photographerId));
    for (const photo of ownPhotos) {
      await database.transaction((transaction) => removePhoto(transaction, photo));
      // This file holds the original filename, so it is deleted even if buyers keep the photo.
      await mediaStore.deleteEntry(getUploadInfoKey(photo));
    }
  },
};

/** Locks the events that `userId` owns or has photos in, in id order, and returns their ids. */
async function lockUserEvents(transaction: QueryExecutor, userId: string): Promise<string[]> {
  const rows = await transaction
    .select({ id: events.id })
    .from(events)
    .where(eq(events.ownerId, userId))
    .union(
      transaction
        .select({ id: photos.eventId })
        .from(photos)
        .where(eq(photos.photographerId, userId)),
    );
  const eventIds = rows.map(({ id }) => id).sort();
  for (const eventId of eventIds) await lockEvent(transaction, eventId);
  return eventIds;
}

/** Once this returns, no sale can be credited to `userId`: a sale needs its event's lock. */
export async function takePhotosOffSale(transaction: QueryExecutor, userId: string): Promise<void> {
  const eventIds = await lockUserEvents(transaction, userId);
  if (eventIds.length === 0) return;
  const isOwnPhoto = eq(photos.photographerId, userId);
  await transaction
    .update(photos)
    .set({ deletedAt: new Date() })
    .where(and(isOwnPhoto, isNull(photos.deletedAt)));
  // A filename can hold the photographer's name. Downloads need only its extension.
  await transaction
    .update(photos)
    .set({
      filename: sql`case when ${photos.filename} ilike '%.png' then 'photo.png' else 'photo.jpg' end`,
    })
    .where(isOwnPhoto);
  for (const eventId of eventIds) {
    const photoCount = await transaction.$count(
      photos,
      and(eq(photos.eventId, eventId), isPhotoOnSale()),
    );
    await transaction.update(events).set({ photoCount }).where(eq(events.id, eventId));
  }
  await enqueueJob(transaction, erasePhotosJob, { photographerId: userId });
}

/** The files of a deleted photo are kept only while it has a buyer, and this may be its last. */
export async function releasePurchasedFiles(
  transaction: QueryExecutor,
  userId: string,
): Promise<void> {
  const deletedPhotos = await transaction
    .select({ id: photos.id, eventId: photos.eventId })
    .from(purchases)
    .innerJoin(photos, eq(photos.id, purchases.photoId))
    .where(and(eq(purchases.userId, userId), isNotNull(photos.deletedAt)));
  for (const photo of deletedPhotos) await enqueueFileDeletion(transaction, photo);
}
