import { capitalize, sumBy } from 'es-toolkit';
import { formatSpokenDuration } from '@/lib/runs/format';
import { UNIT_NAMES, type Units } from '@/lib/runs/units';
import { isLiveState, type RecorderState } from './recorder-state';

/** Returns the text to speak if a split was completed between the two states. */
export function getSplitCue(
  state: RecorderState,
  previousState: RecorderState,
  units: Units,
): string | null {
  if (!isLiveState(state) || !isLiveState(previousState)) return null;
  const splits = state.completedSplits[units];
  const newSplit = splits.slice(previousState.completedSplits[units].length).at(-1);
  if (!newSplit) return null;

  const splitCue = `${capitalize(UNIT_NAMES[units])} ${splits.length} in ${formatSpokenDuration(newSplit.paceS)}.`;
  if (splits.length === 1) return splitCue;
  return `${splitCue} Total time ${formatSpokenDuration(sumBy(splits, ({ paceS }) => paceS))}.`;
}
