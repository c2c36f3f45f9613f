import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { rateLimits } from '../src/db/schema/rate-limits.js';
import { createEvent, createPhotographer } from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { putRun } from './support/runs.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const IMAGE = await createSolidImage().jpeg().toBuffer();

it.each([
  ['runs', (user) => putRun(user, randomUUID())],
  ['avatars', (user) => user.api.put('/me/avatar').type('jpeg').send(IMAGE)],
  ['covers', (user, event) => user.api.put(`/events/${event.id}/cover`).type('jpeg').send(IMAGE)],
])('limits the %s that an account uploads', async (_description, sendUpload) => {
  const user = await createPhotographer(server);
  const event = await createEvent(user);
  await sendUpload(user, event);
  await server.database.update(rateLimits).set({ points: 1000 });

  expect((await sendUpload(user, event)).body.code).toBe('rate_limited');
});
