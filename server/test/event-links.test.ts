import { expect, it } from 'vitest';
import { createEvent, createPhotographer } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);

it('links to the event in the app', async () => {
  const event = await createEvent(owner);

  const response = await server.api.get(`/links/events/${event.id}`);

  expect(response.text).toContain(`href="splitframe://events/${event.id}"`);
});

it('shows markup in a name or city as text', async () => {
  const event = await createEvent(owner, { name: '"><b>Run</b>', city: '<b>Oslo</b>' });

  const response = await server.api.get(`/links/events/${event.id}`).expect(200);

  expect(response.text).not.toContain('<b>');
});

it('has no page for a draft', async () => {
  const draft = await createEvent(owner, { status: 'draft' });

  expect((await server.api.get(`/links/events/${draft.id}`)).status).toBe(404);
});
