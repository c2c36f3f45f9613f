import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import { buyPhotos, createShop, setSubscription } from '../support/commerce';
import { LONG_EVENT_NAME, findSeededEvent } from '../support/events';
import { captureQueryStates } from '../support/query-states';

test('buying: from results to purchases', async ({ app }) => {
  const { resultsPath } = await createShop({ photoCount: 5 });
  const session = await app.launchSignedIn(resultsPath);
  await app.getByRole('checkbox', 'Select photo 1').click();
  await app.getByRole('checkbox', 'Select photo 2').click();
  await app
    .getByRole('button', /^Photo taken at/)
    .nth(2)
    .click();
  await app.pressButton(/^Add to cart/);
  await app.captureScreen('buying-viewer-selected');
  await app.pressButton('Close photo');
  await app.captureScreen('buying-results-selected');

  await app.pressButton('View cart');
  await app.pressButton('Check out');
  await app.pressButton('Close');
  await expect(app.getByText(/^Payment cancelled/)).toBeVisible();
  await app.captureScreen('buying-cart-cancelled');

  await app.pressButton('Check out');
  await app.pressButton('Decline');
  await expect(app.getByText('Payment declined')).toBeVisible();
  await app.captureScreen('buying-order-declined');

  await app.pressButton('Back to cart');
  await app.setControls({ isAirplaneMode: true });
  await app.captureScreen('buying-cart-offline');
  await app.setControls({ isAirplaneMode: false, isGalleryDenied: true });

  await app.pressButton('Check out');
  await app.pressButton('Pay, confirmed late');
  await expect(app.getByText('Confirming your payment')).toBeVisible();
  await app.captureScreen('buying-order-pending');
  await expect(app.getByText('All yours')).toBeVisible();
  await app.captureScreen('buying-receipt');

  await app.pressButton('View my photos');
  await app.pressButton('Save all 3');
  await app.captureScreen('buying-gallery-denied');
  await app.pressButton('Close');
  await app.setControls({ isGalleryDenied: false });
  await app.stallRequests('/purchases/*/original*');
  await app.pressButton('Save all 3');
  await app.captureScreen('buying-photos-downloading');
  await app
    .getByRole('button', /^Photo taken at/)
    .first()
    .click();
  await app.captureScreen('buying-purchase-viewer');

  await app.launchApp('/purchases', { session });
  await expect(app.getByText('Riverside 10K')).toBeVisible();
  await app.captureScreen('buying-purchases');
  await app.pressButton('Orders');
  await expect(app.getByText('Paid')).toBeVisible();
  await app.captureScreen('buying-orders');

  await app.launchApp(resultsPath, { session });
  await expect(app.getByText('Owned')).toHaveCount(3);
  await app.captureScreen('buying-results-owned');
});

test('buying: a cart with changes and two currencies', async ({ app }) => {
  const euroShop = await createShop();
  const poundShop = await createShop({
    name: LONG_EVENT_NAME,
    currency: 'GBP',
  });
  const session = await createSession();
  for (const { resultsPath } of [euroShop, poundShop]) {
    await app.launchApp(resultsPath, { session });
    await app.pressButton('Select all');
    await expect(app.getByText('View cart')).toBeVisible();
  }
  const { token } = euroShop.photographer;
  await callApi('PATCH', `/events/${euroShop.event.id}`, {
    token,
    body: { pricePerPhotoCents: 1100 },
  });
  await callApi('DELETE', `/photos/${euroShop.photoIds[0]}`, { token });
  await app.pressButton('View cart');
  await expect(app.getByText('Was €9.00')).toBeVisible();
  await app.captureScreen('buying-cart-changed');

  await captureQueryStates(app, {
    name: 'buying-quote',
    path: '/cart',
    requests: '/quotes',
    session,
  });
});

test('buying: empty, loading, error and offline', async ({ app }) => {
  const session = await createSession();
  for (const name of ['cart', 'purchases', 'orders']) {
    await app.launchApp(`/${name}`, { session });
    await expect(app.getByText('Find your race')).toBeVisible();
    await app.captureScreen(`buying-${name}-empty`);
  }
  await app.launchApp(`/purchases/${(await findSeededEvent(session)).id}`, { session });
  await expect(app.getByText('No photos here')).toBeVisible();
  await app.captureScreen('buying-photos-empty');
  await captureQueryStates(app, {
    name: 'buying-purchases',
    path: '/purchases',
    requests: '/purchased-events',
    session,
  });
});

test('buying: one photo from an event with a long name', async ({ app }) => {
  const { photoIds } = await createShop({
    photoCount: 1,
    name: LONG_EVENT_NAME,
    pricePerPhotoCents: 50_000,
    currency: 'BRL',
  });
  const session = await createSession();
  await buyPhotos(photoIds, { session });
  await app.launchApp('/purchases', { session });
  await expect(app.getByText(LONG_EVENT_NAME)).toBeVisible();
  await app.captureScreen('buying-long-name-purchases');
  await app.pressButton('Orders');
  await expect(app.getByText('Paid')).toBeVisible();
  await app.captureScreen('buying-long-name-orders');
  await app.getByText('Paid').click();
  await expect(app.getByText('All yours')).toBeVisible();
  await app.captureScreenEnd('buying-long-name-receipt');
});

test('buying: orders and photos while loading, failed and offline', async ({ app }) => {
  const session = await createSession();
  const screens = [
    { name: 'buying-orders', path: '/orders', requests: '/orders' },
    { name: 'buying-order', path: '/orders/any', requests: '/orders/*' },
    { name: 'buying-photos', path: '/purchases/any', requests: '/events/*/purchases' },
  ];
  for (const screen of screens) await captureQueryStates(app, { ...screen, session });
});

test('subscription: each status', async ({ app }) => {
  const session = await app.launchSignedIn('/subscription');
  await expect(app.getByText('Start free trial')).toBeVisible();
  await app.captureScreen('subscription-plans');
  await app.captureScreenEnd('subscription-plans-end');
  await captureQueryStates(app, {
    name: 'subscription',
    path: '/subscription',
    requests: '/subscription/plans',
    session,
  });

  for (const status of ['trial', 'active', 'grace', 'expired']) {
    await app.launchApp('/subscription', { session: await setSubscription(session, status) });
    await expect(
      app.getByText(status === 'expired' ? 'Subscribe' : 'Manage or cancel'),
    ).toBeVisible();
    await app.captureScreen(`subscription-${status}`);
  }
});

test('buying: a refunded order', async ({ app }) => {
  const line = {
    eventId: 'event',
    eventName: 'Riverside 10K',
    photoIds: ['first', 'second'],
    subtotalCents: 1800,
    refundedCents: 1800,
  };
  await app.stubRequests('/orders/*', {
    id: '5d0c9a52',
    status: 'refunded',
    failureReason: null,
    totalCents: 1800,
    currency: 'EUR',
    lines: [line],
    createdAt: new Date().toISOString(),
  });

  await app.launchSignedIn('/orders/5d0c9a52');
  await expect(app.getByText('Riverside 10K')).toBeVisible();
  await app.captureScreen('buying-order-refunded');
});
