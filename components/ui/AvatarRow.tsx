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
  // With large text the action moves to a second line, so the title keeps its width.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: 12,
  },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
