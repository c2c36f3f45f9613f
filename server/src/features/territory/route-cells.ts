import polylineCodec, { type LatLngTuple } from '@googlemaps/polyline-codec';
import { greatCircleDistance, latLngToCell, UNITS, type H3Index } from 'h3-js';
import type { Run } from '../runs/schemas.js';

/** Hexagons about 130 m across, the size of a city block. */
export const CELL_RESOLUTION = 10;

const SAMPLE_SPACING_M = 20;
/** Bounds the work of one upload. It is reached after about 500 km. */
const MAX_SAMPLE_COUNT = 40_000;
/** A leg longer than its whole run by this factor is a position jump, not ground covered. */
const MAX_LEG_RATIO = 1.05;

type RunRoute = Pick<Run, 'polylines' | 'distanceM'>;

/** Yields positions after `from`, up to and including `to`. */
function* sampleLeg(
  from: LatLngTuple,
  to: LatLngTuple,
  maxLengthM: number,
): Generator<LatLngTuple> {
  const lengthM = greatCircleDistance(from, to, UNITS.m);
  const sampleCount = lengthM > maxLengthM ? 1 : Math.ceil(lengthM / SAMPLE_SPACING_M);
  const latDelta = to[0] - from[0];
  // The shorter way round, for a leg across the antimeridian.
  const lngDelta = ((to[1] - from[1] + 540) % 360) - 180;
  for (let index = 1; index < sampleCount; index++) {
    const fraction = index / sampleCount;
    yield [from[0] + fraction * latDelta, from[1] + fraction * lngDelta];
  }
  yield to;
}

function* sampleRoute({ polylines, distanceM }: RunRoute): Generator<LatLngTuple> {
  for (const polyline of polylines) {
    const positions = polylineCodec.decode(polyline);
    for (const [index, position] of positions.entries()) {
      yield* sampleLeg(positions[index - 1] ?? position, position, distanceM * MAX_LEG_RATIO);
    }
  }
}

/** Returns the cells along each polyline. The gap between two polylines is a pause and adds none. */
export function listRouteCells(route: RunRoute): H3Index[] {
  const cells = new Set<H3Index>();
  let sampleCount = 0;
  for (const [lat, lng] of sampleRoute(route)) {
    if (++sampleCount > MAX_SAMPLE_COUNT) break;
    cells.add(latLngToCell(lat, lng, CELL_RESOLUTION));
  }
  return [...cells];
}
