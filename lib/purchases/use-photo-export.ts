import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/contexts/RuntimeContext';
import { UserFacingError } from '@/lib/api/errors';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { formatCount } from '@/lib/format/counts';
import { GalleryPermissionError, requireGalleryPermission } from '@/lib/images/gallery-permission';
import type { Purchase } from './queries';

export interface PhotoExport {
  savePhotos: UseMutationResult<void, Error, Purchase[]>;
  sharePhoto: UseMutationResult<void, Error, Purchase>;
  /** From 0 to 1 during a download, and otherwise null. */
  progress: number | null;
}

/** Downloads purchased photos at full resolution, to the gallery or the share sheet. */
export function usePhotoExport(): PhotoExport {
  const { apiUrl, files, gallery, system } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  // What an interrupted save has done, so that trying again adds no photo to the gallery twice.
  const [savedIds] = useState(() => new Set<string>());

  async function downloadPhoto(
    { originalUrl, filename }: Purchase,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    onProgress(0);
    try {
      return await files.downloadFile(`${apiUrl}${originalUrl}`, filename, onProgress);
    } catch {
      throw new UserFacingError(
        'The download stopped. Check your connection and free space, then try again.',
      );
    }
  }

  const savePhotos = useMutation({
    async mutationFn(purchases: Purchase[]) {
      await requireGalleryPermission(gallery);
      for (const [index, purchase] of purchases.entries()) {
        if (savedIds.has(purchase.id)) continue;
        const uri = await downloadPhoto(purchase, (fraction) =>
          setProgress((index + fraction) / purchases.length),
        );
        await gallery.saveImage(uri).finally(() => files.deleteFile(uri));
        savedIds.add(purchase.id);
      }
      savedIds.clear();
      showSuccessBanner(`${formatCount(purchases.length, 'photo')} saved to your gallery.`);
    },
    onError(error) {
      if (!(error instanceof GalleryPermissionError)) showErrorBanner(error);
    },
    onSettled: () => setProgress(null),
  });

  const sharePhoto = useMutation({
    async mutationFn(purchase: Purchase) {
      const uri = await downloadPhoto(purchase, setProgress).finally(() => setProgress(null));
      // The receiving app can read the file after the sheet closes, so the system clears it later.
      await system.shareFile(uri);
    },
    onError: showErrorBanner,
  });

  return { savePhotos, sharePhoto, progress };
}
