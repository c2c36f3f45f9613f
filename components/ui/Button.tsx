import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createTint, type ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'buttonLabel',
  outlined: 'accent',
  tinted: 'accent',
  neutral: 'text',
  text: 'accent',
  destructive: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous alone. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={size === 'large' ? 20 : 18} color={labelColor} />}
      <Text variant={size === 'large' ? 'header' : 'bodyStrong'} color={labelColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
  },
  large: { minHeight: 54, gap: 8, paddingHorizontal: 16, borderRadius: radii.row },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 16, borderRadius: radii.pill },
  primary: { backgroundColor: colors.buttonFill },
  outlined: { borderWidth: 1.5, borderColor: colors.buttonFill },
  tinted: { borderWidth: 1, ...createTint(colors.brand) },
  neutral: { borderWidth: 1, borderColor: colors.strongBorder, backgroundColor: colors.card },
  text: {},
  destructive: { borderWidth: 1, ...createTint(colors.danger) },
  disabled: { opacity: 0.45 },
}));
