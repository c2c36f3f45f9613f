import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { List, loadNextPage, NextPageFooter } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { PagedQuery } from '@/lib/api/types';
import type { RaceEvent } from '@/lib/events/queries';
import { formatCount } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';
import { buildMatchRows, type MatchRow } from '@/lib/photos/match-rows';
import type { PhotoMatch } from '@/lib/photos/queries';
import { MatchTile } from './MatchTile';
import { MatchViewer } from './MatchViewer';
import { PhotoRow } from './PhotoRow';

interface MatchGridProps {
  event: RaceEvent;
  matches: PhotoMatch[];
  /** The source of `matches`, if they can be refreshed and paged. */
  query?: PagedQuery<PhotoMatch>;
  notice?: ReactNode;
}

function SuggestionHeading(): ReactNode {
  return (
    <Column gap={2} style={styles.suggestionHeading}>
      <Text role="heading" variant="section">
        More photos that may be you
      </Text>
      <Text variant="caption" color="secondaryText">
        Your bib or face is hard to see in these. Take a close look.
      </Text>
    </Column>
  );
}

export function MatchGrid({ event, matches, query, notice }: MatchGridProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const price = formatMoney(event.pricePerPhotoCents, event.currency);

  function renderRow(row: MatchRow): ReactNode {
    if (row.type === 'suggestionHeading') return <SuggestionHeading />;
    return (
      <PhotoRow
        photos={row.matches}
        renderPhoto={(match) => (
          <MatchTile
            match={match}
            timeZone={event.timeZone}
            onPress={() => setOpenIndex(matches.indexOf(match))}
          />
        )}
      />
    );
  }

  return (
    <>
      <List
        data={buildMatchRows(matches)}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <>{renderRow(item)}</>}
        onRefresh={query?.refetch}
        onEndReached={() => query && loadNextPage(query)}
        ListFooterComponent={query && <NextPageFooter query={query} />}
        ListHeaderComponent={
          <Column gap={14} style={styles.header}>
            {notice}
            <Column>
              <Text role="heading" variant="sheetTitle">
                {`${query?.hasNextPage ? 'Over ' : ''}${formatCount(matches.length, 'photo')} found`}
              </Text>
              <Text variant="caption" color="secondaryText">{`In race order · ${price} each`}</Text>
            </Column>
          </Column>
        }
      />
      {openIndex !== null && (
        <MatchViewer
          event={event}
          matches={matches}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 14 },
  suggestionHeading: { paddingTop: 14, paddingBottom: 2 },
});
