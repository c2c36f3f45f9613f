import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { faceLinks, faces } from '../src/db/schema/faces.js';
import { CHUNK_BYTES } from '../src/features/search/embedding-index.js';
import { FaceCache } from '../src/features/search/face-cache.js';
import { createEmbedding, createFace } from './support/fake-vision.js';
import { createSearchFixture } from './support/search.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const { faceModelId } = server.context.vision;

let race;
/** The cache of a second API process, which shares only the database with the first. */
let cache;
beforeEach(async () => {
  race = await createSearchFixture(server);
  cache = new FaceCache(server.database, faceModelId, CHUNK_BYTES);
});

async function findRunner(event = race.event) {
  return (await cache.findSimilarFaces(event.id, createEmbedding('runner'))).similarFaces;
}

it('finds a photo that another process published after the event was cached', async () => {
  await race.publishFaces(createFace('runner'));
  await findRunner();

  await race.publishFaces(createFace('runner'));

  expect(await findRunner()).toHaveLength(2);
});

it('drops a photo that another process deleted', async () => {
  const photoId = await race.publishFaces(createFace('runner'));
  await findRunner();

  await race.photographer.api.delete(`/photos/${photoId}`).expect(204);

  expect(await findRunner()).toEqual([]);
});

it('leaves no embedding, bib or link of a deleted photo in the database', async () => {
  await race.publishFaces(createFace('runner'));
  const photoId = await race.publishFaces(createFace('runner', '77'));

  await race.photographer.api.delete(`/photos/${photoId}`).expect(204);

  const rows = await server.database.select().from(faces).where(eq(faces.photoId, photoId));
  expect(rows).toMatchObject([{ embedding: null, bib: null }]);
  expect(await server.database.$count(faceLinks, eq(faceLinks.eventId, race.event.id))).toBe(0);
});

it('gives concurrent first searches every batch of a large event', async () => {
  const crowd = range(2100).map((index) => createFace(`stranger ${index}`));
  await race.publishFaces(...crowd, createFace('runner'));

  const results = await Promise.all([findRunner(), findRunner()]);

  expect(results).toMatchObject([[{ faceIndex: 2100 }], [{ faceIndex: 2100 }]]);
});

it('stays within its size by evicting an event, which it loads again on demand', async () => {
  const otherRace = await createSearchFixture(server);
  await race.publishFaces(createFace('runner'));
  await otherRace.publishFaces(createFace('runner'));
  await findRunner();
  await findRunner(otherRace.event);

  expect(await findRunner()).toHaveLength(1);
  expect(cache.byteLength).toBe(CHUNK_BYTES);
});

it('ignores the embeddings of another model', async () => {
  await race.publishFaces(createFace('runner'));
  cache = new FaceCache(server.database, 'another-model', CHUNK_BYTES);

  expect(await findRunner()).toEqual([]);
});
