import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithdrawalForm } from '@/components/earnings/WithdrawalForm';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useBalances } from '@/lib/earnings/queries';

export default function NewWithdrawalScreen(): ReactNode {
  const { currency } = useLocalSearchParams<{ currency: string }>();
  const query = useBalances();
  if (!query.data)
    return (
      <FallbackScreen
        title="Withdraw"
        query={query}
        skeleton={<BlockSkeletons heights={[80, 72, 72, 72]} />}
      />
    );
  const balance = query.data.find((item) => item.currency === currency);
  return balance ? (
    <WithdrawalForm balance={balance} />
  ) : (
    <Redirect href="/photographer/withdrawals" />
  );
}
