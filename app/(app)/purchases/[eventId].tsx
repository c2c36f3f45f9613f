import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FindPhotosButton } from '@/components/events/FindPhotosButton';
import { PhotoRow, PhotoRowSkeletons } from '@/components/photos/PhotoRow';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { PurchaseViewer } from '@/components/purchases/PurchaseViewer';
import { SavePhotosButton } from '@/components/purchases/SavePhotosButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { buildPhotoRows } from '@/lib/photos/photo-rows';
import { useEventPurchases, usePurchasedEvents } from '@/lib/purchases/queries';
import { usePhotoExport } from '@/lib/purchases/use-photo-export';

export default function EventPurchasesScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useEventPurchases(eventId);
  // Unlike the event's own route, this list still has an event that is a draft again.
  const eventsQuery = usePurchasedEvents();
  const photoExport = usePhotoExport();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const purchases = query.data;
  if (!purchases || !eventsQuery.data) {
    return (
      <FallbackScreen
        title="My photos"
        query={purchases ? eventsQuery : query}
        skeleton={<PhotoRowSkeletons />}
      />
    );
  }

  const event = eventsQuery.data.find((item) => item.event.id === eventId)?.event;
  const timeZone = event?.timeZone ?? 'UTC';
  const photos = purchases.map(({ photo }) => photo);
  return (
    <Screen
      header={<StackHeader title="My photos" subtitle={event?.name} />}
      footer={
        photos.length > 0 && (
          <SavePhotosButton
            label={photos.length > 1 ? `Save all ${photos.length}` : 'Save to gallery'}
            purchases={purchases}
            photoExport={photoExport}
          />
        )
      }
    >
      <List
        data={buildPhotoRows(photos)}
        renderItem={({ item }) => (
          <PhotoRow
            photos={item}
            renderPhoto={(photo) => (
              <PhotoTile
                photo={photo}
                timeZone={timeZone}
                onPress={() => setOpenIndex(photos.indexOf(photo))}
              />
            )}
          />
        )}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            title="No photos here"
            message="You don't own any photos from this race."
          >
            <FindPhotosButton />
          </EmptyState>
        }
      />
      {openIndex !== null && (
        <PurchaseViewer
          purchases={purchases}
          initialIndex={openIndex}
          timeZone={timeZone}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Screen>
  );
}
