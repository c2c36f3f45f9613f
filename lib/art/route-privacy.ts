import { range } from 'es-toolkit';
import { getDistanceM, projectPosition, unprojectPoint } from '@/lib/recording/geometry';
import type { Position, Route } from '@/lib/recording/track';
import { decodeRoute, encodeRoute } from '@/lib/runs/route';

export const PRIVATE_RADIUS_M = 300;
const STEP_M = 20;
/** Covers the chord between two steps, and the simplification of the result. */
const MARGIN_M = 5;

/** A stored route is simplified, so one long edge can cross a zone with both ends outside it. */
function subdivideEdges(positions: Position[]): Position[] {
  return positions.flatMap((from, index) => {
    const to = positions[index + 1];
    if (!to) return from;
    const { x, y } = projectPosition(from, to);
    const stepCount = Math.ceil(Math.hypot(x, y) / STEP_M);
    return range(stepCount).map((step) =>
      unprojectPoint(from, { x: (x * step) / stepCount, y: (y * step) / stepCount }),
    );
  });
}

/** Removes every part of `route` within `PRIVATE_RADIUS_M` of its start or finish. */
export function hideRouteEnds(route: Route): Route {
  const endpoints = [route[0]?.[0], route.at(-1)?.at(-1)].filter((end) => end !== undefined);
  const isPrivate = (position: Position): boolean =>
    endpoints.some((end) => getDistanceM(end, position) < PRIVATE_RADIUS_M + MARGIN_M);

  const parts: Route = [];
  for (const positions of route) {
    parts.push([]);
    for (const position of subdivideEdges(positions)) {
      if (isPrivate(position)) parts.push([]);
      else parts.at(-1)?.push(position);
    }
  }
  return decodeRoute(encodeRoute(parts.filter((part) => part.length > 1)));
}
