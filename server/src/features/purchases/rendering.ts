import sharp from 'sharp';
import type { Rendition } from '../photos/files.js';

/** The preview covers a 1080 × 1920 run art background without visible upscaling. */
const LONG_SIDES_PX: Record<Rendition, number> = { thumbnail: 720, preview: 2560 };

export function renderUnwatermarkedCopy(original: Buffer, rendition: Rendition): Promise<Buffer> {
  const longSidePx = LONG_SIDES_PX[rendition];
  // Processing has decoded this file already, so a decoder's warning is no reason to fail.
  return sharp(original, { autoOrient: true, failOn: 'none' })
    .resize(longSidePx, longSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 86 })
    .toBuffer();
}
