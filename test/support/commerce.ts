import { cartItems } from '@/lib/database/schema/cart';
import { EVENT, PREVIEW } from './events';
import { createPage } from './fake-api';

export const SUBSCRIPTION = {
  plan: 'yearly',
  status: 'active',
  expiresAt: '2100-01-01T00:00:00.000Z',
  isRenewing: true,
};

export const PURCHASE = {
  id: 'purchase',
  photo: PREVIEW,
  originalUrl: '/original',
  filename: 'first.jpg',
};

const ORDER = {
  id: 'order',
  status: 'paid',
  totalCents: 900,
  currency: 'EUR',
  createdAt: '2026-10-04T09:00:00.000Z',
  lines: [
    {
      eventId: EVENT.id,
      eventName: EVENT.name,
      photoIds: [PREVIEW.id],
      subtotalCents: 900,
      refundedCents: 0,
    },
  ],
};

export const COMMERCE_RESPONSES = {
  'POST /quotes': {
    items: [{ photo: PREVIEW, eventName: EVENT.name, priceCents: 900, currency: 'EUR' }],
    ownedPhotoIds: [],
  },
  'GET /orders': createPage([ORDER]),
  'GET /orders/order': ORDER,
  'GET /purchased-events': {
    items: [{ event: EVENT, purchaseCount: 1, thumbnailUrls: [PREVIEW.thumbnailUrl] }],
  },
  [`GET /events/${EVENT.id}/purchases`]: { items: [PURCHASE] },
  'GET /subscription/plans': {
    items: [{ plan: 'yearly', priceCents: 4999, currency: 'EUR', trialDays: 7 }],
    trialUsed: false,
  },
  'POST /subscription/purchase': SUBSCRIPTION,
};

export function fillCart({ database }) {
  return database
    .insert(cartItems)
    .values({ photoId: PREVIEW.id, eventId: EVENT.id, priceCents: 900, currency: 'EUR' });
}
