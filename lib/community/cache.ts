import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { PagedData } from '@/lib/api/types';

const ROOT_KEY = 'community';

/** A prefix followed by an id is the key of one item. Every other key under it is a paged list's. */
export const communityKeys = {
  posts: [ROOT_KEY, 'posts'] as const,
  comments: [ROOT_KEY, 'comments'] as const,
  people: [ROOT_KEY, 'people'] as const,
  clubs: [ROOT_KEY, 'clubs'] as const,
};

function updateCachedLists<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<Partial<PagedData<Item>>>(
    { queryKey },
    (data) =>
      data?.pages && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** Applies `updateItem` to every cached copy of one item. */
export function updateCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
  updateItem: (item: Item) => Item,
): void {
  const updateMatch = (item: Item): Item => (item.id === itemId ? updateItem(item) : item);
  updateCachedLists<Item>(queryClient, queryKey, (items) => items.map(updateMatch));
  queryClient.setQueryData<Item>([...queryKey, itemId], (item) => item && updateItem(item));
}

/** Takes one item out of every cached list. */
export function removeCachedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
): void {
  updateCachedLists<{ id: string }>(queryClient, queryKey, (items) =>
    items.filter(({ id }) => id !== itemId),
  );
}

export function refreshCommunity(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

export function useRefreshCommunity(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refreshCommunity(queryClient);
}

/** A mutation after which every community list and count is refreshed in the background. */
export function useCommunityMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void refreshCommunity(queryClient) });
}
