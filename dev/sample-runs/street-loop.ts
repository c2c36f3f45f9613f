import { range, sum } from 'es-toolkit';
import type { PlanePoint } from '@/lib/recording/geometry';

/** In metres east and north of the runner's home, where every loop starts and ends. */
const HOME: PlanePoint = { x: 0, y: 0 };
const BLOCK_SIZE_M = 90;
const WAYPOINT_COUNT = 11;
const AVENUE_PROBABILITY = 0.25;
const TURN_PROBABILITY = 0.3;
const GRID_ROTATION = 0.35;

/** Returns junctions of the street grid, roughly on an ellipse that passes through home. */
function pickWaypoints(distanceM: number, getRandom: () => number): PlanePoint[] {
  const radiusBlocks = distanceM / BLOCK_SIZE_M / 8.5;
  const homeAngle = 2 * Math.PI * getRandom();
  return range(1, WAYPOINT_COUNT).map((index) => {
    const angle = homeAngle + (2 * Math.PI * index) / WAYPOINT_COUNT;
    const scale = 0.5 + 0.8 * getRandom();
    return {
      x: Math.round(1.3 * radiusBlocks * (scale * Math.cos(angle) - Math.cos(homeAngle))),
      y: Math.round(0.8 * radiusBlocks * (scale * Math.sin(angle) - Math.sin(homeAngle))),
    };
  });
}

/** Visits `waypoints` along streets and diagonal avenues, and leaves out dead ends. */
function listJunctions(waypoints: PlanePoint[], getRandom: () => number): PlanePoint[] {
  const junctions = [HOME];
  let { x, y } = HOME;
  let isHeadingAlongX = true;
  for (const waypoint of [...waypoints, HOME]) {
    const isAvenue = getRandom() < AVENUE_PROBABILITY;
    while (x !== waypoint.x || y !== waypoint.y) {
      if (getRandom() < TURN_PROBABILITY) isHeadingAlongX = !isHeadingAlongX;
      if (x === waypoint.x || y === waypoint.y) isHeadingAlongX = y === waypoint.y;
      if (isAvenue || isHeadingAlongX) x += Math.sign(waypoint.x - x);
      if (isAvenue || !isHeadingAlongX) y += Math.sign(waypoint.y - y);
      const previous = junctions.at(-2);
      if (previous?.x === x && previous.y === y) junctions.pop();
      else junctions.push({ x, y });
    }
  }
  return junctions;
}

/** Bends and rotates the grid, so that its streets curve as a real town's do. */
function locateJunction(junction: PlanePoint): PlanePoint {
  const x = BLOCK_SIZE_M * (junction.x + 0.7 * Math.sin(junction.y / 4.1));
  const y = BLOCK_SIZE_M * (junction.y + 1.1 * Math.sin(junction.x / 4.7));
  return {
    x: x * Math.cos(GRID_ROTATION) + y * Math.sin(GRID_ROTATION),
    y: y * Math.cos(GRID_ROTATION) - x * Math.sin(GRID_ROTATION),
  };
}

/** Returns the corners of a loop of `distanceM` through an imaginary town. */
export function generateStreetLoop(distanceM: number, getRandom: () => number): PlanePoint[] {
  const corners = listJunctions(pickWaypoints(distanceM, getRandom), getRandom).map(locateJunction);
  const lengthM = sum(
    corners.map(({ x, y }, index) => {
      const previous = corners[index - 1] ?? HOME;
      return Math.hypot(x - previous.x, y - previous.y);
    }),
  );
  return corners.map(({ x, y }) => ({
    x: (x * distanceM) / lengthM,
    y: (y * distanceM) / lengthM,
  }));
}
