import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { ledgerEntries, withdrawals } from '../src/db/schema/ledger.js';
import {
  buyPhotos,
  createShop,
  DAY_MS,
  getBalance,
  IBAN,
  requestWithdrawal,
  runAdminCommand,
} from './support/commerce.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function createSale({ daysAgo = 0, ...shopOptions } = {}) {
  const shop = await createShop(server, shopOptions);
  return { ...shop, orderId: await buyPhotos(server, shop, { daysAgo }) };
}

function createMaturedSale(availableCents) {
  return createSale({ daysAgo: 15, photoCount: 1, pricePerPhotoCents: availableCents / 0.8 });
}

describe('earnings', () => {
  it.each([
    [13.99, { availableCents: 0, pendingCents: 1440 }],
    [14, { availableCents: 1440, pendingCents: 0 }],
  ])('are, %d days after payment, %j', async (daysAgo, expectedBalance) => {
    const { photographer } = await createSale({ daysAgo });

    expect(await getBalance(photographer)).toMatchObject(expectedBalance);
  });

  it('name the next release', async () => {
    const { photographer } = await createSale({ daysAgo: 4 });

    const { nextReleaseAt } = await getBalance(photographer);

    expect((Date.parse(nextReleaseAt) - Date.now()) / DAY_MS).toBeCloseTo(10);
  });

  it('list one sale for each photo', async () => {
    const { photographer } = await createSale({ pricePerPhotoCents: 1499 });

    const response = await photographer.api.get('/earnings/sales?currency=EUR');

    const sale = { priceCents: 1499, feeCents: 300, status: 'pending' };
    expect(response.body.items).toMatchObject([sale, sale]);
  });

  it('are totalled for each event', async () => {
    const { photographer, event } = await createSale();

    const response = await photographer.api.get('/earnings/events');

    expect(response.body.items).toMatchObject([
      { eventId: event.id, saleCount: 2, netCents: 1440 },
    ]);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'fall on the local day in %s',
    async (timeZone) => {
      const { photographer } = await createSale({ daysAgo: 3 });
      const [{ soldAt }] = (await photographer.api.get('/earnings/sales?currency=EUR')).body.items;

      const response = await photographer.api
        .get('/earnings/days')
        .query({ currency: 'EUR', timeZone });

      const date = DateTime.fromISO(soldAt, { zone: timeZone }).toISODate();
      expect(response.body.items.filter(({ netCents }) => netCents !== 0)).toEqual([
        { date, saleCount: 2, netCents: 1440 },
      ]);
    },
  );

  it.each([
    ['updated', () => server.database.update(ledgerEntries).set({ amountCents: 0 })],
    ['deleted', () => server.database.delete(ledgerEntries)],
  ])('cannot be %s in the ledger', async (_action, runStatement) => {
    await expect(runStatement()).rejects.toHaveProperty(
      'cause.message',
      'ledger_entries is append-only',
    );
  });
});

describe('a withdrawal', () => {
  it.each([
    [5000, 4000, 'below_minimum_withdrawal'],
    [4999, 6000, 'below_minimum_withdrawal'],
    [6001, 6000, 'insufficient_balance'],
  ])(
    'of %i cents from %i is refused with %s',
    async (amountCents, availableCents, expectedCode) => {
      const { photographer } = await createMaturedSale(availableCents);

      expect((await requestWithdrawal(photographer, { amountCents })).body.code).toBe(expectedCode);
    },
  );

  it('cannot draw on a pending balance', async () => {
    const { photographer } = await createSale({ pricePerPhotoCents: 10_000 });

    expect((await requestWithdrawal(photographer)).status).toBe(422);
  });

  it('cannot draw on another currency', async () => {
    const { photographer } = await createMaturedSale(6000);

    expect((await requestWithdrawal(photographer, { currency: 'USD' })).status).toBe(422);
  });

  it('never overdraws under 20 concurrent requests', async () => {
    const { photographer } = await createMaturedSale(16_000);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => requestWithdrawal(photographer)),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
    expect((await getBalance(photographer)).availableCents).toBe(1000);
  });

  it('is debited once for a double tap', async () => {
    const { photographer } = await createMaturedSale(16_000);
    const id = randomUUID();

    await Promise.all([1, 2].map(() => requestWithdrawal(photographer, { id }).expect(201)));

    expect((await getBalance(photographer)).availableCents).toBe(11_000);
  });

  it.each([
    ['gb82 west 1234 5698 7654 32', '', { destination: 'Bank account •••• 5432' }],
    ['GB82 WEST 1234 5698 7654 33', '', { code: 'invalid_iban' }],
    ['12345678-9', '', { code: 'bank_code_required' }],
    ['12345678-9', '20-00-00', { destination: 'Bank account •••• 6789' }],
  ])('to account %j with bank code %j gives %j', async (accountNumber, bankCode, expectedBody) => {
    const { photographer } = await createMaturedSale(6000);
    const destination = {
      type: 'bankAccount',
      accountHolder: 'Test Photographer',
      accountNumber,
      bankCode,
    };

    expect((await requestWithdrawal(photographer, { destination })).body).toMatchObject(
      expectedBody,
    );
  });

  it('stores a destination that only the operator’s list can read', async () => {
    await requestWithdrawal((await createMaturedSale(6000)).photographer).expect(201);

    expect(JSON.stringify(await server.database.select().from(withdrawals))).not.toContain(IBAN);
    expect(await runAdminCommand(server, 'withdrawals', 'list')).toContain(IBAN);
  });

  it('returns the money when it is rejected', async () => {
    const { photographer } = await createMaturedSale(6000);
    const { body: withdrawal } = await requestWithdrawal(photographer);

    await runAdminCommand(
      server,
      'withdrawals',
      'reject',
      withdrawal.id,
      '--reason',
      'Account closed',
    );

    expect((await getBalance(photographer)).availableCents).toBe(6000);
  });

  it('cannot be rejected after it is paid', async () => {
    const { body: withdrawal } = await requestWithdrawal(
      (await createMaturedSale(6000)).photographer,
    );
    await runAdminCommand(server, 'withdrawals', 'pay', withdrawal.id);

    const rejection = runAdminCommand(
      server,
      'withdrawals',
      'reject',
      withdrawal.id,
      '--reason',
      'Late',
    );

    await expect(rejection).rejects.toThrow('has status requested');
  });

  it('is blocked by a balance that a refund has made negative', async () => {
    const { photographer, orderId } = await createMaturedSale(16_000);
    await requestWithdrawal(photographer).expect(201);

    await runAdminCommand(server, 'orders', 'refund', orderId);

    expect((await getBalance(photographer)).availableCents).toBe(-5000);
    expect((await requestWithdrawal(photographer)).status).toBe(422);
  });
});
