import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ImageSize } from '@/lib/services/files';
import { editImage } from './resize-image';

const EXPORT_QUALITY = 0.95;

/**
 * `ImageService.captureView`. The size options of `captureRef` are points on iOS and pixels on
 * Android, so the view is captured at the screen's scale and then resized.
 */
export async function captureView(view: View, { width, height }: ImageSize): Promise<string> {
  const captureUri = await captureRef(view, { format: 'jpg', quality: 1 });
  try {
    const image = await editImage(captureUri, EXPORT_QUALITY, (context) =>
      context.resize({ width, height }),
    );
    return image.uri;
  } finally {
    releaseCapture(captureUri);
  }
}
