import type { ReactElement, ReactNode } from 'react';
import { AmountRow } from '@/components/ui/AmountRow';
import type { BadgeProps } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { IconTile } from '@/components/ui/IconTile';
import { PagedList } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useWithdrawals, type Withdrawal } from '@/lib/earnings/queries';
import { formatDate } from '@/lib/format/times';

const STATUS_BADGES: Record<Withdrawal['status'], BadgeProps> = {
  requested: { label: 'Requested', color: 'record' },
  paid: { label: 'Paid', color: 'accent' },
  rejected: { label: 'Rejected', color: 'danger' },
};

function renderWithdrawal({
  destination,
  createdAt,
  amountCents,
  currency,
  status,
  rejectionReason,
}: Withdrawal): ReactElement {
  return (
    <RowGroup>
      <AmountRow
        leading={<IconTile icon="arrow-up" size={44} />}
        amountCents={amountCents}
        currency={currency}
        badge={STATUS_BADGES[status]}
        title={destination}
        subtitle={formatDate(createdAt)}
      />
      {rejectionReason ? (
        <ListRow title="The money is back in your balance" subtitle={rejectionReason} />
      ) : null}
    </RowGroup>
  );
}

export default function WithdrawalsScreen(): ReactNode {
  const query = useWithdrawals();
  return (
    <Screen header={<StackHeader title="Withdrawals" />}>
      <PagedList
        query={query}
        skeleton={<RowSkeletons rowCount={3} />}
        renderItem={({ item }) => renderWithdrawal(item)}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title="No withdrawals yet"
            message="Withdraw your available balance from Earnings, and follow it here."
          />
        }
      />
    </Screen>
  );
}
