import { z } from 'zod';
import { UNIT_DISTANCES_M, type Units } from '@/lib/runs/units';
import type { TrainingMetric } from '@/lib/training/metrics';

const AMOUNT_RULES = {
  distance: {
    pattern: /^\d+([.,]\d)?$/,
    max: 500,
    message: 'Enter a distance from 1 to 500, such as 20 or 12.5.',
  },
  runs: { pattern: /^\d+$/, max: 21, message: 'Enter a whole number of runs from 1 to 21.' },
};

/** Parses an amount typed in `units` or runs into a target in metres or runs. */
export function createGoalFormSchema(
  units: Units,
): z.ZodType<
  { metric: TrainingMetric; target: number },
  { metric: TrainingMetric; amount: string }
> {
  return z
    .object({ metric: z.enum(['distance', 'runs']), amount: z.string().trim() })
    .transform(({ metric, amount }, context) => {
      const { pattern, max, message } = AMOUNT_RULES[metric];
      const value = Number(amount.replace(',', '.'));
      if (!pattern.test(amount) || value < 1 || value > max) {
        context.addIssue({ code: 'custom', path: ['amount'], message });
        return z.NEVER;
      }
      return { metric, target: metric === 'runs' ? value : value * UNIT_DISTANCES_M[units] };
    });
}
