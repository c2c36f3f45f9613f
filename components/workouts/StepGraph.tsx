import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { useColors } from '@/contexts/ThemeContext';
import { ZONE_IDS, ZONES } from '@/lib/training/zones';
import { estimateStepDurationS, type PlannedStep } from '@/lib/workouts/workout';

interface StepGraphProps {
  steps: PlannedStep[];
  height: number;
  /** Dims every other step. */
  currentIndex?: number;
}

/** One bar for each step: its width is the step's time and its height the effort. */
export function StepGraph({ steps, height, currentIndex }: StepGraphProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap={2} align="flex-end" aria-hidden style={{ height }}>
      {steps.map((step, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              flex: estimateStepDurationS(step),
              height: (height * (ZONE_IDS.indexOf(step.zoneId) + 1)) / ZONE_IDS.length,
              backgroundColor: colors[ZONES[step.zoneId].color],
              opacity: currentIndex === undefined || index === currentIndex ? 1 : 0.3,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minWidth: 2, borderRadius: 4 } });
