import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { router, usePathname, type Href } from 'expo-router';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';

export type InboxNotification = Schemas['InboxNotification'];

export const notificationKeys = {
  all: ['notifications'] as const,
  list: ['notifications', 'list'] as const,
  unreadCount: ['notifications', 'unread-count'] as const,
};

/** The badge also follows alerts for a user who receives no pushes. */
const UNREAD_POLL_INTERVAL_MS = 30_000;

export function useNotifications(): PagedQuery<InboxNotification> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (cursor) => readData(api.GET('/notifications', { params: { query: { cursor } } })),
    staleTime: 0,
  });
}

export function useUnreadCount({ isPolling }: { isPolling: boolean }): number {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: () => readData(api.GET('/notifications/unread-count')),
    staleTime: 0,
    enabled: isPolling,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

/** Without `ids`, marks every notification. */
export function useMarkRead(): UseMutationResult<unknown, Error, { ids?: string[] }> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.POST('/notifications/read', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}

export function useOpenNotification(): (
  notification: Pick<InboxNotification, 'id' | 'path'>,
) => void {
  const markRead = useMarkRead();
  const currentPath = usePathname();
  return ({ id, path }) => {
    markRead.mutate({ ids: [id] });
    // A notification with no screen of its own leads to the inbox, which may be open already.
    if (path !== currentPath) router.navigate(path as Href);
  };
}
