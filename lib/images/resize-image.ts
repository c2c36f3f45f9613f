import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { FileService, LocalImage } from '@/lib/services/files';

/** Writes an upright JPEG copy without metadata, at most `longSidePx` long. The caller deletes it. */
export async function resizeImage(image: LocalImage, longSidePx: number): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(image.uri);
  if (Math.max(image.width, image.height) > longSidePx) {
    context.resize(image.width > image.height ? { width: longSidePx } : { height: longSidePx });
  }
  const rendered = await context.renderAsync();
  try {
    return await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.88 });
  } finally {
    rendered.release();
    context.release();
  }
}

/** `ImageService.reduceImage`. The image is decoded first, since EXIF can swap its stored sides. */
export async function reduceImage(uri: string, longSidePx: number): Promise<string | null> {
  const context = ImageManipulator.manipulate(uri);
  const decoded = await context.renderAsync();
  const { width, height } = decoded;
  decoded.release();
  context.release();
  if (Math.max(width, height) <= longSidePx) return null;
  return (await resizeImage({ uri, width, height }, longSidePx)).uri;
}

/** Returns the bytes of a `resizeImage` copy, and leaves no file behind. */
export async function readResizedImage(
  files: FileService,
  image: LocalImage,
  longSidePx: number,
): Promise<Uint8Array> {
  const copy = await resizeImage(image, longSidePx);
  const bytes = await files.readBytes(copy.uri);
  await files.deleteFile(copy.uri);
  return bytes;
}
