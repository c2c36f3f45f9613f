import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { events } from '../../db/schema/events.js';
import { purchases } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { mapPhotoPreview, photoPreviewColumns } from '../photos/previews.js';
import { isPhotoEventPublished, isPhotoVisibleTo } from '../photos/visibility.js';
import type { Quote } from './schemas.js';

export async function findOwnedPhotoIds(
  executor: QueryExecutor,
  userId: string,
  photoIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), inArray(purchases.photoId, photoIds)));
  return rows.map(({ photoId }) => photoId);
}

/** Prices `photoIds` for `user`. A photo that is neither priced nor owned is no longer on sale. */
export async function quotePhotos(
  context: AppContext,
  executor: QueryExecutor,
  user: UserRow,
  photoIds: string[],
): Promise<Quote> {
  const ownedPhotoIds = await findOwnedPhotoIds(executor, user.id, photoIds);
  const rows = await executor
    .select({
      ...photoPreviewColumns,
      eventName: events.name,
      priceCents: events.pricePerPhotoCents,
      currency: events.currency,
    })
    .from(photos)
    .innerJoin(events, eq(events.id, photos.eventId))
    .innerJoin(users, eq(users.id, photos.photographerId))
    .where(
      and(
        inArray(photos.id, photoIds),
        notInArray(photos.id, ownedPhotoIds),
        isPhotoVisibleTo(user),
        isPhotoEventPublished(),
      ),
    )
    .orderBy(events.date, events.id, photos.takenAt, photos.id);

  const items = rows.map(({ eventName, priceCents, currency, ...photo }) => ({
    photo: mapPhotoPreview(context, photo),
    eventName,
    priceCents,
    currency,
  }));
  return { items, ownedPhotoIds };
}
