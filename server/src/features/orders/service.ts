import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { AppContext } from '../../context.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { events } from '../../db/schema/events.js';
import { orderItems, orders, type OrderRow } from '../../db/schema/orders.js';
import { photos } from '../../db/schema/photos.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { cancelOrder } from './cancellation.js';
import type { Order } from './schemas.js';

type OrderLineRow = Order['lines'][number] & { orderId: string };

function selectOrderLines(context: AppContext, orderRows: OrderRow[]): Promise<OrderLineRow[]> {
  const { priceCents, refundedAt } = orderItems;
  return context.database
    .select({
      orderId: orderItems.orderId,
      eventId: events.id,
      eventName: events.name,
      photoIds: sql<string[]>`array_agg(${photos.id})`,
      subtotalCents: sql`sum(${priceCents})`.mapWith(Number),
      refundedCents:
        sql`coalesce(sum(${priceCents}) filter (where ${refundedAt} is not null), 0)`.mapWith(
          Number,
        ),
    })
    .from(orderItems)
    .innerJoin(photos, eq(photos.id, orderItems.photoId))
    .innerJoin(events, eq(events.id, photos.eventId))
    .where(
      inArray(
        orderItems.orderId,
        orderRows.map(({ id }) => id),
      ),
    )
    .groupBy(orderItems.orderId, events.id)
    .orderBy(events.date, events.id);
}

function mapOrder(order: OrderRow, lineRows: OrderLineRow[]): Order {
  const { id, status, failureReason, totalCents, currency, createdAt } = order;
  const lines = lineRows
    .filter(({ orderId }) => orderId === id)
    .map((line) => omit(line, ['orderId']));
  return {
    id,
    status,
    failureReason,
    totalCents,
    currency,
    lines,
    createdAt: createdAt.toISOString(),
  };
}

async function requireOwnOrder(
  context: AppContext,
  user: UserRow,
  orderId: string,
): Promise<OrderRow> {
  const [order] = await context.database
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.buyerId, user.id)));
  if (!order) throw new ApiError('not_found', `Order ${orderId} does not exist`);
  return order;
}

export async function getOrder(
  context: AppContext,
  user: UserRow,
  orderId: string,
): Promise<Order> {
  const order = await requireOwnOrder(context, user, orderId);
  return mapOrder(order, await selectOrderLines(context, [order]));
}

export async function cancelOwnOrder(
  context: AppContext,
  user: UserRow,
  orderId: string,
): Promise<void> {
  await cancelOrder(context, await requireOwnOrder(context, user, orderId));
}

/** Omits failed orders, in which no money moved. */
export async function listOrders(
  context: AppContext,
  user: UserRow,
  { cursor, limit }: PageQuery,
): Promise<Page<Order>> {
  const rows = await context.database
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.buyerId, user.id),
        ne(orders.status, 'failed'),
        isOlderThanCursor(orders, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(orders))
    .limit(limit + 1);
  const lineRows = await selectOrderLines(context, rows);
  return buildPage(rows, {
    limit,
    getSortKey: getCreationSortKey,
    mapRow: (order) => mapOrder(order, lineRows),
  });
}
