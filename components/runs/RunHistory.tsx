import { groupBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, loadNextPage, NextPageFooter } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import type { PagedQuery } from '@/lib/api/types';
import { formatCount } from '@/lib/format/counts';
import { formatLocalDate, getMonth } from '@/lib/runs/calendar';
import { formatDistance, joinMeasure } from '@/lib/runs/format';
import type { HistoryRun } from '@/lib/runs/history';
import { useMonthTotals } from '@/lib/runs/queries';
import { RunRow } from './RunRow';

/** A run, or the month whose runs follow. */
type HistoryItem = HistoryRun | string;

function insertMonths(runs: HistoryRun[]): HistoryItem[] {
  return Object.entries(groupBy(runs, ({ localDate }) => getMonth(localDate))).flat(2);
}

function MonthHeading({ month }: { month: string }): ReactNode {
  const { units } = useUser();
  const { data: totals } = useMonthTotals(month);
  return (
    <View style={styles.heading}>
      <Section
        title={formatLocalDate(month, 'MMMM yyyy')}
        action={
          totals && (
            <Text variant="caption" color="secondaryText">
              {formatCount(totals.runCount, 'run')} ·{' '}
              {joinMeasure(formatDistance(totals.distanceM, units, 1))}
            </Text>
          )
        }
      />
    </View>
  );
}

interface RunHistoryProps {
  query: PagedQuery<HistoryRun>;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function RunHistory({ query, header, onRefresh }: RunHistoryProps): ReactNode {
  const items = useMemo(() => insertMonths(query.data ?? []), [query.data]);
  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? <MonthHeading month={item} /> : <RunRow run={item} />
      }
      onRefresh={onRefresh}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: gaps.section - gaps.row } });
