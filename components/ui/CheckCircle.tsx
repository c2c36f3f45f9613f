import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { Column } from './Flex';
import { Icon } from './Icon';

/** Draws a selection state. The control around it carries the role and the label. */
export function CheckCircle({
  isChecked,
  isOnPhoto,
}: {
  isChecked: boolean;
  isOnPhoto?: boolean;
}): ReactNode {
  const styles = useStyles();
  const markStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isChecked ? 1 : 0, { duration: 200, dampingRatio: 0.7 }) }],
  }));
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.circle, isOnPhoto && styles.circleOnPhoto, isChecked && styles.checkedCircle]}
    >
      <Animated.View style={markStyle}>
        <Icon name="checkmark" size={17} color="buttonLabel" />
      </Animated.View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.mutedText,
  },
  circleOnPhoto: {
    borderColor: fixedColors.white,
    backgroundColor: applyOpacity(fixedColors.black, 0.3),
  },
  checkedCircle: { borderColor: colors.buttonFill, backgroundColor: colors.buttonFill },
}));
