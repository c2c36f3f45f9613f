import { z } from 'zod';
import { subscriptionPlan, subscriptionStatus } from '../../db/schema/subscriptions.js';

const planSchema = z.enum(subscriptionPlan.enumValues);
const receiptSchema = z.string().min(1);

export const subscriptionSchema = z
  .object({
    plan: planSchema,
    status: z.enum(subscriptionStatus.enumValues).describe('Every status but `expired` grants Pro'),
    expiresAt: z.iso.datetime(),
    isRenewing: z.boolean(),
  })
  .meta({ id: 'Subscription' });

export const planListSchema = z
  .object({
    items: z.array(
      z
        .object({ plan: planSchema, priceCents: z.int(), currency: z.string(), trialDays: z.int() })
        .meta({ id: 'Plan' }),
    ),
    trialUsed: z.boolean(),
  })
  .meta({ id: 'PlanList' });

export const planPurchaseSchema = z.object({
  plan: planSchema,
  withTrial: z.boolean(),
  receipt: receiptSchema,
});

export const restoreRequestSchema = z.object({ receipt: receiptSchema });

export type Subscription = z.output<typeof subscriptionSchema>;
export type PlanList = z.output<typeof planListSchema>;
