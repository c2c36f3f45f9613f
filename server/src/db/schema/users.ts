import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../columns.js';

export const userRole = pgEnum('user_role', ['runner', 'photographer']);
export const distanceUnit = pgEnum('distance_unit', ['km', 'mi']);

export const users = pgTable('users', {
  ...idColumn,
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  /** Empty until onboarding sets it. */
  displayName: text().notNull().default(''),
  roles: userRole().array().notNull().default([]),
  units: distanceUnit().notNull().default('km'),
  ...createdAtColumn,
});

export type UserRow = typeof users.$inferSelect;
