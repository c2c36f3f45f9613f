import type { Schemas } from '@/lib/api/types';
import { formatDistance, joinMeasure, type Measure } from '@/lib/runs/format';
import { UNIT_DISTANCES_M, type Units } from '@/lib/runs/units';

export type TrainingMetric = Schemas['TrainingMetric'];

/** A goal or a challenge. `progress` and `target` are metres or runs. */
export interface TargetProgress {
  metric: TrainingMetric;
  progress: number;
  target: number;
}

export function formatAmount(metric: TrainingMetric, amount: number, units: Units): Measure {
  if (metric === 'runs') return { value: String(amount), unit: amount === 1 ? 'run' : 'runs' };
  return { value: String(Number(formatDistance(amount, units, 1).value)), unit: units };
}

/** Returns `12.4 of 20 km`. */
export function formatProgress({ metric, progress, target }: TargetProgress, units: Units): string {
  return `${formatAmount(metric, progress, units).value} of ${joinMeasure(formatAmount(metric, target, units))}`;
}

/** Returns `7.6 km to go`. A distance rounds up, so that it is never zero before the target. */
export function formatRemainder(
  { metric, progress, target }: TargetProgress,
  units: Units,
): string {
  const increment = metric === 'runs' ? 1 : UNIT_DISTANCES_M[units] / 10;
  const remainder = Math.ceil(Math.floor(target - progress) / increment) * increment;
  return `${joinMeasure(formatAmount(metric, Math.max(increment, remainder), units))} to go`;
}
