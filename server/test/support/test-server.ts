import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { buildDatabaseUrl, createDatabase, dropDatabase } from '../../dev/databases.js';
import { MemoryBillingService } from '../../dev/stand-ins/memory-billing-service.js';
import { MemoryMailer } from '../../dev/stand-ins/memory-mailer.js';
import { MemoryPaymentService } from '../../dev/stand-ins/memory-payment-service.js';
import { MemoryPushService } from '../../dev/stand-ins/memory-push-service.js';
import { createApp } from '../../src/app.js';
import { configSchema, parseEnvironment } from '../../src/config.js';
import { closeContext, createContext } from '../../src/context.js';
import { startHttpServer } from '../../src/http/server.js';
import { createRunnerOptions } from '../../src/jobs/job-runner.js';
import { createLogger } from '../../src/logger.js';
import { FakeVision } from './fake-vision.js';

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1',
  MEDIA_DIRECTORY: tmpdir(),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@splitframe.test',
  URL_SIGNING_KEY: 'ab'.repeat(32),
  PAYOUT_ENCRYPTION_KEY: 'cd'.repeat(32),
};

/**
 * Starts the API on loopback with a database and a media directory of its own, until the test
 * file ends. Call it at the top level. `adapters` replaces the default stand-ins.
 */
export async function startTestServer(adapters = {}) {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(databaseName, templateName);

  const config = parseEnvironment(configSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: buildDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'splitframe-test-')),
  });
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const context = createContext(config, logger, {
    mailer: new MemoryMailer(),
    paymentService: new MemoryPaymentService(),
    billingService: new MemoryBillingService(),
    pushService: new MemoryPushService(),
    identityProviders: [],
    vision: new FakeVision(),
    ...adapters,
  });
  const httpServer = await startHttpServer(createApp(context), config);
  const url = `http://127.0.0.1:${httpServer.port}`;
  config.PUBLIC_URL = url;

  afterAll(async () => {
    await httpServer.stop();
    await closeContext(context);
    await dropDatabase(databaseName);
    await rm(config.MEDIA_DIRECTORY, { recursive: true });
  });

  return {
    url,
    context,
    database: context.database,
    logLines,
    /** A client with no session. */
    api: supertest(url),
    /** Runs jobs until none is due. */
    runDueJobs: () => runOnce({ ...createRunnerOptions(context), concurrency: 1 }),
  };
}
