import { expect, it } from 'vitest';
import { createEvent, createPhotographer, createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);
const runner = await createRunner(server);

await createEvent(owner, {
  name: 'Corrida de São Silvestre',
  city: 'São Paulo',
  date: '2026-12-31',
});
await createEvent(owner, {
  name: 'Midnight Sun 10K',
  city: 'Tromsø',
  date: '2026-06-20',
  status: 'closed',
});
await createEvent(owner, {
  name: "Runner's 100% Trail",
  city: 'Saint-Étienne',
  date: '2026-05-03',
});
await createEvent(owner, { name: 'Park Run', city: 'São Paulo', date: '2026-03-01' });
await createEvent(owner, { name: 'Secret Draft', city: 'Oslo', status: 'draft' });

async function searchNames(query) {
  const response = await runner.api.get('/events').query(query).expect(200);
  return response.body.items.map(({ name }) => name);
}

it.each([
  [{ q: 'SAO silvestre' }, ['Corrida de São Silvestre']],
  [{ q: '  paulo,   corrida ' }, ['Corrida de São Silvestre']],
  [{ q: 'tromso' }, ['Midnight Sun 10K']],
  [{ q: 'runner’s' }, ["Runner's 100% Trail"]],
  [{ q: '%' }, ["Runner's 100% Trail"]],
  [{ q: '_' }, []],
  [{ q: 'secret' }, []],
  [{ city: 'saint etienne' }, ["Runner's 100% Trail"]],
  [{ dateFrom: '2026-06-20', dateTo: '2026-06-20' }, ['Midnight Sun 10K']],
  [{ city: 'sao paulo', order: 'asc' }, ['Park Run', 'Corrida de São Silvestre']],
])('finds %j', async (query, expectedNames) => {
  expect(await searchNames(query)).toEqual(expectedNames);
});

it.each(['asc', 'desc'])('pages in %s order without gaps or repeats', async (order) => {
  const firstPage = (await runner.api.get('/events').query({ order, limit: 3 })).body;

  const remainingNames = await searchNames({ order, cursor: firstPage.nextCursor });

  expect([...firstPage.items.map(({ name }) => name), ...remainingNames]).toEqual(
    await searchNames({ order }),
  );
});

it('refuses a malformed cursor', async () => {
  expect((await runner.api.get('/events?cursor=abc')).body.code).toBe('invalid_request');
});

it('lists the cities of published events, the busiest first', async () => {
  const response = await runner.api.get('/event-cities');

  expect(response.body.items).toEqual(['São Paulo', 'Saint-Étienne', 'Tromsø']);
});
