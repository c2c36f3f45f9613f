import type { Gallery } from '@/lib/services/files';
import { getDevControls } from '../controls';

/** Starts a browser download of a copy, so that the caller can delete `uri` at once. */
export async function saveToDownloads(uri: string): Promise<void> {
  const href = URL.createObjectURL(await (await fetch(uri)).blob());
  Object.assign(document.createElement('a'), { href, download: 'splitframe' }).click();
}

export const browserGallery: Gallery = {
  requestPermission: async () => !getDevControls().isGalleryDenied,
  saveImage: saveToDownloads,
};
