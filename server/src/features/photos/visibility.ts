import { sql, type SQL } from 'drizzle-orm';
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
