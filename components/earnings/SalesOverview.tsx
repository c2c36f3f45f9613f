import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { QueryFallback } from '@/components/ui/QueryState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useDayTotals, useEventTotals, useSales } from '@/lib/earnings/queries';
import { formatCount } from '@/lib/format/counts';
import { SaleRow } from './SaleRow';
import { SalesChartCard } from './SalesChartCard';

const RECENT_SALE_COUNT = 4;

export function SalesOverview({ currency }: { currency: string }): ReactNode {
  const dayQuery = useDayTotals(currency);
  const saleQuery = useSales(currency);
  const eventQuery = useEventTotals();
  if (!dayQuery.data || !saleQuery.data || !eventQuery.data) {
    const query = [saleQuery, eventQuery].find(({ data }) => !data) ?? dayQuery;
    return <QueryFallback query={query} skeleton={<BlockSkeletons heights={[240, 160]} />} />;
  }

  return (
    <>
      <SalesChartCard key={currency} days={dayQuery.data} currency={currency} />
      <Section title="Recent sales">
        <RowGroup>
          {saleQuery.data.slice(0, RECENT_SALE_COUNT).map((sale) => (
            <SaleRow key={sale.id} sale={sale} />
          ))}
          <Button
            label="See all sales"
            variant="text"
            size="small"
            onPress={() => router.navigate(`/photographer/sales?currency=${currency}`)}
          />
        </RowGroup>
      </Section>
      <Section title="By event">
        <RowGroup>
          {eventQuery.data
            .filter((total) => total.currency === currency)
            .map((total) => (
              <AmountRow
                key={total.eventId}
                leading={<IconTile icon="flag-outline" size={44} />}
                amountCents={total.netCents}
                currency={currency}
                title={total.eventName}
                subtitle={`${formatCount(total.saleCount, 'photo')} sold`}
              />
            ))}
        </RowGroup>
      </Section>
    </>
  );
}
