import { delay } from 'es-toolkit';
import { createErrorResponse } from '@/test/support/fake-api';
import { createFakeBackground } from '@/test/support/tether-services';
import { createApiClient } from './client';
import { getErrorMessage } from './error-messages';

function createClient(sendRequest) {
  return createApiClient({
    apiUrl: 'http://api.test',
    background: createFakeBackground(),
    network: { sendRequest },
  });
}

function getFailureMessage(sendRequest) {
  return createClient(sendRequest).GET('/me').catch(getErrorMessage);
}

afterEach(() => jest.useRealTimers());

it.each([
  ['a refusal', () => createErrorResponse(400, 'invalid_code'), /^Wrong or expired code/],
  ['an unknown code', () => createErrorResponse(400, 'future_code'), /^Something went wrong/],
  [
    'a proxy’s error page',
    () => new Response('<html>', { status: 502 }),
    /^Splitframe is unavailable/,
  ],
  ['an unreachable server', () => Promise.reject(new TypeError()), /^You're offline/],
])('explains %s', async (_description, sendRequest, expectedMessage) => {
  expect(await getFailureMessage(sendRequest)).toMatch(expectedMessage);
});

it('times out a request that gets no response', async () => {
  jest.useFakeTimers();
  const message = getFailureMessage(
    (_request, signal) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await message).toMatch(/^This is taking too long/);
});

it('lets a compressed body take a minute to send', async () => {
  jest.useFakeTimers();
  const request = createClient(async (_request, signal) => {
    await delay(60_000, { signal });
    return new Response(null, { status: 204 });
  }).PUT('/runs/run-1', { body: {}, headers: { 'Content-Encoding': 'gzip' } });

  await jest.advanceTimersByTimeAsync(60_000);

  expect((await request).response.status).toBe(204);
});
