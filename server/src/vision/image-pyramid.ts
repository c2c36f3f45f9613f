import { clamp } from 'es-toolkit';
import sharp from 'sharp';
import { convertToImagePoint, rotatePoint, type Box, type Point, type Size } from './geometry.js';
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
  const halfSize = { width: Math.floor(width / 2), height: Math.floor(height / 2) };
  const halfData = await sharp(data, { raw: { width, height, channels: 3 } })
    .extract({ left: 0, top: 0, width: halfSize.width * 2, height: halfSize.height * 2 })
    .resize({ ...halfSize, fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return [image, ...(await buildPyramid({ ...halfSize, data: halfData }))];
}

/** Sample `(column, row)` lies at `origin + column × columnStep + row × rowStep`, in pixels. */
interface SamplingGrid extends Size {
  origin: Point;
  columnStep: Point;
  rowStep: Point;
}

function sampleGrid(image: RgbImage, grid: SamplingGrid, planes: InputPlane[]): Float32Array {
  const { data, width, height } = image;
  const { origin, columnStep, rowStep } = grid;
  const planeLength = grid.width * grid.height;
  const samples = new Float32Array(planes.length * planeLength);
  for (let row = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++) {
      const x = origin.x + column * columnStep.x + row * rowStep.x;
      const y = origin.y + column * columnStep.y + row * rowStep.y;
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      // `| 0` keeps the index arithmetic of this hot loop in 32-bit integers.
      const left = x | 0;
      const top = y | 0;
      const upperPixel = ((top * width + left) * 3) | 0;
      const lowerPixel = (upperPixel + width * 3) | 0;
      let sampleIndex = (row * grid.width + column) | 0;
      for (let planeIndex = 0; planeIndex < planes.length; planeIndex++) {
        const { channelIndex, mean, deviation } = planes[planeIndex]!;
        const upper = upperPixel + channelIndex;
        const lower = lowerPixel + channelIndex;
        const upperValue = data[upper]! + (data[upper + 3]! - data[upper]!) * (x - left);
        const lowerValue = data[lower]! + (data[lower + 3]! - data[lower]!) * (x - left);
        samples[sampleIndex] =
          (upperValue + (lowerValue - upperValue) * (y - top) - mean) / deviation;
        sampleIndex = (sampleIndex + planeLength) | 0;
      }
    }
  }
  return samples;
}

/**
 * Resamples `box` to `size` bilinearly, as consecutive `planes`. Whatever lies outside the image
 * is 0, the mean colour. A negative `box.width` mirrors the result.
 */
export function sampleBox(
  pyramid: ImagePyramid,
  box: Box,
  { width, height }: Size,
  planes: InputPlane[],
): Float32Array {
  const idealLevel = Math.ceil(Math.log2(box.height / height / MAX_SAMPLING_STEP_PX));
  const level = clamp(idealLevel, 0, pyramid.length - 1);
  const scale = 2 ** -level;
  const firstSample = convertToImagePoint(box, {
    x: (0.5 / width - 0.5) * box.width,
    y: (0.5 / height - 0.5) * box.height,
  });
  const grid = {
    width,
    height,
    origin: { x: firstSample.x * scale - 0.5, y: firstSample.y * scale - 0.5 },
    columnStep: rotatePoint({ x: (box.width / width) * scale, y: 0 }, box.angleRad),
    rowStep: rotatePoint({ x: 0, y: (box.height / height) * scale }, box.angleRad),
  };
  return sampleGrid(pyramid[level]!, grid, planes);
}
