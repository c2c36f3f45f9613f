import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import { resizeImage } from '@/lib/images/resize-image';
import type { LocalImage } from '@/lib/services/files';

const PREVIEW_LONG_SIDE_PX = 1440;
const THUMBNAIL_LONG_SIDE_PX = 320;

export type Shot = Record<'full' | 'preview' | 'thumbnail', LocalImage>;

/** Holds the photo that the given function imports. Its files are deleted on reset and unmount. */
export function useShot(): UseMutationResult<Shot, Error, () => Promise<LocalImage>> {
  const { files } = useServices();
  const mutation = useMutation({
    async mutationFn(getPhoto: () => Promise<LocalImage>) {
      const full = await getPhoto();
      const preview = await resizeImage(full, PREVIEW_LONG_SIDE_PX);
      return { full, preview, thumbnail: await resizeImage(preview, THUMBNAIL_LONG_SIDE_PX) };
    },
    onError: showErrorBanner,
  });
  const shot = mutation.data;

  useEffect(() => {
    if (!shot) return;
    return () => Object.values(shot).forEach(({ uri }) => void files.deleteFile(uri));
  }, [files, shot]);

  return mutation;
}
