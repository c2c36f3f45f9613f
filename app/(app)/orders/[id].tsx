import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { getOrderOutcome } from '@/components/orders/order-outcomes';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { Receipt } from '@/components/orders/Receipt';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { playHaptic } from '@/lib/feedback/haptics';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { useOrder, type Order } from '@/lib/orders/queries';

function openPurchases({ lines: [firstLine, secondLine] }: Order): void {
  router.replace(firstLine && !secondLine ? `/purchases/${firstLine.eventId}` : '/purchases');
}

export default function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const order = query.data;
  const isPaid = order?.status === 'paid';
  useAnnouncement(order && getOrderOutcome(order).title);

  useEffect(() => {
    if (isPaid) playHaptic('success');
  }, [isPaid]);

  if (!order)
    return (
      <FallbackScreen
        title="Order"
        query={query}
        skeleton={<BlockSkeletons heights={[220, 180]} />}
      />
    );

  const footers = {
    pending: null,
    paid: <Button label="View my photos" icon="images" onPress={() => openPurchases(order)} />,
    failed: <Button label="Back to cart" icon="cart" onPress={() => router.dismissTo('/cart')} />,
    refunded: null,
  };
  return (
    <Screen
      header={<StackHeader title={isPaid ? 'Receipt' : 'Order'} />}
      footer={footers[order.status]}
    >
      <ScrollContent gap={0} onRefresh={query.refetch}>
        <OrderSummary order={order} />
        <Receipt order={order} />
      </ScrollContent>
    </Screen>
  );
}
