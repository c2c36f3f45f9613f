import { and, eq } from 'drizzle-orm';
import { chunk, range, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { BillingStatus } from '../../src/adapters/billing-service.js';
import { events } from '../../src/db/schema/events.js';
import { photos } from '../../src/db/schema/photos.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { markNotificationsRead } from '../../src/features/notifications/service.js';
import { startCheckout } from '../../src/features/orders/checkout.js';
import { applyConfirmation } from '../../src/features/orders/fulfilment.js';
import { quotePhotos } from '../../src/features/orders/quotes.js';
import { isPhotoOnSale } from '../../src/features/photos/visibility.js';
import { restorePurchases } from '../../src/features/subscriptions/service.js';
import { findOrCreateUser } from '../../src/features/users/service.js';
import type { DevContext } from '../dev-context.js';
import { TEST_RECEIPT } from '../stand-ins/memory-billing-service.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';

/** The photos sold on each day after a race. The pattern repeats for an older race. */
const DAILY_PHOTO_COUNTS = [6, 4, 5, 3, 2, 1, 3, 2, 1, 0, 1, 2, 4];

/** Has `buyer` pay for photos of one currency through the real checkout, `daysAgo` days ago. */
export async function sellPhotos(
  context: DevContext,
  buyer: UserRow,
  photoIds: string[],
  daysAgo: number,
): Promise<void> {
  const { items } = await quotePhotos(context, context.database, buyer, photoIds);
  if (!items[0]) return;
  const { clientSecret } = await startCheckout(context, buyer, {
    photoIds: items.map(({ photo }) => photo.id),
    currency: items[0].currency,
    expectedTotalCents: sumBy(items, ({ priceCents }) => priceCents),
  });
  const paidAt = DateTime.utc().minus({ days: daysAgo }).toJSDate();
  const confirmation = context.paymentService.submitPayment(clientSecret, 'succeeded', paidAt);
  if (confirmation) await applyConfirmation(context, confirmation);
}

export async function setSubscriptionStatus(
  context: DevContext,
  user: UserRow,
  status: BillingStatus['status'],
): Promise<void> {
  context.billingService.setStatus(user.id, status);
  await restorePurchases(context, user.id, TEST_RECEIPT);
}

export async function seedSubscription(context: DevContext): Promise<void> {
  await setSubscriptionStatus(
    context,
    await findOrCreateTestUser(context, TEST_ACCOUNTS.proRunner),
    'active',
  );
}

/** Sells photos on the days since each sample race, so that the older sales can be withdrawn. */
export async function seedSales(context: DevContext): Promise<void> {
  const { database } = context;
  const photographer = await findOrCreateTestUser(context, TEST_ACCOUNTS.photographer);
  for (const event of await database
    .select()
    .from(events)
    .where(eq(events.ownerId, photographer.id))) {
    const eventPhotos = await database
      .select()
      .from(photos)
      .where(and(eq(photos.eventId, event.id), isPhotoOnSale()))
      .orderBy(photos.takenAt);
    const ageDays = Math.floor(DateTime.now().diff(DateTime.fromISO(event.date), 'days').days);

    for (let dayIndex = 0; dayIndex <= ageDays; dayIndex++) {
      const photoCount = DAILY_PHOTO_COUNTS[dayIndex % DAILY_PHOTO_COUNTS.length]!;
      const photoIds = range(photoCount).flatMap(
        (index) => eventPhotos[(dayIndex + index) % eventPhotos.length]?.id ?? [],
      );
      for (const [orderIndex, orderPhotoIds] of chunk(photoIds, 2).entries()) {
        const buyer = await findOrCreateUser(
          context,
          `buyer-${dayIndex}-${orderIndex}@splitframe.test`,
        );
        await sellPhotos(context, buyer, orderPhotoIds, ageDays - dayIndex);
      }
    }
  }
  await markNotificationsRead(context, photographer, undefined);
}
