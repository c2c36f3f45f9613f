import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { readData } from '@/lib/api/client';
import { PAYMENTS_UNAVAILABLE_MESSAGE } from '@/lib/api/error-messages';
import { UserFacingError } from '@/lib/api/errors';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import type { CartGroup } from '@/lib/cart/cart-groups';
import { cartKeys, useRemoveFromCart } from '@/lib/cart/queries';
import { purchaseKeys } from '@/lib/purchases/queries';

export type Order = Schemas['Order'];

const PENDING_POLL_INTERVAL_MS = 1500;

const orderKeys = {
  list: ['orders', 'list'] as const,
  getDetailKey: (orderId: string) => ['orders', 'detail', orderId] as const,
};

/** Creates the order and presents the payment sheet. Returns the order's id, or null if cancelled. */
export function useCheckout(): UseMutationResult<string | null, Error, CartGroup> {
  const { api } = useAccount();
  const { paymentSheet } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ lines, currency, totalCents }) {
      if (!paymentSheet) throw new UserFacingError(PAYMENTS_UNAVAILABLE_MESSAGE);
      const body = {
        photoIds: lines.map(({ photo }) => photo.id),
        currency,
        expectedTotalCents: totalCents,
      };
      const { orderId, clientSecret } = await readData(api.POST('/orders', { body }));
      if ((await paymentSheet.presentSheet({ clientSecret, totalCents, currency })) === 'submitted')
        return orderId;
      // If this request fails, the order expires by itself.
      await Promise.allSettled([
        api.POST('/orders/{id}/cancel', { params: { path: { id: orderId } } }),
      ]);
      return null;
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: cartKeys.quotes }),
  });
}

/** Polls a pending order. Once it is paid, its photos move from the cart to the purchases. */
export function useOrder(id: string): UseQueryResult<Order> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { mutate: removeFromCart } = useRemoveFromCart();
  const query = useQuery({
    queryKey: orderKeys.getDetailKey(id),
    queryFn: () => readData(api.GET('/orders/{id}', { params: { path: { id } } })),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });

  const order = query.data;
  useEffect(() => {
    if (order?.status !== 'paid') return;
    removeFromCart(order.lines.flatMap((line) => line.photoIds));
    void queryClient.invalidateQueries({ queryKey: purchaseKeys.all });
    void queryClient.invalidateQueries({ queryKey: orderKeys.list });
  }, [order, queryClient, removeFromCart]);

  return query;
}

export function useOrders(): PagedQuery<Order> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: orderKeys.list,
    fetchPage: (cursor) => readData(api.GET('/orders', { params: { query: { cursor } } })),
    staleTime: 0,
  });
}
