import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { FinishedRun } from '@/components/recording/FinishedRun';
import { LiveRun } from '@/components/recording/LiveRun';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useRecorderState } from '@/lib/recording/hooks';

/** There is nothing to show once the run is saved or discarded. */
function ClosingScreen({ nextHref }: { nextHref: Href | null }): ReactNode {
  useFocusEffect(
    useCallback(() => (nextHref ? router.replace(nextHref) : navigateBack()), [nextHref]),
  );
  return <Screen>{null}</Screen>;
}

export default function RecordScreen(): ReactNode {
  const state = useRecorderState();
  const [nextHref, setNextHref] = useState<Href | null>(null);
  if (state.status === 'idle') return <ClosingScreen nextHref={nextHref} />;
  return state.status === 'finished' ? (
    <FinishedRun run={state.run} onNextHrefChange={setNextHref} />
  ) : (
    <LiveRun state={state} />
  );
}
