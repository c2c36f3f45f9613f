import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { List } from '@/components/ui/List';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryFallback, QueryState } from '@/components/ui/QueryState';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { gutters, radii } from '@/constants/layout';
import { usePurchasedBackground } from '@/lib/art/backgrounds';
import { useEventPurchases, usePurchasedEvents, type Purchase } from '@/lib/purchases/queries';
import type { LocalImage } from '@/lib/services/files';

const TILE_HEIGHT = 208;

interface EventPhotosProps {
  eventId: string;
  downloadingId: string | null;
  onSelect: (purchase: Purchase) => void;
}

function EventPhotos({ eventId, downloadingId, onSelect }: EventPhotosProps): ReactNode {
  return (
    <QueryState
      query={useEventPurchases(eventId)}
      skeleton={<BlockSkeletons heights={[TILE_HEIGHT]} />}
    >
      {(purchases) => (
        <Row gap={8} wraps>
          {purchases.map((purchase, index) => (
            <Touchable
              key={purchase.id}
              aria-label={`Use photo ${index + 1}`}
              disabled={downloadingId !== null}
              onPress={() => onSelect(purchase)}
              style={styles.tile}
            >
              <RemoteImage
                url={purchase.photo.thumbnailUrl}
                thumbhash={purchase.photo.thumbhash}
                style={StyleSheet.absoluteFill}
              />
              {purchase.id === downloadingId && (
                <ActivityIndicator color={fixedColors.white} style={styles.progress} />
              )}
            </Touchable>
          ))}
        </Row>
      )}
    </QueryState>
  );
}

export function PurchasedPhotoSheet({
  onSelect,
  onClose,
}: {
  onSelect: (photo: LocalImage) => void;
  onClose: () => void;
}): ReactNode {
  const eventsQuery = usePurchasedEvents();
  const download = usePurchasedBackground();
  const emptyState = eventsQuery.data ? (
    <EmptyState
      icon="ribbon-outline"
      title="No race photos yet"
      message="Find your race in Photos. The ones you buy appear here, without a watermark."
    />
  ) : (
    <QueryFallback query={eventsQuery} skeleton={<BlockSkeletons heights={[24, TILE_HEIGHT]} />} />
  );
  return (
    <Sheet title="Your race photos" isFullHeight onClose={onClose}>
      <View style={styles.error}>
        <ErrorNotice error={download.error} />
      </View>
      <List
        data={eventsQuery.data}
        gutter={gutters.form}
        keyExtractor={({ event }) => event.id}
        ListEmptyComponent={emptyState}
        renderItem={({ item: { event } }) => (
          <Section title={event.name}>
            <EventPhotos
              eventId={event.id}
              downloadingId={download.isPending ? download.variables.id : null}
              onSelect={(purchase) => download.mutate(purchase, { onSuccess: onSelect })}
            />
          </Section>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: gutters.form },
  tile: { width: '48.5%', height: TILE_HEIGHT, borderRadius: radii.input, overflow: 'hidden' },
  progress: { flex: 1, backgroundColor: fixedColors.scrim },
});
