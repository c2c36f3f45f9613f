import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { removalRequests } from '../src/db/schema/photos.js';
import { routes } from '../src/features/routes.js';
import { readMediaFiles } from './support/account-search.js';
import {
  buyPhotos,
  createShop,
  getBalance,
  getOrder,
  listPurchases,
  runAdminCommand,
} from './support/commerce.js';
import { addEventPhotographer, createRunner } from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { publishPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const ORIGINAL = await createSolidImage({ width: 3000, height: 2000 }).jpeg().toBuffer();

/** Buys two photos, and returns the one that has files. */
async function createPurchase(file = ORIGINAL) {
  const shop = await createShop(server, { photoCount: 1 });
  const photo = await publishPhoto(server, shop.photographer, shop.event, { file });
  const orderId = await buyPhotos(server, { ...shop, photos: [...shop.photos, photo] });
  const purchase = (await listPurchases(shop)).find((item) => item.photo.id === photo.id);
  return { ...shop, photo, orderId, purchase };
}

/** On a photo of one colour, any variation is the watermark. */
async function hasWatermark(image) {
  return (await sharp(image).stats()).channels[0].stdev > 2;
}

async function deletePhoto({ photographer, photo }) {
  await photographer.api.delete(`/photos/${photo.id}`).expect(204);
  await server.runDueJobs();
}

describe('a buyer', () => {
  it('downloads the uploaded bytes of a file without metadata', async () => {
    const { buyer, purchase } = await createPurchase();

    const response = await buyer.api.get(`/purchases/${purchase.id}/original`);

    expect(response.body.equals(ORIGINAL)).toBe(true);
  });

  it('downloads no serial number of the camera', async () => {
    const exif = { IFD2: { BodySerialNumber: 'SN-20481' } };
    const { purchase } = await createPurchase(
      await createSolidImage().withExif(exif).jpeg().toBuffer(),
    );

    const response = await server.api.get(purchase.originalUrl).expect(200);

    expect(response.body.includes('SN-20481')).toBe(false);
  });

  it('sees previews without the watermark', async () => {
    const { purchase } = await createPurchase();

    expect(await hasWatermark((await server.api.get(purchase.photo.previewUrl)).body)).toBe(false);
  });

  it('finds purchases grouped by event', async () => {
    const { buyer, event } = await createPurchase();

    const response = await buyer.api.get('/purchased-events');

    expect(response.body.items).toMatchObject([{ event: { id: event.id }, purchaseCount: 2 }]);
  });

  it('keeps a photo that is deleted from a closed event', async () => {
    const sale = await createPurchase();
    await sale.photographer.api.patch(`/events/${sale.event.id}`).send({ status: 'closed' });

    await deletePhoto(sale);

    expect((await server.api.get(sale.purchase.originalUrl)).body.equals(ORIGINAL)).toBe(true);
  });
});

it.each([
  ['another runner', () => createRunner(server)],
  ['another photographer of the event', (event) => addEventPhotographer(server, event)],
])(
  'gives %s only watermarked, reduced copies from every image route',
  async (_role, createUser) => {
    const { event, photo, purchase } = await createPurchase();
    const user = await createUser(event);
    const paths = routes
      .filter(
        ({ method, operation }) =>
          method === 'get' &&
          JSON.stringify(Object.keys(operation.responses[200]?.content ?? {})).includes('image/'),
      )
      .flatMap(({ path }) =>
        ['preview', 'thumbnail'].map((rendition) => path.replace(':rendition', rendition)),
      )
      .flatMap((path) => [photo.id, purchase.id].map((id) => path.replace(/:\w+/g, id)));

    const responses = await Promise.all(paths.map((path) => user.api.get(path)));

    const images = responses.filter(({ ok }) => ok).map(({ body }) => body);
    expect(images).not.toHaveLength(0);
    for (const image of images) {
      expect((await sharp(image).metadata()).width).toBeLessThanOrEqual(1600);
      expect(await hasWatermark(image)).toBe(true);
    }
  },
);

describe('a refund', () => {
  it('revokes a signed download URL', async () => {
    const { orderId, purchase } = await createPurchase();

    await runAdminCommand(server, 'orders', 'refund', orderId);

    expect((await server.api.get(purchase.originalUrl)).status).toBe(404);
  });

  it('reverses the sales and their fees', async () => {
    const { orderId, photographer } = await createPurchase();

    await runAdminCommand(server, 'orders', 'refund', orderId);

    expect(await getBalance(photographer)).toMatchObject({
      availableCents: 0,
      pendingCents: 0,
      nextReleaseAt: null,
    });
  });

  it('cannot be repeated', async () => {
    const { orderId } = await createPurchase();
    await runAdminCommand(server, 'orders', 'refund', orderId);

    await expect(runAdminCommand(server, 'orders', 'refund', orderId)).rejects.toThrow(
      'nothing to refund',
    );
  });

  it('deletes every file of a deleted photo that has no other buyer', async () => {
    const sale = await createPurchase();
    await server.api.get(sale.purchase.originalUrl).expect(200);
    await deletePhoto(sale);

    await runAdminCommand(server, 'orders', 'refund', sale.orderId);
    await server.runDueJobs();

    const keys = (await readMediaFiles(server)).map(({ key }) => key);
    expect(keys.filter((key) => key.includes(sale.photo.id))).toEqual([]);
  });

  it('starts from the list of a buyer’s orders', async () => {
    const { orderId, buyer } = await createPurchase();

    expect(await runAdminCommand(server, 'orders', 'list', buyer.email.toUpperCase())).toContain(
      orderId,
    );
  });
});

describe('a removal request', () => {
  async function createRemovalRequest(reason = 'It shows me') {
    const sale = await createPurchase();
    const requester = await createRunner(server);
    await requester.api
      .post(`/photos/${sale.photo.id}/removal-requests`)
      .send({ reason })
      .expect(204);
    const [request] = await server.database
      .select()
      .from(removalRequests)
      .where(eq(removalRequests.requesterId, requester.id));
    return { ...sale, requester, requestId: request.id };
  }

  it('is listed with control characters escaped', async () => {
    await createRemovalRequest('Clear\u001b[2J');

    expect(await runAdminCommand(server, 'removals', 'list')).toContain('Clear\\x1B[2J');
  });

  it.each([
    ['uphold', 404],
    ['dismiss', 200],
  ])(
    'leaves, after %s, a preview route that responds with %i',
    async (decision, expectedStatus) => {
      const { requestId, buyer, photo } = await createRemovalRequest();

      await runAdminCommand(server, 'removals', decision, requestId);

      expect((await buyer.api.get(`/photos/${photo.id}/preview`)).status).toBe(expectedStatus);
    },
  );

  it.each(['uphold', 'dismiss'])('tells the requester after %s', async (decision) => {
    const { requestId, requester } = await createRemovalRequest();

    await runAdminCommand(server, 'removals', decision, requestId);

    expect((await requester.api.get('/notifications')).body.items).toMatchObject([
      { type: 'review' },
    ]);
  });

  it('refunds only the removed photo of an order when it is upheld', async () => {
    const sale = await createRemovalRequest();

    await runAdminCommand(server, 'removals', 'uphold', sale.requestId);

    expect(await getOrder(sale.buyer, sale.orderId)).toMatchObject({
      status: 'paid',
      lines: [{ refundedCents: 900 }],
    });
    expect(await listPurchases(sale)).toHaveLength(1);
  });
});
