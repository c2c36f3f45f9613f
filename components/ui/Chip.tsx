import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { gutters, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'buttonLabel' : 'secondaryText';

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      onPress={handlePress}
      aria-label={label}
      aria-selected={isSelected}
      style={styles.touchArea}
    >
      <Row gap={6} style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A row of chips that scrolls from one edge of the screen to the other. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.buttonFill, borderColor: colors.buttonFill },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: 8, paddingHorizontal: gutters.list },
}));
