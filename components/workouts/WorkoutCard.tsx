import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/contexts/AccountContext';
import { formatDistance, joinMeasure } from '@/lib/runs/format';
import { useIsPro } from '@/lib/subscription/pro-gate';
import { useThresholdPaceS } from '@/lib/workouts/hooks';
import { estimateTotals, planSteps, type Workout } from '@/lib/workouts/workout';
import { CATEGORIES } from './categories';
import { StepGraph } from './StepGraph';

export function CategoryLine({ workout }: { workout: Workout }): ReactNode {
  const isPro = useIsPro();
  const { label, icon } = CATEGORIES[workout.category];
  return (
    <Row gap={6} style={styles.categoryLine}>
      <Icon name={icon} size={13} />
      <Text variant="overline" style={styles.category}>
        {label}
      </Text>
      {workout.isProOnly && !isPro && <Badge label="Pro" icon="lock-closed" color="record" />}
    </Row>
  );
}

export function WorkoutCard({ workout }: { workout: Workout }): ReactNode {
  const { units } = useUser();
  const steps = planSteps(workout.blocks, useThresholdPaceS());
  const { durationMin, distanceM } = estimateTotals(steps);
  return (
    <Touchable onPress={() => router.navigate(`/workouts/${workout.id}`)}>
      <HeroCard tone={CATEGORIES[workout.category].tone} gap={12}>
        <CategoryLine workout={workout} />
        <StepGraph steps={steps} height={52} />
        <Column>
          <Text variant="sheetTitle" numberOfLines={1} adjustsFontSizeToFit>
            {workout.name}
          </Text>
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit style={styles.totals}>
            {durationMin} min · about {joinMeasure(formatDistance(distanceM, units, 1))}
          </Text>
        </Column>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  categoryLine: { minHeight: 22 },
  category: { flexGrow: 1 },
  totals: { opacity: 0.75 },
});
