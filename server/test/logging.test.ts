import { expect, it, vi } from 'vitest';
import { createEmail } from './support/factories.js';
import { createNoiseImage } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

/** Signs in, uploads an avatar and fetches it, and returns the private values that this sent. */
async function sendPrivateRequests() {
  const { api, context } = server;
  const email = createEmail();
  await api.post('/auth/request-code').send({ email }).expect(204);
  const code = context.mailer.findLatestCode(email);
  const { token } = (await api.post('/auth/verify').send({ email, code }).expect(200)).body;
  const image = await createNoiseImage().jpeg().toBuffer();
  const upload = api.put('/me/avatar').auth(token, { type: 'bearer' }).type('jpeg').send(image);
  const { avatarUrl } = (await upload.expect(200)).body;
  await api.get(avatarUrl).expect(200);
  await vi.waitUntil(() => server.logLines.length === 4);
  return { email, code, token, signature: avatarUrl.split('signature=')[1] };
}

const { email, code, token, signature } = await sendPrivateRequests();

it.each([
  ['email address', email],
  ['IP address', '127.0.0.1'],
  ['sign-in code', `"${code}"`],
  ['session token', token],
  ['URL signature', signature],
])('logs no %s', (_description, value) => {
  expect(server.logLines.join('')).not.toContain(value);
});

it('logs no header or body, and so no image', () => {
  const entry = server.logLines
    .map((line) => JSON.parse(line))
    .find(({ req }) => req.path === '/me/avatar');

  expect([entry.req, entry.res]).toEqual([
    { id: expect.any(String), method: 'PUT', path: '/me/avatar' },
    { statusCode: 200 },
  ]);
});
