import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { sessions, signInCodes } from '../src/db/schema/auth.js';
import { createEmail, createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

async function requestCode(email = createEmail()) {
  await server.api.post('/auth/request-code').send({ email }).expect(204);
  return { email, code: server.context.mailer.findLatestCode(email.trim().toLowerCase()) };
}

function verifyCode(credentials) {
  return server.api.post('/auth/verify').send(credentials);
}

async function sendWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode({ email, code: wrongCode }).expect(400)),
  );
}

describe('email codes', () => {
  it('creates an account and a working session', async () => {
    const credentials = await requestCode();

    const { body } = await verifyCode(credentials);

    const response = await server.api.get('/me').auth(body.token, { type: 'bearer' });
    expect(response.body).toMatchObject({ email: credentials.email, displayName: '', roles: [] });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const runner = await createRunner(server);
    const { code } = await requestCode(` ${runner.email.toUpperCase()}\n`);

    const response = await verifyCode({ email: `${runner.email} `, code });

    expect(response.body.user.id).toBe(runner.id);
  });

  it('ignores spaces in a pasted code', async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });

    expect(response.status).toBe(200);
  });

  it('stores no plain code', async () => {
    const { email, code } = await requestCode();

    const [row] = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));

    expect(row.codeHash).not.toContain(code);
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(credentials)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('responds after %i minutes with %i', async (elapsedMinutes, expectedStatus) => {
    const credentials = await requestCode();
    advanceClock(elapsedMinutes * MINUTE_MS);

    expect((await verifyCode(credentials)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'responds to the right code after %i wrong ones with %i',
    async (attemptCount, expectedStatus) => {
      const credentials = await requestCode();
      await sendWrongCodes(credentials, attemptCount);

      expect((await verifyCode(credentials)).status).toBe(expectedStatus);
    },
  );

  it('limits an address to five codes in 15 minutes', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) await requestCode(email);

    const response = await server.api.post('/auth/request-code').send({ email });

    expect(response.body.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('serves 200 addresses behind one IP address', async () => {
    const results = await Promise.all(Array.from({ length: 200 }, () => requestCode()));

    expect(results.filter(({ code }) => code)).toHaveLength(200);
  });

  it('reports an SMTP failure without logging the address', async () => {
    const email = createEmail();
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValue(new Error(`550 ${email}`));

    const response = await server.api.post('/auth/request-code').send({ email });

    expect(response.body.code).toBe('mail_unavailable');
    expect(server.logLines.join('')).not.toContain(email);
  });
});

describe('sessions', () => {
  it('keeps the token out of the database and the log', async () => {
    const runner = await createRunner(server);
    await runner.api.get('/me').expect(200);

    const rows = await server.database.select().from(sessions);

    expect(JSON.stringify([rows, server.logLines])).not.toContain(runner.token);
  });

  it('ends on sign-out', async () => {
    const runner = await createRunner(server);

    await runner.api.post('/auth/sign-out').expect(204);

    expect((await runner.api.get('/me')).body.code).toBe('unauthenticated');
  });

  it('expires after 90 days without a request', async () => {
    const runner = await createRunner(server);
    advanceClock(91 * DAY_MS);

    expect((await runner.api.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const runner = await createRunner(server);
    advanceClock(60 * DAY_MS);
    await runner.api.get('/me');
    advanceClock(60 * DAY_MS);

    expect((await runner.api.get('/me')).status).toBe(200);
  });
});
