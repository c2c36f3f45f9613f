import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ThumbnailOptionProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A picture with its name, for a row of choices in a `ChipBar`. */
export function ThumbnailOption({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  children,
}: ThumbnailOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.option}
    >
      <View aria-hidden style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.picture}>{children}</View>
      </View>
      <Text
        variant="tabLabel"
        color={isSelected ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { alignItems: 'center', gap: 3 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.input, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  picture: {
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
