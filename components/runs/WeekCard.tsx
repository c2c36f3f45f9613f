import { sumBy } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { FLOATING_SHADOW, radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useUser } from '@/contexts/AccountContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { formatLocalDate, getLocalDateTime, getWeekStart } from '@/lib/runs/calendar';
import { formatDistance, formatDuration, formatPace, joinMeasure } from '@/lib/runs/format';
import type { DayTotals } from '@/lib/runs/history';
import { useWeekTotals } from '@/lib/runs/queries';
import { useClockTime } from '@/lib/runs/use-clock-time';
import { MeasureText, Stat } from './Stat';

const DATE_REFRESH_INTERVAL_MS = 30_000;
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
  const today = getLocalDateTime(useClockTime(DATE_REFRESH_INTERVAL_MS)).localDate;
  const { data: days = [] } = useWeekTotals(getWeekStart(today));
  const distanceM = sumBy(days, (day) => day.distanceM);
  const durationS = sumBy(days, (day) => day.durationS);
  const runCount = sumBy(days, (day) => day.runCount);
  return (
    <ThemeContext value="dark">
      <LinearGradient
        colors={[fixedColors.darkGreen, fixedColors.darkestGreen]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <Row gap={12} align="flex-start">
          <Column flex={1} gap={6}>
            <Text role="heading" variant="overline" style={styles.overline}>
              This week
            </Text>
            <MeasureText variant="heroStat" {...formatDistance(distanceM, units, 1)} />
          </Column>
          <DayBars days={days} today={today} />
        </Row>
        <Row gap={12} align="flex-start" style={styles.totals}>
          <Stat label={runCount === 1 ? 'Run' : 'Runs'} value={String(runCount)} />
          <Stat label="Time" value={formatDuration(durationS)} />
          <Stat label="Pace" {...formatPace({ distanceM, durationS }, units)} />
        </Row>
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 18, borderRadius: radii.panel, boxShadow: FLOATING_SHADOW },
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
