import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { PagedQuery, Schemas } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/api/use-paged-query';
import { useRequestNotificationPermission } from '@/lib/notifications/push';

export type BibAlert = Schemas['BibAlert'];

const alertKeys = {
  all: ['alerts'] as const,
  getListKey: (eventId?: string) => ['alerts', { eventId }] as const,
};

/** Lists the user's alerts in one event, or in all events. */
export function useAlerts(eventId?: string): PagedQuery<BibAlert> {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: alertKeys.getListKey(eventId),
    fetchPage: (cursor) => readData(api.GET('/alerts', { params: { query: { eventId, cursor } } })),
  });
}

function useAlertMutation<Input>(
  mutationFn: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.all }),
  });
}

/** Creates or resumes an alert. The first alert is when the app asks to send notifications. */
export function useEnableAlert(): UseMutationResult<
  unknown,
  Error,
  Pick<BibAlert, 'eventId' | 'bib'>
> {
  const { api } = useAccount();
  const requestPermission = useRequestNotificationPermission();
  return useAlertMutation(async ({ eventId, bib }) => {
    await api.POST('/alerts', { body: { eventId, bib } });
    await requestPermission();
  });
}

export function usePauseAlert(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useAlertMutation((id) =>
    api.PATCH('/alerts/{id}', { params: { path: { id } }, body: { isActive: false } }),
  );
}

export function useDeleteAlert(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useAlertMutation((id) => api.DELETE('/alerts/{id}', { params: { path: { id } } }));
}
