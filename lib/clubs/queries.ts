import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { useOptimisticToggle, type OptimisticToggle } from '@/lib/api/use-optimistic-toggle';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import {
  communityKeys,
  refreshCommunity,
  updateCachedItem,
  useCommunityMutation,
} from '@/lib/community/cache';
import { showSuccessBanner } from '@/lib/feedback/banners';
import type { Person } from '@/lib/people/queries';

export type Club = Schemas['Club'];

export function useClub(id: string): UseQueryResult<Club> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...communityKeys.clubs, id],
    queryFn: () => readData(api.GET('/clubs/{id}', { params: { path: { id } } })),
  });
}

export function useClubSearch(q: string): PagedQuery<Club> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.clubs, 'search', q],
    fetchPage: (cursor) => readData(api.GET('/clubs', { params: { query: { q, cursor } } })),
    keepsPreviousItems: true,
  });
}

export function useJoinedClubs(): PagedQuery<Club> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.clubs, 'joined'],
    fetchPage: (cursor) => readData(api.GET('/me/clubs', { params: { query: { cursor } } })),
  });
}

export function useClubMembers(id: string): PagedQuery<Person> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.people, 'members', id],
    fetchPage: (cursor) =>
      readData(api.GET('/clubs/{id}/members', { params: { path: { id }, query: { cursor } } })),
  });
}

export function useMembership({ id, isMember }: Club): OptimisticToggle {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useOptimisticToggle(`membership ${id}`, isMember, async (isOn) => {
    const options = { params: { path: { id } } };
    await (isOn
      ? api.PUT('/clubs/{id}/membership', options)
      : api.DELETE('/clubs/{id}/membership', options));
    updateCachedItem<Club>(queryClient, communityKeys.clubs, id, (club) => ({
      ...club,
      isMember: isOn,
    }));
    void refreshCommunity(queryClient);
  });
}

/** Updates the club with `id`, or creates one. */
export function useSaveClub(id?: string): UseMutationResult<Club, Error, Schemas['ClubFields']> {
  const { api } = useAccount();
  return useCommunityMutation((body: Schemas['ClubFields']) =>
    id
      ? readData(api.PUT('/clubs/{id}', { params: { path: { id } }, body }))
      : readData(api.POST('/clubs', { body })),
  );
}

export function useDeleteClub(id: string): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  return useCommunityMutation(async () => {
    await api.DELETE('/clubs/{id}', { params: { path: { id } } });
    showSuccessBanner('Club deleted');
  });
}
