import { decode, encode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import { projectPosition, unprojectPoint, type PlanePoint } from '@/lib/recording/geometry';
import type { Route } from '@/lib/recording/track';

const SIMPLIFICATION_TOLERANCE_M = 2;
/** Keeps a few metres of GPS drift from being enlarged to fill the frame. */
const MIN_EXTENT_M = 100;

export interface Frame {
  width: number;
  height: number;
  padding: number;
}

/** Returns one simplified, encoded polyline for each segment of `route`. */
export function encodeRoute(route: Route): string[] {
  const origin = route[0]?.[0];
  if (!origin) return [];
  return route.map((positions) => {
    const points = positions.map((position) => projectPosition(origin, position));
    const keptPoints = simplify(points, SIMPLIFICATION_TOLERANCE_M);
    return encode(keptPoints.map((point) => unprojectPoint(origin, point)));
  });
}

export function decodeRoute(polylines: string[]): Route {
  return polylines.map((polyline) => decode(polyline).map(([lat, lng]) => ({ lat, lng })));
}

function measureExtent(values: number[]): { center: number; size: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, size: Math.max(max - min, MIN_EXTENT_M) };
}

/** Returns `route` in screen coordinates: centred in the frame, north up, in true proportions. */
export function fitRoute(route: Route, { width, height, padding }: Frame): PlanePoint[][] {
  const origin = route[0]?.[0];
  if (!origin) return [];
  const segments = route.map((positions) =>
    positions.map((position) => projectPosition(origin, position)),
  );
  const xExtent = measureExtent(segments.flat().map(({ x }) => x));
  const yExtent = measureExtent(segments.flat().map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * padding) / xExtent.size,
    (height - 2 * padding) / yExtent.size,
  );
  return segments.map((points) =>
    points.map(({ x, y }) => ({
      x: width / 2 + (x - xExtent.center) * scale,
      y: height / 2 - (y - yExtent.center) * scale,
    })),
  );
}
