import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import type { EventSearchParams } from './search-params';

export type RaceEvent = Schemas['RaceEvent'];

export const eventKeys = {
  all: ['events'] as const,
  lists: ['events', 'list'] as const,
  photographerList: ['events', 'list', 'photographer'] as const,
  cities: ['events', 'list', 'cities'] as const,
  /** Outside `all`, which each processed upload invalidates. */
  openList: ['open-events', 'server'] as const,
  storedOpenList: ['open-events', 'stored'] as const,
  getSearchKey: (params: EventSearchParams) => ['events', 'list', 'search', params] as const,
  getDetailKey: (eventId: string) => ['events', 'detail', eventId] as const,
};

export function useEventSearch(params: EventSearchParams): PagedQuery<RaceEvent> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: eventKeys.getSearchKey(params),
    fetchPage: (cursor) =>
      readData(api.GET('/events', { params: { query: { ...params, cursor } } })),
    keepsPreviousItems: true,
  });
}

export function useEventCities(): UseQueryResult<string[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: eventKeys.cities,
    queryFn: async () => (await readData(api.GET('/event-cities'))).items,
  });
}

export function usePhotographerEvents(): PagedQuery<RaceEvent> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: eventKeys.photographerList,
    fetchPage: (cursor) => readData(api.GET('/me/events', { params: { query: { cursor } } })),
  });
}

export function useEvent(id: string): UseQueryResult<RaceEvent> {
  const { api } = useAccount();
  return useQuery({
    queryKey: eventKeys.getDetailKey(id),
    queryFn: () => readData(api.GET('/events/{id}', { params: { path: { id } } })),
  });
}

export function useCurrencies(): UseQueryResult<Schemas['Currency'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['currencies'],
    queryFn: async () => (await readData(api.GET('/currencies'))).items,
    staleTime: Infinity,
  });
}

export function cacheSavedEvent(queryClient: QueryClient, event: RaceEvent): void {
  queryClient.setQueryData(eventKeys.getDetailKey(event.id), event);
  void queryClient.invalidateQueries({ queryKey: eventKeys.lists });
  void queryClient.invalidateQueries({ queryKey: eventKeys.openList });
}

export function useSetEventStatus(
  id: string,
): UseMutationResult<RaceEvent, Error, RaceEvent['status']> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status) =>
      readData(api.PATCH('/events/{id}', { params: { path: { id } }, body: { status } })),
    onSuccess: (event) => cacheSavedEvent(queryClient, event),
  });
}
