import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import type { FileService, LocalImage } from '@/lib/services/files';
import { resizeImage } from './resize-image';

const EDITING_LONG_SIDE_PX = 2560;

/** Replaces the temporary file of `photo` with an upright copy for editing, which has no location. */
export function importPhoto(files: FileService, photo: LocalImage): Promise<LocalImage> {
  return resizeImage(photo, EDITING_LONG_SIDE_PX).finally(() => files.deleteFile(photo.uri));
}

/** Lets the user pick one photo, and passes on its imported copy. */
export function useLibraryPhoto(
  onImported: (photo: LocalImage) => void,
): UseMutationResult<void, Error, void> {
  const { files, photoLibrary } = useServices();
  return useMutation({
    async mutationFn() {
      const [photo] = await photoLibrary.pickPhotos({ maxCount: 1 });
      if (photo) onImported(await importPhoto(files, photo));
    },
    onError: showErrorBanner,
  });
}
