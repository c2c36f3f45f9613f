import type { Gallery } from '@/lib/services/files';

/** Show `GalleryDeniedSheet` for this error. */
export class GalleryPermissionError extends Error {
  override name = 'GalleryPermissionError';
}

export async function requireGalleryPermission(gallery: Gallery): Promise<void> {
  if (!(await gallery.requestPermission()))
    throw new GalleryPermissionError('Permission to add to the gallery is denied');
}
