import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AccountContext, UserContext } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { User } from '@/lib/session/session';
import { useSessionUser } from '@/lib/session/use-session';

function OpenAccount({ user, children }: { user: User; children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { data: account } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['account', user.id],
    queryFn: () => runtime.getAccount(user.id),
    structuralSharing: false,
    throwOnError: true,
  });
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <UserContext value={user}>{children}</UserContext>
    </AccountContext>
  );
}

/** Renders `children` while a user is signed in, and mounts them anew for each user. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const user = useSessionUser();
  return (
    user && (
      <OpenAccount key={user.id} user={user}>
        {children}
      </OpenAccount>
    )
  );
}
