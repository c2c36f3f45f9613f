import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fixedColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createThemedStyles, ThemeContext, useThemeName } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` is for a button on a photo, map or camera. */
  variant?: 'surface' | 'primary' | 'overlay' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
}

const MAX_BADGE_COUNT = 99;

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const themeName = useThemeName();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={badgeCount > 0 ? `${accessibilityLabel}, ${badgeCount}` : accessibilityLabel}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <ThemeContext value={variant === 'overlay' ? 'dark' : themeName}>
        <Icon name={icon} size={21} color={variant === 'primary' ? 'buttonLabel' : 'text'} />
      </ThemeContext>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tabLabel" color="buttonLabel" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.buttonFill },
  overlay: { backgroundColor: fixedColors.scrim },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.buttonFill,
  },
}));
