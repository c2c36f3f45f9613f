import { beforeEach, describe, expect, it } from 'vitest';
import { rateLimits } from '../src/db/schema/rate-limits.js';
import { BIB_SEARCH_LIMIT_PER_USER } from '../src/features/search/bib-search.js';
import { createFace, createSimilarFace } from './support/fake-vision.js';
import { createPhoto } from './support/photos.js';
import { createSearchFixture, getMatches } from './support/search.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

let race;
beforeEach(async () => {
  race = await createSearchFixture(server);
});

function typeBibs(photoId, bibs) {
  return race.photographer.api.patch(`/photos/${photoId}`).send({ bibs }).expect(200);
}

describe('direct matches', () => {
  it('acceptance check 2: 1234 finds the photo tagged 1234, and 9999 finds nothing', async () => {
    const photoId = await race.publishFaces(createFace('runner', '1234'));

    expect(await race.searchBib('1234')).toEqual([[photoId, 'bib']]);
    expect(await race.searchBib('9999')).toEqual([]);
  });

  it.each(['0077', ' 77 ', '#77', 'a77'])('reads %j as bib 77', async (bib) => {
    const photo = await createPhoto(server, race.event, { bibs: ['77'] });

    expect(await race.searchBib(bib)).toEqual([[photo.id, 'bib']]);
  });

  it.each([{}, { bib: '' }, { bib: '1234567' }])('rejects the query %j', async (query) => {
    expect((await race.requestBibSearch(query)).body.code).toBe('invalid_request');
  });

  it('ignores the same bib and face in another event', async () => {
    const otherRace = await createSearchFixture(server);
    await otherRace.publishFaces(createFace('runner', '77'));
    await otherRace.publishFaces(createFace('runner'));
    const photoId = await race.publishFaces(createFace('runner', '77'));

    expect(await race.searchBib('77')).toEqual([[photoId, 'bib']]);
  });

  it('does not reveal a draft', async () => {
    const draft = await createSearchFixture(server, { status: 'draft' });

    expect((await draft.requestBibSearch({ bib: '77' })).status).toBe(404);
  });

  it('omits a photo that the runner asked to remove', async () => {
    const photoId = await race.publishFaces(createFace('runner', '77'));
    await race.runner.api.post(`/photos/${photoId}/removal-requests`).send({ reason: 'Private' });

    expect(await race.searchBib('77')).toEqual([]);
  });

  it('pages through matches in race order, then through suggestions', async () => {
    const coveredId = await race.publishFaces(createFace('runner'));
    const finishId = await race.publishFaces(createFace('runner', '77'));
    const start = await createPhoto(server, race.event, { bibs: ['77'], takenAt: new Date(1e12) });

    const pages = [];
    let cursor;
    do {
      const response = await race.requestBibSearch({ bib: '77', limit: 1, cursor });
      pages.push(getMatches(response));
      cursor = response.body.nextCursor;
    } while (cursor);

    expect(pages).toEqual([[[start.id, 'bib']], [[finishId, 'bib']], [[coveredId, 'suggested']]]);
  });

  it('limits the searches of an account', async () => {
    await race.searchBib('1');
    const points = BIB_SEARCH_LIMIT_PER_USER.maxRequestCount;
    await server.database.update(rateLimits).set({ points });

    expect((await race.requestBibSearch({ bib: '2' })).body.code).toBe('rate_limited');
  });
});

describe('suggestions', () => {
  it('adds a photo in which the bib is partly covered', async () => {
    await race.publishFaces(createFace('runner', '3594'));
    const photoId = await race.publishFaces(createSimilarFace('runner', 0.7, '594'));

    expect(await race.searchBib('3594')).toContainEqual([photoId, 'suggested']);
  });

  it('does not add a weak face match', async () => {
    const photoId = await race.publishFaces(createFace('runner', '77'));
    await race.publishFaces(createSimilarFace('runner', 0.48));

    expect(await race.searchBib('77')).toEqual([[photoId, 'bib']]);
  });

  it('does not add a lookalike who wears another bib', async () => {
    const photoId = await race.publishFaces(createFace('runner', '77'));
    await race.publishFaces(createSimilarFace('runner', 0.8, '512'));

    expect(await race.searchBib('77')).toEqual([[photoId, 'bib']]);
  });

  it('does not follow a misread to a runner who wears another bib elsewhere', async () => {
    const misreadId = await race.publishFaces(createFace('stranger', '77'));
    await race.publishFaces(createFace('stranger', '71'));
    await race.publishFaces(createFace('stranger'));

    expect(await race.searchBib('77')).toEqual([[misreadId, 'bib']]);
  });

  it('does not follow a wearer who matches none of the other wearers', async () => {
    await race.publishFaces(createFace('runner', '77'));
    await race.publishFaces(createFace('runner', '77'));
    await race.publishFaces(createFace('stranger', '77'));
    await race.publishFaces(createFace('stranger'));
    const coveredId = await race.publishFaces(createFace('runner'));

    expect((await race.searchBib('77')).slice(3)).toEqual([[coveredId, 'suggested']]);
  });
});

describe('corrections', () => {
  it('moves a face from the misread bib to the typed one', async () => {
    const photoId = await race.publishFaces(createFace('runner', '71'), createFace('pacer', '5'));
    const coveredId = await race.publishFaces(createFace('runner'));

    await typeBibs(photoId, ['5', '77']);

    expect(await race.searchBib('71')).toEqual([]);
    expect(await race.searchBib('77')).toContainEqual([coveredId, 'suggested']);
  });

  it('gives a typed bib to the only face of a photo', async () => {
    const photoId = await race.publishFaces(createFace('runner'));
    const coveredId = await race.publishFaces(createFace('runner'));

    await typeBibs(photoId, ['77']);

    expect(await race.searchBib('77')).toContainEqual([coveredId, 'suggested']);
  });

  it('gives a typed bib to nobody if either of two faces may wear it', async () => {
    const photoId = await race.publishFaces(createFace('runner'), createFace('pacer'));
    await race.publishFaces(createFace('runner'), createFace('pacer'));

    await typeBibs(photoId, ['77']);

    expect(await race.searchBib('77')).toEqual([[photoId, 'bib']]);
  });
});
