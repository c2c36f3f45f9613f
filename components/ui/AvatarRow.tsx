import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Column } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AvatarRowProps {
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  /** A button beside the pressable area, so that a screen reader reaches both. */
  action: ReactNode;
  onPress: () => void;
}

/** A card for a person or a club in a list. */
export function AvatarRow({ avatar, title, subtitle, action, onPress }: AvatarRowProps): ReactNode {
  return (
    <Card gap={10} style={styles.card}>
      <Touchable onPress={onPress} style={styles.link}>
        {avatar}
        <Column flex={1} gap={2} align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="metadata" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
