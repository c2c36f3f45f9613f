import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { FinishedRun } from '@/components/recording/FinishedRun';
import { LiveRun } from '@/components/recording/LiveRun';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useRecorderState } from '@/lib/recording/hooks';

/** There is nothing to show once the run is saved or discarded. */
function ClosingScreen(): ReactNode {
  useFocusEffect(navigateBack);
  return <Screen>{null}</Screen>;
}

export default function RecordScreen(): ReactNode {
  const state = useRecorderState();
  if (state.status === 'idle') return <ClosingScreen />;
  return state.status === 'finished' ? <FinishedRun run={state.run} /> : <LiveRun state={state} />;
}
