import polylineCodec, { type LatLngTuple } from '@googlemaps/polyline-codec';
import type { Config } from '../../config.js';
import { computeHmac } from '../../security/tokens.js';

const PRIVATE_RADIUS_M = 300;
const MAX_CENTER_OFFSET_M = 100;
/** Covers the rounding of encoded coordinates and the error of the flat projection. */
const ROUNDING_MARGIN_M = 2;
const ZONE_RADIUS_M = PRIVATE_RADIUS_M + MAX_CENTER_OFFSET_M + ROUNDING_MARGIN_M;
const METERS_PER_DEGREE = 111_195;

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

function projectPosition(origin: LatLngTuple, [lat, lng]: LatLngTuple): { x: number; y: number } {
  return {
    x: wrapLongitude(lng - origin[1]) * getMetersPerLongitudeDegree(origin[0]),
    y: (lat - origin[0]) * METERS_PER_DEGREE,
  };
}

function interpolatePosition(from: LatLngTuple, to: LatLngTuple, fraction: number): LatLngTuple {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    wrapLongitude(from[1] + wrapLongitude(to[1] - from[1]) * fraction),
  ];
}

/**
 * Cuts on a circle around the endpoint itself would reveal it: it is their centre, and lies one
 * radius along a straight segment. So the centre is moved by a secret offset. The offset is fixed
 * for a user and a grid cell of about 1 km, so that averaging many posts does not cancel it.
 */
function computeZoneCenter(config: Config, userId: string, [lat, lng]: LatLngTuple): LatLngTuple {
  const cellKey = `${userId} ${lat.toFixed(2)} ${lng.toFixed(2)}`;
  const secret = Buffer.from(computeHmac(config, 'route-trimming', cellKey), 'base64url');
  const angle = (2 * Math.PI * secret.readUInt32BE(0)) / 2 ** 32;
  const offsetM = MAX_CENTER_OFFSET_M * Math.sqrt(secret.readUInt32BE(4) / 2 ** 32);
  return [
    lat + (offsetM * Math.sin(angle)) / METERS_PER_DEGREE,
    lng + (offsetM * Math.cos(angle)) / getMetersPerLongitudeDegree(lat),
  ];
}

/**
 * Returns where the line through `from` and `to` enters and exits the zone, as fractions of the
 * segment between them, or null if the segment stays outside.
 */
function intersectZone(
  center: LatLngTuple,
  from: LatLngTuple,
  to: LatLngTuple,
): { entry: number; exit: number } | null {
  const start = projectPosition(center, from);
  const end = projectPosition(center, to);
  const step = { x: end.x - start.x, y: end.y - start.y };
  const lengthM = Math.hypot(step.x, step.y);
  const closestFraction = lengthM === 0 ? 0 : -(start.x * step.x + start.y * step.y) / lengthM ** 2;
  const closestM = Math.hypot(
    start.x + step.x * closestFraction,
    start.y + step.y * closestFraction,
  );
  if (closestM >= ZONE_RADIUS_M) return null;
  const halfChord = Math.sqrt(ZONE_RADIUS_M ** 2 - closestM ** 2) / lengthM;
  const entry = closestFraction - halfChord;
  const exit = closestFraction + halfChord;
  return entry < 1 && exit > 0 ? { entry, exit } : null;
}

/** Returns the parts of `path` outside the zone around `center`. */
function clipPath(path: LatLngTuple[], center: LatLngTuple): LatLngTuple[][] {
  const parts: LatLngTuple[][] = [];
  let openPart = path.slice(0, 1);
  for (const [index, to] of path.entries()) {
    const from = path[index - 1];
    if (!from) continue;
    const crossing = intersectZone(center, from, to);
    if (!crossing) {
      openPart.push(to);
      continue;
    }
    if (crossing.entry > 0)
      parts.push([...openPart, interpolatePosition(from, to, crossing.entry)]);
    openPart = crossing.exit < 1 ? [interpolatePosition(from, to, crossing.exit), to] : [];
  }
  return [...parts, openPart].filter((part) => part.length > 1);
}

/** Removes every part of a route within 300 m of its start or finish, and none beyond 502 m. */
export function trimRoute(config: Config, userId: string, polylines: string[]): string[] {
  let paths = polylines.map((polyline) => polylineCodec.decode(polyline));
  const endpoints = [paths[0]?.[0], paths.at(-1)?.at(-1)];
  for (const endpoint of endpoints) {
    if (!endpoint) return [];
    const center = computeZoneCenter(config, userId, endpoint);
    paths = paths.flatMap((path) => clipPath(path, center));
  }
  return paths.map((path) => polylineCodec.encode(path));
}
