import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SaleRow } from '@/components/earnings/SaleRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/List';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useSales } from '@/lib/earnings/queries';

export default function SalesScreen(): ReactNode {
  const { currency } = useLocalSearchParams<{ currency: string }>();
  const query = useSales(currency);
  return (
    <Screen header={<StackHeader title="Sales" subtitle={currency} />}>
      <PagedList
        query={query}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => (
          <RowGroup>
            <SaleRow sale={item} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="cash-outline"
            title="No sales yet"
            message="Add photos to an open event to put them on sale."
          />
        }
      />
    </Screen>
  );
}
