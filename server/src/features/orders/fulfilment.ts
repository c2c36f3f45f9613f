import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { groupBy, sumBy, uniq } from 'es-toolkit';
import type { PaymentConfirmation } from '../../adapters/payment-service.js';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { events } from '../../db/schema/events.js';
import { orderItems, orders, purchases, type OrderRow } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import { ApiError } from '../../http/api-error.js';
import type { RawRequest } from '../../http/request-bodies.js';
import { formatMoney } from '../../text/money.js';
import { computeFeeCents, recordSales, type SoldPhoto } from '../earnings/ledger.js';
import { lockEvent } from '../events/access.js';
import { notifyUser } from '../notifications/service.js';
import { isPhotoOnSale } from '../photos/visibility.js';
import { lockUser } from '../users/locks.js';
import { markOrderFailed } from './cancellation.js';
import { requirePaymentService } from './provider.js';
import { findOwnedPhotoIds } from './quotes.js';
import { lockOrder, refundItems } from './refunds.js';

function selectOrderPhotos(
  transaction: QueryExecutor,
  orderId: string,
): Promise<(SoldPhoto & { isOnSale: boolean })[]> {
  return transaction
    .select({
      photoId: photos.id,
      eventId: photos.eventId,
      photographerId: photos.photographerId,
      priceCents: orderItems.priceCents,
      isOnSale: sql<boolean>`${isPhotoOnSale()}`,
    })
    .from(orderItems)
    .innerJoin(photos, eq(photos.id, orderItems.photoId))
    .where(eq(orderItems.orderId, orderId));
}

/** Sorted, so that two orders lock their events in the same sequence. */
function getEventIds(soldPhotos: SoldPhoto[]): string[] {
  return uniq(soldPhotos.map(({ eventId }) => eventId)).sort();
}

async function notifyPhotographers(
  transaction: QueryExecutor,
  soldPhotos: SoldPhoto[],
  currency: string,
): Promise<void> {
  for (const [photographerId, sales] of Object.entries(
    groupBy(soldPhotos, (photo) => photo.photographerId),
  )) {
    const netCents = sumBy(sales, ({ priceCents }) => priceCents - computeFeeCents(priceCents));
    await notifyUser(transaction, photographerId, {
      type: 'sale',
      title: sales.length === 1 ? 'You sold a photo' : `You sold ${sales.length} photos`,
      body: `You earned ${formatMoney(netCents, currency)}.`,
      path: `/photographer/sales?currency=${currency}`,
    });
  }
}

/** Grants the order's photos. Returns false, and grants none, if any is off sale or already owned. */
async function deliverOrder(
  transaction: QueryExecutor,
  order: OrderRow,
  paidAt: Date,
): Promise<boolean> {
  const { id: orderId, buyerId } = order;
  if (!buyerId) return false;
  // Hiding or deleting a photo takes its event's lock, so the photos are read again under it.
  const eventIds = getEventIds(await selectOrderPhotos(transaction, orderId));
  for (const eventId of eventIds) await lockEvent(transaction, eventId);
  const soldPhotos = await selectOrderPhotos(transaction, orderId);
  const photoIds = soldPhotos.map(({ photoId }) => photoId);
  const ownedPhotoIds = await findOwnedPhotoIds(transaction, buyerId, photoIds);
  if (ownedPhotoIds.length > 0 || soldPhotos.some(({ isOnSale }) => !isOnSale)) return false;

  await transaction
    .insert(purchases)
    .values(photoIds.map((photoId) => ({ userId: buyerId, photoId, orderId })));
  await recordSales(transaction, order, soldPhotos, paidAt);
  await transaction
    .update(events)
    .set({ firstSaleAt: paidAt })
    .where(and(inArray(events.id, eventIds), isNull(events.firstSaleAt)));
  await notifyPhotographers(transaction, soldPhotos, order.currency);
  await notifyUser(transaction, buyerId, {
    type: 'order',
    title:
      photoIds.length === 1 ? 'Your photo is ready' : `Your ${photoIds.length} photos are ready`,
    body: `Your payment of ${formatMoney(order.totalCents, order.currency)} went through.`,
    path: `/orders/${orderId}`,
  });
  return true;
}

/**
 * The only way an order becomes paid. A repeated confirmation changes nothing. One that arrives
 * after expiry or cancellation is still delivered if it can be, and refunded if it cannot.
 */
export async function applyConfirmation(
  context: AppContext,
  { paymentId, outcome, occurredAt }: PaymentConfirmation,
): Promise<void> {
  const [match] = await context.database
    .select()
    .from(orders)
    .where(eq(orders.paymentId, paymentId));
  if (!match) return context.logger.warn({ paymentId }, 'A confirmation matches no order');
  if (outcome === 'declined') return markOrderFailed(context, match.id, 'declined');

  await context.database.transaction(async (transaction) => {
    if (match.buyerId) await lockUser(transaction, match.buyerId);
    const order = await lockOrder(transaction, match.id);
    if (order.paidAt) return;
    await transaction
      .update(orders)
      .set({ status: 'paid', failureReason: null, paidAt: occurredAt })
      .where(eq(orders.id, order.id));
    const isDelivered = await deliverOrder(transaction, order, occurredAt);
    if (!isDelivered) await refundItems(transaction, order.id);
  });
}

export async function handlePaymentWebhook(
  context: AppContext,
  webhook: RawRequest,
): Promise<void> {
  const confirmation = await requirePaymentService(context)
    .verifyWebhook(webhook)
    .catch(() => {
      throw new ApiError('invalid_signature', 'The payment provider did not sign this request');
    });
  if (confirmation) await applyConfirmation(context, confirmation);
}
