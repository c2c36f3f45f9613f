import { and, eq, gte } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { workoutStarts } from '../../db/schema/training.js';
import type { UserRow } from '../../db/schema/users.js';
import type { WorkoutStart } from './schemas.js';

export async function listWorkoutStarts(
  context: AppContext,
  user: UserRow,
  fromDate: string,
): Promise<{ items: WorkoutStart[] }> {
  const items = await context.database
    .select({ id: workoutStarts.id, localDate: workoutStarts.localDate })
    .from(workoutStarts)
    .where(and(eq(workoutStarts.userId, user.id), gte(workoutStarts.localDate, fromDate)));
  return { items };
}

/** Refuses none, because the workout has begun already, possibly offline. A repeat changes nothing. */
export async function saveWorkoutStart(
  context: AppContext,
  user: UserRow,
  start: WorkoutStart,
): Promise<void> {
  await context.database
    .insert(workoutStarts)
    .values({ ...start, userId: user.id })
    .onConflictDoNothing();
}
