import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatTimeAgo } from '@/lib/format/times';
import type { InboxNotification } from '@/lib/notifications/queries';

const TYPE_ICONS: Record<InboxNotification['type'], IconName> = {
  bibAlert: 'images',
  order: 'receipt',
  sale: 'cash',
  withdrawal: 'wallet',
  review: 'shield-checkmark',
  follow: 'person-add',
  comment: 'chatbubble',
  ownership: 'key',
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: InboxNotification;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { type, title, body, isRead, createdAt } = notification;
  const age = formatTimeAgo(createdAt);
  return (
    <Card
      onPress={onPress}
      gap={12}
      aria-label={`${isRead ? '' : 'Unread. '}${title}. ${body}. ${age}`}
      style={[styles.card, isRead && styles.readCard]}
    >
      <IconTile icon={TYPE_ICONS[type]} color={isRead ? 'mutedText' : 'accent'} size={44} />
      <Column flex={1} gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {body}
        </Text>
        <Text variant="metadata" color="mutedText">
          {age}
        </Text>
      </Column>
      {!isRead && <View style={styles.unreadMark} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  readCard: { backgroundColor: colors.page },
  unreadMark: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
