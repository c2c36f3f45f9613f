import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { useUser } from '@/contexts/AccountContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatDistance, formatDuration, formatElevation, formatPace } from '@/lib/runs/format';
import type { Run } from '@/lib/runs/run-repository';
import { Stat, StatGroup } from './Stat';

export function RunStats({ run }: { run: Run }): ReactNode {
  const styles = useStyles();
  const { units } = useUser();
  const hasAltitudes = run.elevationProfileM.length > 0;
  return (
    <Card gap={14}>
      <StatGroup>
        <Stat label="Distance" variant="heroStat" {...formatDistance(run.distanceM, units)} />
        <Stat label="Average pace" variant="heroStat" {...formatPace(run, units)} />
      </StatGroup>
      <StatGroup style={styles.secondaryStats}>
        <Stat label="Moving time" value={formatDuration(run.durationS)} />
        <Stat label="Elapsed time" value={formatDuration(run.elapsedS)} />
        <Stat label="Ascent" {...formatElevation(hasAltitudes ? run.elevGainM : null, units)} />
      </StatGroup>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  secondaryStats: { paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.border },
}));
