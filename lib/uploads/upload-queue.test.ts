import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { createErrorResponse } from '@/test/support/fake-api';
import { createFakeUploadServer } from '@/test/support/fake-upload-server';
import { launchPhotoTransfers } from '@/test/support/photo-transfers';
import { createTestServices } from '@/test/support/services';
import { PHOTOGRAPHER } from '@/test/support/users';

const FILE_BYTES = randomBytes(250_000);
const REDUCED_BYTES = Buffer.from('reduced');

let server;
let services;
let app;

async function addUploads(uploadCount = 1, fields = {}) {
  for (const index of range(uploadCount)) {
    services.files.contents.set('temporary:file', FILE_BYTES);
    await app.uploadQueue.addUpload('temporary:file', {
      eventId: 'event',
      filename: `Ürün ${index}.jpg`,
      ...fields,
    });
  }
}

async function getUploadAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return (await app.listUploads())[0];
}

async function countStatusesAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return countBy(await app.listUploads(), (upload) => upload.status);
}

function failTransfers() {
  return server.interceptMethod('PATCH', () => createErrorResponse(500, 'internal_error'));
}

function selectReducedSize() {
  app.runtime.settings.setState({ uploadSize: 'reduced' });
  services.images.reduceImage = async () => {
    services.files.contents.set('temporary:reduced', REDUCED_BYTES);
    return 'temporary:reduced';
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  server = createFakeUploadServer();
  services = createTestServices({ network: server });
  app = await launchPhotoTransfers(services);
});

afterEach(() => jest.clearAllTimers());

it('sends every byte and follows the photo until it is on sale', async () => {
  await addUploads();

  expect((await getUploadAfter(2000)).status).toBe('onSale');
  expect(server.photos[0].bytes.equals(FILE_BYTES)).toBe(true);
});

it.each([
  ['processing', 1],
  ['onSale', 0],
])('has, for a photo that is %s, %i local copies', async (status, expectedFileCount) => {
  server.outcome.status = status;
  await addUploads();

  await getUploadAfter(2000);

  expect(services.files.contents.size).toBe(expectedFileCount);
});

it('sends three files at a time', async () => {
  server.stallTransfers();

  await addUploads(5);

  expect(await countStatusesAfter(2000)).toEqual({ uploading: 3, queued: 2 });
});

it('hands the queued files to the system before the app is suspended', async () => {
  server.stallTransfers();
  await addUploads(5);

  services.background.setSuspended(true);

  expect(await countStatusesAfter(100)).toEqual({ uploading: 5 });
});

it('resumes from the server’s offset after a restart', async () => {
  server.maxBodyBytes = 150_000;
  await addUploads();
  await getUploadAfter(100);
  await app.killApp();

  app = await launchPhotoTransfers(services);
  await getUploadAfter(5000);

  expect(server.photos.map((photo) => photo.bytes.equals(FILE_BYTES))).toEqual([true]);
});

it('uses no retry on an attempt that moved the offset', async () => {
  server.maxBodyBytes = 30_000;

  await addUploads();

  expect((await getUploadAfter(60_000)).status).toBe('onSale');
});

it('restarts a transfer that has stalled for a minute', async () => {
  const restoreTransfers = server.stallTransfers();
  await addUploads();
  await getUploadAfter(100);

  restoreTransfers();

  expect((await getUploadAfter(65_000)).status).toBe('onSale');
});

it('retries three times with backoff, then waits for Retry', async () => {
  const attemptTimesMs = [];
  server.interceptMethod('PATCH', () => {
    attemptTimesMs.push(Date.now());
    return createErrorResponse(500, 'internal_error');
  });
  await addUploads();

  const upload = await getUploadAfter(120_000);

  expect(attemptTimesMs.map((timeMs) => timeMs - attemptTimesMs[0])).toEqual([
    0, 2000, 8000, 26_000,
  ]);
  expect(upload).toMatchObject({ status: 'failed', isRetryable: true });
});

it('sends a failed upload on Retry', async () => {
  const restoreTransfers = failTransfers();
  await addUploads();
  await getUploadAfter(120_000);
  restoreTransfers();

  await app.uploadQueue.retryUploads('event');

  expect((await getUploadAfter(2000)).status).toBe('onSale');
});

it('uses no retry when the connection is lost', async () => {
  server.stallTransfers();
  await addUploads();
  await getUploadAfter(100);

  server.setOnline(false);

  expect(await getUploadAfter(600_000)).toMatchObject({ status: 'queued', failureCount: 0 });
});

