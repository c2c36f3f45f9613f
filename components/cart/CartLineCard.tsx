import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import type { CartLine } from '@/lib/cart/cart-groups';
import { formatMoney } from '@/lib/format/money';

export function CartLineCard({
  line,
  onOpen,
  onRemove,
}: {
  line: CartLine;
  onOpen: () => void;
  onRemove: () => void;
}): ReactNode {
  const { photo, eventName, previousPrice } = line;
  return (
    <Card gap={12} style={styles.card}>
      <Touchable aria-label="View photo" onPress={onOpen}>
        <RemoteImage
          url={photo.thumbnailUrl}
          thumbhash={photo.thumbhash}
          contentPosition="top"
          style={styles.thumbnail}
        />
      </Touchable>
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {eventName}
        </Text>
        <Text
          variant="metadata"
          color="secondaryText"
        >{`${photo.width} × ${photo.height} px, no watermark`}</Text>
        <Row gap={8} wraps>
          <Text variant="price" color="accent">
            {formatMoney(line.priceCents, line.currency)}
          </Text>
          {previousPrice && (
            <Badge
              color="record"
              label={`Was ${formatMoney(previousPrice.priceCents, previousPrice.currency)}`}
            />
          )}
        </Row>
      </Column>
      <IconButton
        icon="trash-outline"
        variant="plain"
        accessibilityLabel="Remove from cart"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: 4 },
  thumbnail: { width: 76, height: 76, borderRadius: radii.iconTile },
});
