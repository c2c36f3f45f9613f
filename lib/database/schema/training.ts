import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '@/lib/api/types';

/** In the shape of the API's `WeeklyGoal`. A goal holds until the week of the next row. */
export const weeklyGoals = sqliteTable('weekly_goals', {
  weekStart: text().primaryKey(),
  metric: text().$type<Schemas['TrainingMetric']>().notNull(),
  target: real(),
  isSynced: integer({ mode: 'boolean' }).notNull(),
});

/** Has no reference to a recording: a start counts even if its run is discarded. */
export const workoutStarts = sqliteTable('workout_starts', {
  id: text().primaryKey(),
  localDate: text().notNull(),
  isSynced: integer({ mode: 'boolean' }).notNull(),
});
