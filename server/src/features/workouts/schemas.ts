import { z } from 'zod';
import { calendarDateSchema } from '../../http/validation.js';

export const workoutStartFieldsSchema = z.object({
  localDate: calendarDateSchema.describe('The date of the start on the runner’s phone'),
});

const workoutStartSchema = workoutStartFieldsSchema.extend({ id: z.uuid() });

export const workoutStartListSchema = z.object({ items: z.array(workoutStartSchema) });

export const workoutStartQuerySchema = z.object({ fromDate: calendarDateSchema });

export type WorkoutStart = z.output<typeof workoutStartSchema>;
