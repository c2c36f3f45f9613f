import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The column names and their order are those that rate-limiter-flexible's PostgreSQL store uses. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Epoch milliseconds. */
  expire: bigint({ mode: 'number' }),
});
