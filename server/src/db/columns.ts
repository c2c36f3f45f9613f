import { timestamp, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision makes a stored timestamp equal its `Date`, which keyset cursors rely on. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

export const createdAtColumn = { createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow() };
