import { describe, expect, it } from 'vitest';
import {
  buyPhotos,
  createShop,
  getBalance,
  getOrder,
  listPurchases,
  postOrder,
  submitPayment,
} from './support/commerce.js';
import { addEventPhotographer, createRunner } from './support/factories.js';
import { makeJobsDue } from './support/jobs.js';
import { createPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const serverWithoutProvider = await startTestServer({ paymentService: undefined });

async function createPendingOrder() {
  const shop = await createShop(server);
  const { body: checkout } = await postOrder(shop.buyer, shop.event, shop.photos).expect(201);
  return { ...shop, checkout, orderId: checkout.orderId };
}

async function runAllJobs() {
  await makeJobsDue(server);
  await server.runDueJobs();
}

async function listProviderRefunds({ clientSecret }) {
  await server.runDueJobs();
  return [...server.context.paymentService.refunds.values()].filter(
    ({ paymentId }) => paymentId === clientSecret,
  );
}

describe('quotes', () => {
  it('give the current price', async () => {
    const { photographer, event, photos, buyer } = await createShop(server);
    await photographer.api.patch(`/events/${event.id}`).send({ pricePerPhotoCents: 1200 });

    const response = await buyer.api.post('/quotes').send({ photoIds: [photos[0].id] });

    expect(response.body.items).toMatchObject([{ priceCents: 1200, currency: 'EUR' }]);
  });

  it('omit the photos of a draft', async () => {
    const { photos, buyer } = await createShop(server, { status: 'draft' });

    const response = await buyer.api.post('/quotes').send({ photoIds: [photos[0].id] });

    expect(response.body.items).toEqual([]);
  });
});

describe('checkout', () => {
  it('refuses a total other than the server’s', async () => {
    const { event, photos, buyer } = await createShop(server);

    const response = await postOrder(buyer, event, photos, { expectedTotalCents: 100 });

    expect(response.body.code).toBe('cart_changed');
  });

  it('refuses photos in two currencies', async () => {
    const { event, photos, buyer } = await createShop(server);
    const dollarShop = await createShop(server, { currency: 'USD' });

    const response = await postOrder(buyer, event, [...photos, ...dollarShop.photos]);

    expect(response.body.code).toBe('cart_changed');
  });

  it('refuses a photo that the buyer owns', async () => {
    const shop = await createShop(server);
    await buyPhotos(server, shop);

    expect((await postOrder(shop.buyer, shop.event, shop.photos)).body.code).toBe(
      'already_purchased',
    );
  });

  it('responds with 503 when no provider is configured', async () => {
    const { event, photos, buyer } = await createShop(serverWithoutProvider);

    const response = await postOrder(buyer, event, photos);

    expect([response.status, response.body.code]).toEqual([503, 'payments_unavailable']);
  });

  it('makes one order and one payment from a double tap', async () => {
    const { event, photos, buyer } = await createShop(server);

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postOrder(buyer, event, photos).expect(201)),
    );

    expect(new Set(responses.map(({ body }) => body.clientSecret)).size).toBe(1);
  });

  it('cancels the payment of an earlier pending order for the same photo', async () => {
    const { event, photos, buyer, checkout } = await createPendingOrder();

    await postOrder(buyer, event, [photos[0]]).expect(201);

    expect(server.context.paymentService.payments.get(checkout.clientSecret).status).toBe(
      'cancelled',
    );
  });

  it('refuses a second order for a photo whose payment awaits confirmation', async () => {
    const { event, photos, buyer, checkout } = await createPendingOrder();
    submitPayment(server, checkout);

    expect((await postOrder(buyer, event, [photos[0]])).body.code).toBe('payment_in_progress');
  });

  it('hides an order from other users', async () => {
    const { orderId } = await createPendingOrder();
    const otherRunner = await createRunner(server);

    expect((await otherRunner.api.get(`/orders/${orderId}`)).status).toBe(404);
  });
});

describe('confirmation', () => {
  it('grants nothing until it arrives', async () => {
    const order = await createPendingOrder();

    submitPayment(server, order.checkout);

    expect(await listPurchases(order)).toEqual([]);
  });

  it('is refused without the provider’s signature', async () => {
    const { checkout } = await createPendingOrder();

    const response = await server.api
      .post('/payments/webhook')
      .send({ paymentId: checkout.clientSecret, outcome: 'succeeded', occurredAt: new Date() });

    expect(response.body.code).toBe('invalid_signature');
  });

  it('credits once when it is delivered several times', async () => {
    const { photographer, checkout } = await createPendingOrder();
    const deliverConfirmation = submitPayment(server, checkout);

    await Promise.all([1, 2, 3, 4].map(deliverConfirmation));

    expect((await getBalance(photographer)).pendingCents).toBe(1440);
    expect(await listProviderRefunds(checkout)).toEqual([]);
  });

  it('credits the photographer who took the photo', async () => {
    const shop = await createShop(server);
    const secondPhotographer = await addEventPhotographer(server, shop.event);
    const photo = await createPhoto(server, shop.event, { photographerId: secondPhotographer.id });

    await buyPhotos(server, { ...shop, photos: [...shop.photos, photo] });

    expect((await getBalance(secondPhotographer)).pendingCents).toBe(720);
  });

  it('locks the event’s currency', async () => {
    const shop = await createShop(server);

    await buyPhotos(server, shop);

    expect((await shop.buyer.api.get(`/events/${shop.event.id}`)).body.isCurrencyLocked).toBe(true);
  });

  it('fails a declined order', async () => {
    const { buyer, checkout, orderId } = await createPendingOrder();

    await submitPayment(server, checkout, { outcome: 'declined' })();

    expect(await getOrder(buyer, orderId)).toMatchObject({
      status: 'failed',
      failureReason: 'declined',
    });
  });

  it('is refunded if a photo was deleted during the payment', async () => {
    const { photographer, photos, checkout } = await createPendingOrder();
    await photographer.api.delete(`/photos/${photos[0].id}`).expect(204);

    await submitPayment(server, checkout)();

    expect(await listProviderRefunds(checkout)).toMatchObject([{ amountCents: 1800 }]);
    expect((await getBalance(photographer)).pendingCents).toBe(0);
  });
});

describe('cancellation and expiry', () => {
  it('leaves an order pending if its payment has been submitted', async () => {
    const { buyer, checkout, orderId } = await createPendingOrder();
    submitPayment(server, checkout);

    await buyer.api.post(`/orders/${orderId}/cancel`).expect(204);

    expect((await getOrder(buyer, orderId)).status).toBe('pending');
  });

  it('expires an unpaid order', async () => {
    const { buyer, orderId } = await createPendingOrder();

    await runAllJobs();

    expect(await getOrder(buyer, orderId)).toMatchObject({
      status: 'failed',
      failureReason: 'expired',
    });
  });

  it('fulfils a late confirmation', async () => {
    const order = await createPendingOrder();
    const deliverConfirmation = submitPayment(server, order.checkout);
    await runAllJobs();

    await deliverConfirmation();

    expect(await listPurchases(order)).toHaveLength(2);
  });

  it('refunds a late confirmation for photos that were bought again meanwhile', async () => {
    const order = await createPendingOrder();
    const deliverConfirmation = submitPayment(server, order.checkout);
    await runAllJobs();
    await buyPhotos(server, order);

    await deliverConfirmation();

    expect(await listProviderRefunds(order.checkout)).toMatchObject([{ amountCents: 1800 }]);
    expect((await getBalance(order.photographer)).pendingCents).toBe(1440);
    expect(await listPurchases(order)).toHaveLength(2);
  });
});
