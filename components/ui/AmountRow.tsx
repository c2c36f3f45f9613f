import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@/lib/format/money';
import { Badge, type BadgeProps } from './Badge';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface AmountRowProps {
  /** An icon tile or a thumbnail. */
  leading: ReactNode;
  amountCents: number;
  currency: string;
  badge?: BadgeProps;
  title: string;
  subtitle: string;
}

/** A row of a `RowGroup` about money. The amount has its own line, so it never squeezes the title. */
export function AmountRow({
  leading,
  amountCents,
  currency,
  badge,
  title,
  subtitle,
}: AmountRowProps): ReactNode {
  return (
    <Row gap={12} style={styles.row}>
      {leading}
      <Column flex={1} gap={1}>
        <Row justify="space-between" wraps style={styles.amountLine}>
          <Text variant="price">{formatMoney(amountCents, currency)}</Text>
          {badge && <Badge {...badge} />}
        </Row>
        <Text variant="row">{title}</Text>
        <Text variant="metadata" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 12 },
  amountLine: { columnGap: 8 },
});
