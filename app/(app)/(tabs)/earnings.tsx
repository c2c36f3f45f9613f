import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BalanceCard } from '@/components/earnings/BalanceCard';
import { SalesOverview } from '@/components/earnings/SalesOverview';
import { Button } from '@/components/ui/Button';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useRefreshOnReturn } from '@/lib/api/use-refresh-on-return';
import { useBalances, useRefreshEarnings } from '@/lib/earnings/queries';

export default function EarningsScreen(): ReactNode {
  const query = useBalances();
  const refreshEarnings = useRefreshEarnings();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const balances = query.data ?? [];
  const balance = balances.find(({ currency }) => currency === selectedCurrency) ?? balances[0];
  useRefreshOnReturn(refreshEarnings);

  function renderEarnings(): ReactNode {
    if (!balance) {
      return (
        <EmptyState
          icon="wallet-outline"
          title="No sales yet"
          message="You keep 80% of every photo you sell, and can withdraw it 14 days later."
        >
          <Button
            label="Go to my events"
            variant="outlined"
            onPress={() => router.navigate('/my-events')}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <BalanceCard balance={balance} />
        <SalesOverview currency={balance.currency} />
      </>
    );
  }

  const historyButton = (
    <IconButton
      icon="time-outline"
      accessibilityLabel="Withdrawals"
      onPress={() => router.navigate('/photographer/withdrawals')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title="Earnings"
          subtitle="Released 14 days after each sale"
          actions={historyButton}
        />
      }
    >
      {balances.length > 1 && (
        <ChipBar>
          {balances.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === balance?.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </ChipBar>
      )}
      <ScrollContent gap={20} onRefresh={refreshEarnings}>
        <QueryState query={query} skeleton={<BlockSkeletons heights={[230, 240]} />}>
          {renderEarnings}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
