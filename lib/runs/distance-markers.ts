import { range } from 'es-toolkit';
import { getDistanceM, projectPosition, unprojectPoint } from '@/lib/recording/geometry';
import { createInterpolator } from '@/lib/recording/interpolation';
import type { Position, Route } from '@/lib/recording/track';

const MAX_MARKER_COUNT = 8;
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50];
/** A marker in the last part of the route would cover the finish. */
const MARKED_FRACTION = 0.95;

export interface DistanceMarker extends Position {
  label: string;
}

/** Returns evenly spaced markers along `route`. `distance` is its length in kilometres or miles. */
export function listDistanceMarkers(route: Route, distance: number): DistanceMarker[] {
  const origin = route[0]?.[0];
  const interval = MARKER_INTERVALS.find((candidate) => distance / candidate <= MAX_MARKER_COUNT);
  if (!origin || !interval) return [];

  let lengthM = 0;
  const distancesM = route.flatMap((positions) =>
    positions.map(
      (position, index) => (lengthM += getDistanceM(positions[index - 1] ?? position, position)),
    ),
  );
  const points = route.flat().map((position) => projectPosition(origin, position));
  const getX = createInterpolator(
    distancesM,
    points.map(({ x }) => x),
  );
  const getY = createInterpolator(
    distancesM,
    points.map(({ y }) => y),
  );
  return range(interval, distance * MARKED_FRACTION, interval).map((markedDistance) => {
    // A simplified route is slightly shorter than its run, so markers are placed by proportion.
    const offsetM = (lengthM * markedDistance) / distance;
    return {
      ...unprojectPoint(origin, { x: getX(offsetM), y: getY(offsetM) }),
      label: String(markedDistance),
    };
  });
}
