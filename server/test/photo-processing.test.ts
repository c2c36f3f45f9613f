import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { jobWorkers } from '../src/db/schema/job-workers.js';
import { failStalledPhotosJob, processPhotoJob } from '../src/features/processing/jobs.js';
import { startJobRunner } from '../src/jobs/job-runner.js';
import { createEvent, createPhotographer } from './support/factories.js';
import { makeJobsDue } from './support/jobs.js';
import { createNoiseImage, publishPhoto, uploadFile } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);
const event = await createEvent(owner);

async function getPhoto(photoId) {
  return (await owner.api.get(`/photos/${photoId}`)).body;
}

async function failAttempts(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    server.context.vision.queuePhotoAnalysis(new Error('Inference failed'));
    await server.runDueJobs();
    await makeJobsDue(server);
  }
}

it('puts a photo on sale with its bibs and size', async () => {
  const photo = await publishPhoto(server, owner, event, { bibs: ['1234', '77'] });

  expect(photo).toMatchObject({
    status: 'onSale',
    bibs: ['77', '1234'],
    preview: { width: 120, height: 80 },
  });
});

it('reads the capture time in the event’s time zone', async () => {
  const file = await createNoiseImage()
    .withExif({ IFD2: { DateTimeOriginal: '2026:10:04 09:30:00' } })
    .jpeg()
    .toBuffer();

  const photo = await publishPhoto(server, owner, event, { file });

  expect(photo.preview.takenAt).toBe('2026-10-04T08:30:00.000Z');
});

it.each(['preview', 'thumbnail'])('serves a %s without metadata', async (rendition) => {
  const file = await createNoiseImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const photo = await publishPhoto(server, owner, event, { file });

  const response = await owner.api.get(`/photos/${photo.id}/${rendition}`).expect(200);

  const { format, exif, icc } = await sharp(response.body).metadata();
  expect({ format, exif, icc }).toEqual({ format: 'jpeg' });
});

it.each(['Results.csv', ''])('fails the text %j with a reason', async (text) => {
  const photo = await publishPhoto(server, owner, event, { file: Buffer.from(text) });

  expect(photo).toMatchObject({ status: 'failed', failureReason: 'notAnImage', preview: null });
});

it('retries after a processing error', async () => {
  const photoId = await uploadFile(server, owner, event);
  await failAttempts(1);

  await server.runDueJobs();

  expect((await getPhoto(photoId)).status).toBe('onSale');
});

it('fails a photo after the last attempt', async () => {
  const photoId = await uploadFile(server, owner, event);

  await failAttempts(processPhotoJob.maxAttempts);

  expect((await getPhoto(photoId)).failureReason).toBe('processingError');
});

it('accepts a failed photo again', async () => {
  const file = await createNoiseImage().jpeg().toBuffer();
  await uploadFile(server, owner, event, file);
  await failAttempts(processPhotoJob.maxAttempts);

  expect((await publishPhoto(server, owner, event, { file })).status).toBe('onSale');
});

it('counts a photo once when two workers process it', async () => {
  const emptyEvent = await createEvent(owner);
  const photoId = await uploadFile(server, owner, emptyEvent);

  await Promise.all([server.runDueJobs(), processPhotoJob.runJob(server.context, { photoId }, {})]);

  expect((await owner.api.get(`/events/${emptyEvent.id}`)).body.photoCount).toBe(1);
});

it('fails only the processing photos that have no attempt left', async () => {
  const stalledPhotoId = await uploadFile(server, owner, event);
  await server.database.execute(
    sql`select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`,
  );
  const waitingPhotoId = await uploadFile(server, owner, event);

  await failStalledPhotosJob.runJob(server.context);

  expect((await getPhoto(stalledPhotoId)).status).toBe('failed');
  expect((await getPhoto(waitingPhotoId)).status).toBe('processing');
});

it('takes over the job of a worker whose heartbeat has timed out', async () => {
  const photoId = await uploadFile(server, owner, event);
  await server.database.insert(jobWorkers).values({ poolId: 'killed', heartbeatAt: new Date(0) });
  await server.database.execute(
    sql`update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()`,
  );

  const runner = startJobRunner(server.context);
  onTestFinished(() => runner.stop());

  await expect
    .poll(() => getPhoto(photoId), { timeout: 30_000 })
    .toMatchObject({ status: 'onSale' });
});

it('replaces a job runner that a database outage stopped', async () => {
  const photoId = await uploadFile(server, owner, event);
  vi.spyOn(server.database.$client, 'connect').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  const runner = startJobRunner(server.context);
  onTestFinished(() => runner.stop());

  await expect
    .poll(() => getPhoto(photoId), { timeout: 30_000 })
    .toMatchObject({ status: 'onSale' });
});
