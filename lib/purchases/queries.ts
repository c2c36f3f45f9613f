import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type Purchase = Schemas['Purchase'];
export type PurchasedEvent = Schemas['PurchasedEvent'];

export const purchaseKeys = {
  all: ['purchases'] as const,
  events: ['purchases', 'events'] as const,
  getEventKey: (eventId: string) => ['purchases', 'event', eventId] as const,
};

export function usePurchasedEvents(): UseQueryResult<PurchasedEvent[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: purchaseKeys.events,
    queryFn: async () => (await readData(api.GET('/purchased-events'))).items,
    staleTime: 0,
  });
}

export function useEventPurchases(id: string): UseQueryResult<Purchase[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: purchaseKeys.getEventKey(id),
    queryFn: async () =>
      (await readData(api.GET('/events/{id}/purchases', { params: { path: { id } } }))).items,
    staleTime: 0,
  });
}
