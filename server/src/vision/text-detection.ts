import { minBy, range } from 'es-toolkit';
import {
  convertToImagePoint,
  getLongSide,
  rotatePoint,
  type Box,
  type Point,
  type Size,
} from './geometry.js';
import { sampleBox, type ImagePyramid, type InputPlane } from './image-pyramid.js';
import type { TextModels } from './models.js';

export interface TextScan {
  /** The size at which the detector sees the area. */
  longSidePx: number;
  /** A lower value finds fainter text, and merges more neighbouring lines. */
  minProbability: number;
  /** As the detector sees it. */
  minLineHeightPx: number;
}

const INPUT_PLANES: InputPlane[] = [
  { channelIndex: 2, mean: 0.485 * 255, deviation: 0.229 * 255 },
  { channelIndex: 1, mean: 0.456 * 255, deviation: 0.224 * 255 },
  { channelIndex: 0, mean: 0.406 * 255, deviation: 0.225 * 255 },
];
const INPUT_SIDE_MULTIPLE = 32;
const MIN_REGION_PIXEL_COUNT = 10;
/** The detector marks a line's core. This is the DBNet ratio that grows it to the whole line. */
const UNCLIP_RATIO = 1.6;
/** A pinned bib tilts by up to about 40°. */
const TEXT_ANGLES_RAD = range(-40, 41, 4).map((degrees) => (degrees * Math.PI) / 180);

/** Returns the pixels of each 4-connected region of `probabilities` that is text. */
function findTextRegions(
  probabilities: Float32Array,
  { width, height }: Size,
  minProbability: number,
): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const visitPixel = (region: Point[], x: number, y: number): void => {
    const index = y * width + x;
    if (x < 0 || y < 0 || x >= width || y >= height || isVisited[index]) return;
    isVisited[index] = 1;
    if (probabilities[index]! >= minProbability) region.push({ x, y });
  };

  const regions: Point[][] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (probabilities[index]! < minProbability) continue;
    const region: Point[] = [];
    visitPixel(region, index % width, Math.floor(index / width));
    // The loop also reaches the pixels that it appends.
    for (const { x, y } of region) {
      visitPixel(region, x - 1, y);
      visitPixel(region, x + 1, y);
      visitPixel(region, x, y - 1);
      visitPixel(region, x, y + 1);
    }
    if (region.length >= MIN_REGION_PIXEL_COUNT) regions.push(region);
  }
  return regions;
}

function enclosePixels(pixels: Point[], angleRad: number): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  const axis = rotatePoint({ x: 1, y: 0 }, angleRad);
  for (const pixel of pixels) {
    const x = pixel.x * axis.x + pixel.y * axis.y;
    const y = pixel.y * axis.x - pixel.x * axis.y;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  const { x, y } = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angleRad);
  const center = { x: x + 0.5, y: y + 0.5 };
  return { center, width: right - left + 1, height: bottom - top + 1, angleRad };
}

/** Returns the smallest box around `pixels` at an angle that text on a bib can have. */
function fitTextBox(pixels: Point[]): Box {
  const boxes = TEXT_ANGLES_RAD.map((angleRad) => enclosePixels(pixels, angleRad));
  return minBy(boxes, ({ width, height }) => width * height)!;
}

export async function detectTextLines(
  models: TextModels,
  pyramid: ImagePyramid,
  area: Box,
  { longSidePx, minProbability, minLineHeightPx }: TextScan,
): Promise<Box[]> {
  const scale = getLongSide(area) / longSidePx;
  const getInputSide = (length: number): number =>
    Math.ceil(Math.max(1, Math.round(length / scale)) / INPUT_SIDE_MULTIPLE) * INPUT_SIDE_MULTIPLE;
  const size = { width: getInputSide(area.width), height: getInputSide(area.height) };
  const window = { ...area, width: size.width * scale, height: size.height * scale };
  const [probabilities] = await models.detector(
    sampleBox(pyramid, window, size, INPUT_PLANES),
    size,
  );

  const lines = findTextRegions(probabilities, size, minProbability).map((region) => {
    const { center, width, height, angleRad } = fitTextBox(region);
    const growth = (UNCLIP_RATIO * width * height) / (width + height);
    return {
      center: convertToImagePoint(window, {
        x: (center.x - size.width / 2) * scale,
        y: (center.y - size.height / 2) * scale,
      }),
      width: (width + growth) * scale,
      height: (height + growth) * scale,
      angleRad: window.angleRad + angleRad,
    };
  });
  return lines.filter(({ height }) => height >= minLineHeightPx * scale);
}
