import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime, useServices } from '@/contexts/RuntimeContext';
import { createBinaryBody, readData } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { refreshCommunity } from '@/lib/community/cache';
import { readResizedImage } from '@/lib/images/resize-image';
import type { User } from '@/lib/session/session';

const AVATAR_LONG_SIDE_PX = 900;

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

/** `changeUser` returns the changed user, or null if nothing was sent. */
function useUserMutation<Input = void>(
  changeUser: (input: Input) => Promise<User | null>,
): UseMutationResult<void, Error, Input> {
  const { session, queryClient } = useRuntime();
  return useMutation({
    async mutationFn(input) {
      const user = await changeUser(input);
      if (!user) return;
      // A refresh that started before the change would bring the old values back.
      await queryClient.cancelQueries({ queryKey: profileKeys.currentUser });
      await session.saveUser(user);
      void refreshCommunity(queryClient);
    },
  });
}

export function useUpdateUser(): UseMutationResult<void, Error, Schemas['UserChanges']> {
  const { api } = useAccount();
  return useUserMutation((body: Schemas['UserChanges']) => readData(api.PATCH('/me', { body })));
}

export function usePickAvatar(): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  const { files, photoLibrary } = useServices();
  return useUserMutation(async () => {
    const [photo] = await photoLibrary.pickPhotos({ maxCount: 1 });
    if (!photo) return null;
    const bytes = await readResizedImage(files, photo, AVATAR_LONG_SIDE_PX);
    await files.deleteFile(photo.uri);
    return readData(api.PUT('/me/avatar', { ...createBinaryBody(bytes, 'image/jpeg') }));
  });
}

export function useRemoveAvatar(): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  return useUserMutation(() => readData(api.DELETE('/me/avatar')));
}
