import type { ReactNode } from 'react';
import { Stat, StatGroup } from '@/components/runs/Stat';
import { Column } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import { formatDistance } from '@/lib/runs/format';
import { useThresholdPaceS } from '@/lib/workouts/hooks';
import { estimateTotals, planSteps, type Workout } from '@/lib/workouts/workout';
import { CATEGORIES } from './categories';
import { StepGraph } from './StepGraph';
import { CategoryLine } from './WorkoutCard';

export function WorkoutHero({ workout }: { workout: Workout }): ReactNode {
  const { units } = useUser();
  const steps = planSteps(workout.blocks, useThresholdPaceS());
  const { durationMin, distanceM } = estimateTotals(steps);
  return (
    <HeroCard tone={CATEGORIES[workout.category].tone} gap={16}>
      <Column gap={2}>
        <CategoryLine workout={workout} />
        <Text role="heading" variant="tabTitle">
          {workout.name}
        </Text>
      </Column>
      <StepGraph steps={steps} height={84} />
      <StatGroup>
        <Stat label="Time" value={String(durationMin)} unit="min" />
        <Stat label="Distance" {...formatDistance(distanceM, units, 1)} />
        <Stat label="Steps" value={String(steps.length)} />
      </StatGroup>
    </HeroCard>
  );
}
