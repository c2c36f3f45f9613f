import { useStartRun } from '@/lib/recording/hooks';
import { getWeekStart } from '@/lib/runs/calendar';
import { useRecords, useRunQuery } from '@/lib/runs/queries';
import { useToday } from '@/lib/runs/use-clock-time';
import { useProGate } from '@/lib/subscription/pro-gate';
import { estimateThresholdPaceS, findReferenceEffort } from '@/lib/training/zones';
import { countRemainingWorkouts } from './allowance';
import { createPlayback } from './playback';
import { DEFAULT_THRESHOLD_PACE_S, type Workout } from './workout';

/** Returns the free workouts left this week, or undefined until SQLite has answered. */
export function useRemainingWorkoutCount(): number | undefined {
  const weekStart = getWeekStart(useToday());
  return useRunQuery(['remaining-workouts', weekStart], (database) =>
    countRemainingWorkouts(database, weekStart),
  ).data;
}

export function useThresholdPaceS(): number {
  const effort = findReferenceEffort(useRecords().data ?? []);
  return effort ? estimateThresholdPaceS(effort) : DEFAULT_THRESHOLD_PACE_S;
}

/** Starts `workout`, after the paywall if it is Pro-only or the week's free workouts are used. */
export function useStartWorkout(
  workout: Workout,
  navigation?: 'dismissTo',
): { startWorkout: () => void; isPending: boolean } {
  const startRun = useStartRun(navigation);
  const requirePro = useProGate();
  const remainingCount = useRemainingWorkoutCount();
  const thresholdPaceS = useThresholdPaceS();
  const startPlayback = (): void => startRun.mutate(createPlayback(workout, thresholdPaceS));
  const needsPro = workout.isProOnly || remainingCount === 0;
  return {
    startWorkout: needsPro ? () => requirePro('workouts', startPlayback) : startPlayback,
    isPending: startRun.isPending || remainingCount === undefined,
  };
}
