import { EVENT } from '../support/events';
import { createPage } from '../support/fake-api';
import { PHOTOGRAPHER } from '../support/users';

const TIMESTAMP = '2026-10-04T09:00:00.000Z';
const TOTALS = { currency: 'EUR', saleCount: 1, netCents: 720 };

const responses = {
  'GET /earnings/balances': {
    items: [
      {
        currency: 'EUR',
        availableCents: 6000,
        pendingCents: 720,
        nextReleaseAt: TIMESTAMP,
        minimumWithdrawalCents: 5000,
      },
    ],
  },
  'GET /earnings/days': { items: [{ ...TOTALS, date: EVENT.date }] },
  'GET /earnings/events': { items: [{ ...TOTALS, eventId: EVENT.id, eventName: EVENT.name }] },
  'GET /earnings/sales': createPage([
    {
      id: 'sale',
      eventName: EVENT.name,
      thumbnailUrl: null,
      priceCents: 900,
      feeCents: 180,
      currency: 'EUR',
      status: 'pending',
      soldAt: TIMESTAMP,
    },
  ]),
  'GET /withdrawals': createPage([
    {
      id: 'withdrawal',
      amountCents: 5000,
      currency: 'EUR',
      destination: 'Bank account •••• 5432',
      status: 'paid',
      createdAt: TIMESTAMP,
    },
  ]),
};

const options = { user: PHOTOGRAPHER, responses };

export default {
  '(app)/(tabs)/earnings': { ...options, url: '/earnings', expectedText: 'Recent sales' },
  '(app)/photographer/sales': {
    ...options,
    url: '/photographer/sales?currency=EUR',
    expectedText: EVENT.name,
  },
  '(app)/photographer/withdrawals/index': {
    ...options,
    url: '/photographer/withdrawals',
    expectedText: 'Bank account •••• 5432',
  },
  '(app)/photographer/withdrawals/new': {
    ...options,
    url: '/photographer/withdrawals/new?currency=EUR',
    expectedText: 'Request withdrawal',
  },
};
