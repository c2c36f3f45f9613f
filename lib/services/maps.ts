import type { ComponentType } from 'react';
import type { Route } from '@/lib/recording/track';
import type { DistanceMarker } from '@/lib/runs/distance-markers';

export interface RouteMapProps {
  route: Route;
  distanceMarkers: DistanceMarker[];
  isInteractive: boolean;
  onTilesLoaded: () => void;
}

export interface MapService {
  /** Fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
}
