import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { findOrCreateTestUser } from '../../dev/test-accounts.js';
import { eventPhotographers } from '../../src/db/schema/events.js';
import { createSession } from '../../src/features/auth/sessions.js';

export function createEmail() {
  return `${randomUUID()}@splitframe.test`;
}

/** Returns a user row with its session `token` and an `api` client that sends it. */
export async function createRunner(server, overrides = {}) {
  const user = await findOrCreateTestUser(server.context, {
    email: createEmail(),
    displayName: 'Test Runner',
    roles: ['runner'],
    ...overrides,
  });
  const { token } = await createSession(server.context, user);
  return { ...user, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

export function createPhotographer(server, overrides = {}) {
  return createRunner(server, {
    displayName: 'Test Photographer',
    roles: ['photographer'],
    ...overrides,
  });
}

export const EVENT_FIELDS = {
  name: 'Harbour Half Marathon',
  date: '2026-10-04',
  city: 'Lisbon',
  timeZone: 'Europe/Lisbon',
  pricePerPhotoCents: 900,
  currency: 'EUR',
  status: 'open',
};

export async function createEvent(owner, overrides = {}) {
  const response = await owner.api
    .post('/events')
    .send({ ...EVENT_FIELDS, ...overrides })
    .expect(201);
  return response.body;
}

/** Returns a new photographer who has joined `event`. */
export async function addEventPhotographer(server, event) {
  const photographer = await createPhotographer(server);
  await server.database
    .insert(eventPhotographers)
    .values({ eventId: event.id, userId: photographer.id });
  return photographer;
}
