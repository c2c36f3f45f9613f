import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/job-logger.js';
import type { Database } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the product's tables and the job queue's tables up to date. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
}
