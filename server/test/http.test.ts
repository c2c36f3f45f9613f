import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { encodeCursor } from '../src/http/pagination.js';
import { createEmail, createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function requestCodeWithMissingTable(email) {
  await server.database.execute(sql`alter table sign_in_codes rename to renamed_codes`);
  onTestFinished(() =>
    server.database.execute(sql`alter table renamed_codes rename to sign_in_codes`),
  );
  return server.api.post('/auth/request-code').send({ email });
}

it('reports health', async () => {
  expect((await server.api.get('/health')).status).toBe(200);
});

it('responds to an unknown route with not_found', async () => {
  expect((await server.api.get('/unknown')).body.code).toBe('not_found');
});

it('responds to malformed JSON with invalid_request', async () => {
  const response = await server.api.post('/auth/verify').type('json').send('{"email":');

  expect(response.body.code).toBe('invalid_request');
});

it('responds to a malformed path with invalid_request', async () => {
  expect((await server.api.get('/events/%E0%A4%A')).body.code).toBe('invalid_request');
});

it('names the invalid field', async () => {
  const response = await server.api.post('/auth/request-code').send({ email: 'runner' });

  expect(response.body.message).toBe('body.email: Expected an email address');
});

it('refuses an oversized body', async () => {
  const response = await server.api.post('/auth/request-code').send({ email: 'a'.repeat(200_000) });

  expect(response.body.code).toBe('payload_too_large');
});

it('responds to an unexpected error with a generic message and a request id', async () => {
  const response = await requestCodeWithMissingTable(createEmail());

  expect(response.body).toEqual({
    code: 'internal_error',
    message: 'Internal error',
    requestId: response.headers['x-request-id'],
  });
});

it('does not blame the caller for a provider’s error that has a 4xx status', async () => {
  const runner = await createRunner(server);
  const providerError = Object.assign(new Error('Invalid API key'), { status: 401 });
  vi.spyOn(server.context.billingService, 'getPlans').mockRejectedValueOnce(providerError);

  expect((await runner.api.get('/subscription/plans')).body.code).toBe('internal_error');
});

it('refuses a cursor with a timestamp that PostgreSQL cannot store', async () => {
  const runner = await createRunner(server);
  const cursor = encodeCursor({ createdAt: '0000-01-01T00:00:00Z', id: runner.id });

  expect((await runner.api.get('/orders').query({ cursor })).body.code).toBe('invalid_request');
});

it('logs a failed query without its parameters', async () => {
  const email = createEmail();

  await requestCodeWithMissingTable(email);

  expect(server.logLines.join('')).toContain('sign_in_codes');
  expect(server.logLines.join('')).not.toContain(email);
});
