import type { Position, TrackPoint } from './track';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Treats the ground as flat, which over a few kilometres is within a centimetre of the sphere. */
export function getDistanceM(from: Position, to: Position): number {
  const lngScale = getLongitudeScale((from.lat + to.lat) / 2);
  const eastDegrees = wrapLongitude(to.lng - from.lng) * lngScale;
  const northDegrees = to.lat - from.lat;
  return Math.sqrt(eastDegrees * eastDegrees + northDegrees * northDegrees) * METERS_PER_DEGREE;
}

export function getIntervalS(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / 1000;
}

export function getImpliedSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return getDistanceM(from, to) / getIntervalS(from, to);
}

/** An equirectangular projection, which keeps proportions over the extent of a run. */
export function projectPosition(origin: Position, { lat, lng }: Position): PlanePoint {
  const lngScale = getLongitudeScale(origin.lat);
  return {
    x: wrapLongitude(lng - origin.lng) * lngScale * METERS_PER_DEGREE,
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function unprojectPoint(origin: Position, { x, y }: PlanePoint): Position {
  const lngScale = getLongitudeScale(origin.lat);
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + x / lngScale / METERS_PER_DEGREE),
  };
}
