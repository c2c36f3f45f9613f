import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

/** An address has at most one live code: a new request replaces the row. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId)],
);

/** A social sign-in between the redirect to the provider and the provider's callback. */
export const authorizationRequests = pgTable('authorization_requests', {
  state: text().primaryKey(),
  providerId: text().notNull(),
  codeVerifier: text().notNull(),
  nonce: text().notNull(),
  appState: text().notNull(),
  appCodeChallenge: text().notNull(),
  appRedirectUri: text().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

/** The one-time code that returns to the app after a social sign-in. */
export const exchangeCodes = pgTable(
  'exchange_codes',
  {
    codeHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    appCodeChallenge: text().notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type AuthorizationRequestRow = typeof authorizationRequests.$inferSelect;
