import type { ReactNode } from 'react';
import { formatMoney } from '@/lib/format/money';
import { Badge, type BadgeProps } from './Badge';
import { Column } from './Flex';
import { Text } from './Text';

/** The end of a row about money: the amount above its status. */
export function StatusAmount({
  amountCents,
  currency,
  badge,
}: {
  amountCents: number;
  currency: string;
  badge: BadgeProps;
}): ReactNode {
  return (
    <Column gap={4} align="flex-end">
      <Text variant="price">{formatMoney(amountCents, currency)}</Text>
      <Badge {...badge} />
    </Column>
  );
}
