import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';

interface TotalBarProps extends ButtonProps {
  photoCount: number;
  totalCents: number;
  currency: string;
}

/** A count and a total beside the button that acts on them. */
export function TotalBar({
  photoCount,
  totalCents,
  currency,
  ...buttonProps
}: TotalBarProps): ReactNode {
  return (
    <Row gap={12} wraps>
      <Column accessible aria-live="polite" style={{ minWidth: 104, paddingLeft: 4 }}>
        <Text variant="caption" color="secondaryText">
          {formatCount(photoCount, 'photo')}
        </Text>
        <Text variant="stat">{formatMoney(totalCents, currency)}</Text>
      </Column>
      <Button {...buttonProps} style={{ flexGrow: 1 }} />
    </Row>
  );
}
