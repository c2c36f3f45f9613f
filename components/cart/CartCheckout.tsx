import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { gaps } from '@/constants/layout';
import { useIsOnline } from '@/lib/api/use-is-online';
import { buildCartGroups, type CartGroup } from '@/lib/cart/cart-groups';
import { useCartQuote, useRemoveFromCart } from '@/lib/cart/queries';
import type { CartItem } from '@/lib/database/schema/cart';
import { formatCount } from '@/lib/format/counts';
import { useCheckout } from '@/lib/orders/queries';
import { CartLineCard } from './CartLineCard';
import { TotalBar } from './TotalBar';

/** The cart screen while it holds photos: current prices, what has changed, and checkout. */
export function CartCheckout({ items }: { items: CartItem[] }): ReactNode {
  const quoteQuery = useCartQuote(items);
  const removeFromCart = useRemoveFromCart();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  if (!quoteQuery.data)
    return (
      <FallbackScreen
        title="Cart"
        query={quoteQuery}
        skeleton={<BlockSkeletons heights={[98, 98]} />}
      />
    );

  const { unavailablePhotoIds } = quoteQuery.data;
  const groups = buildCartGroups(items, quoteQuery.data.items);
  const lines = groups.flatMap((group) => group.lines);

  function startCheckout(group: CartGroup): void {
    checkout.mutate(group, {
      onSuccess: (orderId) => orderId && router.push(`/orders/${orderId}`),
    });
  }

  const footer = groups.length > 0 && (
    <>
      <ErrorNotice error={checkout.error} />
      {checkout.data === null && <Notice message="Payment cancelled. You haven't been charged." />}
      {groups.map((group) => (
        <TotalBar
          key={group.currency}
          photoCount={group.lines.length}
          totalCents={group.totalCents}
          currency={group.currency}
          label={groups.length > 1 ? `Check out in ${group.currency}` : 'Check out'}
          icon="lock-closed"
          isBusy={checkout.isPending}
          isDisabled={!isOnline}
          onPress={() => startCheckout(group)}
        />
      ))}
    </>
  );

  return (
    <Screen header={<StackHeader title="Cart" />} footer={footer}>
      <List
        data={lines}
        keyExtractor={(line) => line.photo.id}
        renderItem={({ item }) => (
          <CartLineCard line={item} onRemove={() => removeFromCart.mutate([item.photo.id])} />
        )}
        onRefresh={quoteQuery.refetch}
        ListHeaderComponent={
          <Column gap={gaps.row} style={{ paddingBottom: gaps.row }}>
            {unavailablePhotoIds.length > 0 && (
              <Notice
                icon="eye-off"
                color="record"
                message={`${formatCount(unavailablePhotoIds.length, 'photo is', 'photos are')} no longer on sale, and not in your total.`}
                action={
                  <Button
                    label="OK"
                    variant="text"
                    size="small"
                    onPress={() => removeFromCart.mutate(unavailablePhotoIds)}
                  />
                }
              />
            )}
            {lines.some((line) => line.previousPrice) && (
              <Notice
                icon="pricetag"
                color="record"
                message="A price has changed since you added the photo."
              />
            )}
            {groups.length > 1 && (
              <Notice message="These races use different currencies, so each is paid separately." />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
