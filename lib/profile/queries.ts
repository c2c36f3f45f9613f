import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { readData } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export const profileKeys = { currentUser: ['current-user'] as const };

/** Keeps the cached user current: at launch, on reconnect and on return to the foreground. */
export function useUserRefresh(): void {
  const { api } = useAccount();
  const { session } = useRuntime();
  useQuery({
    queryKey: profileKeys.currentUser,
    async queryFn({ signal }) {
      const user = await readData(api.GET('/me'));
      if (!signal.aborted) await session.saveUser(user);
      return user;
    },
  });
}

export function useUpdateUser(): UseMutationResult<void, Error, Schemas['UserChanges']> {
  const { api } = useAccount();
  const { session, queryClient } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      const user = await readData(api.PATCH('/me', { body }));
      // A refresh that started before the change would bring the old values back.
      await queryClient.cancelQueries({ queryKey: profileKeys.currentUser });
      await session.saveUser(user);
    },
  });
}
