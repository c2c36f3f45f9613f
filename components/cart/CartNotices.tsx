import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { gaps } from '@/constants/layout';
import type { CartGroup } from '@/lib/cart/cart-groups';
import { useRemoveFromCart } from '@/lib/cart/queries';
import { formatCount } from '@/lib/format/counts';

interface CartNoticesProps {
  groups: CartGroup[];
  unavailablePhotoIds: string[];
}

/** What the buyer should know before paying. Renders nothing for an ordinary cart. */
export function CartNotices({ groups, unavailablePhotoIds }: CartNoticesProps): ReactNode {
  const removeFromCart = useRemoveFromCart();
  const hasPriceChange = groups.some(({ lines }) => lines.some((line) => line.previousPrice));
  if (unavailablePhotoIds.length === 0 && !hasPriceChange && groups.length <= 1) return null;
  return (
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
              accessibilityLabel="Remove unavailable photos"
              onPress={() => removeFromCart.mutate(unavailablePhotoIds)}
            />
          }
        />
      )}
      {hasPriceChange && (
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
  );
}
