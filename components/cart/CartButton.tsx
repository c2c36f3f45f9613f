import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useCartItems } from '@/lib/cart/queries';

export function CartButton(): ReactNode {
  return (
    <IconButton
      icon="cart-outline"
      accessibilityLabel="Cart"
      badgeCount={useCartItems().data?.length}
      onPress={() => router.navigate('/cart')}
    />
  );
}
