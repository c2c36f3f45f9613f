import { z } from 'zod';
import { calendarMonthSchema } from '../../http/validation.js';
import { trainingMetricSchema } from '../goals/schemas.js';
import { CHALLENGE_DEFINITIONS } from './definitions.js';

export const challengeParamsSchema = z.object({
  month: calendarMonthSchema,
  kind: z
    .string()
    .refine(
      (kind) => CHALLENGE_DEFINITIONS.some((definition) => definition.kind === kind),
      'Must be the kind of a challenge',
    ),
});

const challengeSchema = challengeParamsSchema
  .extend({
    name: z.string(),
    metric: trainingMetricSchema,
    target: z.number().describe('Metres or runs'),
    progress: z.number().describe('Metres or runs of the caller in the whole month'),
    isCompleted: z.boolean().describe('The caller has joined and reached the target'),
  })
  .meta({ id: 'Challenge' });

export const challengeListSchema = z
  .object({
    items: z.array(
      challengeSchema
        .extend({ isJoined: z.boolean(), participantCount: z.int() })
        .meta({ id: 'MonthChallenge' }),
    ),
    badges: z
      .array(challengeSchema)
      .describe('The completed challenges of all months, newest first'),
  })
  .meta({ id: 'ChallengeList' });

export type ChallengeKey = z.output<typeof challengeParamsSchema>;
export type Challenge = z.output<typeof challengeSchema>;
export type ChallengeList = z.output<typeof challengeListSchema>;
