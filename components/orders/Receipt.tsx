import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';
import { formatDate } from '@/lib/format/times';
import type { Order } from '@/lib/orders/queries';
import { getOrderOutcome } from './order-outcomes';

export function Receipt({ order }: { order: Order }): ReactNode {
  const { label, color } = getOrderOutcome(order);
  const refundedCents = sumBy(order.lines, (line) => line.refundedCents);
  return (
    <RowGroup>
      <ListRow
        icon="receipt-outline"
        title={`Order ${order.id.slice(0, 8).toUpperCase()}`}
        subtitle={formatDate(order.createdAt)}
        trailing={<Badge label={label} color={color} />}
      />
      {order.lines.map((line) => (
        <ListRow
          key={line.eventId}
          title={line.eventName}
          subtitle={formatCount(line.photoIds.length, 'photo')}
          trailing={<Text>{formatMoney(line.subtotalCents, order.currency)}</Text>}
        />
      ))}
      <ListRow
        title="Total"
        trailing={<Text variant="stat">{formatMoney(order.totalCents, order.currency)}</Text>}
      />
      {refundedCents > 0 && (
        <ListRow
          title="Refunded"
          trailing={
            <Text variant="price" color="distance">
              {formatMoney(refundedCents, order.currency)}
            </Text>
          }
        />
      )}
    </RowGroup>
  );
}
