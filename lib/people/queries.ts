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

export type Author = Schemas['Author'];
export type Person = Schemas['Person'];
export type PublicProfile = Schemas['PublicProfile'];
export type FollowListName = 'followers' | 'following';

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...communityKeys.people, id],
    queryFn: () => readData(api.GET('/people/{id}', { params: { path: { id } } })),
  });
}

export function usePeopleSearch(q: string): PagedQuery<Person> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.people, 'search', q],
    fetchPage: (cursor) => readData(api.GET('/people', { params: { query: { q, cursor } } })),
    keepsPreviousItems: true,
  });
}

export function useFollowList(id: string, listName: FollowListName): PagedQuery<Person> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.people, listName, id],
    fetchPage: (cursor) =>
      readData(
        api.GET(`/people/{id}/${listName}`, { params: { path: { id }, query: { cursor } } }),
      ),
  });
}

export function useBlockedPeople(): PagedQuery<Person> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...communityKeys.people, 'blocked'],
    fetchPage: (cursor) => readData(api.GET('/me/blocks', { params: { query: { cursor } } })),
  });
}

export function useFollow({ id, isFollowed }: Person): OptimisticToggle {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useOptimisticToggle(`follow ${id}`, isFollowed, async (isOn) => {
    const options = { params: { path: { id } } };
    await (isOn
      ? api.PUT('/people/{id}/follow', options)
      : api.DELETE('/people/{id}/follow', options));
    updateCachedItem<Person>(queryClient, communityKeys.people, id, (person) => ({
      ...person,
      isFollowed: isOn,
    }));
    void refreshCommunity(queryClient);
  });
}

export function useSetBlocked({
  id,
  displayName,
}: Author): UseMutationResult<void, Error, boolean> {
  const { api } = useAccount();
  return useCommunityMutation(async (isBlocked: boolean) => {
    const options = { params: { path: { id } } };
    await (isBlocked
      ? api.PUT('/people/{id}/block', options)
      : api.DELETE('/people/{id}/block', options));
    showSuccessBanner(`${isBlocked ? 'Blocked' : 'Unblocked'} ${displayName}`);
  });
}
