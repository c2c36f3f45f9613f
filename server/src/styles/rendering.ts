import sharp from 'sharp';
import type { RgbImage } from '../vision/types.js';
import {
  blurGreenChannel,
  computeClarityGains,
  computeDistanceSteps,
  computeVignetteOpacities,
  mapToWideBlur,
  WIDE_BLUR_SIDE_PX,
} from './effects.js';
import { createColorMapper } from './lut.js';
import type { Style } from './style.js';

/** What every row of one image shares. */
interface StyleTables {
  sharpeningGain: number;
  clarityGains: Int32Array;
  blurColumns: Int32Array;
  columnSteps: Int32Array;
  vignetteLevel: number;
}

interface RowViews {
  pixels: Uint8ClampedArray;
  /** The LUT's output for each pixel. */
  colors: Int32Array;
  fineBlur: Uint8Array;
  wideBlur: Uint8Array;
  vignetteOpacities: Int32Array;
}

/** The effects share one integer pass, since each pass over a photo costs more than decoding it. */
function styleRow(
  { pixels, colors, fineBlur, wideBlur, vignetteOpacities }: RowViews,
  tables: StyleTables,
): void {
  const { sharpeningGain, clarityGains, blurColumns, columnSteps, vignetteLevel } = tables;
  for (let column = 0, offset = 0; offset < pixels.length; column++, offset += 3) {
    const green = pixels[offset + 1]!;
    const color = colors[column]!;

    const fineDetail = Math.imul(green - fineBlur[column]!, sharpeningGain);
    const wideDetail = Math.imul(green - wideBlur[blurColumns[column]!]!, clarityGains[green]!);
    const detail = (fineDetail + wideDetail + 128) >> 8;

    const opacity = vignetteOpacities[columnSteps[column]!]!;
    const vignette = Math.imul(vignetteLevel, opacity) + 512;
    pixels[offset] = (Math.imul(((color >> 16) & 255) + detail, 1024 - opacity) + vignette) >> 10;
    pixels[offset + 1] =
      (Math.imul(((color >> 8) & 255) + detail, 1024 - opacity) + vignette) >> 10;
    pixels[offset + 2] = (Math.imul((color & 255) + detail, 1024 - opacity) + vignette) >> 10;
  }
}

/** Changes `image` in place: the LUT, sharpening and clarity as unsharp masks, then the vignette. */
export async function applyStyle(image: RgbImage, { lut, effects }: Style): Promise<void> {
  const { data, width, height } = image;
  const { fineBlur, wideBlur } = await blurGreenChannel(image, effects.sharpeningRadiusPx);
  const vignetteOpacities = computeVignetteOpacities(effects);
  const mapColors = createColorMapper(lut, width);
  const blurRows = mapToWideBlur(height);
  const rowSteps = computeDistanceSteps(height);
  const tables = {
    sharpeningGain: Math.round(effects.sharpening * 256),
    clarityGains: computeClarityGains(effects.clarity),
    blurColumns: mapToWideBlur(width),
    columnSteps: computeDistanceSteps(width),
    vignetteLevel: effects.vignette < 0 ? 0 : 255,
  };

  for (let row = 0; row < height; row++) {
    const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset + 3 * row * width, 3 * width);
    const views = {
      pixels,
      colors: mapColors(pixels),
      fineBlur: fineBlur.subarray(row * width),
      wideBlur: wideBlur.subarray(blurRows[row]! * WIDE_BLUR_SIDE_PX),
      vignetteOpacities: vignetteOpacities.subarray(rowSteps[row]),
    };
    styleRow(views, tables);
  }
}

export function encodeJpeg({ data, width, height }: RgbImage): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 93 })
    .toBuffer();
}
