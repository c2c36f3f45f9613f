import { createContext, use } from 'react';
import type { Account } from '@/lib/session/account';
import type { User } from '@/lib/session/session';

export const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider');
  return account;
}

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside AccountProvider');
  return user;
}
