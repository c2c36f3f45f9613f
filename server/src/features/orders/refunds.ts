import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { PaymentRefund } from '../../adapters/payment-service.js';
import type { QueryExecutor } from '../../db/database.js';
import { orderItems, orders, purchases, type OrderRow } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import { ApiError } from '../../http/api-error.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { formatMoney } from '../../text/money.js';
import { reverseSales } from '../earnings/ledger.js';
import { notifyUser } from '../notifications/service.js';
import { enqueueFileDeletion } from '../photos/files.js';
import { requirePaymentService } from './provider.js';

export const refundPaymentJob: Job<PaymentRefund> = {
  name: 'refund_payment',
  payloadSchema: z.object({
    paymentId: z.string(),
    amountCents: z.int(),
    idempotencyKey: z.string(),
  }),
  runJob: (context, refund) => requirePaymentService(context).refundPayment(refund),
};

export async function lockOrder(transaction: QueryExecutor, orderId: string): Promise<OrderRow> {
  const [order] = await transaction
    .select()
    .from(orders)
    .where(eq(orders.id, orderId))
    .for('no key update');
  if (!order) throw new ApiError('not_found', `Order ${orderId} does not exist`);
  return order;
}

/** Deletes the purchases, and then the files of deleted photos that only they were retaining. */
async function revokePurchases(
  transaction: QueryExecutor,
  orderId: string,
  photoIds: string[],
): Promise<void> {
  await transaction
    .delete(purchases)
    .where(and(eq(purchases.orderId, orderId), inArray(purchases.photoId, photoIds)));
  const deletedPhotos = await transaction
    .select()
    .from(photos)
    .where(and(inArray(photos.id, photoIds), isNotNull(photos.deletedAt)));
  for (const photo of deletedPhotos) await enqueueFileDeletion(transaction, photo);
}

/**
 * Refunds a paid order, or only its item `photoId`, and returns the amount in cents: 0 if nothing
 * is left to refund. The provider is called by a job, once `transaction` has committed.
 */
export async function refundItems(
  transaction: QueryExecutor,
  orderId: string,
  photoId?: string,
): Promise<number> {
  const { status, paymentId, buyerId, currency } = await lockOrder(transaction, orderId);
  if (status !== 'paid' || !paymentId) return 0;
  const isUnrefunded = and(eq(orderItems.orderId, orderId), isNull(orderItems.refundedAt));
  const items = await transaction
    .update(orderItems)
    .set({ refundedAt: new Date() })
    .where(and(isUnrefunded, photoId ? eq(orderItems.photoId, photoId) : undefined))
    .returning();
  if (items.length === 0) return 0;

  const photoIds = items.map((item) => item.photoId);
  await revokePurchases(transaction, orderId, photoIds);
  await reverseSales(transaction, orderId, photoIds);
  if ((await transaction.$count(orderItems, isUnrefunded)) === 0) {
    await transaction.update(orders).set({ status: 'refunded' }).where(eq(orders.id, orderId));
  }

  const amountCents = sumBy(items, (item) => item.priceCents);
  await enqueueJob(transaction, refundPaymentJob, {
    paymentId,
    amountCents,
    idempotencyKey: randomUUID(),
  });
  if (buyerId) {
    await notifyUser(transaction, buyerId, {
      type: 'order',
      title: `${formatMoney(amountCents, currency)} refunded`,
      body: 'It goes back the way you paid, which can take a few days.',
      path: `/orders/${orderId}`,
    });
  }
  return amountCents;
}
