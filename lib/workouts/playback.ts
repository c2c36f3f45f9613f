import { clamp } from 'es-toolkit';
import type { RunProgress } from '@/lib/recording/run-tracker';
import { DISTANCE_TOLERANCE_M } from '@/lib/recording/track';
import { planSteps, type PlannedStep, type StepLength, type Workout } from './workout';

/** `activeS` goes on while the runner stands, and holds during a manual pause. */
type RunPosition = Pick<RunProgress, 'activeS' | 'distanceM'>;

/** Stored with the recording. It has its own steps, so an app update cannot change it mid-run. */
export interface WorkoutPlayback {
  workoutId: string;
  name: string;
  steps: PlannedStep[];
  /** Equals the number of steps once the workout is complete. */
  stepIndex: number;
  stepStart: RunPosition;
}

export function createPlayback(workout: Workout, thresholdPaceS: number): WorkoutPlayback {
  return {
    workoutId: workout.id,
    name: workout.name,
    steps: planSteps(workout.blocks, thresholdPaceS),
    stepIndex: 0,
    stepStart: { activeS: 0, distanceM: 0 },
  };
}

export function startNextStep(
  playback: WorkoutPlayback,
  { activeS, distanceM }: RunPosition,
): WorkoutPlayback {
  if (playback.stepIndex === playback.steps.length) return playback;
  return { ...playback, stepIndex: playback.stepIndex + 1, stepStart: { activeS, distanceM } };
}

/** Returns null before the step's end. An overshoot belongs to the next step, so none adds up. */
function findStepEnd(
  length: StepLength,
  start: RunPosition,
  position: RunPosition,
): RunPosition | null {
  if ('durationS' in length) {
    const activeS = start.activeS + length.durationS;
    return position.activeS >= activeS ? { ...position, activeS } : null;
  }
  const distanceM = start.distanceM + length.distanceM;
  return position.distanceM + DISTANCE_TOLERANCE_M >= distanceM ? { ...position, distanceM } : null;
}

/** Moves past every step that has ended at `position`. Returns `playback` itself if none has. */
export function advancePlayback(playback: WorkoutPlayback, position: RunPosition): WorkoutPlayback {
  const step = playback.steps[playback.stepIndex];
  const stepEnd = step && findStepEnd(step.length, playback.stepStart, position);
  return stepEnd ? advancePlayback(startNextStep(playback, stepEnd), position) : playback;
}

/** Returns what remains at `position` of a step that began at `start`, and the fraction done. */
export function getStepProgress(
  length: StepLength,
  start: RunPosition,
  position: RunPosition,
): { remaining: StepLength; fraction: number } {
  if ('durationS' in length) {
    const doneS = clamp(position.activeS - start.activeS, 0, length.durationS);
    return {
      remaining: { durationS: length.durationS - doneS },
      fraction: doneS / length.durationS,
    };
  }
  const doneM = clamp(position.distanceM - start.distanceM, 0, length.distanceM);
  return { remaining: { distanceM: length.distanceM - doneM }, fraction: doneM / length.distanceM };
}
