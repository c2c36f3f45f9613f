import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { useColors } from '@/contexts/ThemeContext';
import { ZONES } from '@/lib/training/zones';
import { formatStepLength, formatStepTarget, getStepTitle } from '@/lib/workouts/format';
import { useThresholdPaceS } from '@/lib/workouts/hooks';
import { planSteps, type PlannedStep, type WorkoutBlock } from '@/lib/workouts/workout';

function StepRow({ step }: { step: PlannedStep }): ReactNode {
  const { units } = useUser();
  const backgroundColor = useColors()[ZONES[step.zoneId].color];
  return (
    <Row gap={12} accessible>
      <View style={[styles.zoneMark, { backgroundColor }]} />
      <Column flex={1}>
        <Text variant="bodyStrong">{getStepTitle(step)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatStepTarget(step, units)}
        </Text>
      </Column>
      <Text variant="price">{formatStepLength(step.length, units)}</Text>
    </Row>
  );
}

/** One card for each block, with a repeated block drawn once. */
export function StepList({ blocks }: { blocks: WorkoutBlock[] }): ReactNode {
  const thresholdPaceS = useThresholdPaceS();
  return blocks.map((block, blockIndex) => (
    <Card key={blockIndex} gap={12} style={styles.card}>
      {block.repeatCount > 1 && (
        <Row>
          <Badge icon="repeat" label={`Repeat ${block.repeatCount} times`} />
        </Row>
      )}
      {planSteps([{ ...block, repeatCount: 1 }], thresholdPaceS).map((step, stepIndex) => (
        <StepRow key={stepIndex} step={step} />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  zoneMark: { width: 5, alignSelf: 'stretch', borderRadius: radii.pill },
});
