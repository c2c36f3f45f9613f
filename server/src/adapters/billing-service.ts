import type { SubscriptionRow } from '../db/schema/subscriptions.js';

export interface BillingPlan {
  plan: SubscriptionRow['plan'];
  priceCents: number;
  currency: string;
  trialDays: number;
}

/** During `grace`, `expiresAt` is the end of the grace period. */
export type BillingStatus = Pick<SubscriptionRow, 'plan' | 'status' | 'expiresAt' | 'isRenewing'>;

export interface PlanPurchase {
  plan: SubscriptionRow['plan'];
  /** True only for a user who has not had a subscription. */
  withTrial: boolean;
  /** The proof of purchase from the app's `SubscriptionStore`. */
  receipt: string;
}

/** A method returns null if `receipt` is not this user's, or the provider has no subscription. */
export interface BillingService {
  getPlans(): Promise<BillingPlan[]>;
  purchasePlan(userId: string, purchase: PlanPurchase): Promise<BillingStatus | null>;
  restorePurchases(userId: string, receipt: string): Promise<BillingStatus | null>;
  getStatus(userId: string): Promise<BillingStatus | null>;
}
