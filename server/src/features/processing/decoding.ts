import sharp from 'sharp';
import type { PhotoRow } from '../../db/schema/photos.js';
import { MAX_IMAGE_PIXEL_COUNT } from '../../media/user-images.js';
import { ANALYSIS_LONG_SIDE_PX, type RgbImage } from '../../vision/types.js';

export type FailureReason = NonNullable<PhotoRow['failureReason']>;

/** The file itself is unusable, so a retry cannot succeed. */
export class UnusablePhotoError extends Error {
  override name = 'UnusablePhotoError';

  constructor(readonly reason: FailureReason) {
    super(`The photo cannot be decoded: ${reason}`);
  }
}

interface DecodedPhoto {
  /** The only decoded copy, at most `longSidePx` on its long side. */
  image: RgbImage;
  /** The size of the upright original. */
  originalSize: { width: number; height: number };
  exif: Buffer | undefined;
}

// No image is decoded twice, and the operation cache would hold selfies after their request.
sharp.cache(false);

const SUPPORTED_SIGNATURES = ['\xff\xd8\xff', '\x89PNG'];
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** Only JPEG and PNG reach sharp, whose errors do not tell another format from a damaged file. */
function assertSupportedFormat(file: Buffer): void {
  const header = file.toString('latin1', 0, 12);
  if (SUPPORTED_SIGNATURES.some((signature) => header.startsWith(signature))) return;
  throw new UnusablePhotoError(HEIC_SIGNATURE.test(header) ? 'heic' : 'notAnImage');
}

function throwTruncatedError(): never {
  throw new UnusablePhotoError('truncated');
}

/** Decodes `file` to upright sRGB pixels, or throws `UnusablePhotoError`. */
export async function decodePhoto(
  file: Buffer,
  longSidePx = ANALYSIS_LONG_SIDE_PX,
): Promise<DecodedPhoto> {
  assertSupportedFormat(file);
  // The default `failOn` also rejects the harmless irregularities that some cameras write.
  const pipeline = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: originalSize, exif } = await pipeline.metadata().catch(throwTruncatedError);
  if (originalSize.width * originalSize.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new UnusablePhotoError('tooManyPixels');
  }

  const { data, info } = await pipeline
    .resize(longSidePx, longSidePx, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwTruncatedError);
  return { image: { data, width: info.width, height: info.height }, originalSize, exif };
}
