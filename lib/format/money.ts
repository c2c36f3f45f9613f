import { memoize } from 'es-toolkit';
import { normalizeDigits } from './digits';

const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat(undefined, { style: 'currency', currency }),
);

const amountFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  useGrouping: false,
  numberingSystem: 'latn',
});

/** Formats integer cents in the user's locale, such as `€9.00` or `9,00 €`. */
export function formatMoney(amountCents: number, currency: string): string {
  return getCurrencyFormat(currency).format(amountCents / 100);
}

/** Formats integer cents for an input field, which `parseAmountCents` reads back. */
export function formatAmountInput(amountCents: number): string {
  return amountFormat.format(amountCents / 100);
}

/** Each captures the whole part and the decimals. `1,234` matches none: it is ambiguous. */
const AMOUNT_PATTERNS = [
  /^(\d{0,9})(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3}){1,2})\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{1,2})$/,
];

/** A sign such as `€` or `R$`, or a code such as `EUR`, at either end. */
const CURRENCY_PATTERN = /^(?:[a-z]{0,2}\p{Sc}|[a-z]{3})|(?:\p{Sc}|[a-z]{3})$/giu;

/** Reads `50`, `50.00`, `50,00`, `€ 50` or `1.250,00` as integer cents; null for anything else. */
export function parseAmountCents(text: string): number | null {
  const amount = normalizeDigits(text)
    .replace(/[\s'’]/g, '')
    .replace(CURRENCY_PATTERN, '');
  const match = AMOUNT_PATTERNS.map((pattern) => amount.match(pattern)).find(Boolean);
  if (!match || !/\d/.test(amount)) return null;
  const [, wholePart = '', decimals = ''] = match;
  return Number(wholePart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}
