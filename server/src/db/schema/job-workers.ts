import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../columns.js';

export const jobWorkers = pgTable('job_workers', {
  /** graphile-worker's pool id, with which a worker process locks its jobs. */
  poolId: text().primaryKey(),
  heartbeatAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
});
