import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Schemas } from '@/lib/api/types';
import { deleteAccountDatabase } from '@/lib/database/database';
import { showSuccessBanner } from '@/lib/feedback/banners';
import type { AppServices } from '@/lib/services/app-services';
import { PARTIAL_FILE_KEY } from '@/lib/tether/frame-copier';
import { deleteStoredFile } from '@/lib/uploads/local-copies';

export type Destination = Schemas['WithdrawalDestination'];

async function deleteLocalData({ files, sqlite }: AppServices, userId: string): Promise<void> {
  const accountKeys = (await files.listStoredKeys()).filter((key) => key.includes(userId));
  for (const key of [...accountKeys, PARTIAL_FILE_KEY]) await deleteStoredFile(files, key);
  await files.clearImageCache();
  await deleteAccountDatabase(sqlite, userId);
}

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
      await deleteLocalData(services, userId);
      showSuccessBanner('Your account has been deleted');
    },
  });
}
