import { groupBy, keyBy, sumBy } from 'es-toolkit';
import type { CartItem } from '@/lib/database/schema/cart';
import type { QuoteItem } from './queries';

export interface CartLine extends QuoteItem {
  /** The price that the user saw, if it has changed since. */
  previousPrice: Pick<CartItem, 'priceCents' | 'currency'> | null;
}

/** What one order pays for. */
export interface CartGroup {
  currency: string;
  lines: CartLine[];
  totalCents: number;
}

/** Splits the quoted photos that are still in the cart by currency, since an order has one. */
export function buildCartGroups(cartItems: CartItem[], quoteItems: QuoteItem[]): CartGroup[] {
  const cartItemsById = keyBy(cartItems, (item) => item.photoId);
  const lines = quoteItems.flatMap((quoteItem): CartLine[] => {
    const cartItem = cartItemsById[quoteItem.photo.id];
    if (!cartItem) return [];
    const isUnchanged =
      cartItem.priceCents === quoteItem.priceCents && cartItem.currency === quoteItem.currency;
    return [{ ...quoteItem, previousPrice: isUnchanged ? null : cartItem }];
  });
  return Object.entries(groupBy(lines, (line) => line.currency)).map(([currency, groupLines]) => ({
    currency,
    lines: groupLines,
    totalCents: sumBy(groupLines, (line) => line.priceCents),
  }));
}
