import type { ReactNode } from 'react';
import { AlertCard } from '@/components/alerts/AlertCard';
import { FindPhotosButton } from '@/components/events/FindPhotosButton';
import { NotificationsOffRow } from '@/components/notifications/NotificationsOffRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/List';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { gaps } from '@/constants/layout';
import { useAlerts } from '@/lib/alerts/queries';
import { useNotificationPermission } from '@/lib/notifications/push';

export default function AlertsScreen(): ReactNode {
  const query = useAlerts();
  const isPushDenied = useNotificationPermission() === 'denied' && Boolean(query.data?.length);
  return (
    <Screen header={<StackHeader title="Bib alerts" />}>
      <PagedList
        query={query}
        skeleton={<BlockSkeletons heights={[108, 108]} />}
        renderItem={({ item }) => <AlertCard key={item.id} alert={item} />}
        ListHeaderComponent={
          isPushDenied ? (
            <RowGroup>
              <NotificationsOffRow />
            </RowGroup>
          ) : null
        }
        ListHeaderComponentStyle={{ paddingBottom: gaps.section }}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No alerts yet"
            message="Open your race and turn on “Alert me” to hear as soon as photos of your bib arrive."
          >
            <FindPhotosButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
