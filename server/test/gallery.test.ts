import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createEvent, createPhotographer, createRunner } from './support/factories.js';
import { createPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);
const runner = await createRunner(server);
const event = await createEvent(owner);

const tagged = await createPhoto(server, event, { createdAt: new Date(1), bibs: ['7'] });
const untagged = await createPhoto(server, event, { createdAt: new Date(2) });
const hidden = await createPhoto(server, event, {
  createdAt: new Date(3),
  bibs: ['7'],
  hiddenById: owner.id,
});
const failed = await createPhoto(server, event, { createdAt: new Date(4), status: 'failed' });
const deleted = await createPhoto(server, event, { deletedAt: new Date() });

function getIds(photos) {
  return photos.map(({ id }) => id);
}

async function getGalleryPage(query) {
  return (await owner.api.get(`/events/${event.id}/gallery`).query(query).expect(200)).body;
}

it.each([
  ['all', [failed, hidden, untagged, tagged]],
  ['noBib', [untagged]],
  ['hidden', [hidden]],
  ['failed', [failed]],
])('lists the gallery with filter %s, newest first', async (filter, expectedPhotos) => {
  expect(getIds((await getGalleryPage({ filter })).items)).toEqual(getIds(expectedPhotos));
});

it('continues the gallery at a cursor', async () => {
  const { nextCursor } = await getGalleryPage({ limit: 3 });

  expect(getIds((await getGalleryPage({ cursor: nextCursor })).items)).toEqual([tagged.id]);
});

it('refuses the gallery to a runner', async () => {
  expect((await runner.api.get(`/events/${event.id}/gallery`)).body.code).toBe('forbidden');
});

it('gives a runner neither the bibs nor the filename of a photo', async () => {
  expect((await runner.api.get(`/photos/${tagged.id}`)).body).toMatchObject({
    bibs: [],
    filename: '',
  });
});

it('gives a runner the status of visible photos only', async () => {
  const draftPhoto = await createPhoto(server, await createEvent(owner, { status: 'draft' }));
  const ids = [...getIds([tagged, hidden, failed, deleted, draftPhoto]), randomUUID()];

  const response = await runner.api.post('/photos/statuses').send({ ids });

  expect(getIds(response.body.items)).toEqual([tagged.id]);
});

it('refuses a status request for more than 200 photos', async () => {
  const response = await owner.api
    .post('/photos/statuses')
    .send({ ids: Array(201).fill(tagged.id) });

  expect(response.body.code).toBe('invalid_request');
});
