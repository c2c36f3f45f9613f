import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { refreshRuns, useRunMutation } from '@/lib/runs/queries';
import type { RunText } from '@/lib/runs/run-repository';
import { subscribeInForeground } from '@/lib/runs/subscribe-in-foreground';
import type { LocationAccess, LocationProblem } from '@/lib/services/location';
import { useSetting } from '@/lib/settings/use-setting';
import type { WorkoutPlayback } from '@/lib/workouts/playback';
import type { RecorderState } from './recorder-state';

const ACCESS_POLL_INTERVAL_MS = 2000;

/** Changes with every fix while the app is in the foreground. */
export function useRecorderState(): RecorderState {
  const { store } = useAccount().recorder;
  const subscribe = useCallback(
    (listener: () => void) => subscribeInForeground(store.subscribe, listener),
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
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

export function openLocationExplanation(problem: LocationProblem, workoutId?: string): void {
  router.navigate({ pathname: '/runs/location-access', params: { problem, workoutId } });
}

/** Polls, because expo-location has no event for a change of access. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['location-access'],
    queryFn: () => location.getAccess(),
    refetchInterval: ACCESS_POLL_INTERVAL_MS,
    gcTime: 0,
  }).data;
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
    showSuccessBanner('Run saved');
  });
}
