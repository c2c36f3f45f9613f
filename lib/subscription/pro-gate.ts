import { create } from 'zustand';
import { useUser } from '@/contexts/AccountContext';
import type { User } from '@/lib/session/session';

export type ProFeature = 'style' | 'runArt' | 'workouts' | 'analysis' | 'territory';

interface PaywallRequest {
  feature: ProFeature;
  onUnlocked?: () => void;
}

/** `PaywallHost` draws this state. */
export const usePaywallStore = create<{ request: PaywallRequest | null }>(() => ({
  request: null,
}));

export function closePaywall(): void {
  usePaywallStore.setState({ request: null });
}

/** Reads the server's last word, which is cached with the user and so also holds offline. */
export function hasPro({ subscription }: User): boolean {
  if (!subscription || subscription.status === 'expired') return false;
  return Date.parse(subscription.expiresAt) > Date.now();
}

export function useIsPro(): boolean {
  return hasPro(useUser());
}

/**
 * Returns the gate of every Pro feature: it runs `action` at once for a subscriber, and otherwise
 * opens the paywall and runs it after the user subscribes. Close any open sheet before calling it.
 */
export function useProGate(): (feature: ProFeature, action?: () => void) => void {
  const isPro = useIsPro();
  return (feature, action) => {
    if (isPro) action?.();
    else usePaywallStore.setState({ request: { feature, onUnlocked: action } });
  };
}
