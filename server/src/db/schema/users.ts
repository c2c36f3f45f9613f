import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';

export const userRole = pgEnum('user_role', ['runner', 'photographer']);
export const distanceUnit = pgEnum('distance_unit', ['km', 'mi']);

export const users = pgTable(
  'users',
  {
    ...idColumn,
    /** Trimmed and in lower case. */
    email: text().notNull().unique(),
    /** Empty until onboarding sets it. */
    displayName: text().notNull().default(''),
    /** `displayName` after `normalizeSearchText`. */
    normalizedName: text().notNull().default(''),
    /** Changes with each upload, so an avatar URL can be cached indefinitely. */
    avatarId: uuid(),
    roles: userRole().array().notNull().default([]),
    units: distanceUnit().notNull().default('km'),
    /** Set on the anonymous row that replaces a deleted photographer. */
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.normalizedName, table.id),
    index('users_name_trigram_index').using('gin', table.normalizedName.op('gin_trgm_ops')),
  ],
);

export type UserRow = typeof users.$inferSelect;

/**
 * Tells a phone to delete its copy of an account. A missing `users` row cannot do that: after a
 * restore from backup, the phone may hold the only copy of a live account's runs.
 */
export const accountDeletions = pgTable('account_deletions', {
  userIdHash: text().primaryKey(),
});