it('starts when the connection returns', async () => {
  server.setOnline(false);
  await addUploads();

  server.setOnline(true);

  expect((await getUploadAfter(2000)).status).toBe('onSale');
});

it('outlasts a network that does not reach the server', async () => {
  server.interceptRequest = () => Promise.reject(new TypeError('No route to host'));
  await addUploads();
  await getUploadAfter(600_000);

  server.interceptRequest = () => undefined;

  expect((await getUploadAfter(6000)).status).toBe('onSale');
});

it('stops for a closed event and keeps every file', async () => {
  server.interceptMethod('POST', () => createErrorResponse(409, 'event_closed'));

  await addUploads(5);

  expect(await countStatusesAfter(100)).toEqual({ failed: 5 });
  expect((await getUploadAfter(0)).failureMessage).toBe('This event is closed.');
  expect(services.files.contents.size).toBe(5);
});

it('continues at the sign-in after an expired session', async () => {
  const restoreRequests = server.interceptMethod('PATCH', () =>
    createErrorResponse(401, 'unauthenticated'),
  );
  await addUploads();
  expect((await getUploadAfter(60_000)).status).toBe('queued');
  restoreRequests();

  await app.runtime.session.saveCredentials({ token: 'new-token', user: PHOTOGRAPHER });
  await app.startPhotoTransfers();

  expect((await getUploadAfter(2000)).status).toBe('onSale');
});

it('names the size limit for a file that is too large', async () => {
  server.interceptMethod('POST', () => createErrorResponse(413, 'payload_too_large'));

  await addUploads();

  expect((await getUploadAfter(100)).failureMessage).toContain('60 MB');
});

it('sends a file that was too large once the reduced size is selected', async () => {
  const restoreRequests = server.interceptMethod('POST', () =>
    createErrorResponse(413, 'payload_too_large'),
  );
  await addUploads();
  await getUploadAfter(100);
  restoreRequests();

  selectReducedSize();
  await app.uploadQueue.retryUploads('event');

  expect((await getUploadAfter(2000)).status).toBe('onSale');
});

it('keeps a refused frame that is not on the card', async () => {
  server.outcome = { status: 'failed', failureReason: 'tooManyPixels' };
  await addUploads(1, { isOnlyCopy: true });

  await getUploadAfter(2000);
  await app.uploadQueue.clearSettledUploads('event');

  expect([...services.files.contents.keys()]).toEqual([
    `stored:${(await getUploadAfter(0)).fileKey}`,
  ]);
});

it('shows why the server could not use a file', async () => {
  server.outcome = { status: 'failed', failureReason: 'heic' };

  await addUploads();

  expect(await getUploadAfter(2000)).toMatchObject({
    isRetryable: false,
    failureMessage: expect.stringContaining('HEIC'),
  });
});

it('sends the reduced copy when that size is selected, and leaves no file', async () => {
  selectReducedSize();

  await addUploads();
  await getUploadAfter(2000);

  expect(server.photos[0].bytes.toString()).toBe('reduced');
  expect(services.files.contents.size).toBe(0);
});

it('never reduces a frame that is not on the card', async () => {
  selectReducedSize();

  await addUploads(1, { isOnlyCopy: true });
  await getUploadAfter(2000);

  expect(server.photos[0].bytes.equals(FILE_BYTES)).toBe(true);
});

it('sends a frame without its refused preset on Retry', async () => {
  const restoreRequests = server.interceptMethod('POST', () =>
    createErrorResponse(403, 'pro_required'),
  );
  await addUploads(1, { presetId: 'preset' });
  await getUploadAfter(100);
  restoreRequests();

  await app.uploadQueue.retryUploads('event');
  await getUploadAfter(2000);

  expect(server.photos.map((photo) => photo.presetId)).toEqual([undefined]);
});

it('leaves no file behind after a restart in the middle of adding one', async () => {
  const { storeFile } = services.files;
  services.files.storeFile = (uri, key) => storeFile(uri, key).then(app.killApp);
  void addUploads();
  await jest.advanceTimersByTimeAsync(100);
  services.files.storeFile = storeFile;

  app = await launchPhotoTransfers(services);
  await addUploads();

  expect(await countStatusesAfter(2000)).toEqual({ onSale: 1 });
  expect(services.files.contents.size).toBe(0);
});
