import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { FileService, LocalImage } from '@/lib/services/files';

const RESIZE_QUALITY = 0.88;

/** Writes an upright, edited JPEG copy without metadata. The caller deletes it. */
export async function editImage(
  uri: string,
  quality: number,
  applyEdits: (context: ImageManipulatorContext) => void,
): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  applyEdits(context);
  const rendered = await context.renderAsync();
  try {
    return await rendered.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    rendered.release();
    context.release();
  }
}

/** Writes an upright JPEG copy without metadata, at most `longSidePx` long. The caller deletes it. */
export function resizeImage(
  { uri, width, height }: LocalImage,
  longSidePx: number,
): Promise<LocalImage> {
  return editImage(uri, RESIZE_QUALITY, (context) => {
    if (Math.max(width, height) > longSidePx)
      context.resize(width > height ? { width: longSidePx } : { height: longSidePx });
  });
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
