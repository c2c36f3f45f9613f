import { DateTime } from 'luxon';
import type {
  BillingPlan,
  BillingService,
  BillingStatus,
  PlanPurchase,
} from '../../src/adapters/billing-service.js';

/** The receipt that the app's store stand-in issues. */
export const TEST_RECEIPT = 'test-receipt';

const TRIAL_DAYS = 7;

const PLANS: BillingPlan[] = [
  { plan: 'yearly', priceCents: 4999, currency: 'EUR', trialDays: TRIAL_DAYS },
  { plan: 'monthly', priceCents: 699, currency: 'EUR', trialDays: TRIAL_DAYS },
];

export class MemoryBillingService implements BillingService {
  private readonly statuses = new Map<string, BillingStatus>();

  /** Puts the user's subscription in `status` at the provider, with a typical expiry. */
  setStatus(
    userId: string,
    status: BillingStatus['status'],
    plan: BillingStatus['plan'] = 'yearly',
  ): void {
    const days = { trial: TRIAL_DAYS, active: plan === 'yearly' ? 365 : 30, grace: 3, expired: -1 }[
      status
    ];
    const expiresAt = DateTime.utc().plus({ days }).toJSDate();
    this.statuses.set(userId, { plan, status, expiresAt, isRenewing: status !== 'expired' });
  }

  getPlans(): Promise<BillingPlan[]> {
    return Promise.resolve(PLANS);
  }

  purchasePlan(
    userId: string,
    { plan, withTrial, receipt }: PlanPurchase,
  ): Promise<BillingStatus | null> {
    if (receipt !== TEST_RECEIPT) return Promise.resolve(null);
    this.setStatus(userId, withTrial ? 'trial' : 'active', plan);
    return this.getStatus(userId);
  }

  restorePurchases(userId: string): Promise<BillingStatus | null> {
    return this.getStatus(userId);
  }

  getStatus(userId: string): Promise<BillingStatus | null> {
    return Promise.resolve(this.statuses.get(userId) ?? null);
  }
}
