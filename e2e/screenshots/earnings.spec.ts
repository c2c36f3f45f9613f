import { expect, test } from '../support/app';
import { createPhotographerSession } from '../support/events';
import { captureQueryStates } from '../support/query-states';

test('earnings: balance, sales and a withdrawal', async ({ app }) => {
  await app.launchSignedIn('/earnings', { email: 'photographer@splitframe.test' });
  await expect(app.getByText('Last 30 days')).toBeVisible();
  await app.captureScreen('earnings');

  await app.getByRole('slider', 'Earnings by day').click();
  await app.page.mouse.wheel(0, 280);
  await app.captureScreen('earnings-day-selected');
  await app.captureScreenEnd('earnings-end');

  await app.pressButton('See all sales');
  await app.captureScreen('earnings-sales');
  await app.pressButton('Back');

  await app.pressButton('Withdraw');
  await app.fillField('Amount', '20');
  await app.pressButton('Request withdrawal');
  await app.captureScreen('earnings-withdraw-invalid');

  await app.fillField('Amount', '50');
  await app.getByRole('radio', 'Instant transfer').click();
  await app.fillField('Transfer key', '+1 312 555 0142');
  await app.captureScreen('earnings-withdraw');

  await app.pressButton('Request withdrawal');
  await expect(app.getByText('Requested').first()).toBeVisible();
  await app.captureScreen('earnings-withdrawals');
});

test('earnings: empty, loading, error and offline', async ({ app }) => {
  const session = await createPhotographerSession();
  await app.launchApp('/earnings', { session });
  await expect(app.getByText('No sales yet')).toBeVisible();
  await app.captureScreen('earnings-empty');
  await app.pressButton('Withdrawals');
  await expect(app.getByText('No withdrawals yet')).toBeVisible();
  await app.captureScreen('earnings-withdrawals-empty');
  await captureQueryStates(app, {
    name: 'earnings',
    path: '/earnings',
    requests: '/earnings/balances',
    session,
  });
});

test('earnings: sales and withdrawals while loading, failed and offline', async ({ app }) => {
  const session = await createPhotographerSession();
  const screens = [
    {
      name: 'earnings-sales',
      path: '/photographer/sales?currency=EUR',
      requests: '/earnings/sales?*',
    },
    { name: 'earnings-withdrawals', path: '/photographer/withdrawals', requests: '/withdrawals' },
    {
      name: 'earnings-withdraw',
      path: '/photographer/withdrawals/new?currency=EUR',
      requests: '/earnings/balances',
    },
  ];
  for (const screen of screens) await captureQueryStates(app, { ...screen, session });
});

test('earnings: a negative balance and a rejected withdrawal', async ({ app }) => {
  const balance = {
    currency: 'USD',
    availableCents: -2398,
    pendingCents: 0,
    nextReleaseAt: null,
    minimumWithdrawalCents: 5000,
  };
  const withdrawal = {
    id: 'withdrawal',
    amountCents: 12_000,
    currency: 'USD',
    destination: 'Bank account •••• 5432',
    status: 'rejected',
    rejectionReason: 'The bank says that this account is closed.',
    createdAt: new Date().toISOString(),
  };
  await app.stubRequests('/earnings/balances', { items: [balance] });
  await app.stubRequests('/withdrawals', { items: [withdrawal], nextCursor: null });

  await app.launchSignedIn('/earnings', { email: 'photographer@splitframe.test' });
  await expect(app.getByText('Last 30 days')).toBeVisible();
  await app.captureScreen('earnings-negative');

  await app.pressButton('Withdrawals');
  await expect(app.getByText('Rejected')).toBeVisible();
  await app.captureScreen('earnings-withdrawal-rejected');
});
