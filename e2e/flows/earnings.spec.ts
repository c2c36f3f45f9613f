import { expect, test } from '../support/app';
import { buyPhotos, createShop } from '../support/commerce';

async function requestWithdrawal(
  app,
  { availableCents, amountText, iban = 'gb82 west 1234 5698 7654 32' },
) {
  const { photographer, photoIds } = await createShop({
    photoCount: 1,
    pricePerPhotoCents: availableCents / 0.8,
  });
  await buyPhotos(photoIds, { daysAgo: 15 });
  await app.launchApp('/earnings', { session: photographer });
  await app.pressButton('Withdraw');
  await app.fillField('Amount', amountText);
  await app.fillField('Account holder', 'Test Photographer');
  await app.fillField('IBAN or account number', iban);
  await app.pressButton('Request withdrawal');
}

test('acceptance check 11: withdrawing 50.00 from 40.00 gets the minimum message', async ({
  app,
}) => {
  await requestWithdrawal(app, { availableCents: 4000, amountText: '50.00' });

  await expect(
    app.getByText('The minimum withdrawal is €50.00 and you have €40.00 available.'),
  ).toBeVisible();
});

test('earnings: a withdrawal is listed masked and leaves the balance', async ({ app }) => {
  await requestWithdrawal(app, { availableCents: 8000, amountText: '50,00' });

  await expect(app.getByText('Bank account •••• 5432')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByText('€30.00')).toBeVisible();
});

test('earnings: a mistyped IBAN returns the focus to its field', async ({ app }) => {
  await requestWithdrawal(app, {
    availableCents: 8000,
    amountText: '€ 50',
    iban: 'GB82 WEST 1234 5698 7654 23',
  });

  await expect(app.getByText(/^That IBAN isn't valid/)).toBeVisible();
  await expect(app.getByRole('textbox', 'IBAN or account number')).toBeFocused();
});
