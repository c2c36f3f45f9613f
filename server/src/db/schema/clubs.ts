import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../columns.js';
import { users } from './users.js';

export const clubs = pgTable(
  'clubs',
  {
    ...idColumn,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    /** `name` after `normalizeSearchText`. */
    normalizedName: text().notNull(),
    description: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.normalizedName, table.id), index().on(table.ownerId)],
);

/** Includes the club's owner. */
export const clubMembers = pgTable(
  'club_members',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...createdAtColumn,
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index().on(table.clubId, table.createdAt, table.userId),
    index().on(table.userId),
  ],
);

export type ClubRow = typeof clubs.$inferSelect;
