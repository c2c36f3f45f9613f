import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

export const eventStatus = pgEnum('event_status', ['draft', 'open', 'closed']);

export const events = pgTable(
  'events',
  {
    ...idColumn,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    city: text().notNull(),
    /** `name` and `city` after `normalizeSearchText`. */
    normalizedName: text().notNull(),
    normalizedCity: text().notNull(),
    date: date().notNull(),
    timeZone: text().notNull(),
    pricePerPhotoCents: integer().notNull(),
    currency: text().notNull(),
    status: eventStatus().notNull(),
    /** Changes with each upload, so a cover URL can be cached indefinitely. */
    coverId: uuid(),
    /** The number of photos on sale, updated in the transaction that changes it. */
    photoCount: integer().notNull().default(0),
    /** Lets other photographers join. Created when the owner first asks for it. */
    joinCode: text().unique('events_join_code_unique'),
    /** Once set, `currency` is locked. */
    firstSaleAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.date, table.id),
    index().on(table.normalizedCity, table.date),
    index().on(table.ownerId),
  ],
);

/** Includes the event's owner. */
export const eventPhotographers = pgTable(
  'event_photographers',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);

export type EventRow = typeof events.$inferSelect;
