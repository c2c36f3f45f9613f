import { useState, type ReactNode } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import type { ChartProps } from '@/components/charts/ChartFrame';
import { PaceChart } from '@/components/charts/PaceChart';
import { MeasureText } from '@/components/runs/Stat';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import type { Analysis } from '@/lib/analysis/analysis';
import { formatCount } from '@/lib/format/counts';
import { formatLocalDate, type Period } from '@/lib/runs/calendar';
import {
  formatDistance,
  formatDuration,
  formatHours,
  formatPace,
  joinMeasure,
  type Measure,
} from '@/lib/runs/format';
import { sumTotals, type RunTotals } from '@/lib/runs/history';
import { UNIT_DISTANCES_M } from '@/lib/runs/units';

type TrendProps = Pick<Analysis, 'period' | 'totals'>;

interface TrendCardProps extends TrendProps {
  title: string;
  formatHeadline: (totals: RunTotals) => Measure;
  children: (chartProps: Omit<ChartProps, 'formatTick'>) => ReactNode;
}

const DATE_PATTERNS = {
  week: { axis: 'd MMM', caption: "'Week of' d MMMM" },
  month: { axis: 'MMM', caption: 'MMMM yyyy' },
};

/** Over a shorter distance, an average pace is mostly GPS error. */
const MIN_PACE_DISTANCE_M = 100;

function getAxisLabel(period: Period, startDate: string, index: number): string | undefined {
  return index % 3 === 1 ? formatLocalDate(startDate, DATE_PATTERNS[period].axis) : undefined;
}

/** A chart under the figures of the selected period, or of all periods while none is selected. */
function TrendCard({ title, period, totals, formatHeadline, children }: TrendCardProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selection = selectedIndex === null ? undefined : totals[selectedIndex];
  const shownTotals = selection ?? sumTotals(totals);
  const headline = formatHeadline(shownTotals);
  const caption = selection
    ? formatLocalDate(selection.startDate, DATE_PATTERNS[period].caption)
    : `Last ${totals.length} ${period}s`;
  return (
    <Section title={title}>
      <Card gap={12}>
        <Column>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
          <Row wraps justify="space-between" style={{ columnGap: 12 }}>
            <MeasureText variant="liveStat" {...headline} />
            <Text variant="label" color="secondaryText">
              {formatCount(shownTotals.runCount, 'run')} · {formatHours(shownTotals.durationS)}
            </Text>
          </Row>
        </Column>
        {children({
          selectedIndex,
          onSelect: setSelectedIndex,
          accessibilityLabel: `${title} by ${period}`,
          accessibilityValue: `${caption}: ${joinMeasure(headline)}`,
        })}
      </Card>
    </Section>
  );
}

export function VolumeCard({ period, totals }: TrendProps): ReactNode {
  const { units } = useUser();
  const bars = totals.map(({ startDate, distanceM }, index) => ({
    value: distanceM / UNIT_DISTANCES_M[units],
    axisLabel: getAxisLabel(period, startDate, index),
  }));
  return (
    <TrendCard
      title="Distance"
      period={period}
      totals={totals}
      formatHeadline={({ distanceM }) => formatDistance(distanceM, units, 1)}
    >
      {(chartProps) => <BarChart {...chartProps} bars={bars} formatTick={String} />}
    </TrendCard>
  );
}

export function PaceCard({ period, totals }: TrendProps): ReactNode {
  const { units } = useUser();
  const points = totals.map(({ startDate, distanceM, durationS }, index) => ({
    paceS:
      distanceM < MIN_PACE_DISTANCE_M ? null : (durationS / distanceM) * UNIT_DISTANCES_M[units],
    axisLabel: getAxisLabel(period, startDate, index),
  }));
  return (
    <TrendCard
      title="Average pace"
      period={period}
      totals={totals}
      formatHeadline={(shownTotals) => formatPace(shownTotals, units)}
    >
      {(chartProps) => <PaceChart {...chartProps} points={points} formatTick={formatDuration} />}
    </TrendCard>
  );
}
