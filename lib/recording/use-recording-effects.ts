import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import { useSetting } from '@/lib/settings/use-setting';
import { openRecordScreen } from './hooks';
import { isLiveState } from './recorder-state';

const WORKOUT_CLOCK_INTERVAL_MS = 1000;

/**
 * Reopens an unsaved run at launch, keeps the screen on during a run if the user wants that, and
 * moves a workout on while there is no GPS signal.
 */
export function useRecordingEffects(): void {
  const { recorder } = useAccount();
  const { keepAwake } = useServices();
  const [isKeepAwakeEnabled] = useSetting('isKeepAwakeEnabled');
  const isLive = useStore(recorder.store, isLiveState);
  const isWorkoutRunning = useStore(
    recorder.store,
    (state) => state.status === 'recording' && state.recording.source === 'workout',
  );

  useEffect(() => {
    if (recorder.store.getState().status !== 'idle') openRecordScreen();
  }, [recorder]);

  useEffect(() => {
    if (isLive && isKeepAwakeEnabled) return keepAwake.keepScreenOn('run-recording');
  }, [isLive, isKeepAwakeEnabled, keepAwake]);

  useEffect(() => {
    if (!isWorkoutRunning) return;
    const timer = setInterval(
      () => recorder.advanceWorkout().catch(showErrorBanner),
      WORKOUT_CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isWorkoutRunning, recorder]);
}
