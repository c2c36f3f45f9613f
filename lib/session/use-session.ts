import { useStore } from 'zustand';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { User } from './session';

/** For code that also runs signed out. Screens behind sign-in call `useUser`. */
export function useSessionUser(): User | null {
  return useStore(useRuntime().session.store, (state) => state.credentials?.user ?? null);
}

export function useSessionStatus(): 'signedOut' | 'onboarding' | 'signedIn' {
  const user = useSessionUser();
  if (!user) return 'signedOut';
  return user.displayName === '' || user.roles.length === 0 ? 'onboarding' : 'signedIn';
}

export function useHasSessionExpired(): boolean {
  return useStore(useRuntime().session.store, (state) => state.hasExpired);
}
