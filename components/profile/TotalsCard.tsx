import type { ReactNode } from 'react';
import { MeasureText, Stat, StatGroup } from '@/components/runs/Stat';
import { Column } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { formatInteger } from '@/lib/format/counts';
import { formatDistance, formatDuration, formatPace } from '@/lib/runs/format';
import { useLifetimeTotals } from '@/lib/runs/queries';

export function TotalsCard(): ReactNode {
  const { units } = useUser();
  const totals = useLifetimeTotals().data;
  if (!totals) return <Skeleton height={170} borderRadius={radii.panel} />;
  return (
    <HeroCard gap={14}>
      <Column gap={2} accessible>
        <Text variant="overline" color="secondaryText">
          All time
        </Text>
        <MeasureText variant="heroStat" {...formatDistance(totals.distanceM, units, 1)} />
      </Column>
      <StatGroup>
        <Stat label="Total runs" value={formatInteger(totals.runCount)} />
        <Stat label="Time" value={formatDuration(totals.durationS)} />
        <Stat label="Average pace" {...formatPace(totals, units)} />
      </StatGroup>
    </HeroCard>
  );
}
