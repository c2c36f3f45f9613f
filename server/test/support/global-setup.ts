import { randomBytes } from 'node:crypto';
import {
  buildDatabaseUrl,
  createDatabase,
  describeConnectionError,
  dropDatabase,
} from '../../dev/databases.js';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { createLogger } from '../../src/logger.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `splitframe_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(templateName).catch((error) => {
    throw new Error(describeConnectionError(error));
  });

  const logger = createLogger('silent');
  const database = connectDatabase(buildDatabaseUrl(templateName), logger);
  await migrateDatabase(database, logger);
  await database.$client.end();

  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
