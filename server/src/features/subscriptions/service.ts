import { eq } from 'drizzle-orm';
import type {
  BillingService,
  BillingStatus,
  PlanPurchase,
} from '../../adapters/billing-service.js';
import type { AppContext } from '../../context.js';
import { subscriptions, type SubscriptionRow } from '../../db/schema/subscriptions.js';
import { ApiError } from '../../http/api-error.js';
import type { PlanList, Subscription } from './schemas.js';

/** A cancellation or a refund at the provider takes effect here within this time. */
const RECHECK_INTERVAL_MS = 60 * 60 * 1000;

function requireBillingService({ billingService }: AppContext): BillingService {
  if (!billingService) throw new ApiError('billing_unavailable', 'No BillingService is configured');
  return billingService;
}

function mapSubscription({ plan, status, expiresAt, isRenewing }: BillingStatus): Subscription {
  return {
    plan,
    status: expiresAt > new Date() ? status : 'expired',
    expiresAt: expiresAt.toISOString(),
    isRenewing,
  };
}

function isRecheckDue({ status, expiresAt, checkedAt }: SubscriptionRow): boolean {
  const isRenewalDue = status !== 'expired' && expiresAt <= new Date();
  return isRenewalDue || Date.now() - checkedAt.getTime() > RECHECK_INTERVAL_MS;
}

async function saveSubscription(
  context: AppContext,
  userId: string,
  billingStatus: BillingStatus,
): Promise<Subscription> {
  const values = { ...billingStatus, checkedAt: new Date() };
  await context.database
    .insert(subscriptions)
    .values({ ...values, userId })
    .onConflictDoUpdate({ target: subscriptions.userId, set: values });
  return mapSubscription(billingStatus);
}

async function isTrialUsed(context: AppContext, userId: string): Promise<boolean> {
  return (await context.database.$count(subscriptions, eq(subscriptions.userId, userId))) > 0;
}

/** Returns null for a user who has never subscribed. */
export async function getSubscription(
  context: AppContext,
  userId: string,
): Promise<Subscription | null> {
  const [row] = await context.database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  if (!row) return null;
  if (!context.billingService || !isRecheckDue(row)) return mapSubscription(row);
  try {
    return await saveSubscription(
      context,
      userId,
      (await context.billingService.getStatus(userId)) ?? row,
    );
  } catch (error) {
    context.logger.warn({ err: error }, 'getStatus failed; the stored subscription applies');
    return mapSubscription(row);
  }
}

/** The one entitlement check. It can call the provider, so call it outside a transaction. */
export async function hasPro(context: AppContext, userId: string): Promise<boolean> {
  const subscription = await getSubscription(context, userId);
  return subscription !== null && subscription.status !== 'expired';
}

export async function requirePro(context: AppContext, userId: string): Promise<void> {
  if (!(await hasPro(context, userId)))
    throw new ApiError('pro_required', 'The caller has no current subscription');
}

export async function listPlans(context: AppContext, userId: string): Promise<PlanList> {
  const items = await requireBillingService(context).getPlans();
  return { items, trialUsed: await isTrialUsed(context, userId) };
}

export async function purchasePlan(
  context: AppContext,
  userId: string,
  purchase: PlanPurchase,
): Promise<Subscription> {
  const billingService = requireBillingService(context);
  if (purchase.withTrial && (await isTrialUsed(context, userId))) {
    throw new ApiError(
      'trial_already_used',
      'withTrial is true, but the caller has subscribed before',
    );
  }
  const billingStatus = await billingService.purchasePlan(userId, purchase);
  if (!billingStatus) throw new ApiError('purchase_not_found', 'The provider refused the receipt');
  return saveSubscription(context, userId, billingStatus);
}

export async function restorePurchases(
  context: AppContext,
  userId: string,
  receipt: string,
): Promise<Subscription> {
  const billingStatus = await requireBillingService(context).restorePurchases(userId, receipt);
  if (!billingStatus) throw new ApiError('purchase_not_found', 'The receipt holds no subscription');
  return saveSubscription(context, userId, billingStatus);
}
