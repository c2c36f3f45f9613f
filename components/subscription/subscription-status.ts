import { formatDate } from '@/lib/format/times';
import type { Subscription } from '@/lib/subscription/queries';

export const STATUS_LABELS: Record<Subscription['status'], string> = {
  trial: 'Free trial',
  active: 'Active',
  grace: 'Payment due',
  expired: 'Ended',
};

export function describeSubscription({ status, expiresAt, isRenewing }: Subscription): string {
  const date = formatDate(expiresAt);
  if (status === 'expired') return `Ended on ${date}. Everything you made with Pro is kept.`;
  if (status === 'grace')
    return `Your renewal failed. Update your payment method by ${date} to keep Pro.`;
  if (!isRenewing) return `Ends on ${date}.`;
  return status === 'trial' ? `Your first payment is on ${date}.` : `Renews on ${date}.`;
}
