import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PhotoLabelProps {
  text: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small label that stays legible on any photo. */
export function PhotoLabel({ text, icon, style }: PhotoLabelProps): ReactNode {
  return (
    <ThemeContext value="dark">
      <Row gap={4} style={[styles.label, style]}>
        {icon && <Icon name={icon} size={12} />}
        <Text variant="tabLabel" numberOfLines={1}>
          {text}
        </Text>
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: radii.badge,
    backgroundColor: applyOpacity(fixedColors.black, 0.62),
  },
});
