/** The planes and tables from which rendering reads each pixel's sharpening, clarity and vignette. */
import sharp, { type Sharp } from 'sharp';
import type { RgbImage } from '../vision/types.js';
import { clampUnit, type SpatialEffects } from './style.js';

/** Clarity compares each pixel with a blurred copy this small, so its radius follows the photo's size. */
const CLARITY_COPY_SIDE_PX = 160;
const CLARITY_BLUR_SIGMA = 2;

/** That copy is enlarged to this size, which is smooth enough to sample without interpolation. */
export const WIDE_BLUR_SIDE_PX = 960;

const VIGNETTE_STEP_COUNT = 2048;

export interface BlurredPlanes {
  /** Of the image's size. */
  fineBlur: Uint8Array;
  /** A square of WIDE_BLUR_SIDE_PX. */
  wideBlur: Uint8Array;
}

function openPlane(plane: Uint8Array, width: number, height: number): Sharp {
  return sharp(plane, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

/** Blurs the green channel, which carries most of a photo's luminance, at two radii. */
export async function blurGreenChannel(
  { data, width, height }: RgbImage,
  fineRadiusPx: number,
): Promise<BlurredPlanes> {
  const side = CLARITY_COPY_SIDE_PX;
  const options = { fit: 'fill', kernel: 'linear' } as const;
  const green = await sharp(data, { raw: { width, height, channels: 3 } })
    .extractChannel('green')
    .toBuffer();
  const smallCopy = await openPlane(green, width, height)
    .resize(side, side, options)
    .blur(CLARITY_BLUR_SIGMA)
    .toBuffer();
  return {
    fineBlur: await openPlane(green, width, height).blur(fineRadiusPx).toBuffer(),
    wideBlur: await openPlane(smallCopy, side, side)
      .resize(WIDE_BLUR_SIDE_PX, WIDE_BLUR_SIDE_PX, options)
      .toBuffer(),
  };
}

/** For each position on an axis of `length` pixels, the nearest one in `wideBlur`. */
export function mapToWideBlur(length: number): Int32Array {
  return Int32Array.from(
    { length },
    (_value, position) => ((position + 0.5) * WIDE_BLUR_SIDE_PX) / length,
  );
}

/** For each 8-bit level, a gain out of 256. It fades towards black and white, where it would clip. */
export function computeClarityGains(clarity: number): Int32Array {
  return Int32Array.from(
    { length: 256 },
    (_value, level) => clarity * 256 * (1 - (level / 127.5 - 1) ** 2),
  );
}

/** For each position on an axis, its share of the squared distance from the centre, in steps. */
export function computeDistanceSteps(length: number): Int32Array {
  return Int32Array.from(
    { length },
    (_value, position) => ((2 * (position + 0.5)) / length - 1) ** 2 * (VIGNETTE_STEP_COUNT / 2),
  );
}

/** For each sum of a row's and a column's distance steps, the vignette's opacity out of 1,024. */
export function computeVignetteOpacities({
  vignette,
  vignetteMidpoint,
}: SpatialEffects): Int32Array {
  const startRadius = 0.7 * vignetteMidpoint;
  return Int32Array.from({ length: VIGNETTE_STEP_COUNT }, (_value, step) => {
    const progress = clampUnit(
      (Math.sqrt(step / VIGNETTE_STEP_COUNT) - startRadius) / (1 - startRadius),
    );
    return 1024 * Math.abs(vignette) * progress * progress * (3 - 2 * progress);
  });
}
