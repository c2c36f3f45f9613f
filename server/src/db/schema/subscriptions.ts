import { boolean, pgEnum, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

export const subscriptionPlan = pgEnum('subscription_plan', ['monthly', 'yearly']);
export const subscriptionStatus = pgEnum('subscription_status', [
  'trial',
  'active',
  'grace',
  'expired',
]);

/** The provider's last report. The row outlives expiry, and its existence means the trial is used. */
export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: subscriptionPlan().notNull(),
  status: subscriptionStatus().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  isRenewing: boolean().notNull(),
  checkedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

export type SubscriptionRow = typeof subscriptions.$inferSelect;
