import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import { matchKeys } from '@/lib/photos/queries';
import type { NotificationPermission } from '@/lib/services/notifications';
import { notificationKeys, useOpenNotification } from './queries';

const PERMISSION_KEY = ['push', 'permission'];

/** The system can replace a device's token, so it is sent again at launch and after this long. */
const REGISTRATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

const pushDataSchema = z.object({ notificationId: z.string(), path: z.string().regex(/^\/\w/) });

/** Checked again on each return to the foreground, since it can change in Settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useRequestNotificationPermission(): () => Promise<void> {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
  };
}

/** Registers this phone once notifications are allowed. The token ends with the session. */
export function usePushRegistration(): void {
  const { api } = useAccount();
  const { notifications } = useServices();
  useQuery({
    queryKey: ['push', 'registration'],
    async queryFn() {
      const device = await notifications.getPushDevice();
      await api.PUT('/me/push-token', { body: device });
      return device;
    },
    enabled: useNotificationPermission() === 'granted',
    staleTime: REGISTRATION_INTERVAL_MS,
  });
}

export function usePushListeners(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(
    () =>
      notifications.watchNotifications({
        onReceived() {
          void queryClient.invalidateQueries({ queryKey: notificationKeys.all });
          void queryClient.invalidateQueries({ queryKey: matchKeys.all });
        },
        onOpened(data) {
          const push = pushDataSchema.safeParse(data).data;
          if (push) openNotification({ id: push.notificationId, path: push.path });
        },
      }),
    [notifications, queryClient],
  );
}
