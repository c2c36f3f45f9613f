import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { mapColors, ROUTE_WIDTH } from '@/constants/map-style';
import type { PlanePoint } from '@/lib/recording/geometry';
import type { Route } from '@/lib/recording/track';
import { fitRoute, type Frame } from '@/lib/runs/route';

interface RouteDrawingProps extends Frame {
  route: Route;
  color?: string;
  strokeWidth?: number;
  hasMarkers?: boolean;
}

const buildPath = line<PlanePoint>(
  ({ x }) => x,
  ({ y }) => y,
);

function RouteMarker({ point, color }: { point?: PlanePoint; color: string }): ReactNode {
  return (
    point && (
      <>
        <Circle cx={point.x} cy={point.y} r={12} fill={color} fillOpacity={0.18} />
        <Circle
          cx={point.x}
          cy={point.y}
          r={6}
          fill={color}
          stroke={mapColors.land}
          strokeWidth={2}
        />
      </>
    )
  );
}

/** A route on a transparent background, in true proportions, with a gap at each manual pause. */
export function RouteDrawing({
  route,
  color = mapColors.route,
  strokeWidth = ROUTE_WIDTH,
  hasMarkers = false,
  ...frame
}: RouteDrawingProps): ReactNode {
  const segments = fitRoute(route, frame);
  const path = segments.map((points) => buildPath(points)).join('');
  return (
    <Svg width={frame.width} height={frame.height}>
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} strokeWidth={strokeWidth * 3} strokeOpacity={0.14} />
        <Path d={path} strokeWidth={strokeWidth} />
      </G>
      {hasMarkers && (
        <>
          <RouteMarker point={segments[0]?.[0]} color={mapColors.start} />
          <RouteMarker point={segments.at(-1)?.at(-1)} color={mapColors.finish} />
        </>
      )}
    </Svg>
  );
}
