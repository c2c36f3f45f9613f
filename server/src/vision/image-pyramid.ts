import sharp from 'sharp';
import { convertToImagePoint, rotatePoint, type Box, type Size } from './geometry.js';
import type { RgbImage } from './types.js';

/** An image and its successive halvings, so that a box of any size is sampled without aliasing. */
export type ImagePyramid = [RgbImage, ...RgbImage[]];

/** One plane of a model's input: `(value − mean) / deviation` of the RGB channel at `channelIndex`. */
export interface InputPlane {
  channelIndex: 0 | 1 | 2;
  mean: number;
  deviation: number;
}

const MIN_LEVEL_SIDE_PX = 200;
/** Bilinear sampling aliases little until it steps further than this between samples. */
const MAX_SAMPLING_STEP_PX = 1.8;

export async function buildPyramid(image: RgbImage): Promise<ImagePyramid> {
  const { data, width, height } = image;
  if (Math.min(width, height) < 2 * MIN_LEVEL_SIDE_PX) return [image];
  const halfSize = { width: Math.round(width / 2), height: Math.round(height / 2) };
  const halfData = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize({ ...halfSize, fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return [image, ...(await buildPyramid({ ...halfSize, data: halfData }))];
}

/**
 * Resamples `box` to `size` bilinearly, as consecutive `planes`. Whatever lies outside the image
 * is 0, the mean colour. A negative `box.width` mirrors the result.
 */
export function sampleBox(
  pyramid: ImagePyramid,
  box: Box,
  size: Size,
  planes: InputPlane[],
): Float32Array {
  const [fullImage] = pyramid;
  const stepPx = box.height / size.height;
  const levelIndex = Math.ceil(Math.log2(stepPx / MAX_SAMPLING_STEP_PX));
  const { data, width, height } = pyramid[Math.min(levelIndex, pyramid.length - 1)] ?? fullImage;
  const scaleX = width / fullImage.width;
  const scaleY = height / fullImage.height;

  const corner = convertToImagePoint(box, { x: -box.width / 2, y: -box.height / 2 });
  const columnStep = rotatePoint({ x: box.width / size.width, y: 0 }, box.angleRad);
  const rowStep = rotatePoint({ x: 0, y: stepPx }, box.angleRad);
  const planeLength = size.width * size.height;
  const samples = new Float32Array(planes.length * planeLength);

  for (let row = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++) {
      const x = (corner.x + (column + 0.5) * columnStep.x + (row + 0.5) * rowStep.x) * scaleX - 0.5;
      const y = (corner.y + (column + 0.5) * columnStep.y + (row + 0.5) * rowStep.y) * scaleY - 0.5;
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      const weightX = x - Math.floor(x);
      const weightY = y - Math.floor(y);
      const pixelOffset = (Math.floor(y) * width + Math.floor(x)) * 3;
      let sampleIndex = row * size.width + column;
      for (const { channelIndex, mean, deviation } of planes) {
        const upper = pixelOffset + channelIndex;
        const lower = upper + width * 3;
        const value = interpolateValues(
          interpolateValues(data[upper]!, data[upper + 3]!, weightX),
          interpolateValues(data[lower]!, data[lower + 3]!, weightX),
          weightY,
        );
        samples[sampleIndex] = (value - mean) / deviation;
        sampleIndex += planeLength;
      }
    }
  }
  return samples;
}

function interpolateValues(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}
