import type { ReactNode } from 'react';
import { CartCheckout } from '@/components/cart/CartCheckout';
import { FindPhotosButton } from '@/components/events/FindPhotosButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCartItems } from '@/lib/cart/queries';

export default function CartScreen(): ReactNode {
  const query = useCartItems();
  if (query.data?.length) return <CartCheckout items={query.data} />;
  return (
    <Screen header={<StackHeader title="Cart" />}>
      <ScrollContent>
        <QueryState query={query} skeleton={null}>
          {() => (
            <EmptyState
              icon="cart-outline"
              title="Your cart is empty"
              message="Search a race by bib or selfie, and tick the photos you want."
            >
              <FindPhotosButton />
            </EmptyState>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
