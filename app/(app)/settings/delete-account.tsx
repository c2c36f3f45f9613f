import type { ReactNode } from 'react';
import { DeleteAccountForm } from '@/components/profile/DeleteAccountForm';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useBalances } from '@/lib/earnings/queries';

export default function DeleteAccountScreen(): ReactNode {
  const balancesQuery = useBalances();
  return balancesQuery.data ? (
    <DeleteAccountForm
      balances={balancesQuery.data}
      onRefused={() => void balancesQuery.refetch()}
    />
  ) : (
    <FallbackScreen
      title="Delete account"
      query={balancesQuery}
      skeleton={<BlockSkeletons heights={[260, 170]} />}
    />
  );
}
