import { Base64 } from 'js-base64';
import { captureView } from '@/lib/images/capture-view';
import type { ImageService } from '@/lib/services/files';
import { browserFiles } from './browser-files';

/** A browser captures an SVG as an image of its own, which can load nothing but data URIs. */
export const captureViewInBrowser: ImageService['captureView'] = async (view, size) => {
  for (const image of (view as unknown as HTMLElement).querySelectorAll('image')) {
    const bytes = await browserFiles.readBytes(image.href.baseVal);
    image.setAttribute('href', `data:image/jpeg;base64,${Base64.fromUint8Array(bytes)}`);
  }
  return captureView(view, size);
};
