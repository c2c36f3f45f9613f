const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

function hasTwoDecimals(currency: string): boolean {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}

/** Amounts are integer cents throughout, so only currencies with two decimals are accepted. */
export const SUPPORTED_CURRENCIES = Intl.supportedValuesOf('currency')
  .filter(hasTwoDecimals)
  .map((code) => ({ code, name: currencyNames.of(code) ?? code }));
