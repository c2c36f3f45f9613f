import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';
import { refreshRuns, useRunMutation } from '@/lib/runs/queries';
import type { RunText } from '@/lib/runs/run-repository';
import type { LocationAccess, LocationProblem } from '@/lib/services/location';
import { useSetting } from '@/lib/settings/use-setting';
import type { WorkoutPlayback } from '@/lib/workouts/playback';
import { isLiveState, type RecorderState } from './recorder-state';

const WORKOUT_CLOCK_INTERVAL_MS = 1000;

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
 * Asks for location access, then starts a run or workout and opens it, or opens the explanation of
 * what is missing. A run that is already in progress or unsaved is opened instead.
 */
export function useStartRun(
  navigation: 'navigate' | 'dismissTo' = 'navigate',
): UseMutationResult<LocationAccess, Error, WorkoutPlayback | void> {
  const { recorder } = useAccount();
  const { location } = useServices();
  const [isAutopauseEnabled] = useSetting('isAutopauseEnabled');
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(workout) {
      const access = await location.requestAccess();
      if (access === 'granted') {
        const timeZone = getCalendars()[0].timeZone ?? 'UTC';
        await recorder.startRecording({
          id: randomUUID(),
          source: workout ? 'workout' : 'free',
          workout: workout ?? null,
          timeZone,
          isAutopauseEnabled,
        });
        if (workout) await refreshRuns(queryClient);
      }
      return access;
    },
    onSuccess(access, workout) {
      if (access === 'granted') router[navigation]('/runs/record');
      else openLocationExplanation(access, workout?.workoutId);
    },
    onError: showErrorBanner,
  });
}

function openLocationExplanation(problem: LocationProblem, workoutId?: string): void {
  router.navigate({ pathname: '/runs/location-access', params: { problem, workoutId } });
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
  command:
    'skipCountdown' | 'skipWorkoutStep' | 'pauseRecording' | 'finishRecording' | 'discardRecording',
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
