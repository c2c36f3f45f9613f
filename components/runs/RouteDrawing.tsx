import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { mapColors, ROUTE_WIDTH } from '@/constants/map-style';
import { fonts } from '@/constants/typography';
import type { PlanePoint } from '@/lib/recording/geometry';
import type { Route } from '@/lib/recording/track';
import type { DistanceMarker } from '@/lib/runs/distance-markers';
import { fitRoute, type Frame } from '@/lib/runs/route';

interface RouteDrawingProps extends Frame {
  route: Route;
  color?: string;
  strokeWidth?: number;
  hasEndMarkers?: boolean;
  distanceMarkers?: DistanceMarker[];
}

const buildPath = line<PlanePoint>(
  ({ x }) => x,
  ({ y }) => y,
);

export function buildRoutePath(segments: PlanePoint[][]): string {
  return segments.map((points) => buildPath(points)).join('');
}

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
  hasEndMarkers = false,
  distanceMarkers = [],
  ...frame
}: RouteDrawingProps): ReactNode {
  // The markers lie on the route, so fitting them with it leaves its scale unchanged.
  const segments = fitRoute([...route, distanceMarkers], frame);
  const markerPoints = segments.pop() ?? [];
  const path = buildRoutePath(segments);
  return (
    <Svg width={frame.width} height={frame.height}>
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} strokeWidth={strokeWidth * 3} strokeOpacity={0.14} />
        <Path d={path} strokeWidth={strokeWidth} />
      </G>
      {markerPoints.map(({ x, y }, index) => (
        <G key={index}>
          <Circle cx={x} cy={y} r={9.5} fill={mapColors.land} stroke={color} strokeWidth={1.5} />
          <SvgText
            x={x}
            y={y + 3.5}
            textAnchor="middle"
            fill={mapColors.finish}
            fontFamily={fonts.bold}
            fontSize={10}
          >
            {distanceMarkers[index]?.label}
          </SvgText>
        </G>
      ))}
      {hasEndMarkers && (
        <>
          <RouteMarker point={segments[0]?.[0]} color={mapColors.start} />
          <RouteMarker point={segments.at(-1)?.at(-1)} color={mapColors.finish} />
        </>
      )}
    </Svg>
  );
}
