import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { getMaxTextScale, textVariants, type TextVariant } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxTextScale(variantStyle.fontSize)}
      // `flexShrink` makes long or enlarged text wrap inside a row instead of overflowing it.
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
