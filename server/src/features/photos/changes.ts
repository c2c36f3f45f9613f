import { and, eq, notInArray, sql } from 'drizzle-orm';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { events } from '../../db/schema/events.js';
import { photoBibs, photos, type PhotoRow } from '../../db/schema/photos.js';
import { lockEvent } from '../events/access.js';
import type { PhotoReference } from './files.js';
import { isPhotoOnSale } from './visibility.js';

/** Locks the photo's event until `transaction` ends, and returns the photo's current row. */
export async function lockPhoto(
  transaction: QueryExecutor,
  photo: PhotoReference,
): Promise<PhotoRow> {
  await lockEvent(transaction, photo.eventId);
  return getSingleRow(await transaction.select().from(photos).where(eq(photos.id, photo.id)));
}

/** Applies `changes` to a photo from `lockPhoto`, and keeps its event's `photoCount` right. */
export async function updatePhoto(
  transaction: QueryExecutor,
  photo: PhotoReference,
  changes: Partial<PhotoRow>,
): Promise<void> {
  const isOnSale = and(eq(photos.id, photo.id), isPhotoOnSale());
  const countBefore = await transaction.$count(photos, isOnSale);
  await transaction.update(photos).set(changes).where(eq(photos.id, photo.id));
  const countAfter = await transaction.$count(photos, isOnSale);
  if (countAfter === countBefore) return;
  await transaction
    .update(events)
    .set({ photoCount: sql`${events.photoCount} + ${countAfter - countBefore}` })
    .where(eq(events.id, photo.eventId));
}

/** Makes `bibs` the photo's only bibs. One that it already has keeps its `source`. */
export async function replacePhotoBibs(
  transaction: QueryExecutor,
  { id: photoId, eventId }: PhotoReference,
  bibs: string[],
  source: typeof photoBibs.$inferInsert.source,
): Promise<void> {
  await transaction
    .delete(photoBibs)
    .where(and(eq(photoBibs.photoId, photoId), notInArray(photoBibs.bib, bibs)));
  if (bibs.length === 0) return;
  await transaction
    .insert(photoBibs)
    .values(bibs.map((bib) => ({ eventId, photoId, bib, source })))
    .onConflictDoNothing();
}
