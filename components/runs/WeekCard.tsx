import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GoalProgressRow } from '@/components/goals/GoalProgressRow';
import { GoalSheet } from '@/components/goals/GoalSheet';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useUser } from '@/contexts/AccountContext';
import { useGoalStatus } from '@/lib/goals/queries';
import { formatLocalDate, getWeekStart } from '@/lib/runs/calendar';
import { formatDistance, formatDuration, formatPace, joinMeasure } from '@/lib/runs/format';
import { sumTotals, type DayTotals } from '@/lib/runs/history';
import { useWeekTotals } from '@/lib/runs/queries';
import { useToday } from '@/lib/runs/use-clock-time';
import { MeasureText, Stat, StatGroup } from './Stat';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

function DayBars({ days, today }: { days: DayTotals[]; today: string }): ReactNode {
  const { units } = useUser();
  const maxDistanceM = Math.max(1, ...days.map(({ distanceM }) => distanceM));
  return (
    <Row gap={6} align="flex-end" style={styles.bars}>
      {days.map(({ localDate, distanceM }) => (
        <Column
          key={localDate}
          gap={5}
          align="center"
          accessible
          aria-label={`${formatLocalDate(localDate, 'EEEE')}: ${joinMeasure(formatDistance(distanceM, units, 1))}`}
        >
          <View
            style={[
              styles.bar,
              distanceM === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM) },
            ]}
          />
          <Text
            variant="tabLabel"
            color={localDate === today ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >
            {formatLocalDate(localDate, 'EEEEE')}
          </Text>
          <View style={[styles.todayDot, { opacity: localDate === today ? 1 : 0 }]} />
        </Column>
      ))}
    </Row>
  );
}

export function WeekCard(): ReactNode {
  const { units } = useUser();
  const today = useToday();
  const { data: days = [] } = useWeekTotals(getWeekStart(today));
  const { distanceM, durationS, runCount } = sumTotals(days);
  const { data: goal = null } = useGoalStatus();
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  return (
    <>
      <HeroCard gap={10}>
        <Row gap={12} align="flex-start">
          <Column flex={1} gap={6}>
            <Text role="heading" variant="overline" style={styles.overline}>
              This week
            </Text>
            <MeasureText variant="heroStat" {...formatDistance(distanceM, units, 1)} />
          </Column>
          <DayBars days={days} today={today} />
        </Row>
        <StatGroup style={styles.totals}>
          <Stat label={runCount === 1 ? 'Run' : 'Runs'} value={String(runCount)} />
          <Stat label="Time" value={formatDuration(durationS)} />
          <Stat label="Pace" {...formatPace({ distanceM, durationS }, units)} />
        </StatGroup>
        <GoalProgressRow goal={goal} onEdit={() => setIsEditingGoal(true)} />
      </HeroCard>
      {isEditingGoal && <GoalSheet goal={goal} onClose={() => setIsEditingGoal(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  overline: { color: fixedColors.brightGreen },
  bars: { minHeight: MAX_BAR_HEIGHT + 28 },
  bar: { width: 15, borderRadius: 5, backgroundColor: fixedColors.brightGreen },
  emptyBar: { backgroundColor: applyOpacity(fixedColors.white, 0.16) },
  todayDot: {
    width: 4,
    height: 4,
    marginTop: -2,
    borderRadius: 2,
    backgroundColor: fixedColors.white,
  },
  totals: {
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(fixedColors.white, 0.1),
  },
});
