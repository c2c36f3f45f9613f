import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { ImageViewer } from '@/components/ui/ImageViewer';
import { List } from '@/components/ui/List';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/lib/api/use-is-online';
import { buildCartGroups, type CartGroup } from '@/lib/cart/cart-groups';
import { useCartQuote, useRemoveFromCart } from '@/lib/cart/queries';
import type { CartItem } from '@/lib/database/schema/cart';
import { useCheckout } from '@/lib/orders/queries';
import { CartLineCard } from './CartLineCard';
import { CartNotices } from './CartNotices';
import { TotalBar } from './TotalBar';

/** The cart screen while it holds photos: current prices, what has changed, and checkout. */
export function CartCheckout({ items }: { items: CartItem[] }): ReactNode {
  const quoteQuery = useCartQuote(items);
  const removeFromCart = useRemoveFromCart();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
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
  const payingCurrency = checkout.isPending ? checkout.variables.currency : null;

  function startCheckout(group: CartGroup): void {
    checkout.mutate(group, {
      onSuccess: (orderId) => orderId && router.navigate(`/orders/${orderId}`),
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
          isBusy={group.currency === payingCurrency}
          isDisabled={!isOnline || (checkout.isPending && group.currency !== payingCurrency)}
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
        renderItem={({ item, index }) => (
          <CartLineCard
            line={item}
            onOpen={() => setOpenIndex(index)}
            onRemove={() => removeFromCart.mutate([item.photo.id])}
          />
        )}
        onRefresh={quoteQuery.refetch}
        ListHeaderComponent={
          <CartNotices groups={groups} unavailablePhotoIds={unavailablePhotoIds} />
        }
      />
      {openIndex !== null && (
        <ImageViewer
          photos={lines.map((line) => line.photo)}
          initialIndex={openIndex}
          getUrl={(photo) => photo.previewUrl}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}
