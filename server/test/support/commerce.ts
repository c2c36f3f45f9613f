import { Console } from 'node:console';
import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { createAdminProgram } from '../../src/operator/program.js';
import { createEvent, createPhotographer, createRunner } from './factories.js';
import { createPhoto } from './photos.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const IBAN = 'GB82WEST12345698765432';

/** Returns a new photographer's event with photos on sale, and a new buyer. */
export async function createShop(server, { photoCount = 2, ...eventFields } = {}) {
  const photographer = await createPhotographer(server);
  const event = await createEvent(photographer, eventFields);
  const photos = [];
  for (let index = 0; index < photoCount; index++) photos.push(await createPhoto(server, event));
  return { photographer, event, photos, buyer: await createRunner(server) };
}

/** Orders `photos` at the event's price and returns the response. */
export function postOrder(buyer, event, photos, overrides = {}) {
  return buyer.api.post('/orders').send({
    photoIds: photos.map(({ id }) => id),
    currency: event.currency,
    expectedTotalCents: event.pricePerPhotoCents * photos.length,
    ...overrides,
  });
}

/** Submits the payment sheet, and returns a function that delivers the provider's confirmation. */
export function submitPayment(server, checkout, { outcome = 'succeeded', daysAgo = 0 } = {}) {
  const { paymentService } = server.context;
  const confirmation = paymentService.submitPayment(
    checkout.clientSecret,
    outcome,
    new Date(Date.now() - daysAgo * DAY_MS),
  );
  return async function deliverConfirmation() {
    if (!confirmation) return;
    const { status } = await paymentService.sendWebhook(server.url, confirmation);
    if (status !== 204) throw new Error(`The webhook route responded with ${status}`);
  };
}

/** Buys the shop's photos and returns the order's id. */
export async function buyPhotos(server, { buyer, event, photos }, options) {
  const { body: checkout } = await postOrder(buyer, event, photos).expect(201);
  await submitPayment(server, checkout, options)();
  return checkout.orderId;
}

export async function getOrder(buyer, orderId) {
  return (await buyer.api.get(`/orders/${orderId}`).expect(200)).body;
}

export async function listPurchases({ buyer, event }) {
  return (await buyer.api.get(`/events/${event.id}/purchases`).expect(200)).body.items;
}

export async function getBalance(photographer, currency = 'EUR') {
  const { items } = (await photographer.api.get('/earnings/balances').expect(200)).body;
  return (
    items.find((balance) => balance.currency === currency) ?? { availableCents: 0, pendingCents: 0 }
  );
}

export function requestWithdrawal(photographer, overrides) {
  const destination = {
    type: 'bankAccount',
    accountHolder: 'Test Photographer',
    accountNumber: IBAN,
    bankCode: '',
  };
  return photographer.api
    .post('/withdrawals')
    .send({ id: randomUUID(), amountCents: 5000, currency: 'EUR', destination, ...overrides });
}

/** Runs an operator command and returns what it printed. */
export async function runAdminCommand(server, ...args) {
  const output = new PassThrough({ encoding: 'utf8', highWaterMark: 1_000_000 });
  await createAdminProgram(server.context, new Console(output)).parseAsync(args, { from: 'user' });
  return output.read();
}
