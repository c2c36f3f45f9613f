import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const orderStatus = pgEnum('order_status', ['pending', 'paid', 'failed', 'refunded']);
export const orderFailureReason = pgEnum('order_failure_reason', [
  'declined',
  'cancelled',
  'expired',
]);

export const orders = pgTable(
  'orders',
  {
    ...idColumn,
    /** Null once the buyer has deleted their account. */
    buyerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: orderStatus().notNull().default('pending'),
    failureReason: orderFailureReason(),
    totalCents: integer().notNull(),
    currency: text().notNull(),
    /** The payment provider's id. */
    paymentId: text().unique('orders_payment_id_unique'),
    paidAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [index().on(table.buyerId, table.createdAt, table.id)],
);

export const orderItems = pgTable(
  'order_items',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
    priceCents: integer().notNull(),
    refundedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.photoId] }), index().on(table.photoId)],
);

/** The right to download a photo. A row exists only while its order item is paid and not refunded. */
export const purchases = pgTable(
  'purchases',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex().on(table.userId, table.photoId),
    index().on(table.photoId),
    index().on(table.orderId),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
