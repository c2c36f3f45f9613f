import type { ReactNode } from 'react';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { Card } from './Card';
import { CheckCircle } from './CheckCircle';

interface RadioCardProps {
  isSelected: boolean;
  onPress: () => void;
  verticalPadding?: number;
  /** Laid out in a row before the check circle. */
  children: ReactNode;
}

export function RadioCard({
  isSelected,
  onPress,
  verticalPadding = 22,
  children,
}: RadioCardProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      gap={14}
      style={[styles.card, { paddingVertical: verticalPadding }, isSelected && styles.selectedCard]}
    >
      {children}
      <CheckCircle isChecked={isSelected} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5 },
  selectedCard: { borderColor: colors.buttonFill, backgroundColor: colors.card },
}));
