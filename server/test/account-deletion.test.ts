import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { ledgerEntries, withdrawals } from '../src/db/schema/ledger.js';
import { orders } from '../src/db/schema/orders.js';
import { getOriginalKey } from '../src/features/photos/files.js';
import { searchTables } from './support/account-search.js';
import {
  buyPhotos,
  createShop,
  getBalance,
  getOrder,
  listPurchases,
  postOrder,
  runAdminCommand,
  submitPayment,
} from './support/commerce.js';
import { createClub, joinClub, listItems } from './support/community.js';
import { addEventPhotographer, createRunner } from './support/factories.js';
import { createNoiseImage, createPhoto, publishPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const DESTINATION = { type: 'instantTransfer', key: 'final-payout-key' };

async function deleteAccount(user) {
  await user.api.post('/me/deletion').send({ destination: DESTINATION }).expect(204);
  await server.runDueJobs();
}

async function sellUploadedPhoto() {
  const shop = await createShop(server, { photoCount: 0 });
  const file = await createNoiseImage().jpeg().toBuffer();
  const photo = await publishPhoto(server, shop.photographer, shop.event, { file });
  await buyPhotos(server, { ...shop, photos: [photo] });
  return { ...shop, file, photo };
}

describe('the deletion status', () => {
  async function getDeletionStatus(userId) {
    return (await server.api.get(`/people/${userId}/deletion`).expect(200)).body;
  }

  it('is true for a deleted account, without a session', async () => {
    const runner = await createRunner(server);

    await deleteAccount(runner);

    expect(await getDeletionStatus(runner.id)).toEqual({ isDeleted: true });
  });

  it('is false for a live account', async () => {
    const runner = await createRunner(server);

    expect(await getDeletionStatus(runner.id)).toEqual({ isDeleted: false });
  });

  it('is false for an id that the database does not hold', async () => {
    expect(await getDeletionStatus(randomUUID())).toEqual({ isDeleted: false });
  });
});

describe('deleting a runner', () => {
  it('ends their sessions and frees their email address', async () => {
    const runner = await createRunner(server);

    await deleteAccount(runner);

    await runner.api.get('/me').expect(401);
    expect((await createRunner(server, { email: runner.email })).id).not.toBe(runner.id);
  });

  it('keeps their order and the photographer’s earnings, without their id', async () => {
    const shop = await createShop(server);
    const orderId = await buyPhotos(server, shop);

    await deleteAccount(shop.buyer);

    expect(await server.database.select().from(orders).where(eq(orders.id, orderId))).toMatchObject(
      [{ status: 'paid' }],
    );
    expect(await getBalance(shop.photographer)).toMatchObject({ pendingCents: 1440 });
    expect(await searchTables(server, [shop.buyer.id])).toEqual([]);
  });

  it('deletes the files that were kept only for them', async () => {
    const { photographer, buyer, photo } = await sellUploadedPhoto();
    const originalPath = server.context.mediaStore.getPath(getOriginalKey(photo));
    await deleteAccount(photographer);
    expect(existsSync(originalPath)).toBe(true);

    await deleteAccount(buyer);

    expect(existsSync(originalPath)).toBe(false);
  });

  it('gives their club to its earliest member', async () => {
    const [owner, firstMember] = [await createRunner(server), await createRunner(server)];
    const club = await createClub(owner);
    await joinClub(firstMember, club);
    await joinClub(await createRunner(server), club);

    await deleteAccount(owner);

    expect(await listItems(firstMember, '/me/clubs')).toMatchObject([
      { ownerId: firstMember.id, memberCount: 2 },
    ]);
    expect(await listItems(firstMember, '/notifications')).toMatchObject([{ type: 'ownership' }]);
  });
});

describe('deleting a photographer', () => {
  it('changes nothing if money is owed and no destination is given', async () => {
    const shop = await createShop(server);
    await buyPhotos(server, shop);

    const response = await shop.photographer.api.post('/me/deletion').send({});

    expect(response.body.code).toBe('destination_required');
    expect((await shop.photographer.api.get(`/events/${shop.event.id}`)).body.photoCount).toBe(2);
  });

  it('withdraws available and pending money below the minimum, leaving the ledger at zero', async () => {
    const shop = await createShop(server);
    await buyPhotos(server, { ...shop, photos: [shop.photos[0]] }, { daysAgo: 20 });
    await buyPhotos(server, { ...shop, photos: [shop.photos[1]] });
    const { id } = shop.photographer;

    await deleteAccount(shop.photographer);

    const entries = await server.database
      .select()
      .from(ledgerEntries)
      .where(eq(ledgerEntries.photographerId, id));
    expect(sumBy(entries, (entry) => entry.amountCents)).toBe(0);
    expect(
      await server.database.select().from(withdrawals).where(eq(withdrawals.photographerId, id)),
    ).toMatchObject([{ amountCents: 1440, status: 'requested' }]);
    expect(await runAdminCommand(server, 'withdrawals', 'list')).toContain(DESTINATION.key);
  });

  it('leaves buyers their original, with a neutral credit', async () => {
    const shop = await sellUploadedPhoto();

    await deleteAccount(shop.photographer);

    const [purchase] = await listPurchases(shop);
    expect(purchase.photo.photographerName).toBe('a Splitframe photographer');
    expect((await shop.buyer.api.get(`/purchases/${purchase.id}/original`)).body).toEqual(
      shop.file,
    );
  });

  it('refunds a payment that is confirmed afterwards', async () => {
    const { photographer, buyer, event, photos } = await createShop(server);
    const { body: checkout } = await postOrder(buyer, event, photos).expect(201);
    const deliverConfirmation = submitPayment(server, checkout);

    await deleteAccount(photographer);
    await deliverConfirmation();

    expect((await getOrder(buyer, checkout.orderId)).status).toBe('refunded');
  });

  it('gives a shared event to a colleague, whose photos alone stay on sale', async () => {
    const { photographer, event } = await createShop(server);
    const colleague = await addEventPhotographer(server, event);
    await createPhoto(server, event, { photographerId: colleague.id });

    await deleteAccount(photographer);

    expect((await colleague.api.get(`/events/${event.id}`)).body).toMatchObject({
      membership: 'owner',
      status: 'open',
      photoCount: 1,
    });
  });

  it('lets the new owner unhide a photo that the deleted owner hid', async () => {
    const { photographer, event } = await createShop(server);
    const colleague = await addEventPhotographer(server, event);
    const photo = await createPhoto(server, event, { photographerId: colleague.id });
    await photographer.api.patch(`/photos/${photo.id}`).send({ isHidden: true }).expect(200);
    await deleteAccount(photographer);

    const response = await colleague.api.patch(`/photos/${photo.id}`).send({ isHidden: false });

    expect(response.body.isHidden).toBe(false);
  });

  it('closes an event that has no other photographer', async () => {
    const { photographer, buyer, event } = await createShop(server);

    await deleteAccount(photographer);

    expect((await buyer.api.get(`/events/${event.id}`)).body).toMatchObject({
      status: 'closed',
      photoCount: 0,
    });
  });

  it('leaves no public profile', async () => {
    const { photographer, buyer } = await createShop(server);

    await deleteAccount(photographer);

    expect((await buyer.api.get(`/people/${photographer.id}`)).status).toBe(404);
  });
});
