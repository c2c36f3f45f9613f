import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { continueInComposer } from '@/lib/posts/open-composer';
import { GalleryPermissionError, requireGalleryPermission } from './gallery-permission';

export type ExportDestination = 'gallery' | 'post' | 'share';

/** `createImage` returns the URI of a new temporary file, which the export takes over. */
export function useImageExport(
  createImage: () => Promise<string>,
): UseMutationResult<void, Error, ExportDestination> {
  const { files, gallery, system } = useServices();

  async function saveToGallery(): Promise<void> {
    await requireGalleryPermission(gallery);
    const uri = await createImage();
    await gallery.saveImage(uri).finally(() => files.deleteFile(uri));
    showSuccessBanner('Saved to your gallery.');
  }

  return useMutation({
    async mutationFn(destination) {
      if (destination === 'gallery') await saveToGallery();
      else if (destination === 'post') continueInComposer({ imageUri: await createImage() });
      // The receiving app can read the file after the sheet closes, so the system clears it later.
      else await system.shareFile(await createImage());
    },
    onError(error) {
      if (!(error instanceof GalleryPermissionError)) showErrorBanner(error);
    },
  });
}
