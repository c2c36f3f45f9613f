import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../src/app.js';
import { photos } from '../src/db/schema/photos.js';
import { rateLimits } from '../src/db/schema/rate-limits.js';
import { getOriginalKey } from '../src/features/photos/files.js';
import { deleteAbandonedUploadsJob } from '../src/features/uploads/jobs.js';
import { UPLOAD_LIMIT_PER_USER } from '../src/features/uploads/service.js';
import { startHttpServer } from '../src/http/server.js';
import { enqueueJob } from '../src/jobs/job.js';
import { addEventPhotographer, createEvent, createPhotographer } from './support/factories.js';
import { createNoiseImage, publishPhoto, uploadFile } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);
const file = await createNoiseImage().jpeg().toBuffer();

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const CHUNK_HEADERS = { ...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream' };

function requestUpload(event, { user = owner, filename = 'IMG_1.JPG', ...headers } = {}) {
  return user.api.post(`/events/${event.id}/photos`).set({
    ...TUS_HEADERS,
    'Upload-Length': file.length,
    'Upload-Metadata': `filename ${Buffer.from(filename).toString('base64')}`,
    ...headers,
  });
}

async function startUpload(options) {
  const event = await createEvent(owner);
  const response = await requestUpload(event, options).expect(201);
  const id = response.headers.location.split('/').at(-1);
  const filePath = server.context.mediaStore.getPath(getOriginalKey({ id, eventId: event.id }));
  return { id, event, filePath, url: response.headers.location };
}

function sendChunk(upload, offset, chunk, api = owner.api) {
  return api
    .patch(`/uploads/${upload.id}`)
    .set({ ...CHUNK_HEADERS, 'Upload-Offset': offset })
    .send(chunk);
}

async function getOffset(upload) {
  const response = await owner.api.head(`/uploads/${upload.id}`).set(TUS_HEADERS).expect(200);
  return Number(response.headers['upload-offset']);
}

/** Starts a request for the whole file, sends `byteCount` bytes of it and leaves it open. */
async function startStalledChunk(upload, byteCount) {
  const request = createHttpRequest(upload.url, {
    method: 'PATCH',
    headers: {
      ...CHUNK_HEADERS,
      Authorization: `Bearer ${owner.token}`,
      'Upload-Offset': 0,
      'Content-Length': file.length,
    },
  });
  void once(request, 'error');
  onTestFinished(() => request.destroy());
  request.write(file.subarray(0, byteCount));
  await expect
    .poll(async () => (await stat(upload.filePath)).size, { timeout: 10_000 })
    .toBe(byteCount);
  return request;
}

async function getPhoto(photoId) {
  return (await owner.api.get(`/photos/${photoId}`)).body;
}

async function getPhotoCount(event) {
  return (await owner.api.get(`/events/${event.id}`)).body.photoCount;
}

describe('creation', () => {
  it('returns the upload URL of a new photo', async () => {
    const upload = await startUpload();

    expect(upload.url).toBe(`${server.url}/uploads/${upload.id}`);
    expect((await getPhoto(upload.id)).status).toBe('uploading');
  });

  it('keeps the filename as text', async () => {
    const upload = await startUpload({ filename: '../Zürich 1.jpg' });

    expect((await getPhoto(upload.id)).filename).toBe('../Zürich 1.jpg');
  });

  it('refuses a photographer of another event', async () => {
    const response = await requestUpload(await createEvent(owner), {
      user: await createPhotographer(server),
    });

    expect(response.body.code).toBe('forbidden');
  });

  it.each([
    ['draft', 'event_not_open'],
    ['closed', 'event_closed'],
  ])('refuses a %s event', async (status, expectedCode) => {
    const response = await requestUpload(await createEvent(owner, { status }));

    expect(response.body.code).toBe(expectedCode);
  });

  it('limits the uploads of an account', async () => {
    const { event } = await startUpload();
    await server.database.update(rateLimits).set({ points: UPLOAD_LIMIT_PER_USER.maxRequestCount });
    onTestFinished(() => server.database.delete(rateLimits));

    expect((await requestUpload(event)).body.code).toBe('rate_limited');
  });

  it('refuses a file over 60 MB', async () => {
    const response = await requestUpload(await createEvent(owner), { 'Upload-Length': 60_000_001 });

    expect(response.body.code).toBe('payload_too_large');
  });

  it.each(['Upload-Length', 'Upload-Metadata', 'Tus-Resumable'])(
    'names a malformed %s header',
    async (headerName) => {
      const response = await requestUpload(await createEvent(owner), { [headerName]: 'a b c' });

      expect(response.body.message).toContain(`header.${headerName.toLowerCase()}`);
    },
  );
});

describe('chunks', () => {
  it('resumes after a dropped connection with identical bytes', async () => {
    const upload = await startUpload();
    (await startStalledChunk(upload, 1000)).destroy();

    const offset = await getOffset(upload);
    await sendChunk(upload, offset, file.subarray(offset)).expect(204);

    expect(offset).toBe(1000);
    expect((await readFile(upload.filePath)).equals(file)).toBe(true);
  });

  it('resumes while an earlier request is stalled', async () => {
    const upload = await startUpload();
    await startStalledChunk(upload, 1000);

    await sendChunk(upload, await getOffset(upload), file.subarray(1000)).expect(204);

    expect((await getPhoto(upload.id)).status).toBe('processing');
  });

  it('continues an upload on another API server', async () => {
    const secondServer = await startHttpServer(createApp(server.context), server.context.config);
    onTestFinished(secondServer.stop);
    const secondApi = supertest
      .agent(`http://127.0.0.1:${secondServer.port}`)
      .auth(owner.token, { type: 'bearer' });
    const upload = await startUpload();

    await sendChunk(upload, 0, file.subarray(0, 500)).expect(204);
    await sendChunk(upload, 500, file.subarray(500), secondApi).expect(204);

    expect((await getPhoto(upload.id)).status).toBe('processing');
  });

  it('refuses a chunk at the wrong offset', async () => {
    const response = await sendChunk(await startUpload(), 10, file.subarray(10));

    expect(response.body.code).toBe('upload_offset_mismatch');
  });

  it('refuses bytes beyond Upload-Length', async () => {
    const response = await sendChunk(await startUpload(), 0, Buffer.concat([file, file]));

    expect(response.body.code).toBe('payload_too_large');
  });

  it('refuses a chunk from another photographer of the event', async () => {
    const upload = await startUpload();
    const colleague = await addEventPhotographer(server, upload.event);

    expect((await sendChunk(upload, 0, file, colleague.api)).body.code).toBe('not_found');
  });

  it('refuses a chunk without a session', async () => {
    expect((await sendChunk(await startUpload(), 0, file, server.api)).status).toBe(401);
  });

  it('refuses a chunk after the event has closed', async () => {
    const upload = await startUpload();
    await owner.api.patch(`/events/${upload.event.id}`).send({ status: 'closed' });

    expect((await sendChunk(upload, 0, file)).body.code).toBe('event_closed');
  });

  it('ignores a repeated final request', async () => {
    const upload = await startUpload();
    await sendChunk(upload, 0, file).expect(204);
    await server.runDueJobs();

    await sendChunk(upload, file.length, Buffer.alloc(0)).expect(204);

    expect((await getPhoto(upload.id)).status).toBe('onSale');
  });

  it('finishes an upload whose last request ended after writing its bytes', async () => {
    const upload = await startUpload();
    await writeFile(upload.filePath, file);

    await getOffset(upload);

    expect((await getPhoto(upload.id)).status).toBe('processing');
  });
});

describe('duplicates', () => {
  it('reports the first copy for a repeated upload', async () => {
    const event = await createEvent(owner);
    const firstCopy = await publishPhoto(server, owner, event, { file });

    const secondCopy = await publishPhoto(server, owner, event, { file });

    expect(secondCopy).toMatchObject({ status: 'onSale', duplicateOfPhotoId: firstCopy.id });
  });

  it('makes one photo from concurrent uploads of the same bytes', async () => {
    const event = await createEvent(owner);

    await Promise.all(Array.from({ length: 12 }, () => uploadFile(server, owner, event, file)));
    await server.runDueJobs();

    expect(await getPhotoCount(event)).toBe(1);
    expect((await owner.api.get(`/events/${event.id}/gallery`)).body.items).toHaveLength(1);
  });

  it('accepts the same bytes in another event', async () => {
    await publishPhoto(server, owner, await createEvent(owner), { file });

    const photo = await publishPhoto(server, owner, await createEvent(owner), { file });

    expect(photo.duplicateOfPhotoId).toBeNull();
  });

  it('accepts a deleted photo again', async () => {
    const event = await createEvent(owner);
    const firstCopy = await publishPhoto(server, owner, event, { file });
    await owner.api.delete(`/photos/${firstCopy.id}`).expect(204);

    const secondCopy = await publishPhoto(server, owner, event, { file });

    expect(secondCopy).toMatchObject({ status: 'onSale', duplicateOfPhotoId: null });
  });
});

describe('abandoned uploads', () => {
  async function deleteAbandonedUploads() {
    await enqueueJob(server.database, deleteAbandonedUploadsJob, {});
    await server.runDueJobs();
  }

  it('deletes an old unfinished upload and its bytes', async () => {
    const upload = await startUpload();
    await server.database
      .update(photos)
      .set({ createdAt: new Date(0) })
      .where(eq(photos.id, upload.id));

    await deleteAbandonedUploads();

    expect((await getPhoto(upload.id)).code).toBe('not_found');
    expect(existsSync(upload.filePath)).toBe(false);
  });

  it('keeps a recent unfinished upload', async () => {
    const upload = await startUpload();

    await deleteAbandonedUploads();

    expect(await getOffset(upload)).toBe(0);
  });
});
