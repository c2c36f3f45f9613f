import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildXmpPreset } from '../dev/seed/presets.js';
import { uploadPhoto } from '../dev/upload-client.js';
import { exchangeCodes } from '../src/db/schema/auth.js';
import { withdrawals } from '../src/db/schema/ledger.js';
import { listUserReferences, readMediaFiles, searchTables } from './support/account-search.js';
import { buyPhotos, createShop, requestWithdrawal, runAdminCommand } from './support/commerce.js';
import {
  blockPerson,
  createClub,
  createComment,
  createPost,
  followPerson,
  joinClub,
  reportContent,
  uploadPostImage,
} from './support/community.js';
import { addEventPhotographer, createEvent, createRunner } from './support/factories.js';
import { createNoiseImage, createPhoto } from './support/photos.js';
import { createRun } from './support/runs.js';
import { subscribeUser } from './support/subscriptions.js';
import { startTestServer } from './support/test-server.js';

/** Part of the account's name and of every text that it enters. */
const MARKER = 'Departing';
const DESTINATION = { type: 'instantTransfer', key: 'payout-key-wxyz' };
const MASKED_DESTINATION = '•••• wxyz';

const server = await startTestServer();

function createJpeg() {
  return createNoiseImage().jpeg().toBuffer();
}

async function exerciseAccountFeatures(user) {
  await server.api.post('/auth/request-code').send({ email: user.email }).expect(204);
  await server.database.insert(exchangeCodes).values({
    codeHash: 'hash',
    userId: user.id,
    appCodeChallenge: 'challenge',
    expiresAt: new Date(),
  });
  await user.api
    .put('/me/avatar')
    .type('jpeg')
    .send(await createJpeg())
    .expect(200);
  await user.api.put('/me/push-token').send({ token: MARKER, platform: 'ios' }).expect(204);
  await user.api.patch('/me/notification-preferences').send({ bibAlert: false }).expect(200);
  await subscribeUser(server, user);
}

async function exerciseBuyerFeatures(user) {
  const { event, photos } = await createShop(server);
  await user.api.post('/alerts').send({ eventId: event.id, bib: '77' });
  await buyPhotos(server, { buyer: user, event, photos: [photos[0]] });
  await user.api.post(`/photos/${photos[1].id}/removal-requests`).send({ reason: MARKER });
}

/** Returns the id of the run. */
async function exerciseRunnerFeatures(user) {
  const localDate = new Date().toISOString().slice(0, 10);
  const month = localDate.slice(0, 7);
  await user.api.put('/goals/2026-03-09').send({ metric: 'runs', target: 3 }).expect(204);
  await user.api.put(`/workout-starts/${randomUUID()}`).send({ localDate });
  const [{ kind }] = (await user.api.get('/challenges').query({ month }).expect(200)).body.items;
  await user.api.put(`/challenges/${month}/${kind}/entry`);
  const runId = await createRun(user, { title: MARKER, notes: MARKER });
  await user.api
    .put(`/run-art/${randomUUID()}`)
    .query({ runId, template: 'minimal', createdAt: new Date().toISOString() })
    .type('jpeg')
    .send(await createJpeg())
    .expect(204);
  return runId;
}

async function exerciseCommunityFeatures(user, runId) {
  const friend = await createRunner(server);
  await followPerson(user, friend);
  await followPerson(friend, user);
  await blockPerson(user, await createRunner(server));
  await blockPerson(await createRunner(server), user);
  await createClub(user, MARKER);
  const sharedClub = await createClub(user);
  await joinClub(friend, sharedClub);
  await uploadPostImage(user);
  const postedImage = await uploadPostImage(user);
  const post = await createPost(user, {
    text: MARKER,
    runId,
    clubId: sharedClub.id,
    imageIds: [postedImage.id],
  });
  await createComment(friend, post, `Well run, ${MARKER}`);
  const friendPost = await createPost(friend);
  await user.api.put(`/posts/${friendPost.id}/like`).expect(204);
  await createComment(user, friendPost, MARKER);
  await reportContent(user, 'post', friendPost.id).expect(204);
}

