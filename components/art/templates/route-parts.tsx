import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { buildRoutePath } from '@/components/runs/RouteDrawing';
import type { Size } from '@/components/ui/MeasuredView';
import { artColors } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { fitRoute } from '@/lib/runs/route';
import { CONTENT_WIDTH } from './parts';
import { Box, Drawing } from './primitives';

interface RouteLineProps extends Size {
  content: ArtContent;
  strokeWidth?: number;
}

/** The route in true proportions: outlined on a photo, and glowing on a gradient. */
export function RouteLine({
  content: { route, accent, hasPhoto },
  strokeWidth = 3,
  ...size
}: RouteLineProps): ReactNode {
  if (route.length === 0) return null;
  const segments = fitRoute(route, { ...size, padding: strokeWidth * 3 });
  const path = buildRoutePath(segments);
  const finish = segments.at(-1)?.at(-1);
  return (
    <Drawing {...size}>
      <G fill="none" stroke={accent} strokeLinecap="round" strokeLinejoin="round">
        {hasPhoto ? (
          <Path
            d={path}
            stroke={artColors.ink}
            strokeOpacity={0.85}
            strokeWidth={strokeWidth * 1.9}
          />
        ) : (
          [5.5, 4.5, 3.5, 2.6, 1.8].map((factor) => (
            <Path
              key={factor}
              d={path}
              strokeOpacity={0.13 / factor}
              strokeWidth={strokeWidth * factor}
            />
          ))
        )}
        <Path d={path} strokeWidth={strokeWidth} />
        <Circle
          cx={finish?.x}
          cy={finish?.y}
          r={strokeWidth * 1.7}
          fill={artColors.white}
          stroke={artColors.ink}
          strokeWidth={strokeWidth / 2}
        />
      </G>
    </Drawing>
  );
}

/** An emblem for art that has neither a route nor a photo. */
function RunningTrack({ color }: { color: string }): ReactNode {
  const size = { width: 256, height: 156 };
  return (
    <Drawing {...size}>
      {range(6).map((lane) => {
        const inset = 1 + lane * 9;
        const height = size.height - 2 * inset;
        return (
          <Rect
            key={lane}
            x={inset}
            y={inset}
            width={size.width - 2 * inset}
            height={height}
            rx={height / 2}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeOpacity={0.15 + lane * 0.15}
          />
        );
      })}
    </Drawing>
  );
}

/** Fills the free space with the route. On a photo it moves to a corner, clear of the runner. */
export function RouteSpace({
  content,
  height,
}: {
  content: ArtContent;
  height: number;
}): ReactNode {
  return content.hasPhoto ? (
    <Box flex={1} alignItems="flex-end" justifyContent="flex-end">
      <RouteLine content={content} width={116} height={100} />
    </Box>
  ) : (
    <Box flex={1} alignItems="center" justifyContent="center">
      <RouteLine content={content} width={CONTENT_WIDTH - 24} height={height} strokeWidth={3.5} />
      {content.route.length === 0 && <RunningTrack color={content.accent} />}
    </Box>
  );
}
