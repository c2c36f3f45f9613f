import type { ReactNode } from 'react';
import { Stat } from '@/components/runs/Stat';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { LiveStatus } from '@/lib/recording/recorder-state';
import type { RunProgress } from '@/lib/recording/run-tracker';
import { formatDistance, formatDuration, formatElevation, formatPace } from '@/lib/runs/format';

/** Over a shorter distance, the average pace is mostly GPS error. */
const MIN_AVERAGE_PACE_DISTANCE_M = 20;

interface LiveStatsProps {
  progress: RunProgress;
  status: LiveStatus;
  altitudeM: number | null;
}

export function LiveStats({ progress, status, altitudeM }: LiveStatsProps): ReactNode {
  const styles = useStyles();
  const { units } = useUser();
  const { distanceM, durationS } = progress;
  const isClockStopped = status === 'paused' || status === 'interrupted' || progress.isAutopaused;
  const speedMps = status === 'recording' ? progress.currentSpeedMps : 0;
  const currentPace = formatPace({ distanceM: speedMps, durationS: 1 }, units);
  const averagePace = formatPace(
    { distanceM: distanceM < MIN_AVERAGE_PACE_DISTANCE_M ? 0 : distanceM, durationS },
    units,
  );
  return (
    <>
      <Row>
        <Stat
          label="Time"
          align="center"
          variant="timer"
          color={isClockStopped ? 'mutedText' : 'text'}
          value={formatDuration(Math.floor(durationS))}
        />
      </Row>
      <Card style={styles.panel}>
        <Row align="flex-start" style={styles.row}>
          <Stat
            label="Distance"
            align="center"
            variant="heroStat"
            {...formatDistance(distanceM, units)}
          />
          <Stat
            label="Current pace"
            align="center"
            variant="heroStat"
            color={speedMps > 0 ? 'pace' : 'mutedText'}
            {...currentPace}
          />
        </Row>
        <Row align="flex-start" style={[styles.row, styles.secondRow]}>
          <Stat
            label="Altitude"
            align="center"
            variant="liveStat"
            {...formatElevation(altitudeM, units)}
          />
          <Stat label="Average pace" align="center" variant="liveStat" {...averagePace} />
        </Row>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingVertical: 0, paddingHorizontal: 4, borderRadius: radii.panel },
  row: { paddingVertical: 12 },
  secondRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
