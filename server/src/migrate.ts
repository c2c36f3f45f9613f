import { databaseConfigSchema, parseEnvironment } from './config.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './logger.js';

const logger = createLogger('info');
const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
const database = connectDatabase(DATABASE_URL, logger);
await migrateDatabase(database, logger);
await database.$client.end();
logger.info('Database is up to date');
