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
import { createLutSampler } from './lut.js';
import type { Style } from './style.js';

const COLOR_COUNT = 1 << 24;

/**
 * Changes the pixels of `image` in place: the LUT, then sharpening and clarity as unsharp masks,
 * then the vignette. They share one integer pass, since each pass costs about as much as decoding.
 */
export async function applyStyle(image: RgbImage, { lut, effects }: Style): Promise<void> {
  const { data, width, height } = image;
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);

  // A photo repeats its colours, so each is sampled once. Bit 24 marks an entry as filled.
  const sampleColor = createLutSampler(lut);
  const sampledColors = new Int32Array(COLOR_COUNT);

  const { fineBlur, wideBlur } = await blurGreenChannel(image, effects.sharpeningRadiusPx);
  const [blurColumns, blurRows] = [mapToWideBlur(width), mapToWideBlur(height)];
  const sharpeningGain = Math.round(effects.sharpening * 256);
  const clarityGains = computeClarityGains(effects.clarity);

  const [columnSteps, rowSteps] = [computeDistanceSteps(width), computeDistanceSteps(height)];
  const vignetteOpacities = computeVignetteOpacities(effects);
  const vignetteLevel = effects.vignette < 0 ? 0 : 255;

  for (let row = 0; row < height; row++) {
    const blurRowStart = blurRows[row]! * WIDE_BLUR_SIDE_PX;
    const rowStep = rowSteps[row]!;
    for (let column = 0, index = row * width; column < width; column++, index++) {
      const offset = 3 * index;
      const red = pixels[offset]!;
      const green = pixels[offset + 1]!;
      const blue = pixels[offset + 2]!;
      const color = (sampledColors[(red << 16) | (green << 8) | blue] ||=
        COLOR_COUNT | sampleColor(red, green, blue));

      const fineDetail = Math.imul(green - fineBlur[index]!, sharpeningGain);
      const wideDetail = Math.imul(
        green - wideBlur[blurRowStart + blurColumns[column]!]!,
        clarityGains[green]!,
      );
      const detail = (fineDetail + wideDetail + 128) >> 8;

      const opacity = vignetteOpacities[rowStep + columnSteps[column]!]!;
      const vignette = Math.imul(vignetteLevel, opacity) + 512;
      pixels[offset] = (Math.imul(((color >> 16) & 255) + detail, 1024 - opacity) + vignette) >> 10;
      pixels[offset + 1] =
        (Math.imul(((color >> 8) & 255) + detail, 1024 - opacity) + vignette) >> 10;
      pixels[offset + 2] = (Math.imul((color & 255) + detail, 1024 - opacity) + vignette) >> 10;
    }
  }
}

export function encodeJpeg({ data, width, height }: RgbImage): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 93 })
    .toBuffer();
}
