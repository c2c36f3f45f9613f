import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useServices } from '@/contexts/RuntimeContext';
import { UserFacingError } from '@/lib/api/errors';
import { importPhoto } from '@/lib/images/import-photo';
import type { Purchase } from '@/lib/purchases/queries';
import type { LocalImage } from '@/lib/services/files';

export type PhotoParams = Partial<Record<'uri' | 'width' | 'height', string>>;

/** Opens the editor with `photo` as its background, after a choice of run. */
export function openArtEditor({ uri, width, height }: LocalImage): void {
  router.navigate({ pathname: '/art/new', params: { uri, width, height } });
}

export function parsePhotoParams({ uri, ...size }: PhotoParams): LocalImage | null {
  const width = Number(size.width);
  const height = Number(size.height);
  return uri && width > 0 && height > 0 ? { uri, width, height } : null;
}

/** Downloads the copy without a watermark. It takes a `Purchase`, so no unpaid preview can be used. */
export function usePurchasedBackground(): UseMutationResult<LocalImage, Error, Purchase> {
  const { apiUrl, files } = useServices();
  return useMutation({
    async mutationFn({ id, photo: { previewUrl, width, height } }) {
      const uri = await files.downloadFile(`${apiUrl}${previewUrl}`, `${id}.jpg`).catch(() => {
        throw new UserFacingError(
          "The photo didn't download. Check your connection and try again.",
        );
      });
      return importPhoto(files, { uri, width, height });
    },
  });
}
