import { beforeEach, describe, expect, it } from 'vitest';
import { rateLimits } from '../src/db/schema/rate-limits.js';
import { SELFIE_SEARCH_LIMIT_PER_USER } from '../src/features/search/selfie-search.js';
import { VisionOverloadError } from '../src/vision/types.js';
import { averageVectors } from '../src/vision/vectors.js';
import { createEmbedding, createFace, createSimilarFace } from './support/fake-vision.js';
import { createNoiseImage } from './support/photos.js';
import { createSearchFixture } from './support/search.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const selfieFile = await createNoiseImage().jpeg().toBuffer();

let race;
beforeEach(async () => {
  race = await createSearchFixture(server);
});

describe('matching', () => {
  it('lists the runner’s photos in race order, not by similarity', async () => {
    const earlierId = await race.publishFaces(
      createSimilarFace('runner', 0.65),
      createFace('pacer'),
    );
    await race.publishFaces(createSimilarFace('runner', 0.3));
    const laterId = await race.publishFaces(createSimilarFace('runner', 0.9));

    expect(await race.searchSelfie('runner')).toEqual([
      [earlierId, 'face'],
      [laterId, 'face'],
    ]);
  });

  it('suggests a face that resembles the runner’s race photos more than the selfie', async () => {
    const turnedFace = createSimilarFace('runner', 0.35);
    const embedding = averageVectors([turnedFace.embedding, createEmbedding('runner')]);
    await race.publishFaces({ embedding, bib: null });
    const photoId = await race.publishFaces(turnedFace);

    expect(await race.searchSelfie('runner')).toContainEqual([photoId, 'suggested']);
  });

  it('finds nothing in an event without faces', async () => {
    expect(await race.searchSelfie('runner')).toEqual([]);
  });

  it('omits a photo while it is hidden', async () => {
    const photoId = await race.publishFaces(createFace('runner'));
    const setHidden = (isHidden) =>
      race.photographer.api.patch(`/photos/${photoId}`).send({ isHidden });

    await setHidden(true);
    expect(await race.searchSelfie('runner')).toEqual([]);
    await setHidden(false);
    expect(await race.searchSelfie('runner')).toEqual([[photoId, 'face']]);
  });
});

describe('help from the bib', () => {
  it('suggests a photo of the same bib in which the face is unrecognisable', async () => {
    await race.publishFaces(createSimilarFace('runner', 0.7, '77'));
    const sunglassesId = await race.publishFaces(createSimilarFace('runner', 0.1, '77'));

    expect(await race.searchSelfie('runner')).toContainEqual([sunglassesId, 'suggested']);
  });

  it('drops a weak match who wears another bib', async () => {
    const photoId = await race.publishFaces(createFace('runner', '77'));
    await race.publishFaces(createSimilarFace('runner', 0.52, '512'));

    expect(await race.searchSelfie('runner')).toEqual([[photoId, 'face']]);
  });

  it('keeps a weak match whose bib is partly covered', async () => {
    await race.publishFaces(createFace('runner', '3594'));
    const photoId = await race.publishFaces(createSimilarFace('runner', 0.52, '359'));

    expect(await race.searchSelfie('runner')).toContainEqual([photoId, 'face']);
  });

  it('does not follow the bib of a weak match', async () => {
    const photoId = await race.publishFaces(createSimilarFace('runner', 0.49, '512'));
    await race.publishFaces(createSimilarFace('runner', 0.3, '512'));

    expect(await race.searchSelfie('runner')).toEqual([[photoId, 'face']]);
  });

  it('does not follow a misread to the album of another runner', async () => {
    const misreadId = await race.publishFaces(createFace('runner', '512'));
    await race.publishFaces(createFace('stranger', '512'));
    await race.publishFaces(createFace('stranger', '512'));

    expect(await race.searchSelfie('runner')).toEqual([[misreadId, 'face']]);
  });

  it('follows the whole bib rather than its fragment', async () => {
    await race.publishFaces(createSimilarFace('runner', 0.8, '594'));
    await race.publishFaces(createSimilarFace('runner', 0.7, '3594'));
    await race.publishFaces(createFace('stranger', '594'));
    const sunglassesId = await race.publishFaces(createSimilarFace('runner', 0.2, '3594'));

    expect((await race.searchSelfie('runner')).slice(2)).toEqual([[sunglassesId, 'suggested']]);
  });
});

describe('refusals', () => {
  it.each([
    [{ outcome: 'no_face' }, 422, 'no_face_found'],
    [{ outcome: 'multiple_faces' }, 422, 'multiple_faces_found'],
    [new VisionOverloadError('The queue is full'), 503, 'service_unavailable'],
  ])('answers %o with %i %s', async (analysis, status, code) => {
    server.context.vision.queueSelfieAnalysis(analysis);

    expect(await race.sendSelfie(selfieFile)).toMatchObject({ status, body: { code } });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['a truncated JPEG', selfieFile.subarray(0, 900)],
  ])('rejects %s', async (_name, file) => {
    expect((await race.sendSelfie(file)).body.code).toBe('invalid_image');
  });

  it('does not reveal a draft', async () => {
    const draft = await createSearchFixture(server, { status: 'draft' });

    expect((await draft.sendSelfie(selfieFile)).status).toBe(404);
  });

  it('limits the searches of an account', async () => {
    await race.searchSelfie('runner');
    const points = SELFIE_SEARCH_LIMIT_PER_USER.maxRequestCount;
    await server.database.update(rateLimits).set({ points });

    expect((await race.sendSelfie(selfieFile)).body.code).toBe('rate_limited');
  });
});
