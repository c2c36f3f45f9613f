import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { getWeekStart } from '@/lib/runs/calendar';
import { useRunMutation, useRunQuery } from '@/lib/runs/queries';
import { useToday } from '@/lib/runs/use-clock-time';
import { getGoalStatus, saveGoal, type GoalStatus, type WeeklyGoal } from './goals';

export function useGoalStatus(): UseQueryResult<GoalStatus | null> {
  const weekStart = getWeekStart(useToday());
  return useRunQuery(['goal', weekStart], (database) => getGoalStatus(database, weekStart));
}

/** Sets the goal from this week on. A null `target` removes it. */
export function useSaveGoal(): UseMutationResult<void, Error, Omit<WeeklyGoal, 'weekStart'>> {
  const { database } = useAccount();
  const weekStart = getWeekStart(useToday());
  return useRunMutation((goal) => saveGoal(database, { ...goal, weekStart }));
}
