import { formatLocalDate } from '@/lib/runs/calendar';
import { joinMeasure } from '@/lib/runs/format';
import type { Units } from '@/lib/runs/units';
import { formatAmount } from '@/lib/training/metrics';
import type { Challenge } from './queries';

export function formatChallengeTitle({ month, name }: Challenge): string {
  return `${formatLocalDate(month, 'MMMM')} ${name}`;
}

export function formatChallengeTask({ metric, target }: Challenge, units: Units): string {
  const amount = joinMeasure(formatAmount(metric, target, units));
  return `${metric === 'runs' ? 'Record' : 'Run'} ${amount} this month`;
}
