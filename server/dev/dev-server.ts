import { migrateDatabase } from '../src/db/migrations.js';
import { startHttpServer } from '../src/http/server.js';
import { startJobRunner } from '../src/jobs/job-runner.js';
import { createDevDatabaseIfMissing, describeConnectionError } from './databases.js';
import { createDevApp } from './dev-app.js';
import { createDevContext, type DevContext } from './dev-context.js';
import { MockIdentityServer } from './stand-ins/mock-identity-provider.js';

interface DevServer {
  context: DevContext;
  port: number;
  stop: () => Promise<unknown>;
}

/** Starts the API and the worker on a migrated database, or exits if PostgreSQL is unreachable. */
export async function startDevServer(isSeeded: () => boolean): Promise<DevServer> {
  try {
    await createDevDatabaseIfMissing();
  } catch (error) {
    console.error(describeConnectionError(error));
    process.exit(1);
  }

  const identityServer = new MockIdentityServer();
  await identityServer.start();
  const context = createDevContext([
    identityServer.createProvider('apple', 'Apple'),
    identityServer.createProvider('google', 'Google'),
  ]);
  await migrateDatabase(context.database, context.logger);

  const server = await startHttpServer(createDevApp(context, isSeeded), context.config);
  const runner = startJobRunner(context);
  return {
    context,
    port: server.port,
    stop: () => Promise.all([server.stop(), runner.stop(), identityServer.stop()]),
  };
}
