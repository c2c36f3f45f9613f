import { compact } from 'es-toolkit';
import { isLiveState, type RecorderState } from '@/lib/recording/recorder-state';
import { formatSpokenDuration } from '@/lib/runs/format';
import { UNIT_NAMES, type Units } from '@/lib/runs/units';
import { formatInterval, formatSpokenLength, getStepTitle, getTargetPaceS } from './format';
import type { WorkoutPlayback } from './playback';

function describeCurrentStep({ steps, stepIndex }: WorkoutPlayback, units: Units): string {
  const step = steps[stepIndex];
  if (!step) return 'Workout complete. Well done.';
  const paceS = step.type === 'run' && getTargetPaceS(step, units);
  const sentences = compact([
    formatInterval(step),
    `${getStepTitle(step)} for ${formatSpokenLength(step.length, units)}`,
    paceS && `Aim for ${formatSpokenDuration(paceS)} per ${UNIT_NAMES[units]}`,
  ]);
  return `${sentences.join('. ')}.`;
}

/** Returns the text to speak if a workout or one of its steps began between the two states. */
export function getStepCue(
  state: RecorderState,
  previousState: RecorderState,
  units: Units,
): string | null {
  const playback = isLiveState(state) && state.recording.workout;
  if (!playback) return null;
  if (isLiveState(previousState)) {
    const hasAdvanced = playback.stepIndex !== previousState.recording.workout?.stepIndex;
    return hasAdvanced ? describeCurrentStep(playback, units) : null;
  }
  // A restored recording is paused or interrupted, and has had its first cue.
  return state.status === 'recording'
    ? `${playback.name}. ${describeCurrentStep(playback, units)}`
    : null;
}
