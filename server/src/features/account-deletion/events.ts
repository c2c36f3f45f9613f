import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.js';
import { eventPhotographers, events, type EventRow } from '../../db/schema/events.js';
import { photos } from '../../db/schema/photos.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { removePhoto } from '../corrections/service.js';
import { lockEvent } from '../events/access.js';
import { getCoverDirectoryKey } from '../events/covers.js';
import { notifyUser } from '../notifications/service.js';
import { getUploadInfoKey } from '../photos/files.js';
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
      await mediaStore.deleteFile(getUploadInfoKey(photo));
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

/** An event with photos is closed instead of deleted, because purchases and the ledger refer to it. */
async function closeOrDeleteEvent(transaction: QueryExecutor, event: EventRow): Promise<void> {
  await enqueueMediaDeletion(transaction, [getCoverDirectoryKey(event.id)]);
  const isEvent = eq(events.id, event.id);
  if ((await transaction.$count(photos, eq(photos.eventId, event.id))) === 0) {
    await transaction.delete(events).where(isEvent);
    return;
  }
  const status = event.status === 'draft' ? 'draft' : 'closed';
  await transaction.update(events).set({ status, coverId: null, joinCode: null }).where(isEvent);
}

/** Gives each event of `ownerId` to the photographer who joined it first, if there is one. */
export async function transferEvents(transaction: QueryExecutor, ownerId: string): Promise<void> {
  for (const event of await transaction.select().from(events).where(eq(events.ownerId, ownerId))) {
    const [successor] = await transaction
      .select()
      .from(eventPhotographers)
      .where(and(eq(eventPhotographers.eventId, event.id), ne(eventPhotographers.userId, ownerId)))
      .orderBy(eventPhotographers.joinedAt)
      .limit(1);
    if (!successor) {
      await closeOrDeleteEvent(transaction, event);
      continue;
    }
    await transaction
      .update(events)
      .set({ ownerId: successor.userId, joinCode: null })
      .where(eq(events.id, event.id));
    await notifyUser(transaction, successor.userId, {
      type: 'ownership',
      title: `You now own ${event.name}`,
      body: 'Its owner has left Splitframe. Your photos stay on sale.',
      path: `/photographer/events/${event.id}`,
    });
  }
}
