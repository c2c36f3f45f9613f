import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { purchases } from '../../db/schema/orders.js';
import { photos, removalRequests, type PhotoRow } from '../../db/schema/photos.js';
import { ApiError } from '../../http/api-error.js';
import { notifyUser } from '../notifications/service.js';
import { refundItems } from '../orders/refunds.js';
import { removePhoto } from './service.js';

const DECISION_MESSAGES = {
  upheld: {
    title: 'The photo has been removed',
    body: 'Nobody can see or buy it in Splitframe any more.',
  },
  dismissed: {
    title: 'We reviewed your removal request',
    body: 'The photo stays on sale, and stays hidden for you.',
  },
};

async function requireRequestedPhoto(
  transaction: QueryExecutor,
  requestId: string,
): Promise<PhotoRow> {
  const [row] = await transaction
    .select({ photo: photos })
    .from(removalRequests)
    .innerJoin(photos, eq(photos.id, removalRequests.photoId))
    .where(and(eq(removalRequests.id, requestId), eq(removalRequests.status, 'pending')));
  if (!row) throw new ApiError('not_found', `No removal request ${requestId} is pending`);
  return row.photo;
}

async function closeRequests(
  transaction: QueryExecutor,
  photo: PhotoRow,
  filter: SQL,
  status: keyof typeof DECISION_MESSAGES,
): Promise<void> {
  const requests = await transaction
    .update(removalRequests)
    .set({ status })
    .where(and(filter, eq(removalRequests.status, 'pending')))
    .returning();
  for (const { requesterId } of requests) {
    await notifyUser(transaction, requesterId, {
      type: 'review',
      ...DECISION_MESSAGES[status],
      path: `/events/${photo.eventId}`,
    });
  }
}

/** Removes the photo for everyone, refunds its buyers, and upholds every request about it. */
export function upholdRemovalRequest(context: AppContext, requestId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const photo = await requireRequestedPhoto(transaction, requestId);
    await removePhoto(transaction, photo);
    const photoPurchases = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.photoId, photo.id));
    for (const { orderId } of photoPurchases) await refundItems(transaction, orderId, photo.id);
    await closeRequests(transaction, photo, eq(removalRequests.photoId, photo.id), 'upheld');
    await notifyUser(transaction, photo.photographerId, {
      type: 'review',
      title: 'One of your photos was removed',
      body: `Someone in ${photo.filename} asked us to take it down.`,
      path: `/photographer/events/${photo.eventId}`,
    });
  });
}

export function dismissRemovalRequest(context: AppContext, requestId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const photo = await requireRequestedPhoto(transaction, requestId);
    await closeRequests(transaction, photo, eq(removalRequests.id, requestId), 'dismissed');
  });
}
