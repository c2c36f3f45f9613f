import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { RgbImage } from '../../vision/types.js';
import type { Rendition } from '../photos/files.js';
import { applyWatermark } from './watermark.js';

const PREVIEW_LONG_SIDE_PX = 1280;
const THUMBNAIL_LONG_SIDE_PX = 640;
const THUMBHASH_LONG_SIDE_PX = 32;

/** Even a small original has more pixels than its preview. */
const MAX_PREVIEW_SCALE = 0.8;

function resizeToFit(pipeline: Sharp, longSidePx: number): Sharp {
  return pipeline.resize(longSidePx, longSidePx, { fit: 'inside', withoutEnlargement: true });
}

function openPixels({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

async function createWatermarkedCopy(image: RgbImage): Promise<RgbImage> {
  const longSidePx = Math.max(image.width, image.height);
  const scale = Math.min(MAX_PREVIEW_SCALE, PREVIEW_LONG_SIDE_PX / longSidePx);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const data = await openPixels(image).resize(width, height, { fit: 'fill' }).toBuffer();
  const copy = { data, width, height };
  await applyWatermark(copy);
  return copy;
}

async function computeThumbhash(image: RgbImage): Promise<string> {
  const { data, info } = await resizeToFit(openPixels(image), THUMBHASH_LONG_SIDE_PX)
    .ensureAlpha()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** The JPEG files are encoded from raw pixels, so they carry none of the original's metadata. */
export async function renderRenditions(
  image: RgbImage,
): Promise<Record<Rendition, Buffer> & { thumbhash: string }> {
  const copy = await createWatermarkedCopy(image);
  const [preview, thumbnail, thumbhash] = await Promise.all([
    openPixels(copy).jpeg({ quality: 80 }).toBuffer(),
    resizeToFit(openPixels(copy), THUMBNAIL_LONG_SIDE_PX).jpeg({ quality: 76 }).toBuffer(),
    computeThumbhash(copy),
  ]);
  return { preview, thumbnail, thumbhash };
}
