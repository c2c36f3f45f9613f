/** Formats integer cents for a notification or an operator, such as `€9.00`. */
export function formatMoney(amountCents: number, currency: string): string {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).format(amountCents / 100);
}
