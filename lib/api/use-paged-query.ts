import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Page, PagedData, PagedQuery } from './types';
import { useIsOnline } from './use-is-online';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  staleTime?: number;
  /** Shows the previous key's items while the new key loads, as a search field needs. */
  keepsPreviousItems?: boolean;
}

function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    // Offline, the previous items would stay on screen as if they were the new key's.
    placeholderData: keepsPreviousItems && isOnline ? keepPreviousData : undefined,
  });
}
