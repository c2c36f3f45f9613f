import type { ComponentType } from 'react';
import type { Route } from '@/lib/recording/track';

export interface RouteMapProps {
  route: Route;
  isInteractive: boolean;
  onTilesLoaded: () => void;
}

export interface MapService {
  /** Fills its parent. */
  RouteMap: ComponentType<RouteMapProps>;
}
