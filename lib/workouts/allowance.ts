import { between, count } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/database/database';
import type { Recording } from '@/lib/database/schema/runs';
import { workoutStarts } from '@/lib/database/schema/training';
import { addLocalDays } from '@/lib/runs/calendar';

export const FREE_WORKOUTS_PER_WEEK = 2;

export async function insertWorkoutStart(
  database: LocalDatabase,
  { id, localDate }: Recording,
): Promise<void> {
  await database.insert(workoutStarts).values({ id, localDate, isSynced: false });
}

export async function countRemainingWorkouts(
  database: LocalDatabase,
  weekStart: string,
): Promise<number> {
  const starts = await database
    .select({ count: count() })
    .from(workoutStarts)
    .where(between(workoutStarts.localDate, weekStart, addLocalDays(weekStart, 6)))
    .get();
  return Math.max(0, FREE_WORKOUTS_PER_WEEK - (starts?.count ?? 0));
}
