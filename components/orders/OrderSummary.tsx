import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Order } from '@/lib/orders/queries';
import { useEventPurchases } from '@/lib/purchases/queries';
import { getOrderOutcome } from './order-outcomes';

const MAX_THUMBNAIL_COUNT = 3;
const TILT_STEP_DEGREES = 8;

/** The first photos of an order line, fanned out like prints. Decorative. */
function PhotoFan({ eventId, photoIds }: Order['lines'][number]): ReactNode {
  const styles = useStyles();
  const purchases = useEventPurchases(eventId).data;
  const shownIds = photoIds.slice(0, MAX_THUMBNAIL_COUNT);
  return (
    <Row aria-hidden style={styles.fan}>
      {shownIds.map((photoId, index) => {
        const photo = purchases?.find((purchase) => purchase.photo.id === photoId)?.photo;
        const tiltDegrees = (index - (shownIds.length - 1) / 2) * TILT_STEP_DEGREES;
        const transform = [{ translateY: Math.abs(tiltDegrees) }, { rotate: `${tiltDegrees}deg` }];
        return (
          <View
            key={photoId}
            style={[styles.frame, { transform, zIndex: tiltDegrees === 0 ? 1 : 0 }]}
          >
            {photo && (
              <RemoteImage
                url={photo.thumbnailUrl}
                thumbhash={photo.thumbhash}
                style={styles.thumbnail}
              />
            )}
          </View>
        );
      })}
    </Row>
  );
}

/** What became of an order. A paid one leads with its photos. */
export function OrderSummary({ order }: { order: Order }): ReactNode {
  const styles = useStyles();
  const { icon, color, title, message } = getOrderOutcome(order);
  const ownedLine = order.status === 'paid' && order.lines.find((line) => line.refundedCents === 0);
  if (!ownedLine) return <EmptyState icon={icon} color={color} title={title} message={message} />;
  return (
    <Column gap={8} align="center" justify="center" style={styles.summary}>
      <PhotoFan {...ownedLine} />
      <Text role="heading" variant="screenTitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 },
  fan: { paddingBottom: 24 },
  frame: {
    width: 128,
    height: 172,
    marginHorizontal: -18,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  thumbnail: { flex: 1 },
}));
