import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { AppContext } from '../../context.js';
import { weeklyGoals } from '../../db/schema/training.js';
import type { UserRow } from '../../db/schema/users.js';
import type { WeeklyGoal } from './schemas.js';

export async function listGoals(
  context: AppContext,
  user: UserRow,
): Promise<{ items: WeeklyGoal[] }> {
  const items = await context.database
    .select(omit(getTableColumns(weeklyGoals), ['userId']))
    .from(weeklyGoals)
    .where(eq(weeklyGoals.userId, user.id))
    .orderBy(weeklyGoals.weekStart);
  return { items };
}

export async function saveGoal(
  context: AppContext,
  user: UserRow,
  goal: WeeklyGoal,
): Promise<void> {
  await context.database
    .insert(weeklyGoals)
    .values({ ...goal, userId: user.id })
    .onConflictDoUpdate({ target: [weeklyGoals.userId, weeklyGoals.weekStart], set: goal });
}
