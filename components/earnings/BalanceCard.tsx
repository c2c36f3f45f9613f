import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Balance } from '@/lib/earnings/queries';
import { formatMoney } from '@/lib/format/money';
import { formatDate } from '@/lib/format/times';

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible style={{ flexGrow: 1, minWidth: '45%' }}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="price">{value}</Text>
    </Column>
  );
}

export function BalanceCard({ balance }: { balance: Balance }): ReactNode {
  const { currency, availableCents, pendingCents, nextReleaseAt } = balance;
  return (
    <HeroCard gap={16}>
      <Column accessible>
        <Text variant="overline" color="secondaryText">
          Available
        </Text>
        <Text variant="heroStat" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(availableCents, currency)}
        </Text>
      </Column>
      <Row gap={12} align="flex-start" wraps>
        <Figure label="Pending" value={formatMoney(pendingCents, currency)} />
        <Figure
          label="Next release"
          value={nextReleaseAt ? formatDate(nextReleaseAt) : 'None due'}
        />
      </Row>
      {availableCents < 0 ? (
        <Notice
          color="record"
          message="Refunds have taken your balance below zero. New sales make it up before you can withdraw."
        />
      ) : (
        <Button
          label="Withdraw"
          icon="arrow-up-circle"
          onPress={() => router.navigate(`/photographer/withdrawals/new?currency=${currency}`)}
        />
      )}
    </HeroCard>
  );
}
