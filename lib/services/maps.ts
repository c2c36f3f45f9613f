import type { ComponentType } from 'react';
import type { Route } from '@/lib/recording/track';
import type { DistanceMarker } from '@/lib/runs/distance-markers';
import type { TerritoryShape } from '@/lib/territory/queries';
import type { Viewport } from '@/lib/territory/viewport';

export interface RouteMapProps {
  route: Route;
  distanceMarkers: DistanceMarker[];
  isInteractive: boolean;
  onTilesLoaded: () => void;
}

export interface CellMapProps {
  shapes: TerritoryShape[];
  /** The map moves there whenever this object changes. */
  requestedViewport: Viewport;
  onViewportChange: (viewport: Viewport) => void;
  onTilesLoaded: () => void;
}

/** Each map fills its parent. */
export interface MapService {
  RouteMap: ComponentType<RouteMapProps>;
  CellMap: ComponentType<CellMapProps>;
}
