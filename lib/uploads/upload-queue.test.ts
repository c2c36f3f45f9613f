import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { uploads } from '@/lib/database/schema/uploads';
import { createAppRuntime } from '@/lib/runtime';
import { createErrorResponse, createFakeNetwork } from '@/test/support/fake-api';
import { createTestServices } from '@/test/support/services';
import { PHOTOGRAPHER } from '@/test/support/users';

const FILE_BYTES = randomBytes(2_500_000);
const CREATE_ROUTE = 'POST /events/event/photos';
const CHUNK_ROUTE = 'PATCH /uploads/photo';

let chunks;
let photo;
let services;

function createOffsetResponse() {
  return new Response(null, {
    status: 204,
    headers: { 'Upload-Offset': Buffer.concat(chunks).length },
  });
}

async function receiveChunk(request) {
  chunks.push(Buffer.from(await request.arrayBuffer()));
  return createOffsetResponse();
}

/** Starts the app's runtime on `services`, as a launch does. */
async function launchQueue() {
  const runtime = createAppRuntime(services);
  await runtime.session.saveCredentials({ token: 'token', user: PHOTOGRAPHER });
  const { uploadQueue, database } = await runtime.getAccount(PHOTOGRAPHER.id);
  const stopUploading = uploadQueue.startUploading();

  async function getUploadAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return database.select().from(uploads).get();
  }
  return { uploadQueue, stopUploading, getUploadAfter };
}

async function launchQueueWithUpload() {
  const queue = await launchQueue();
  services.files.contents.set('stored:file', FILE_BYTES);
  await queue.uploadQueue.addUpload({ eventId: 'event', filename: 'Ürün 1.jpg', fileKey: 'file' });
  return queue;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  chunks = [];
  photo = { id: 'photo', status: 'onSale', failureReason: null };
  const network = createFakeNetwork({
    [CREATE_ROUTE]: () =>
      new Response(null, { status: 201, headers: { Location: '/uploads/photo' } }),
    [CHUNK_ROUTE]: receiveChunk,
    'HEAD /uploads/photo': createOffsetResponse,
    'POST /photos/statuses': () => ({ items: [photo] }),
  });
  services = createTestServices({ network });
});

afterEach(() => jest.clearAllTimers());

it('sends every byte and follows the photo until it is on sale', async () => {
  const { getUploadAfter } = await launchQueueWithUpload();

  expect((await getUploadAfter(2000)).status).toBe('onSale');
  expect(Buffer.concat(chunks).equals(FILE_BYTES)).toBe(true);
});

it.each([
  ['processing', 1],
  ['onSale', 0],
])('has, for a photo that is %s, %i local copies', async (status, expectedFileCount) => {
  photo.status = status;

  await (await launchQueueWithUpload()).getUploadAfter(2000);

  expect(services.files.contents.size).toBe(expectedFileCount);
});

it('resumes from the server’s offset after a restart', async () => {
  services.network.responses[CHUNK_ROUTE] = (request) =>
    chunks.length === 0 ? receiveChunk(request) : new Promise(() => {});
  const interruptedQueue = await launchQueueWithUpload();
  await interruptedQueue.getUploadAfter(100);
  interruptedQueue.stopUploading();
  services.network.responses[CHUNK_ROUTE] = receiveChunk;

  await (await launchQueue()).getUploadAfter(2000);

  expect(Buffer.concat(chunks).equals(FILE_BYTES)).toBe(true);
});

it('retries three times with backoff, then waits for Retry', async () => {
  const attemptTimesMs = [];
  services.network.responses[CHUNK_ROUTE] = () => {
    attemptTimesMs.push(Date.now());
    return createErrorResponse(500, 'internal_error');
  };

  const upload = await (await launchQueueWithUpload()).getUploadAfter(120_000);

  expect(attemptTimesMs.map((timeMs) => timeMs - attemptTimesMs[0])).toEqual([
    0, 2000, 8000, 26_000,
  ]);
  expect(upload).toMatchObject({ status: 'failed', isRetryable: true });
});

it('sends a failed upload on Retry', async () => {
  services.network.responses[CHUNK_ROUTE] = () => createErrorResponse(500, 'internal_error');
  const { uploadQueue, getUploadAfter } = await launchQueueWithUpload();
  await getUploadAfter(120_000);
  services.network.responses[CHUNK_ROUTE] = receiveChunk;

  await uploadQueue.retryUploads('event');

  expect((await getUploadAfter(2000)).status).toBe('onSale');
});

it('uses no retry when the connection is lost', async () => {
  services.network.responses[CHUNK_ROUTE] = () => {
    services.network.setOnline(false);
    throw new TypeError('Network request failed');
  };

  const upload = await (await launchQueueWithUpload()).getUploadAfter(600_000);

  expect(upload).toMatchObject({ status: 'queued', failureCount: 0 });
});

it('starts when the connection returns', async () => {
  services.network.setOnline(false);
  const { getUploadAfter } = await launchQueueWithUpload();

  services.network.setOnline(true);

  expect((await getUploadAfter(2000)).status).toBe('onSale');
});

it('stops for a closed event and keeps the file', async () => {
  services.network.responses[CREATE_ROUTE] = () => createErrorResponse(409, 'event_closed');

  const upload = await (await launchQueueWithUpload()).getUploadAfter(100);

  expect(upload).toMatchObject({ status: 'failed', failureMessage: 'This event is closed.' });
  expect(services.files.contents.size).toBe(1);
});

it('names the size limit for a file that is too large', async () => {
  services.network.responses[CREATE_ROUTE] = () => createErrorResponse(413, 'payload_too_large');

  const upload = await (await launchQueueWithUpload()).getUploadAfter(100);

  expect(upload.failureMessage).toContain('60 MB');
});

it('shows why the server could not use a file', async () => {
  photo = { id: 'photo', status: 'failed', failureReason: 'heic' };

  const upload = await (await launchQueueWithUpload()).getUploadAfter(2000);

  expect(upload).toMatchObject({
    isRetryable: false,
    failureMessage: expect.stringContaining('HEIC'),
  });
});
