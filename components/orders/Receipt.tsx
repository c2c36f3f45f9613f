import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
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
        title={`Order ${order.id.slice(0, 8).toUpperCase()}`}
        subtitle={formatDate(order.createdAt)}
        trailing={<Badge label={label} color={color} />}
      />
      {order.lines.map((line) => (
        <Column key={line.eventId} gap={2} accessible style={styles.line}>
          <Text variant="bodyStrong">{line.eventName}</Text>
          <Row gap={12} justify="space-between" wraps>
            <Text variant="caption" color="secondaryText">
              {formatCount(line.photoIds.length, 'photo')}
            </Text>
            <Text>{formatMoney(line.subtotalCents, order.currency)}</Text>
          </Row>
        </Column>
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

const styles = StyleSheet.create({ line: { paddingHorizontal: 14, paddingVertical: 12 } });
