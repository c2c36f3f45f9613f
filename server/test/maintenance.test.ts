import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  authorizationRequests,
  exchangeCodes,
  sessions,
  signInCodes,
} from '../src/db/schema/auth.js';
import { rateLimits } from '../src/db/schema/rate-limits.js';
import { deleteExpiredRowsJob, deleteTemporaryFilesJob } from '../src/features/maintenance/jobs.js';
import { enqueueJob } from '../src/jobs/job.js';
import { readMediaFiles } from './support/account-search.js';
import { createEmail, createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

afterEach(() => vi.useRealTimers());

async function runJobAfter(job, delayMs) {
  vi.setSystemTime(Date.now() + delayMs);
  await enqueueJob(server.database, job, {});
  await server.runDueJobs();
}

function requestCode() {
  return server.api.post('/auth/request-code').send({ email: createEmail() }).expect(204);
}

function insertAuthorizationRequest() {
  return server.database.insert(authorizationRequests).values({
    state: 'state',
    providerId: 'google',
    codeVerifier: 'verifier',
    nonce: 'nonce',
    appState: 'state',
    appCodeChallenge: 'challenge',
    appRedirectUri: 'splitframe://auth-callback',
    expiresAt: new Date(Date.now() + 10 * MINUTE_MS),
  });
}

async function insertExchangeCode() {
  await server.database.insert(exchangeCodes).values({
    codeHash: 'hash',
    userId: (await createRunner(server)).id,
    appCodeChallenge: 'challenge',
    expiresAt: new Date(Date.now() + 2 * MINUTE_MS),
  });
}

describe.each([
  ['a sign-in code', signInCodes, requestCode],
  ['a rate limit', rateLimits, requestCode],
  ['a session', sessions, () => createRunner(server)],
  ['an authorization request', authorizationRequests, insertAuthorizationRequest],
  ['an exchange code', exchangeCodes, insertExchangeCode],
])('%s', (_description, table, insertRow) => {
  beforeEach(async () => {
    await server.database.delete(table);
    await insertRow();
  });

  it('is kept until it expires', async () => {
    await runJobAfter(deleteExpiredRowsJob, MINUTE_MS);

    expect(await server.database.$count(table)).toBeGreaterThan(0);
  });

  it('is deleted after it expires', async () => {
    await runJobAfter(deleteExpiredRowsJob, 91 * DAY_MS);

    expect(await server.database.$count(table)).toBe(0);
  });
});

describe('the file of a failed write', () => {
  beforeEach(async () => {
    const { mediaStore } = server.context;
    await mediaStore.createDirectory('occupied');
    await expect(mediaStore.writeFile('occupied', Buffer.from('photo'))).rejects.toThrow();
  });

  it('is kept while the write could still be running', async () => {
    await runJobAfter(deleteTemporaryFilesJob, MINUTE_MS);

    expect(await readMediaFiles(server)).not.toEqual([]);
  });

  it('is deleted after an hour', async () => {
    await runJobAfter(deleteTemporaryFilesJob, 61 * MINUTE_MS);

    expect(await readMediaFiles(server)).toEqual([]);
  });
});
