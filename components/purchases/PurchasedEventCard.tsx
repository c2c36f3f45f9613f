import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatCount } from '@/lib/format/counts';
import type { PurchasedEvent } from '@/lib/purchases/queries';

export function PurchasedEventCard({
  purchasedEvent,
  onPress,
}: {
  purchasedEvent: PurchasedEvent;
  onPress: () => void;
}): ReactNode {
  const { event, purchaseCount, thumbnailUrls } = purchasedEvent;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={2}>
        {thumbnailUrls.map((url) => (
          <RemoteImage
            key={url}
            url={url}
            contentPosition={{ top: '20%' }}
            style={styles.thumbnail}
          />
        ))}
      </Row>
      <ListRow
        title={event.name}
        subtitle={`${formatCount(purchaseCount, 'photo')} · ${formatCalendarDate(event.date, 'medium')}`}
        trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  thumbnail: { flex: 1, height: 170 },
});
