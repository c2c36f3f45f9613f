import { clamp } from 'es-toolkit';
import type { Schemas } from '@/lib/api/types';
import { getLongitudeScale, wrapLongitude } from '@/lib/recording/geometry';
import type { Position } from '@/lib/recording/track';

export type Region = Schemas['Region'];

/** The centre of a map, and the degrees from one of its edges to the opposite one. */
export interface Viewport extends Position {
  latDelta: number;
  lngDelta: number;
}

const MIN_LAT_DELTA = 0.008;
const MAX_LAT_DELTA = 120;
const MAX_LATITUDE = 85;
/** The size of a padded area, relative to its content. */
const PADDING_RATIO = 1.25;

/** Returns the viewport that shows all of `region` on a map of `aspectRatio` (width ÷ height). */
export function fitRegion({ south, north, west, east }: Region, aspectRatio: number): Viewport {
  const lat = (south + north) / 2;
  const lngPerLat = aspectRatio / getLongitudeScale(lat);
  const latDelta =
    PADDING_RATIO * Math.max(MIN_LAT_DELTA, north - south, (east - west) / lngPerLat);
  return { lat, lng: (west + east) / 2, latDelta, lngDelta: latDelta * lngPerLat };
}

/** Returns a region a little larger than `viewport`, so that it has the cells on the edges too. */
export function getPaddedRegion({ lat, lng, latDelta, lngDelta }: Viewport): Region {
  const latRadius = (PADDING_RATIO * latDelta) / 2;
  const lngRadius = (PADDING_RATIO * lngDelta) / 2;
  const isWholeGlobe = lngRadius >= 180;
  return {
    south: Math.max(-90, lat - latRadius),
    north: Math.min(90, lat + latRadius),
    west: isWholeGlobe ? -180 : wrapLongitude(lng - lngRadius),
    east: isWholeGlobe ? 180 : wrapLongitude(lng + lngRadius),
  };
}

/** A `scale` above 1 zooms in. */
export function zoomViewport(viewport: Viewport, scale: number): Viewport {
  const latDelta = clamp(viewport.latDelta / scale, MIN_LAT_DELTA, MAX_LAT_DELTA);
  return { ...viewport, latDelta, lngDelta: (viewport.lngDelta * latDelta) / viewport.latDelta };
}

/** Follows a drag to the right and down by these fractions of the map's width and height. */
export function panViewport(viewport: Viewport, xFraction: number, yFraction: number): Viewport {
  return {
    ...viewport,
    lat: clamp(viewport.lat + yFraction * viewport.latDelta, -MAX_LATITUDE, MAX_LATITUDE),
    lng: wrapLongitude(viewport.lng - xFraction * viewport.lngDelta),
  };
}
