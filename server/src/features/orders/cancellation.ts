import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import type { Job } from '../../jobs/job.js';
import { requirePaymentService } from './provider.js';

/** Does nothing unless the order is pending. */
export async function markOrderFailed(
  context: AppContext,
  orderId: string,
  failureReason: OrderRow['failureReason'],
): Promise<void> {
  await context.database
    .update(orders)
    .set({ status: 'failed', failureReason })
    .where(and(eq(orders.id, orderId), eq(orders.status, 'pending')));
}

/** Returns false if the buyer's money may already be moving. */
async function cancelPayment(context: AppContext, { paymentId }: OrderRow): Promise<boolean> {
  return paymentId === null || requirePaymentService(context).cancelPayment(paymentId);
}

/** An order whose payment is being processed stays pending. */
export async function cancelOrder(context: AppContext, order: OrderRow): Promise<void> {
  if (order.status === 'pending' && (await cancelPayment(context, order))) {
    await markOrderFailed(context, order.id, 'cancelled');
  }
}

/** Expires an order even if its payment cannot be cancelled: a late confirmation is still handled. */
export const expireOrderJob: Job<{ orderId: string }> = {
  name: 'expire_order',
  payloadSchema: z.object({ orderId: z.uuid() }),
  async runJob(context, { orderId }) {
    const [order] = await context.database.select().from(orders).where(eq(orders.id, orderId));
    if (order?.status !== 'pending') return;
    await cancelPayment(context, order);
    await markOrderFailed(context, orderId, 'expired');
  },
};
