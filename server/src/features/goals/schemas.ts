import { DateTime } from 'luxon';
import { z } from 'zod';
import { trainingMetric } from '../../db/schema/training.js';
import { calendarDateSchema } from '../../http/validation.js';

const MAX_TARGET = 1_000_000;

export const trainingMetricSchema = z
  .enum(trainingMetric.enumValues)
  .meta({ id: 'TrainingMetric' });

export const goalParamsSchema = z.object({
  weekStart: calendarDateSchema.refine(
    (date) => DateTime.fromISO(date).weekday === 1,
    'Must be a Monday',
  ),
});

export const goalFieldsSchema = z.object({
  metric: trainingMetricSchema,
  target: z
    .number()
    .min(1)
    .max(MAX_TARGET)
    .nullable()
    .describe('Metres or runs. Null ends the previous goal'),
});

const weeklyGoalSchema = goalParamsSchema.extend(goalFieldsSchema.shape).meta({ id: 'WeeklyGoal' });

export const goalListSchema = z.object({ items: z.array(weeklyGoalSchema) });

export type TrainingMetric = z.output<typeof trainingMetricSchema>;
export type WeeklyGoal = z.output<typeof weeklyGoalSchema>;
