import { keyBy } from 'es-toolkit';
import type { Schemas } from '@/lib/api/types';
import type { LocalDatabase } from '@/lib/database/database';
import { weeklyGoals } from '@/lib/database/schema/training';
import { DISTANCE_TOLERANCE_M } from '@/lib/recording/track';
import { addLocalDays } from '@/lib/runs/calendar';
import { listPeriodTotals } from '@/lib/runs/history';
import type { TargetProgress } from '@/lib/training/metrics';

export type WeeklyGoal = Schemas['WeeklyGoal'];

interface WeekResult extends TargetProgress {
  isMet: boolean;
}

export interface GoalStatus extends WeekResult {
  /** Consecutive weeks that met their own goal. The current week cannot break it until it ends. */
  streakWeekCount: number;
}

export async function saveGoal(database: LocalDatabase, goal: WeeklyGoal): Promise<void> {
  const row = { ...goal, isSynced: false };
  await database
    .insert(weeklyGoals)
    .values(row)
    .onConflictDoUpdate({ target: weeklyGoals.weekStart, set: row });
}

/** Returns null if no goal holds in the week of `currentWeekStart`. */
export async function getGoalStatus(
  database: LocalDatabase,
  currentWeekStart: string,
): Promise<GoalStatus | null> {
  const goals = await database.select().from(weeklyGoals).orderBy(weeklyGoals.weekStart);
  if (!goals[0]) return null;
  const weeks = keyBy(
    await listPeriodTotals(database, 'week', goals[0].weekStart),
    ({ startDate }) => startDate,
  );

  function getWeekResult(weekStart: string): WeekResult | null {
    const goal = goals.findLast((candidate) => candidate.weekStart <= weekStart);
    if (!goal?.target) return null;
    const { metric, target } = goal;
    const { runCount = 0, distanceM = 0 } = weeks[weekStart] ?? {};
    return metric === 'runs'
      ? { metric, target, progress: runCount, isMet: runCount >= target }
      : { metric, target, progress: distanceM, isMet: distanceM + DISTANCE_TOLERANCE_M >= target };
  }

  const result = getWeekResult(currentWeekStart);
  if (!result) return null;
  let pastWeekCount = 0;
  while (getWeekResult(addLocalDays(currentWeekStart, -7 * (pastWeekCount + 1)))?.isMet)
    pastWeekCount += 1;
  return { ...result, streakWeekCount: pastWeekCount + (result.isMet ? 1 : 0) };
}
