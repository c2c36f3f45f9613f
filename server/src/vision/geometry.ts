import { meanBy } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in image pixels, rotated clockwise about its centre. */
export interface Box extends Size {
  center: Point;
  angleRad: number;
}

/** What is added to a box's width and height in total, in box heights. */
export interface Margin {
  horizontal: number;
  vertical: number;
}

export function getLongSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function getImageBox({ width, height }: Size): Box {
  return { center: { x: width / 2, y: height / 2 }, width, height, angleRad: 0 };
}

export function scaleBox(box: Box, factor: number): Box {
  return { ...box, width: box.width * factor, height: box.height * factor };
}

export function addMargin(box: Box, margin: Margin): Box {
  const width = box.width + margin.horizontal * box.height;
  return { ...box, width, height: box.height * (1 + margin.vertical) };
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function rotatePoint({ x, y }: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts `offset`, in pixels from the centre of `box` along its own axes, to image coordinates. */
export function convertToImagePoint(box: Box, offset: Point): Point {
  const { x, y } = rotatePoint(offset, box.angleRad);
  return { x: box.center.x + x, y: box.center.y + y };
}

/** The inverse of `convertToImagePoint`. */
export function convertToBoxOffset(box: Box, point: Point): Point {
  return rotatePoint({ x: point.x - box.center.x, y: point.y - box.center.y }, -box.angleRad);
}

export function containsPoint(box: Box, point: Point): boolean {
  const { x, y } = convertToBoxOffset(box, point);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/** The share of the smaller box that the other covers, taking both at the angle of `first`. */
export function computeOverlap(first: Box, second: Box): number {
  const offset = convertToBoxOffset(first, second.center);
  const intersectLengths = (distance: number, a: number, b: number): number =>
    Math.max(0, Math.min(a, b, (a + b) / 2 - Math.abs(distance)));
  const intersectionArea =
    intersectLengths(offset.x, first.width, second.width) *
    intersectLengths(offset.y, first.height, second.height);
  return intersectionArea / Math.min(first.width * first.height, second.width * second.height);
}

/** Keeps each of `rankedItems` that overlaps no earlier kept item by more than `maxOverlap`. */
export function suppressOverlaps<Item extends { box: Box }>(
  rankedItems: Item[],
  maxOverlap: number,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of rankedItems) {
    if (keptItems.every(({ box }) => computeOverlap(box, item.box) <= maxOverlap)) {
      keptItems.push(item);
    }
  }
  return keptItems;
}

export function computeCentroid(points: Point[]): Point {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}

/**
 * Returns `templateBox` under the rotation, scale and translation that bring each pair's template
 * point closest to its image point, by least squares.
 */
export function fitTemplateBox(templateBox: Box, pairs: { template: Point; image: Point }[]): Box {
  const templateCentroid = computeCentroid(pairs.map(({ template }) => template));
  const imageCentroid = computeCentroid(pairs.map(({ image }) => image));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const { template, image } of pairs) {
    const from = { x: template.x - templateCentroid.x, y: template.y - templateCentroid.y };
    const to = { x: image.x - imageCentroid.x, y: image.y - imageCentroid.y };
    dotSum += from.x * to.x + from.y * to.y;
    crossSum += from.x * to.y - from.y * to.x;
    squareSum += from.x ** 2 + from.y ** 2;
  }
  const scale = Math.hypot(dotSum, crossSum) / squareSum;
  const box = {
    center: imageCentroid,
    width: templateBox.width * scale,
    height: templateBox.height * scale,
    angleRad: Math.atan2(crossSum, dotSum),
  };
  const center = convertToImagePoint(box, {
    x: (templateBox.center.x - templateCentroid.x) * scale,
    y: (templateBox.center.y - templateCentroid.y) * scale,
  });
  return { ...box, center };
}