/** Returns the id of the one photo that is sold. */
async function exercisePhotographerFeatures(user) {
  const { body: preset } = await user.api
    .post('/presets')
    .query({ filename: `${MARKER}.xmp` })
    .type('application/octet-stream')
    .send(Buffer.from(buildXmpPreset({ ConvertToGrayscale: 'True' })))
    .expect(201);
  const event = await createEvent(user, { pricePerPhotoCents: 10_000 });
  for (const { id } of [event, await createEvent(user, { name: `${MARKER} 10K` })]) {
    await user.api
      .put(`/events/${id}/cover`)
      .type('jpeg')
      .send(await createJpeg())
      .expect(200);
  }
  const session = { apiUrl: server.url, token: user.token };
  const soldPhotoId = await uploadPhoto(
    session,
    event.id,
    await createJpeg(),
    `${MARKER}-1.jpg`,
    preset.id,
  );
  await uploadPhoto(session, event.id, await createJpeg(), `${MARKER}-2.jpg`, preset.id);
  await server.runDueJobs();
  await buyPhotos(
    server,
    { buyer: await createRunner(server), event, photos: [{ id: soldPhotoId }] },
    { daysAgo: 20 },
  );
  const withdrawalId = randomUUID();
  await requestWithdrawal(user, { id: withdrawalId, destination: DESTINATION }).expect(201);
  await runAdminCommand(server, 'withdrawals', 'reject', withdrawalId, '--reason', MARKER);

  const sharedEvent = await createEvent(user);
  const colleague = await addEventPhotographer(server, sharedEvent);
  const hiddenPhoto = await createPhoto(server, sharedEvent, { photographerId: colleague.id });
  await user.api.patch(`/photos/${hiddenPhoto.id}`).send({ isHidden: true }).expect(200);
  // This upload is still waiting for processing when the account is deleted.
  await uploadPhoto(session, sharedEvent.id, await createJpeg(), `${MARKER}-3.jpg`);
  return soldPhotoId;
}

const user = await createRunner(server, {
  displayName: `${MARKER} Runner`,
  roles: ['runner', 'photographer'],
});
const personalTexts = [MARKER, user.email, MASKED_DESTINATION];
await exerciseAccountFeatures(user);
await exerciseBuyerFeatures(user);
await exerciseCommunityFeatures(user, await exerciseRunnerFeatures(user));
const soldPhotoId = await exercisePhotographerFeatures(user);
const columnsUsedBeforeDeletion = await searchTables(server, [user.id]);

await user.api.post('/me/deletion').send({ destination: DESTINATION }).expect(204);
const [finalWithdrawal] = await server.database
  .select()
  .from(withdrawals)
  .where(eq(withdrawals.status, 'requested'));
await runAdminCommand(server, 'withdrawals', 'pay', finalWithdrawal.id);
await server.runDueJobs();

// If this fails, a new table refers to users: make the account above use that feature.
it('deletes an account that appeared in every column that refers to users', async () => {
  const references = await listUserReferences(server);

  expect(references).toContain('posts.author_id');
  expect(difference(references, columnsUsedBeforeDeletion)).toEqual([]);
});

it('leaves its name, address and texts in no table', async () => {
  expect(await searchTables(server, personalTexts)).toEqual([]);
});

it('leaves its id only where sales need it', async () => {
  expect(await searchTables(server, [user.id])).toEqual([
    'events.owner_id',
    'ledger_entries.photographer_id',
    'photos.photographer_id',
    'users.email',
    'users.id',
    'withdrawals.photographer_id',
  ]);
});

it('leaves no encrypted destination', async () => {
  const rows = await server.database.select().from(withdrawals);

  expect(rows.map((row) => row.encryptedDestination)).toEqual(['', '']);
});

it('leaves only the sold photo’s files', async () => {
  const keys = (await readMediaFiles(server)).map(({ key }) => key);

  expect(keys).not.toEqual([]);
  expect(keys.filter((key) => !key.includes(soldPhotoId))).toEqual([]);
});

it('leaves its name, address and id in no file', async () => {
  const files = await readMediaFiles(server);

  const matches = files.filter(({ contents }) =>
    [...personalTexts, user.id].some((text) => contents.includes(text)),
  );

  expect(matches.map(({ key }) => key)).toEqual([]);
});
