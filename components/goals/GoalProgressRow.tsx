import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import type { GoalStatus } from '@/lib/goals/goals';
import { formatProgress } from '@/lib/training/metrics';

interface GoalProgressRowProps {
  goal: GoalStatus | null;
  onEdit: () => void;
}

/** The weekly goal inside the card of the Runs tab. */
export function GoalProgressRow({ goal, onEdit }: GoalProgressRowProps): ReactNode {
  const { units } = useUser();
  return (
    <Touchable accessibilityHint="Opens the goal editor" onPress={onEdit} style={styles.row}>
      <Row gap={6}>
        <Icon name={goal?.isMet ? 'checkmark-circle' : 'flag'} size={15} color="accent" />
        <Row flex={1} wraps justify="space-between" style={styles.texts}>
          <Text variant="label">{goal ? 'Weekly goal' : 'Set a weekly goal'}</Text>
          {goal && <Text variant="label">{formatProgress(goal, units)}</Text>}
        </Row>
        <Icon name="chevron-forward" size={15} color="secondaryText" />
      </Row>
      {goal && (
        <ProgressBar fraction={goal.progress / goal.target} accessibilityLabel="Goal progress" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 8, marginBottom: -4 },
  texts: { columnGap: 8 },
});
