/**
 * Scene coordinates run from -900 to 900 on both axes, with the vanishing point at the origin.
 * Positions on the course are in metres: `xM` right of the camera and `depthM` away from it.
 */
import { buildPolygon, drawGroup, mixColors, type Point } from './svg.js';

const FOCAL_LENGTH = 1500;
const CAMERA_HEIGHT_M = 0.85;
const NEAR_DEPTH_M = 1.3;
const FAR_DEPTH_M = 400;

export const SKY_PATH = 'M-900-760H900V2H-900Z';
export const GROUND_PATH = 'M-900 0H900V900H-900Z';

function projectPoint(xM: number, heightM: number, depthM: number): Point {
  return [(xM * FOCAL_LENGTH) / depthM, ((CAMERA_HEIGHT_M - heightM) * FOCAL_LENGTH) / depthM];
}

/** Stands `children` on the ground. Their unit is the centimetre, and up is negative y. */
export function drawOnGround(xM: number, depthM: number, ...children: string[]): string {
  const scale = FOCAL_LENGTH / depthM / 100;
  return drawGroup(`translate(${projectPoint(xM, 0, depthM).join()}) scale(${scale})`, ...children);
}

/** A rectangle on the ground, by default as long as the course. */
export function buildGroundStrip(
  [leftM, rightM]: Point,
  [nearM, farM]: Point = [NEAR_DEPTH_M, FAR_DEPTH_M],
): string {
  return buildPolygon([
    projectPoint(leftM, 0, nearM),
    projectPoint(leftM, 0, farM),
    projectPoint(rightM, 0, farM),
    projectPoint(rightM, 0, nearM),
  ]);
}

/** An upright rectangle parallel to the course, by default as long as the course. */
export function buildWall(
  xM: number,
  [bottomM, topM]: Point,
  [nearM, farM]: Point = [NEAR_DEPTH_M, FAR_DEPTH_M],
): string {
  return buildPolygon([
    projectPoint(xM, bottomM, nearM),
    projectPoint(xM, topM, nearM),
    projectPoint(xM, topM, farM),
    projectPoint(xM, bottomM, farM),
  ]);
}

/** Draws `count` items `spacingM` apart, the farthest first so that nearer ones cover it. */
export function drawRow(
  { count, nearM, spacingM }: { count: number; nearM: number; spacingM: number },
  drawItem: (depthM: number, index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawItem(nearM + index * spacingM, index))
    .reverse()
    .join('');
}

/** Fades `color` into `hazeColor` with distance. */
export function applyHaze(color: string, hazeColor: string, depthM: number): string {
  return mixColors(color, hazeColor, 1 - Math.exp(-depthM / 150));
}
