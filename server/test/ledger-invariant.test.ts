import { eq, ne } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ledgerEntries, withdrawals } from '../src/db/schema/ledger.js';
import { refundItems } from '../src/features/orders/refunds.js';
import { settleWithdrawal } from '../src/features/withdrawals/settlement.js';
import {
  createShop,
  getBalance,
  postOrder,
  requestWithdrawal,
  submitPayment,
} from './support/commerce.js';
import { makeJobsDue } from './support/jobs.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const photographers = [];

/** Each operation may be refused, depending on what came before it. */
const OPERATIONS = {
  async buyPhotos(shop, { photoIndexes, daysAgo, outcome, isDelayed }) {
    const response = await postOrder(
      shop.buyer,
      shop.event,
      photoIndexes.map((index) => shop.photos[index]),
    );
    if (!response.ok) return;
    shop.orderIds.push(response.body.orderId);
    shop.confirmations.push(submitPayment(server, response.body, { daysAgo, outcome }));
    if (!isDelayed) await shop.confirmations.at(-1)();
  },

  async refundOrder({ orderIds, photos }, { photoIndexes: [index], isPartial }) {
    const orderId = orderIds[index % orderIds.length];
    const photoId = isPartial ? photos[index].id : undefined;
    if (orderId)
      await server.database.transaction((transaction) =>
        refundItems(transaction, orderId, photoId),
      );
  },

  async withdrawMoney({ photographer }, { amountCents, decision }) {
    const response = await requestWithdrawal(photographer, { amountCents });
    if (response.ok && decision) await settleWithdrawal(server.context, response.body.id, decision);
  },

  deletePhoto: ({ photographer, photos }, { photoIndexes: [index] }) =>
    photographer.api.delete(`/photos/${photos[index].id}`),

  expireOrders: () => makeJobsDue(server).then(server.runDueJobs),
};

const operation = fc.record({
  name: fc.constantFrom('buyPhotos', 'buyPhotos', 'withdrawMoney', ...Object.keys(OPERATIONS)),
  photoIndexes: fc.uniqueArray(fc.nat(5), { minLength: 1, maxLength: 2 }),
  daysAgo: fc.constantFrom(20, 15, 0),
  outcome: fc.constantFrom('succeeded', 'succeeded', 'succeeded', 'declined'),
  isDelayed: fc.constantFrom(false, false, true),
  isPartial: fc.boolean(),
  amountCents: fc.integer({ min: 5000, max: 15_000 }),
  decision: fc.constantFrom(
    null,
    { status: 'paid' },
    { status: 'rejected', rejectionReason: 'Test' },
  ),
});

function sumAmounts(rows) {
  return sumBy([...rows], ({ amountCents }) => amountCents);
}

/** Payments and refunds come from the provider's records, and balances from the API. */
async function readTotals() {
  const { database, paymentService } = server.context;
  const balances = await Promise.all(photographers.map((photographer) => getBalance(photographer)));
  return {
    payments: sumAmounts(
      [...paymentService.payments.values()].filter(({ status }) => status === 'succeeded'),
    ),
    fees: -sumAmounts(
      await database.select().from(ledgerEntries).where(eq(ledgerEntries.type, 'fee')),
    ),
    balances: sumBy(balances, ({ availableCents, pendingCents }) => availableCents + pendingCents),
    withdrawals: sumAmounts(
      await database.select().from(withdrawals).where(ne(withdrawals.status, 'rejected')),
    ),
    refunds: sumAmounts(paymentService.refunds.values()),
  };
}

it(
  'keeps payments equal to fees plus balances plus withdrawals plus refunds',
  { timeout: 180_000 },
  async () => {
    const price = fc.noBias(fc.integer({ min: 100, max: 50_000 }));
    await fc.assert(
      fc.asyncProperty(
        price,
        fc.array(operation, { minLength: 8, maxLength: 14 }),
        async (pricePerPhotoCents, operations) => {
          const shop = {
            ...(await createShop(server, { photoCount: 6, pricePerPhotoCents })),
            orderIds: [],
            confirmations: [],
          };
          photographers.push(shop.photographer);

          for (const { name, ...values } of operations) await OPERATIONS[name](shop, values);
          await Promise.all(shop.confirmations.map((deliverConfirmation) => deliverConfirmation()));
          await server.runDueJobs();

          const totals = await readTotals();
          expect(totals.payments).toBe(
            totals.fees + totals.balances + totals.withdrawals + totals.refunds,
          );
        },
      ),
      { seed: 1, numRuns: 25 },
    );

    // The generated sequences must have exercised every term.
    expect(Math.min(...Object.values(await readTotals()))).toBeGreaterThan(0);
  },
);
