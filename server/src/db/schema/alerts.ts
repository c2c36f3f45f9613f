import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { events } from './events.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const bibAlerts = pgTable(
  'bib_alerts',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    bib: text().notNull(),
    isActive: boolean().notNull().default(true),
    lastNotifiedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [uniqueIndex().on(table.eventId, table.bib, table.userId), index().on(table.userId)],
);

/** A row outlives its notification, so that a photo counts once for an alert. */
export const alertMatches = pgTable(
  'alert_matches',
  {
    alertId: uuid()
      .notNull()
      .references(() => bibAlerts.id, { onDelete: 'cascade' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    isNotified: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.alertId, table.photoId] }), index().on(table.photoId)],
);

export type BibAlertRow = typeof bibAlerts.$inferSelect;
