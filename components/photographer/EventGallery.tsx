import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { PagedList } from '@/components/ui/List';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { gaps, gutters } from '@/constants/layout';
import type { RaceEvent } from '@/lib/events/queries';
import { useGallery, useRefreshGalleries, type GalleryFilter } from '@/lib/photos/gallery-queries';
import { GALLERY_TILE_MARGIN, GalleryTile } from './GalleryTile';

const FILTERS: { value: GalleryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'noBib', label: 'No bib' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'failed', label: 'Failed' },
];

const EMPTY_EVENT_MESSAGES: Record<RaceEvent['status'], string> = {
  draft: 'Open the event to add photos and let runners find it.',
  open: 'Add photos and we watermark them, read the bibs and put them on sale.',
  closed: 'This event was closed without any photos.',
};

const EMPTY_FILTER_MESSAGES = {
  noBib: 'No photo is missing its bib.',
  hidden: 'No photo is hidden from runners.',
  failed: 'No photo has failed.',
};

/** Every photo of an event, for its photographers. `children` scroll above the grid. */
export function EventGallery({
  event,
  children,
}: {
  event: RaceEvent;
  children: ReactNode;
}): ReactNode {
  const [filter, setFilter] = useState<GalleryFilter>('all');
  const query = useGallery(event.id, filter);
  const refreshGalleries = useRefreshGalleries();
  const hasNoPhotos = filter === 'all' && query.data?.length === 0;

  return (
    <PagedList
      query={query}
      onRefresh={refreshGalleries}
      numColumns={3}
      gutter={gutters.list - GALLERY_TILE_MARGIN}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => <GalleryTile photo={item} />}
      skeleton={<BlockSkeletons heights={[112, 112]} />}
      emptyState={
        filter === 'all' ? (
          <EmptyState
            icon="images-outline"
            title="No photos yet"
            message={EMPTY_EVENT_MESSAGES[event.status]}
          />
        ) : (
          <EmptyState
            icon="checkmark-done"
            title="All clear"
            message={EMPTY_FILTER_MESSAGES[filter]}
          />
        )
      }
      ListHeaderComponent={
        <Column gap={gaps.row} style={styles.header}>
          {children}
          {!hasNoPhotos && (
            <Row wraps style={styles.filters}>
              {FILTERS.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={value === filter}
                  onPress={() => setFilter(value)}
                />
              ))}
            </Row>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GALLERY_TILE_MARGIN, paddingBottom: 6 },
  filters: { columnGap: 8 },
});
