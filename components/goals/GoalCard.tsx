import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasureText } from '@/components/runs/Stat';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { formatCount } from '@/lib/format/counts';
import type { GoalStatus } from '@/lib/goals/goals';
import { useGoalStatus } from '@/lib/goals/queries';
import { countDaysLeft } from '@/lib/runs/calendar';
import { joinMeasure } from '@/lib/runs/format';
import { useToday } from '@/lib/runs/use-clock-time';
import { formatAmount, formatProgress, formatRemainder } from '@/lib/training/metrics';
import { GoalSheet } from './GoalSheet';

function Heading(): ReactNode {
  return (
    <Text role="heading" variant="overline" style={styles.overline}>
      Weekly goal
    </Text>
  );
}

function NoGoal({ onEdit }: { onEdit: () => void }): ReactNode {
  return (
    <HeroCard gap={16}>
      <Row gap={18}>
        <ProgressRing fraction={0}>
          <Icon name="flag" size={30} />
        </ProgressRing>
        <Column flex={1} gap={4}>
          <Heading />
          <Text variant="sheetTitle">Give your week a finish line</Text>
          <Text variant="caption" color="secondaryText">
            By distance or by runs.
          </Text>
        </Column>
      </Row>
      <Button label="Set a weekly goal" size="small" onPress={onEdit} />
    </HeroCard>
  );
}

function CurrentGoal({ goal, onEdit }: { goal: GoalStatus; onEdit: () => void }): ReactNode {
  const { units } = useUser();
  const daysLeft = formatCount(countDaysLeft(useToday(), 'week'), 'day');
  const { metric, progress, target, isMet, streakWeekCount } = goal;
  return (
    <HeroCard gap={16}>
      <Row gap={18}>
        <ProgressRing fraction={Math.min(1, progress / target)}>
          {isMet ? (
            <Icon name="checkmark" size={40} />
          ) : (
            <Text variant="stat" maxFontSizeMultiplier={1}>
              {Math.floor((100 * progress) / target)}%
            </Text>
          )}
        </ProgressRing>
        <Column flex={1} gap={2}>
          <Heading />
          <View accessible aria-label={formatProgress(goal, units)}>
            <MeasureText
              variant="heroStat"
              value={formatAmount(metric, progress, units).value}
              unit={`/ ${joinMeasure(formatAmount(metric, target, units))}`}
            />
          </View>
          <Text variant="caption" color="secondaryText">
            {isMet ? 'Goal met. Well run.' : `${formatRemainder(goal, units)} · ${daysLeft} left`}
          </Text>
        </Column>
      </Row>
      <Row gap={10}>
        <IconTile icon="flame" color={streakWeekCount > 0 ? 'record' : 'secondaryText'} />
        <Text variant="bodyStrong" style={styles.streak}>
          {streakWeekCount > 0 ? `${streakWeekCount}-week streak` : 'Meet it to start a streak'}
        </Text>
        <Button
          label="Edit"
          accessibilityLabel="Edit goal"
          size="small"
          variant="tinted"
          onPress={onEdit}
        />
      </Row>
    </HeroCard>
  );
}

export function GoalCard(): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => setIsEditing(true);
  return (
    <QueryState
      query={useGoalStatus()}
      skeleton={<Skeleton height={196} borderRadius={radii.panel} />}
    >
      {(goal) => (
        <>
          {goal ? <CurrentGoal goal={goal} onEdit={openEditor} /> : <NoGoal onEdit={openEditor} />}
          {isEditing && <GoalSheet goal={goal} onClose={() => setIsEditing(false)} />}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  overline: { color: fixedColors.brightGreen },
  streak: { flexGrow: 1 },
});
