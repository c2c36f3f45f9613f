import { randomUUID } from 'node:crypto';
import { buildXmpPreset } from '../../dev/seed/presets.js';
import { buyPhotos, IBAN, listPurchases, requestWithdrawal } from '../support/commerce.js';
import { createClub, createComment, createPost, uploadPostImage } from '../support/community.js';
import { createEvent, createPhotographer } from '../support/factories.js';
import { createSolidImage } from '../support/images.js';
import { publishPhoto } from '../support/photos.js';
import { createRun } from '../support/runs.js';
import { subscribeUser } from '../support/subscriptions.js';

/** Has both roles and Pro, so that only ownership can be the reason for a refusal. */
export async function createCapableUser(server) {
  return subscribeUser(
    server,
    await createPhotographer(server, { roles: ['runner', 'photographer'] }),
  );
}

function getLastSegment(url) {
  return url.split('?')[0].split('/').at(-1);
}

/** Creates one user with one of every resource. */
export async function createResources(server) {
  const owner = await createCapableUser(server);
  const image = await createSolidImage().jpeg().toBuffer();
  const putImage = async (path) => (await owner.api.put(path).type('image/jpeg').send(image)).body;

  const event = await createEvent(owner, { pricePerPhotoCents: 10_000 });
  const photo = await publishPhoto(server, owner, event, { bibs: ['77'] });
  const shop = { buyer: owner, event, photos: [photo] };
  const orderId = await buyPhotos(server, shop, { daysAgo: 15 });
  const post = await createPost(owner);
  const presetFile = Buffer.from(buildXmpPreset({ Vibrance: 10 }));
  const { joinCode } = (await owner.api.get(`/events/${event.id}/team`)).body;

  const runId = await createRun(owner);
  const artId = randomUUID();
  const artQuery = { runId, template: 'minimal', createdAt: new Date().toISOString() };
  await putImage(`/run-art/${artId}?${new URLSearchParams(artQuery)}`);

  const privateIds = {
    alerts: (await owner.api.post('/alerts').send({ eventId: event.id, bib: '77' })).body.id,
    orders: orderId,
    'post-images': (await uploadPostImage(owner)).id,
    presets: (
      await owner.api
        .post('/presets?filename=a.xmp')
        .type('application/octet-stream')
        .send(presetFile)
    ).body.id,
    purchases: (await listPurchases(shop))[0].id,
    'run-art': artId,
    runs: runId,
    withdrawals: (await requestWithdrawal(owner).expect(201)).body.id,
  };

  return {
    owner,
    image,
    presetFile,
    artQuery,
    secrets: [owner.email, IBAN, joinCode],
    privateIds,
    ids: {
      ...privateIds,
      clubs: (await createClub(owner)).id,
      comments: await createComment(owner, post),
      events: event.id,
      links: event.id,
      people: owner.id,
      photos: photo.id,
      posts: post.id,
      uploads: photo.id,
      'workout-starts': privateIds.runs,
    },
    pathValues: {
      avatarId: getLastSegment((await putImage('/me/avatar')).avatarUrl),
      coverId: getLastSegment((await putImage(`/events/${event.id}/cover`)).coverUrl),
      kind: '50k',
      month: new Date().toISOString().slice(0, 7),
      photoId: photo.id,
      providerId: 'unconfigured',
      rendition: 'preview',
      userId: owner.id,
      version: 'before',
      weekStart: '2026-10-05',
    },
  };
}
