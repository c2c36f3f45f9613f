import { countBy } from 'es-toolkit';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createDevApp } from '../dev/dev-app.js';
import { seedEvents } from '../dev/seed/events.js';
import { SAMPLE_EVENTS } from '../dev/seed/sample-events.js';
import { TEST_ACCOUNTS } from '../dev/test-accounts.js';
import { createDevVision } from '../dev/vision.js';
import { startJobRunner } from '../src/jobs/job-runner.js';
import { createEvent, createPhotographer, createRunner } from './support/factories.js';
import { publishPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer({ vision: createDevVision(2) });
const devApi = supertest(createDevApp(server.context, () => true));
const owner = await createPhotographer(server, TEST_ACCOUNTS.photographer);
const runner = await createRunner(server);

async function runWithWorker(runAction) {
  const jobRunner = startJobRunner(server.context);
  try {
    return await runAction();
  } finally {
    await jobRunner.stop();
    await server.runDueJobs();
  }
}

async function getPortrait(name) {
  return (await devApi.get(`/dev/portraits/${name}.jpg`).expect(200)).body;
}

async function searchByPortrait(event, name) {
  const portrait = await getPortrait(name);
  return (await runner.api.post(`/events/${event.id}/search/selfie`).type('jpeg').send(portrait))
    .body;
}

await runWithWorker(() => seedEvents(server.context));
const events = (await owner.api.get('/me/events')).body.items;
const harbourEvent = events.find(({ name }) => name === 'Harbour Half Marathon');

it.each(SAMPLE_EVENTS)('reads exactly the drawn bibs of $fields.name', async (sample) => {
  const event = events.find(({ name }) => name === sample.fields.name);
  const expectedBibs = sample.photos.map(({ runners }) =>
    runners
      .filter(({ bib }) => bib)
      .map(({ bib }) => bib)
      .sort(),
  );

  const { items } = (await owner.api.get(`/events/${event.id}/gallery`)).body;

  expect(items.map(({ bibs }) => bibs.sort()).reverse()).toEqual(expectedBibs);
});

it('finds seven photos of bib 1234 and suggests the one with the bib covered', async () => {
  const { items } = (await runner.api.get(`/events/${harbourEvent.id}/photos?bib=1234`)).body;

  expect(countBy(items, ({ matchType }) => matchType)).toEqual({ bib: 7, suggested: 1 });
});

it.each([
  ['runner', 8],
  ['stranger', 0],
])('finds, for the %s portrait, %i photos', async (name, expectedCount) => {
  expect((await searchByPortrait(harbourEvent, name)).items).toHaveLength(expectedCount);
});

it.each([
  ['two-faces', 'multiple_faces_found'],
  ['no-face', 'no_face_found'],
])('refuses the %s portrait with %s', async (name, expectedCode) => {
  expect((await searchByPortrait(harbourEvent, name)).code).toBe(expectedCode);
});

it('draws a scene with the requested bib', async () => {
  const { body: file } = await devApi.get('/dev/scenes/1.jpg?bib=77').expect(200);

  const photo = await publishPhoto(server, owner, await createEvent(owner), { file });

  expect(photo.bibs).toEqual(['77']);
});

it('puts a face into photos that a search by that face then finds', async () => {
  const event = events.find(({ name }) => name === 'City Lights Night Run');
  const portrait = await getPortrait('stranger');

  const { body } = await runWithWorker(() =>
    devApi.post(`/dev/events/${event.id}/put-me-in`).type('jpeg').send(portrait).expect(200),
  );

  const { items } = await searchByPortrait(event, 'stranger');
  expect(items.map(({ id }) => id)).toEqual(body.photoIds);
});
