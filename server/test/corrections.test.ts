import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { removalRequests } from '../src/db/schema/photos.js';
import { rateLimits } from '../src/db/schema/rate-limits.js';
import { REMOVAL_REQUEST_LIMIT_PER_USER } from '../src/features/corrections/service.js';
import {
  addEventPhotographer,
  createEvent,
  createPhotographer,
  createRunner,
} from './support/factories.js';
import { createEmbedding, createFace } from './support/fake-vision.js';
import { createNoiseImage, publishPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);

let event, photographer, runner, photo;

beforeEach(async () => {
  event = await createEvent(owner);
  photographer = await addEventPhotographer(server, event);
  runner = await createRunner(server);
  photo = await publishPhoto(server, photographer, event, {
    bibs: ['12'],
    faces: [createFace('runner', '12')],
  });
});

function correctPhoto(user, changes) {
  return user.api.patch(`/photos/${photo.id}`).send(changes);
}

function deletePhoto(user) {
  return user.api.delete(`/photos/${photo.id}`);
}

function requestRemoval() {
  return runner.api.post(`/photos/${photo.id}/removal-requests`).send({ reason: 'That is me' });
}

async function getPreviewStatus(user) {
  return (await user.api.get(`/photos/${photo.id}/preview`)).status;
}

async function getPhotoCount() {
  return (await runner.api.get(`/events/${event.id}`)).body.photoCount;
}

async function countSearchResults() {
  server.context.vision.queueSelfieAnalysis({
    outcome: 'one_face',
    embedding: createEmbedding('runner'),
  });
  const selfie = await createNoiseImage().jpeg().toBuffer();
  const bySelfie = await runner.api
    .post(`/events/${event.id}/search/selfie`)
    .type('jpeg')
    .send(selfie);
  const byBib = await runner.api.get(`/events/${event.id}/photos?bib=12`);
  return { selfie: bySelfie.body.items.length, bib: byBib.body.items.length };
}

describe('bibs', () => {
  it('replaces the bibs with those typed', async () => {
    const response = await correctPhoto(photographer, { bibs: ['#034', ' 5 ', 'A34'] });

    expect(response.body.bibs).toEqual(['5', '34']);
  });

  it('removes every bib', async () => {
    expect((await correctPhoto(photographer, { bibs: [] })).body.bibs).toEqual([]);
  });
});

describe('access', () => {
  it('lets the event’s owner hide another photographer’s photo', async () => {
    expect((await correctPhoto(owner, { isHidden: true })).body.isHidden).toBe(true);
  });

  it('does not let the event’s owner edit its bibs', async () => {
    expect((await correctPhoto(owner, { bibs: [] })).body.code).toBe('forbidden');
  });

  it('does not let the event’s owner delete it', async () => {
    expect((await deletePhoto(owner)).body.code).toBe('forbidden');
  });

  it('does not let a third photographer hide it', async () => {
    const colleague = await addEventPhotographer(server, event);

    expect((await correctPhoto(colleague, { isHidden: true })).body.code).toBe('forbidden');
  });

  it('does not let a runner hide it', async () => {
    expect((await correctPhoto(runner, { isHidden: true })).body.code).toBe('forbidden');
  });

  it('does not let the photographer unhide what the owner hid', async () => {
    await correctPhoto(owner, { isHidden: true });

    expect((await correctPhoto(photographer, { isHidden: false })).body.code).toBe('forbidden');
  });
});

describe.each([
  ['hidden', () => correctPhoto(photographer, { isHidden: true }).expect(200)],
  ['deleted', () => deletePhoto(photographer).expect(204)],
])('a %s photo', (_name, removePhoto) => {
  it('leaves both searches', async () => {
    expect(await countSearchResults()).toEqual({ selfie: 1, bib: 1 });

    await removePhoto();

    expect(await countSearchResults()).toEqual({ selfie: 0, bib: 0 });
  });

  it('leaves the preview route', async () => {
    await removePhoto();

    expect(await getPreviewStatus(runner)).toBe(404);
  });

  it('is no longer served at a signed URL', async () => {
    const { thumbnailUrl } = (await runner.api.get(`/photos/${photo.id}`)).body.preview;
    await server.api.get(thumbnailUrl).expect(200);

    await removePhoto();

    expect((await server.api.get(thumbnailUrl)).status).toBe(404);
  });

  it('leaves the event’s photo count', async () => {
    await removePhoto();

    expect(await getPhotoCount()).toBe(0);
  });
});

describe('hiding', () => {
  it('keeps the preview in the gallery', async () => {
    const { previewUrl } = (await correctPhoto(photographer, { isHidden: true })).body.preview;

    expect((await server.api.get(previewUrl)).status).toBe(200);
  });

  it('refuses the gallery’s preview to a runner', async () => {
    await correctPhoto(photographer, { isHidden: true });

    expect((await runner.api.get(`/photos/${photo.id}/gallery/preview`)).status).toBe(404);
  });

  it('restores the photo count after concurrent hides and one unhide', async () => {
    await Promise.all([1, 2, 3].map(() => correctPhoto(photographer, { isHidden: true })));

    await correctPhoto(photographer, { isHidden: false });

    expect(await getPhotoCount()).toBe(1);
  });
});

describe('deletion', () => {
  it('deletes every file of the photo', async () => {
    await deletePhoto(photographer);
    await server.runDueJobs();

    const keys = await readdir(server.context.mediaStore.directory, { recursive: true });
    expect(keys.filter((key) => key.includes(photo.id))).toEqual([]);
  });
});

describe('removal request', () => {
  it('hides the photo from the requester only', async () => {
    await requestRemoval().expect(204);

    expect(await getPreviewStatus(runner)).toBe(404);
    expect(await getPreviewStatus(await createRunner(server))).toBe(200);
  });

  it('limits the requests of an account', async () => {
    await requestRemoval().expect(204);
    photo = await publishPhoto(server, photographer, event);
    const points = REMOVAL_REQUEST_LIMIT_PER_USER.maxRequestCount;
    await server.database.update(rateLimits).set({ points });
    onTestFinished(() => server.database.delete(rateLimits));

    expect((await requestRemoval()).body.code).toBe('rate_limited');
  });

  it('queues one review for a repeated request', async () => {
    await requestRemoval().expect(204);
    await requestRemoval().expect(204);

    const rows = await server.database
      .select()
      .from(removalRequests)
      .where(eq(removalRequests.photoId, photo.id));
    expect(rows).toMatchObject([
      { requesterId: runner.id, reason: 'That is me', status: 'pending' },
    ]);
  });
});
