import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FindPhotosButton } from '@/components/events/FindPhotosButton';
import { getOrderOutcome } from '@/components/orders/order-outcomes';
import { AmountRow } from '@/components/ui/AmountRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { PagedList } from '@/components/ui/List';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/lib/format/counts';
import { formatDate } from '@/lib/format/times';
import { useOrders, type Order } from '@/lib/orders/queries';

function renderOrder(order: Order): ReactElement {
  const { label, color } = getOrderOutcome(order);
  const photoCount = sumBy(order.lines, (line) => line.photoIds.length);
  return (
    <RowGroup>
      <Touchable onPress={() => router.navigate(`/orders/${order.id}`)}>
        <AmountRow
          leading={<IconTile icon="receipt-outline" size={44} />}
          amountCents={order.totalCents}
          currency={order.currency}
          badge={{ label, color }}
          title={order.lines.map((line) => line.eventName).join(', ')}
          subtitle={`${formatCount(photoCount, 'photo')} · ${formatDate(order.createdAt)}`}
        />
      </Touchable>
    </RowGroup>
  );
}

export default function OrdersScreen(): ReactNode {
  const query = useOrders();
  return (
    <Screen header={<StackHeader title="Orders" />}>
      <PagedList
        query={query}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => renderOrder(item)}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title="No orders yet"
            message="Buy a race photo, and its receipt is kept here for whenever you need it."
          >
            <FindPhotosButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
