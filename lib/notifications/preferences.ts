import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { readData } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { useOptimisticToggle, type OptimisticToggle } from '@/lib/api/use-optimistic-toggle';

export type NotificationPreferences = Schemas['NotificationPreferences'];

const PREFERENCES_KEY = ['notification-preferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => readData(api.GET('/me/notification-preferences')),
  });
}

export function useNotificationPreference(
  preferences: NotificationPreferences,
  type: keyof NotificationPreferences,
): OptimisticToggle {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useOptimisticToggle(`notifications ${type}`, preferences[type], async (isOn) => {
    await api.PATCH('/me/notification-preferences', { body: { [type]: isOn } });
    queryClient.setQueryData<NotificationPreferences>(
      PREFERENCES_KEY,
      (saved) => saved && { ...saved, [type]: isOn },
    );
  });
}
