import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AlertMeCard } from '@/components/alerts/AlertMeCard';
import { SelectionMark } from '@/components/cart/SelectionMark';
import { TotalBar } from '@/components/cart/TotalBar';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { List, loadNextPage, NextPageFooter } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';
import type { PagedQuery } from '@/lib/api/types';
import { usePhotoSelection, type PhotoSelection } from '@/lib/cart/use-photo-selection';
import type { RaceEvent } from '@/lib/events/queries';
import { formatCount } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';
import { buildMatchRows } from '@/lib/photos/photo-rows';
import type { PhotoMatch } from '@/lib/photos/queries';
import { MatchViewer } from './MatchViewer';
import { PhotoRow } from './PhotoRow';
import { PhotoTile } from './PhotoTile';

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

/** Leaves suggestions out, since they need a look before they are bought. */
function SelectAllButton({
  matches,
  selection,
}: {
  matches: PhotoMatch[];
  selection: PhotoSelection;
}): ReactNode {
  const photoIds = matches
    .filter(({ id, matchType }) => matchType !== 'suggested' && selection.getState(id) !== 'owned')
    .map(({ id }) => id);
  if (photoIds.length < 2) return null;
  const areAllSelected = photoIds.every((id) => selection.getState(id) === 'selected');
  return (
    <Button
      label={areAllSelected ? 'Deselect' : 'Select all'}
      variant="tinted"
      size="small"
      onPress={() => selection.togglePhotos(photoIds)}
    />
  );
}

interface MatchResultsProps {
  title: string;
  event: RaceEvent;
  matches: PhotoMatch[];
  /** The source of `matches`, if they can be refreshed and paged. */
  query?: PagedQuery<PhotoMatch>;
  notice?: ReactNode;
  /** The searched bib, or null for a selfie search. */
  bib: string | null;
}

/** The screen of a search that found photos. */
export function MatchResults({
  title,
  event,
  matches,
  query,
  notice,
  bib,
}: MatchResultsProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const selection = usePhotoSelection(event);
  const { pricePerPhotoCents, currency } = event;

  function renderMatch(match: PhotoMatch): ReactNode {
    const index = matches.indexOf(match);
    return (
      <>
        <PhotoTile photo={match} timeZone={event.timeZone} onPress={() => setOpenIndex(index)} />
        <SelectionMark
          selection={selection}
          photoId={match.id}
          accessibilityLabel={`Select photo ${index + 1}`}
        />
      </>
    );
  }

  const footer = selection.selectedCount > 0 && (
    <TotalBar
      photoCount={selection.selectedCount}
      totalCents={selection.selectedCount * pricePerPhotoCents}
      currency={currency}
      label="View cart"
      icon="cart"
      onPress={() => router.navigate('/cart')}
    />
  );

  return (
    <Screen header={<StackHeader title={title} subtitle={event.name} />} footer={footer}>
      <List
        data={buildMatchRows(matches)}
        getItemType={(row) => row.type}
        renderItem={({ item }) =>
          item.type === 'photos' ? (
            <PhotoRow photos={item.matches} renderPhoto={renderMatch} />
          ) : (
            <SuggestionHeading />
          )
        }
        onRefresh={query?.refetch}
        onEndReached={() => query && loadNextPage(query)}
        ListFooterComponent={
          <>
            {query && <NextPageFooter query={query} />}
            {event.status === 'open' && !query?.hasNextPage && (
              <Column style={styles.alertCard}>
                <AlertMeCard eventId={event.id} bib={bib} />
              </Column>
            )}
          </>
        }
        ListHeaderComponent={
          <Column gap={14} style={styles.header}>
            {notice}
            <Row gap={12} justify="space-between" wraps>
              <Column>
                <Text
                  role="heading"
                  variant="sheetTitle"
                >{`${query?.hasNextPage ? 'Over ' : ''}${formatCount(matches.length, 'photo')} found`}</Text>
                <Text
                  variant="caption"
                  color="secondaryText"
                >{`In race order · ${formatMoney(pricePerPhotoCents, currency)} each`}</Text>
              </Column>
              <SelectAllButton matches={matches} selection={selection} />
            </Row>
          </Column>
        }
      />
      {openIndex !== null && (
        <MatchViewer
          event={event}
          matches={matches}
          selection={selection}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 14 },
  alertCard: { paddingTop: gaps.section },
  suggestionHeading: { paddingTop: 14, paddingBottom: 2 },
});
