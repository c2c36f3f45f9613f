import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadCount } from '@/lib/notifications/queries';

export function InboxButton(): ReactNode {
  const unreadCount = useUnreadCount({ isPolling: useIsFocused() });
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel="Notifications"
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
