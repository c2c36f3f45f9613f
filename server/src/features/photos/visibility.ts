import { sql, type SQL } from 'drizzle-orm';
import { eventPhotographers, events } from '../../db/schema/events.js';
import { photos, removalRequests } from '../../db/schema/photos.js';
import type { UserRow } from '../../db/schema/users.js';

/** True if the `photos` row of the enclosing query is on sale, and neither hidden nor deleted. */
export function isPhotoOnSale(): SQL {
  return sql`(
    ${photos.status} = 'onSale' and ${photos.hiddenById} is null and ${photos.deletedAt} is null
  )`;
}

/** `isPhotoOnSale`, and `user` has not requested the photo's removal. */
export function isPhotoVisibleTo(user: Pick<UserRow, 'id'>): SQL {
  return sql`(
    ${isPhotoOnSale()} and not exists (
      select from ${removalRequests}
      where ${removalRequests.photoId} = ${photos.id} and ${removalRequests.requesterId} = ${user.id}
    )
  )`;
}

/** True if the event of the enclosing query's `photos` row is not a draft. */
export function isPhotoEventPublished(): SQL {
  return sql`exists (
    select from ${events} where ${events.id} = ${photos.eventId} and ${events.status} <> 'draft'
  )`;
}

/** True if `user` is a photographer of the event of the enclosing query's `photos` row. */
export function isPhotoInGalleryOf(user: Pick<UserRow, 'id'>): SQL<boolean> {
  return sql`exists (
    select from ${eventPhotographers}
    where ${eventPhotographers.eventId} = ${photos.eventId}
      and ${eventPhotographers.userId} = ${user.id}
  )`;
}
