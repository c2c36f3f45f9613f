import sharp, { type ResizeOptions } from 'sharp';
import { ApiError } from '../http/api-error.js';

export const MAX_IMAGE_PIXEL_COUNT = 120_000_000;
export const MAX_USER_IMAGE_BYTES = 20_000_000;

const ACCEPTED_FORMATS = ['jpeg', 'png'];

/** Holds the files that are deleted with the account. */
export function getUserDirectoryKey(userId: string): string {
  return `users/${userId}`;
}

/** Re-encodes an image that a user sent for display as an upright sRGB JPEG with no metadata. */
export async function normalizeUserImage(image: Buffer, resize: ResizeOptions): Promise<Buffer> {
  try {
    const pipeline = sharp(image, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXEL_COUNT });
    const { format } = await pipeline.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new TypeError(`Unsupported format ${format}`);
    return await pipeline
      .resize(resize)
      .flatten({ background: 'white' })
      .jpeg({ quality: 84 })
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_image',
      `The body is not a complete JPEG or PNG image of at most ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }
}
