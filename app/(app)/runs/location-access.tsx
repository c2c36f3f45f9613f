import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { PermissionDenied } from '@/components/ui/PermissionDenied';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StartWorkoutButton } from '@/components/workouts/StartWorkoutButton';
import { useStartRun } from '@/lib/recording/hooks';
import type { LocationProblem } from '@/lib/services/location';
import { findWorkout } from '@/lib/workouts/catalogue';

const EXPLANATIONS: Record<LocationProblem, { title: string; message: string }> = {
  denied: {
    title: 'Allow location to record runs',
    message:
      'Splitframe measures your distance, pace and route with GPS. In Settings, allow location while using the app.',
  },
  approximate: {
    title: 'Turn on precise location',
    message:
      'An approximate location can be kilometres out, too far to measure a run. In Settings, turn on precise location for Splitframe.',
  },
  servicesOff: {
    title: 'Location is turned off',
    message:
      "Location is off for every app on this phone. Turn it on in your phone's Settings, then try again.",
  },
};

export default function LocationAccessScreen(): ReactNode {
  const { problem, workoutId } = useLocalSearchParams<{
    problem: LocationProblem;
    workoutId?: string;
  }>();
  const workout = findWorkout(workoutId);
  const startRun = useStartRun('dismissTo');
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <PermissionDenied
          icon="location-outline"
          {...(EXPLANATIONS[problem] ?? EXPLANATIONS.denied)}
        >
          {workout ? (
            <StartWorkoutButton workout={workout} isRetry />
          ) : (
            <Button
              label="Try again"
              variant="outlined"
              isBusy={startRun.isPending}
              onPress={startRun.mutate}
            />
          )}
        </PermissionDenied>
        <Notice icon="shield-checkmark" message="Location is used only during a run." />
      </ScrollContent>
    </Screen>
  );
}
