import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { inArray } from 'drizzle-orm';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import { UserFacingError } from '@/lib/api/errors';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { cartItems, type CartItem } from '@/lib/database/schema/cart';
import type { RaceEvent } from '@/lib/events/queries';
import { showErrorBanner } from '@/lib/feedback/banners';

export type QuoteItem = Schemas['QuoteItem'];

/** The server's quote, and the photos of the cart that are neither priced nor owned. */
type CartQuote = Schemas['Quote'] & { unavailablePhotoIds: string[] };

const MAX_CART_PHOTO_COUNT = 500;

export const cartKeys = {
  items: ['cart', 'items'] as const,
  quotes: ['cart', 'quote'] as const,
  getQuoteKey: (photoIds: string[]) => ['cart', 'quote', photoIds] as const,
};

export function useCartItems(): UseQueryResult<CartItem[]> {
  const { database } = useAccount();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: cartKeys.items,
    queryFn: () => database.select().from(cartItems).all(),
  });
}

function useCartMutation(
  mutationFn: (photoIds: string[]) => Promise<void>,
): UseMutationResult<void, Error, string[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: cartKeys.items }),
    onError: showErrorBanner,
  });
}

export function useAddToCart({
  id: eventId,
  pricePerPhotoCents: priceCents,
  currency,
}: RaceEvent): UseMutationResult<void, Error, string[]> {
  const { database } = useAccount();
  return useCartMutation((photoIds) =>
    database.transaction(async (transaction) => {
      await transaction
        .insert(cartItems)
        .values(photoIds.map((photoId) => ({ photoId, eventId, priceCents, currency })))
        .onConflictDoNothing();
      if ((await transaction.$count(cartItems)) > MAX_CART_PHOTO_COUNT) {
        throw new UserFacingError(
          `A cart holds up to ${MAX_CART_PHOTO_COUNT} photos. Check out, then add more.`,
        );
      }
    }),
  );
}

export function useRemoveFromCart(): UseMutationResult<void, Error, string[]> {
  const { database } = useAccount();
  return useCartMutation(async (photoIds) => {
    await database.delete(cartItems).where(inArray(cartItems.photoId, photoIds));
  });
}

/** Prices the cart on the server, and takes the photos that the user already owns out of it. */
export function useCartQuote(items: CartItem[]): UseQueryResult<CartQuote> {
  const { api } = useAccount();
  const { mutate: removeFromCart } = useRemoveFromCart();
  const photoIds = items.map((item) => item.photoId);
  const query = useQuery({
    queryKey: cartKeys.getQuoteKey(photoIds),
    async queryFn() {
      const quote = await readData(api.POST('/quotes', { body: { photoIds } }));
      const knownIds = new Set([
        ...quote.ownedPhotoIds,
        ...quote.items.map(({ photo }) => photo.id),
      ]);
      return { ...quote, unavailablePhotoIds: photoIds.filter((id) => !knownIds.has(id)) };
    },
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const ownedPhotoIds = query.data?.ownedPhotoIds;
  useEffect(() => {
    if (ownedPhotoIds?.length) removeFromCart(ownedPhotoIds);
  }, [ownedPhotoIds, removeFromCart]);

  return query;
}
