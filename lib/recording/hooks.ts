import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';
import { useRunMutation } from '@/lib/runs/queries';
import type { RunText } from '@/lib/runs/run-repository';
import type { LocationAccess, LocationProblem } from '@/lib/services/location';
import { useSetting } from '@/lib/settings/use-setting';
import { isLiveState, type RecorderState } from './recorder-state';

/** Changes with every fix. */
export function useRecorderState(): RecorderState {
  return useStore(useAccount().recorder.store);
}

export function useRecorderStatus(): RecorderState['status'] {
  return useStore(useAccount().recorder.store, ({ status }) => status);
}

export function openRecordScreen(): void {
  router.navigate('/runs/record');
}

/**
 * Asks for location access, then starts a run and opens it, or opens the explanation of what is
 * missing. A run that is already in progress or unsaved is opened instead.
 */
export function useStartRun(
  navigation: 'navigate' | 'dismissTo' = 'navigate',
): UseMutationResult<LocationAccess, Error, void> {
  const { recorder } = useAccount();
  const { location } = useServices();
  const [isAutopauseEnabled] = useSetting('isAutopauseEnabled');
  return useMutation({
    async mutationFn() {
      const access = await location.requestAccess();
      if (access === 'granted') {
        const timeZone = getCalendars()[0].timeZone ?? 'UTC';
        await recorder.startRecording({
          id: randomUUID(),
          source: 'free',
          timeZone,
          isAutopauseEnabled,
        });
      }
      return access;
    },
    onSuccess(access) {
      if (access === 'granted') router[navigation]('/runs/record');
      else openLocationExplanation(access);
    },
    onError: showErrorBanner,
  });
}

function openLocationExplanation(problem: LocationProblem): void {
  router.navigate({ pathname: '/runs/location-access', params: { problem } });
}

/** Checks the access again: withdrawing it in Settings is one of the things that end the process. */
export function useResumeRun(): UseMutationResult<void, Error, void> {
  const { recorder } = useAccount();
  const { location } = useServices();
  return useMutation({
    async mutationFn() {
      const access = await location.requestAccess();
      if (access === 'granted') await recorder.resumeRecording();
      else openLocationExplanation(access);
    },
    onError: showErrorBanner,
  });
}

export function useRecorderCommand(
  command: 'skipCountdown' | 'pauseRecording' | 'finishRecording' | 'discardRecording',
): UseMutationResult<void, Error, void> {
  const { recorder } = useAccount();
  return useMutation({ mutationFn: () => recorder[command](), onError: showErrorBanner });
}

export function useSaveRecording(): UseMutationResult<void, Error, RunText> {
  const { recorder } = useAccount();
  return useRunMutation(async (text: RunText) => {
    await recorder.saveRecording(text);
    playHaptic('success');
    showSuccessBanner('Run saved');
  });
}

/** Reopens an unsaved run at launch, and keeps the screen on during a run if the user wants that. */
export function useRecordingEffects(): void {
  const { recorder } = useAccount();
  const { keepAwake } = useServices();
  const [isKeepAwakeEnabled] = useSetting('isKeepAwakeEnabled');
  const isLive = useStore(recorder.store, isLiveState);

  useEffect(() => {
    if (recorder.store.getState().status !== 'idle') openRecordScreen();
  }, [recorder]);

  useEffect(() => {
    if (isLive && isKeepAwakeEnabled) return keepAwake.keepScreenOn('run-recording');
  }, [isLive, isKeepAwakeEnabled, keepAwake]);
}
