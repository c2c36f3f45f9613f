import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createTint, type ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'accent', icon }: BadgeProps): ReactNode {
  return (
    <Row gap={4} style={[styles.badge, createTint(useColors()[color])]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="tabLabel" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.badge, borderWidth: 1 },
});
