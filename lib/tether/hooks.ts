import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { showErrorBanner } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';
import type { TetherState } from './tether-state';

export function useTetherState(): TetherState {
  return useStore(useAccount().tether.store);
}

export function useStartTetherSession(): UseMutationResult<void, Error, TetherSetup> {
  const { tether } = useAccount();
  return useMutation({
    mutationFn: (setup) => tether.startSession(setup),
    onError: showErrorBanner,
  });
}

/** On every screen: runs the transfers, keeps the screen on, and signals a change of connection. */
export function useTetherEffects(): void {
  const { tether, startPhotoTransfers } = useAccount();
  const { keepAwake } = useServices();
  const isSessionActive = useStore(tether.store, (state) => state.status !== 'idle');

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
