import { once } from 'es-toolkit';
import sharp from 'sharp';
import type { RgbImage } from '../../vision/types.js';

const SHEET_SIDE_PX = 1280;
const SHEET_FORMAT = { width: SHEET_SIDE_PX, height: SHEET_SIDE_PX, channels: 4 } as const;

/** The letters of "Splitframe" as stroked paths, since SVG text depends on system fonts. */
const LETTER_PATHS = [
  'M19 6.5C17 3.5 14 2 10.5 2 6 2 2.5 4.8 2.5 9c0 9 17 4.5 17 14 0 4.2-4 7-9 7C6.5 30 3 28.3 1 25',
  'M28 11v28m0-18.5a9.5 9.5 0 1 1 0 .01',
  'M55 1v29',
  'M64 11v19M64 2.5v.1',
  'M77 4v26M72 11h10',
  'M93 30V8q0-7 8-7M89 11h11',
  'M107 11v19m0-10q0-9 10-9',
  'M140 11v19m0-9.5a9.5 9.5 0 1 0 0 .01',
  'M149 11v19m0-12a7 7 0 0 1 14 0v12m0-12a7 7 0 0 1 14 0v12',
  'M185 20.5h19a9.5 9.5 0 1 0-2.6 6.5',
];

/** The dark outline keeps the white letters legible on a bright photo. */
const SHEET_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_SIDE_PX}" height="${SHEET_SIDE_PX}">
    <defs>
      <path id="letters" d="${LETTER_PATHS.join('')}" fill="none" stroke-linecap="round" stroke-linejoin="round"/>
      <g id="wordmark">
        <use href="#letters" stroke="#000" stroke-opacity="0.11" stroke-width="7"/>
        <use href="#letters" stroke="#fff" stroke-opacity="0.34" stroke-width="4"/>
      </g>
      <pattern id="tiles" width="380" height="280" patternUnits="userSpaceOnUse" patternTransform="rotate(-24)">
        <use href="#wordmark" x="90" y="50"/>
        <use href="#wordmark" x="-100" y="190"/>
        <use href="#wordmark" x="280" y="190"/>
      </pattern>
    </defs>
    <rect width="100%" height="100%" fill="url(#tiles)"/>
  </svg>`;

const renderSheet = once(() => sharp(Buffer.from(SHEET_SVG)).ensureAlpha().raw().toBuffer());

/**
 * Blends the tiled wordmark into `data` in place, scaled with the long side. Skipping the
 * transparent pixels costs a fraction of the CPU time of sharp's `composite`.
 */
export async function applyWatermark({ data, width, height }: RgbImage): Promise<void> {
  const sheet = sharp(await renderSheet(), { raw: SHEET_FORMAT });
  const overlay = await sheet.resize(width, height, { fit: 'cover' }).toBuffer();
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const opacity = overlay[pixelIndex * 4 + 3]! / 255;
    if (opacity === 0) continue;
    const grayLevel = overlay[pixelIndex * 4]!;
    for (let offset = pixelIndex * 3; offset < pixelIndex * 3 + 3; offset++) {
      data[offset] = Math.round(data[offset]! * (1 - opacity) + grayLevel * opacity);
    }
  }
}
