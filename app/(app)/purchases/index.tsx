import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FindPhotosButton } from '@/components/events/FindPhotosButton';
import { PurchasedEventCard } from '@/components/purchases/PurchasedEventCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { usePurchasedEvents } from '@/lib/purchases/queries';

export default function PurchasesScreen(): ReactNode {
  const query = usePurchasedEvents();
  const ordersButton = (
    <IconButton
      icon="receipt-outline"
      accessibilityLabel="Orders"
      onPress={() => router.navigate('/orders')}
    />
  );
  return (
    <Screen header={<StackHeader title="Purchases" actions={ordersButton} />}>
      <List
        data={query.data}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => (
          <PurchasedEventCard
            purchasedEvent={item}
            onPress={() => router.navigate(`/purchases/${item.event.id}`)}
          />
        )}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryState query={query} skeleton={<BlockSkeletons heights={[230, 230]} />}>
            {() => (
              <EmptyState
                icon="bag-check-outline"
                title="No purchases yet"
                message="Photos you buy are kept here, in full resolution and without the watermark."
              >
                <FindPhotosButton />
              </EmptyState>
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
