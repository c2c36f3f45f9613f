import { range, sumBy } from 'es-toolkit';
import { ZONES, type ZoneId } from '@/lib/training/zones';

/** Seconds per kilometre, for a runner who has no best effort yet. */
export const DEFAULT_THRESHOLD_PACE_S = 360;

export type WorkoutCategory = 'intervals' | 'tempo' | 'easy';

export type StepLength = { durationS: number } | { distanceM: number };

export interface WorkoutStep {
  type: 'warmup' | 'run' | 'recover' | 'cooldown';
  zoneId: ZoneId;
  length: StepLength;
}

export interface WorkoutBlock {
  repeatCount: number;
  steps: WorkoutStep[];
}

export interface Workout {
  id: string;
  name: string;
  category: WorkoutCategory;
  description: string;
  isProOnly: boolean;
  blocks: WorkoutBlock[];
}

/** One repetition of a step, with the pace of one runner. */
export interface PlannedStep extends WorkoutStep {
  /** Seconds per kilometre. For a recovery, which has no target, it only estimates the distance. */
  targetPaceS: number;
  repeatIndex: number;
  repeatCount: number;
}

export function planSteps(blocks: WorkoutBlock[], thresholdPaceS: number): PlannedStep[] {
  return blocks.flatMap(({ repeatCount, steps }) =>
    range(repeatCount).flatMap((repeatIndex) =>
      steps.map((step) => ({
        ...step,
        targetPaceS: thresholdPaceS * ZONES[step.zoneId].targetPaceRatio,
        repeatIndex,
        repeatCount,
      })),
    ),
  );
}

export function estimateStepDurationS({ length, targetPaceS }: PlannedStep): number {
  return 'durationS' in length ? length.durationS : (length.distanceM * targetPaceS) / 1000;
}

export function estimateTotals(steps: PlannedStep[]): { durationMin: number; distanceM: number } {
  return {
    durationMin: Math.round(sumBy(steps, estimateStepDurationS) / 60),
    distanceM: sumBy(steps, (step) => (1000 * estimateStepDurationS(step)) / step.targetPaceS),
  };
}
