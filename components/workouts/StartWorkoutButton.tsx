import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { openRecordScreen, useRecorderStatus } from '@/lib/recording/hooks';
import { useStartWorkout } from '@/lib/workouts/hooks';
import type { Workout } from '@/lib/workouts/workout';

interface StartWorkoutButtonProps {
  workout: Workout;
  /** For the screen that explains missing location access, which the run then replaces. */
  isRetry?: boolean;
}

export function StartWorkoutButton({ workout, isRetry }: StartWorkoutButtonProps): ReactNode {
  const { startWorkout, isPending } = useStartWorkout(workout, isRetry ? 'dismissTo' : undefined);
  const hasOpenRun = useRecorderStatus() !== 'idle' && !isPending;
  if (hasOpenRun)
    return <Button label="Back to your run" icon="pulse" onPress={openRecordScreen} />;
  if (isRetry)
    return (
      <Button label="Try again" variant="outlined" isBusy={isPending} onPress={startWorkout} />
    );
  return <Button label="Start workout" icon="play" isBusy={isPending} onPress={startWorkout} />;
}
