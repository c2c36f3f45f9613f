import { useState, type ReactNode } from 'react';
import { StartRunButton } from '@/components/recording/StartRunButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import type { Analysis } from '@/lib/analysis/analysis';
import { useAnalysis } from '@/lib/analysis/queries';
import type { Period } from '@/lib/runs/calendar';
import { sumTotals } from '@/lib/runs/history';
import { useRunSync } from '@/lib/runs/queries';
import { PaceCard, VolumeCard } from './TrendCards';
import { ZonesCard } from './ZonesCard';

const PERIOD_SEGMENTS: Segment<Period>[] = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
];

function AnalysisCharts({ period, totals, zones }: Analysis): ReactNode {
  if (sumTotals(totals).runCount === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Nothing to chart yet"
        message={`Runs from the last ${totals.length} ${period}s appear here as trends and effort zones.`}
      >
        <StartRunButton label="Start run" />
      </EmptyState>
    );
  }
  return (
    <>
      <VolumeCard period={period} totals={totals} />
      <PaceCard period={period} totals={totals} />
      <Section title="Effort zones">
        {zones ? (
          <ZonesCard {...zones} />
        ) : (
          <Notice message="Your zones come from your best efforts. Run a kilometre or more to get them." />
        )}
      </Section>
    </>
  );
}

export function AnalysisReport(): ReactNode {
  const [period, setPeriod] = useState<Period>('week');
  const analysisQuery = useAnalysis(period);
  const { refetch: syncRuns } = useRunSync();
  return (
    <ScrollContent onRefresh={syncRuns}>
      <SegmentedControl
        accessibilityLabel="Period"
        segments={PERIOD_SEGMENTS}
        value={period}
        onChange={setPeriod}
      />
      <QueryState query={analysisQuery} skeleton={<BlockSkeletons heights={[280, 280]} />}>
        {(analysis) => <AnalysisCharts key={period} {...analysis} />}
      </QueryState>
    </ScrollContent>
  );
}
