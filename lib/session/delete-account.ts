import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Schemas } from '@/lib/api/types';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { eraseStoredAccount } from './stored-accounts';

export type Destination = Schemas['WithdrawalDestination'];

/** Deletes the account on the server, signs out, and deletes what this phone stores for it. */
export function useDeleteAccount(): UseMutationResult<void, Error, Destination | undefined> {
  const { services, session } = useRuntime();
  const { api, recorder, userId } = useAccount();
  return useMutation({
    async mutationFn(destination) {
      await api.POST('/me/deletion', { body: { destination } });
      // Finishing stops location updates, and signing out stops uploads and the camera.
      await recorder.finishRecording();
      await session.clearCredentials();
      await eraseStoredAccount(services, userId);
      showSuccessBanner('Your account has been deleted');
    },
  });
}
