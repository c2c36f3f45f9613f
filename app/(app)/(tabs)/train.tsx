import type { ReactNode } from 'react';
import { ChallengeSections } from '@/components/challenges/ChallengeSections';
import { GoalCard } from '@/components/goals/GoalCard';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { FeaturedWorkouts } from '@/components/workouts/FeaturedWorkouts';
import { useRefreshOnReturn } from '@/lib/api/use-refresh-on-return';
import { useChallenges } from '@/lib/challenges/queries';
import { useRunSync } from '@/lib/runs/queries';
import { useTrainingSync } from '@/lib/training/queries';

export default function TrainScreen(): ReactNode {
  const { refetch: syncRuns } = useRunSync();
  const { refetch: syncTraining } = useTrainingSync();
  useRefreshOnReturn(useChallenges().refetch);
  return (
    <Screen header={<TabHeader title="Train" />}>
      <ScrollContent onRefresh={() => Promise.all([syncRuns(), syncTraining()])}>
        <GoalCard />
        <FeaturedWorkouts />
        <ChallengeSections />
      </ScrollContent>
    </Screen>
  );
}
