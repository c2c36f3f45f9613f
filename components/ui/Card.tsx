import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  gap?: number;
  onPress?: () => void;
}

export function Card({ gap, onPress, style, ...props }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, { gap }, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
