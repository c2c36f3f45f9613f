import { createWithdrawalFormSchema } from './withdrawal-form';

function parseAmount(amountText, availableCents) {
  const schema = createWithdrawalFormSchema({
    currency: 'EUR',
    availableCents,
    minimumWithdrawalCents: 5000,
  });
  return schema.safeParse({
    amountCents: amountText,
    destination: { type: 'instantTransfer', key: 'photographer@splitframe.test' },
  });
}

it.each(['50', '50.00', '50,00'])('reads %j as 5000 cents', (amountText) => {
  expect(parseAmount(amountText, 5000).data.amountCents).toBe(5000);
});

it.each([
  ['50', 4000, /^The minimum withdrawal is .*50.00.* and you have .*40.00.* available\.$/],
  ['49.99', 6000, /^The minimum withdrawal is/],
  ['60.01', 6000, /^You can withdraw up to .*60.00/],
  ['fifty', 6000, /^Enter an amount/],
])(
  'explains why %j cannot be withdrawn from %i cents',
  (amountText, availableCents, expectedMessage) => {
    expect(parseAmount(amountText, availableCents).error.issues[0].message).toMatch(
      expectedMessage,
    );
  },
);
