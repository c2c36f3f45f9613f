import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { showErrorBanner } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';
import { joinCameraNetwork } from './connection';
import { findCameraHosts } from './discovery';
import { useOpenEventSync } from './open-events';
import type { TetherState } from './tether-state';

export function useTetherState(): TetherState {
  return useStore(useAccount().tether.store);
}

export function useStartTetherSession(): UseMutationResult<void, Error, TetherSetup> {
  const { tether } = useAccount();
  return useMutation({ mutationFn: (setup) => tether.startSession(setup) });
}

/** Android does not rejoin a camera's network by itself, and each attempt can show a prompt. */
export function useRejoinNetwork(setup: TetherSetup): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => joinCameraNetwork(services, setup),
    onError: showErrorBanner,
  });
}

export function useCameraSearch(): UseMutationResult<string[], Error, void> {
  const { cameraLink } = useServices();
  return useMutation({ mutationFn: () => findCameraHosts(cameraLink) });
}

/** On every screen: stores the open events, runs the transfers, and follows the session. */
export function useTetherEffects(): void {
  const { tether, startPhotoTransfers } = useAccount();
  const { keepAwake } = useServices();
  const isSessionActive = useStore(tether.store, (state) => state.status !== 'idle');

  useOpenEventSync();

  useEffect(() => void startPhotoTransfers(), [startPhotoTransfers]);

  useEffect(() => {
    if (isSessionActive) return keepAwake.keepScreenOn('tether');
  }, [isSessionActive, keepAwake]);

  useEffect(
    () =>
      tether.store.subscribe(({ status }, { status: previousStatus }) => {
        if (status === 'connected' && previousStatus !== 'connected') playHaptic('success');
        if (status === 'disconnected' && previousStatus === 'connected') playHaptic('error');
      }),
    [tether],
  );
}
