import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { signInCodes } from '../src/db/schema/auth.js';
import { deleteExpiredRowsJob } from '../src/features/maintenance/jobs.js';
import { enqueueJob } from '../src/jobs/job.js';
import { createRunner } from './support/factories.js';
import { startTestServer, TEST_ENVIRONMENT } from './support/test-server.js';

const server = await startTestServer();
const POLL_OPTIONS = { timeout: 20_000 };

/** Runs a production entry on the test's database, and resolves at its first log line. */
async function startEntry(entryPath) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
  const child = spawn(process.execPath, ['--import=tsx', entryPath], {
    env: { ...process.env, ...TEST_ENVIRONMENT, DATABASE_URL, MEDIA_DIRECTORY, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return { child, exit, port: JSON.parse(firstLine).port };
}

it('finishes a request in flight before the API exits on SIGTERM', async () => {
  const { token } = await createRunner(server);
  const { child, exit, port } = await startEntry('src/main.ts');
  const apiUrl = `http://127.0.0.1:${port}`;
  const pendingRequest = request(`${apiUrl}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(pendingRequest, 'continue');

  child.kill('SIGTERM');
  await expect.poll(() => fetch(`${apiUrl}/health`).catch(() => null), POLL_OPTIONS).toBeNull();
  const [response] = await once(pendingRequest.end('{"units":"mi"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exit).toEqual([0, null]);
});

it('finishes a running job before the worker exits on SIGTERM', async () => {
  const { database } = server;
  const countConnections = (filter) =>
    database.$count(sql`pg_stat_activity`, sql`datname = current_database() and ${filter}`);
  const { child, exit } = await startEntry('src/worker.ts');

  // The lock holds the job until the worker has stopped listening for new jobs.
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${signInCodes}`);
    await enqueueJob(database, deleteExpiredRowsJob, {}, { jobKey: 'running' });
    await expect
      .poll(() => countConnections(sql`wait_event_type = 'Lock'`), POLL_OPTIONS)
      .not.toBe(0);
    child.kill('SIGTERM');
    await expect.poll(() => countConnections(sql`query ilike 'listen%'`), POLL_OPTIONS).toBe(0);
  });

  expect(await exit).toEqual([0, null]);
  expect(await database.$count(sql`graphile_worker.jobs`, sql`key = 'running'`)).toBe(0);
});
