import { useEffect } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsOnline } from '@/lib/api/use-is-online';
import { revokePendingTokens } from './sign-out';
import { eraseDeletedAccounts } from './stored-accounts';
import { useSessionUser } from './use-session';

/** Cleans up after ended sessions: at launch, on reconnect and whenever the user changes. */
export function useSessionCleanup(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const userId = useSessionUser()?.id;

  useEffect(() => {
    if (!isOnline) return;
    void revokePendingTokens(runtime);
    void eraseDeletedAccounts(runtime);
  }, [isOnline, runtime, userId]);
}
