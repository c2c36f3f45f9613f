import { round } from 'es-toolkit';
import {
  formatDistance,
  formatDuration,
  formatSpokenDuration,
  type Measure,
} from '@/lib/runs/format';
import { convertPaceS, UNIT_DISTANCES_M, UNIT_NAMES, type Units } from '@/lib/runs/units';
import type { ZoneId } from '@/lib/training/zones';
import type { PlannedStep, StepLength, WorkoutStep } from './workout';

/** Up to this length a step is in metres in either units, as on a track. */
const MAX_TRACK_DISTANCE_M = 1000;
const TARGET_PACE_INCREMENT_S = 5;

const STEP_TITLES = { warmup: 'Warm up', recover: 'Recover', cooldown: 'Cool down' };

const RUN_TITLES: Record<ZoneId, string> = {
  recovery: 'Jog gently',
  easy: 'Run easy',
  steady: 'Run steady',
  tempo: 'Run at tempo',
  speed: 'Run fast',
};

export function getStepTitle({ type, zoneId }: WorkoutStep): string {
  return type === 'run' ? RUN_TITLES[zoneId] : STEP_TITLES[type];
}

/** Returns `Interval 2 of 6`, or null for a step that is not a repeated run. */
export function formatInterval({ type, repeatIndex, repeatCount }: PlannedStep): string | null {
  return type === 'run' && repeatCount > 1 ? `Interval ${repeatIndex + 1} of ${repeatCount}` : null;
}

/** Returns rounded seconds per kilometre or mile, or null for a recovery, in which any pace will do. */
export function getTargetPaceS({ type, targetPaceS }: PlannedStep, units: Units): number | null {
  if (type === 'recover') return null;
  return (
    Math.round(convertPaceS(targetPaceS, units) / TARGET_PACE_INCREMENT_S) * TARGET_PACE_INCREMENT_S
  );
}

export function formatStepTarget(step: PlannedStep, units: Units): string {
  const paceS = getTargetPaceS(step, units);
  return paceS === null ? 'Jog, walk or stand' : `${formatDuration(paceS)} /${units}`;
}

export function formatStepLength(length: StepLength, units: Units): string {
  if ('durationS' in length) {
    const { durationS } = length;
    return durationS % 60 === 0 || durationS > 120 ? `${durationS / 60} min` : `${durationS} s`;
  }
  if (length.distanceM <= MAX_TRACK_DISTANCE_M) return `${length.distanceM} m`;
  return `${round(length.distanceM / UNIT_DISTANCES_M[units], 1)} ${units}`;
}

export function formatSpokenLength(length: StepLength, units: Units): string {
  if ('durationS' in length) return formatSpokenDuration(length.durationS);
  if (length.distanceM <= MAX_TRACK_DISTANCE_M) return `${length.distanceM} metres`;
  return `${round(length.distanceM / UNIT_DISTANCES_M[units], 1)} ${UNIT_NAMES[units]}s`;
}

export function formatCountdown(remaining: StepLength, units: Units): Measure {
  if ('durationS' in remaining)
    return { value: formatDuration(Math.ceil(remaining.durationS)), unit: '' };
  if (remaining.distanceM > MAX_TRACK_DISTANCE_M) return formatDistance(remaining.distanceM, units);
  return { value: String(Math.ceil(remaining.distanceM)), unit: 'm' };
}
