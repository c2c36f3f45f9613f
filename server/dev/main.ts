/** The development entry: the API and the worker in one process, with stand-ins and seed data. */
import { migrateDatabase } from '../src/db/migrations.js';
import { startHttpServer } from '../src/http/server.js';
import { startJobRunner } from '../src/jobs/job-runner.js';
import { registerShutdown } from '../src/shutdown.js';
import { createDevDatabaseIfMissing, describeConnectionError } from './databases.js';
import { createDevApp } from './dev-app.js';
import { createDevContext } from './dev-context.js';
import { seedDatabase } from './seed/seed.js';
import { MockIdentityServer } from './stand-ins/mock-identity-provider.js';
import { formatStartupMessage } from './startup-message.js';

try {
  await createDevDatabaseIfMissing();
} catch (error) {
  console.error(describeConnectionError(error));
  process.exit(1);
}

const identityServer = new MockIdentityServer();
await identityServer.start();
const context = createDevContext(identityServer);
await migrateDatabase(context.database, context.logger);

let isSeeded = false;
const server = await startHttpServer(
  createDevApp(context, () => isSeeded),
  context.config,
);
const runner = await startJobRunner(context);
registerShutdown(context, () => Promise.all([server.stop(), runner.stop(), identityServer.stop()]));

await seedDatabase(context);
isSeeded = true;
console.log(formatStartupMessage(server.port));
