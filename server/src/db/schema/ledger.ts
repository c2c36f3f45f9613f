import { bigint, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { events } from './events.js';
import { orders } from './orders.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const ledgerEntryType = pgEnum('ledger_entry_type', ['sale', 'fee', 'refund', 'withdrawal']);
export const withdrawalStatus = pgEnum('withdrawal_status', ['requested', 'paid', 'rejected']);

export const withdrawals = pgTable(
  'withdrawals',
  {
    ...idColumn,
    photographerId: uuid()
      .notNull()
      .references(() => users.id),
    status: withdrawalStatus().notNull().default('requested'),
    amountCents: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    maskedDestination: text().notNull(),
    /** An output of `encryptDestination`; empty once a deleted account's withdrawal is settled. */
    encryptedDestination: text().notNull(),
    rejectionReason: text(),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.photographerId, table.createdAt, table.id),
    index().on(table.status),
  ],
);

/**
 * Append-only, which a trigger enforces. A sale is a `sale` credit and a `fee` debit. A refund is a
 * `refund` debit and a `fee` credit. A rejected withdrawal is a `withdrawal` credit.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...idColumn,
    photographerId: uuid()
      .notNull()
      .references(() => users.id),
    type: ledgerEntryType().notNull(),
    /** Positive for a credit to the photographer. */
    amountCents: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    availableAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    orderId: uuid().references(() => orders.id),
    photoId: uuid().references(() => photos.id),
    eventId: uuid().references(() => events.id),
    withdrawalId: uuid().references(() => withdrawals.id),
    ...createdAtColumn,
  },
  (table) => [
    index('ledger_entries_history_index').on(
      table.photographerId,
      table.currency,
      table.createdAt,
      table.id,
    ),
    index('ledger_entries_release_index').on(
      table.photographerId,
      table.currency,
      table.availableAt,
    ),
    index().on(table.photoId, table.orderId),
    index().on(table.orderId),
    index().on(table.eventId),
    index().on(table.withdrawalId),
  ],
);

export type WithdrawalRow = typeof withdrawals.$inferSelect;
