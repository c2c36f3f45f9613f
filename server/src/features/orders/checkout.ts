import { and, eq, sql } from 'drizzle-orm';
import { intersection, sumBy, xor } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { orderItems, orders, type OrderRow } from '../../db/schema/orders.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enqueueJob } from '../../jobs/job.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { lockUser } from '../users/locks.js';
import { cancelOrder, expireOrderJob } from './cancellation.js';
import { requirePaymentService } from './provider.js';
import { quotePhotos } from './quotes.js';
import type { Checkout, NewOrder, Quote } from './schemas.js';

const ORDER_LIFETIME = { minutes: 30 };

const CHECKOUT_LIMIT_PER_USER: RateLimit = {
  name: 'checkout',
  maxRequestCount: 60,
  windowS: 60 * 60,
};

interface OverlappingOrder {
  order: OrderRow;
  /** It has the same photos and total, as after a double tap. */
  isIdentical: boolean;
}

/** Returns the pending orders of `user` that hold any photo of `newOrder`. */
async function findOverlappingOrders(
  executor: QueryExecutor,
  user: UserRow,
  newOrder: NewOrder,
): Promise<OverlappingOrder[]> {
  const pendingOrders = await executor
    .select({ order: orders, photoIds: sql<string[]>`array_agg(${orderItems.photoId})` })
    .from(orders)
    .innerJoin(orderItems, eq(orderItems.orderId, orders.id))
    .where(and(eq(orders.buyerId, user.id), eq(orders.status, 'pending')))
    .groupBy(orders.id);
  return pendingOrders
    .filter(({ photoIds }) => intersection(photoIds, newOrder.photoIds).length > 0)
    .map(({ order, photoIds }) => ({
      order,
      isIdentical:
        xor(photoIds, newOrder.photoIds).length === 0 &&
        order.currency === newOrder.currency &&
        order.totalCents === newOrder.expectedTotalCents,
    }));
}

function assertQuoteMatches(
  { items, ownedPhotoIds }: Quote,
  { photoIds, currency, expectedTotalCents }: NewOrder,
): void {
  if (ownedPhotoIds.length > 0) {
    throw new ApiError('already_purchased', `The caller owns photo ${ownedPhotoIds[0]}`);
  }
  const itemCount = items.filter((item) => item.currency === currency).length;
  if (itemCount !== photoIds.length) {
    throw new ApiError(
      'cart_changed',
      `${itemCount} of ${photoIds.length} photos are on sale in ${currency}`,
    );
  }
  const totalCents = sumBy(items, (item) => item.priceCents);
  if (totalCents !== expectedTotalCents) {
    throw new ApiError(
      'cart_changed',
      `expectedTotalCents is ${expectedTotalCents}, but the total is ${totalCents}`,
    );
  }
}

function findOrCreateOrder(
  context: AppContext,
  user: UserRow,
  newOrder: NewOrder,
): Promise<OrderRow> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const quote = await quotePhotos(context, transaction, user, newOrder.photoIds);
    assertQuoteMatches(quote, newOrder);

    const [overlap] = await findOverlappingOrders(transaction, user, newOrder);
    if (overlap?.isIdentical) return overlap.order;
    if (overlap)
      throw new ApiError(
        'payment_in_progress',
        `Pending order ${overlap.order.id} holds one of the photos`,
      );

    const order = getSingleRow(
      await transaction
        .insert(orders)
        .values({
          buyerId: user.id,
          currency: newOrder.currency,
          totalCents: newOrder.expectedTotalCents,
        })
        .returning(),
    );
    await transaction.insert(orderItems).values(
      quote.items.map(({ photo, priceCents }) => ({
        orderId: order.id,
        photoId: photo.id,
        priceCents,
      })),
    );
    const runAt = DateTime.utc().plus(ORDER_LIFETIME).toJSDate();
    await enqueueJob(transaction, expireOrderJob, { orderId: order.id }, { runAt });
    return order;
  });
}

/**
 * Creates a pending order and its payment. A buyer has at most one pending order for a photo: a
 * repeated request gets the same payment, and a different one cancels the earlier payment first.
 */
export async function startCheckout(
  context: AppContext,
  user: UserRow,
  newOrder: NewOrder,
): Promise<Checkout> {
  const paymentService = requirePaymentService(context);
  await enforceRateLimit(context, CHECKOUT_LIMIT_PER_USER, user.id);
  for (const { order, isIdentical } of await findOverlappingOrders(
    context.database,
    user,
    newOrder,
  )) {
    if (!isIdentical) await cancelOrder(context, order);
  }

  const { id: orderId, totalCents, currency } = await findOrCreateOrder(context, user, newOrder);
  const { paymentId, clientSecret } = await paymentService.createPayment({
    orderId,
    amountCents: totalCents,
    currency,
  });
  const order = getSingleRow(
    await context.database
      .update(orders)
      .set({ paymentId })
      .where(eq(orders.id, orderId))
      .returning(),
  );
  if (order.status !== 'pending') {
    throw new ApiError('payment_in_progress', `A concurrent request ended order ${orderId}`);
  }
  return { orderId, clientSecret };
}
