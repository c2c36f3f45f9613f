import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { UserFacingError } from '@/lib/api/errors';
import { hasSpaceFor } from './local-copies';

const MAX_PICKED_PHOTO_COUNT = 100;

type PhotoSource = 'library' | 'files';

async function pickPhotoFiles(): Promise<{ uri: string; filename: string }[]> {
  const { assets } = await getDocumentAsync({
    type: ['image/jpeg', 'image/png'],
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, filename: name }));
}

/** Opens the picker of a source, and queues each photo that the user picks. */
export function useAddPhotos(eventId: string): UseMutationResult<void, Error, PhotoSource> {
  const { uploadQueue } = useAccount();
  const { files, photoLibrary } = useServices();
  return useMutation({
    async mutationFn(source) {
      if (!(await hasSpaceFor(files, 0)))
        throw new UserFacingError(
          'This phone is full. Free some space, or wait for uploads to finish.',
        );
      const photos = await (source === 'files'
        ? pickPhotoFiles()
        : photoLibrary.pickPhotos({ maxCount: MAX_PICKED_PHOTO_COUNT }));
      for (const { uri, filename } of photos)
        await uploadQueue.addUpload(uri, { eventId, filename });
    },
  });
}
