import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { showErrorBanner } from '@/lib/feedback/banners';
import { useMarkRead, useNotifications, useOpenNotification } from '@/lib/notifications/queries';
import { useMode } from '@/lib/profile/mode';

export default function NotificationsScreen(): ReactNode {
  const query = useNotifications();
  const markRead = useMarkRead();
  const openNotification = useOpenNotification();
  const mode = useMode();
  const markAllButton = query.data?.some(({ isRead }) => !isRead) && (
    <IconButton
      icon="checkmark-done"
      accessibilityLabel="Mark all as read"
      onPress={() => markRead.mutate({}, { onError: showErrorBanner })}
    />
  );

  return (
    <Screen header={<StackHeader title="Notifications" actions={markAllButton} />}>
      <PagedList
        query={query}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="New photos of your bib, followers, comments and other news about your account land here."
          >
            {mode === 'runner' && (
              <Button
                label="Manage bib alerts"
                variant="outlined"
                onPress={() => router.navigate('/alerts')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
