import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stat } from '@/components/runs/Stat';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import { useUser } from '@/contexts/AccountContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatDuration, formatPace } from '@/lib/runs/format';
import { UNIT_DISTANCES_M } from '@/lib/runs/units';
import { formatStepTarget, getTargetPaceS } from '@/lib/workouts/format';
import type { PlannedStep } from '@/lib/workouts/workout';

/** A speed within this fraction of the target is on pace. GPS is no steadier than that. */
const ON_PACE_DEVIATION = 0.05;
/** The deviation at either end of the gauge. */
const MAX_DEVIATION = 0.2;
const MARKER_SIZE = 20;

function getVerdict(deviation: number): { text: string; color: ColorName } {
  if (deviation > ON_PACE_DEVIATION) return { text: 'Ease off', color: 'pace' };
  if (deviation < -ON_PACE_DEVIATION) return { text: 'Speed up', color: 'distance' };
  return { text: 'On pace', color: 'accent' };
}

function EndLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="metadata"
      color="secondaryText"
      maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      aria-hidden
    >
      {text}
    </Text>
  );
}

/** `deviation` is the fraction by which the speed exceeds the target, or null if either is unknown. */
function DeviationScale({ deviation }: { deviation: number | null }): ReactNode {
  const styles = useStyles();
  const verdict = deviation === null ? null : getVerdict(deviation);
  const percent = 50 + 50 * clamp((deviation ?? 0) / MAX_DEVIATION, -1, 1);
  return (
    <Column gap={8}>
      <View style={styles.track}>
        <View style={styles.targetBand} />
        {verdict && <View style={[styles.marker, { left: `${percent}%` }]} />}
      </View>
      <Row justify="space-between" gap={8}>
        <EndLabel text="Slower" />
        <Text
          variant="header"
          color={verdict?.color ?? 'mutedText'}
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        >
          {verdict?.text ?? 'Waiting for pace'}
        </Text>
        <EndLabel text="Faster" />
      </Row>
    </Column>
  );
}

/** The current pace against the target of `step`. `speedMps` is zero while unknown. */
export function PaceGauge({ step, speedMps }: { step: PlannedStep; speedMps: number }): ReactNode {
  const styles = useStyles();
  const { units } = useUser();
  const targetPaceS = getTargetPaceS(step, units);
  const target =
    targetPaceS === null
      ? { value: 'Any' }
      : { value: formatDuration(targetPaceS), unit: `/${units}` };
  return (
    <Card gap={10} style={styles.panel}>
      <Row>
        <Stat
          label="Current pace"
          align="center"
          variant="heroStat"
          color={speedMps > 0 ? 'text' : 'mutedText'}
          {...formatPace({ distanceM: speedMps, durationS: 1 }, units)}
        />
        <Stat label="Target pace" align="center" variant="heroStat" color="accent" {...target} />
      </Row>
      {targetPaceS === null ? (
        <Text variant="header" color="secondaryText" align="center">
          {formatStepTarget(step, units)}
        </Text>
      ) : (
        <DeviationScale
          deviation={speedMps > 0 ? (speedMps * targetPaceS) / UNIT_DISTANCES_M[units] - 1 : null}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingVertical: 12,
    paddingHorizontal: 12,
    borderRadius: radii.panel,
  },
  track: {
    height: 10,
    marginHorizontal: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  targetBand: {
    width: `${(100 * ON_PACE_DEVIATION) / MAX_DEVIATION}%`,
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
