import fc from 'fast-check';
import { formatAmountInput, parseAmountCents } from './money';

const amountCents = fc.integer({ min: 0, max: 99_999_999_999 });

it.each([
  ['50', 5000],
  ['50.00', 5000],
  ['50,00', 5000],
  [' € 9,5 ', 950],
  ['R$ 9,50', 950],
  ['9.50 eur', 950],
  ['٩.٥', 950],
  ['.99', 99],
  ['19.99', 1999],
  ['1 250,00', 125_000],
])('reads %j as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

it.each(['', '.', '-5', '1,234', '1.234', '1e3', '5.0.0', 'nine', '5k', '9€50'])(
  'refuses %j',
  (text) => {
    expect(parseAmountCents(text)).toBeNull();
  },
);

it('reads back every amount that it formats', () => {
  fc.assert(
    fc.property(amountCents, (cents) => {
      expect(parseAmountCents(formatAmountInput(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'pt-BR'])(
  'reads every amount as %s writes it',
  (locale) => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(amountCents, (cents) => {
        expect(parseAmountCents(format.format(cents / 100))).toBe(cents);
      }),
      { seed: 1 },
    );
  },
);
