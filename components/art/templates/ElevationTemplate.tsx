import { scaleLinear } from 'd3-scale';
import { area, curveBasis } from 'd3-shape';
import { chunk, mean } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ART_CANVAS, ART_MARGINS, artColors } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { Numeral, StatRow, Title } from './figures';
import { Masthead, SafeArea } from './parts';
import { Box, Caption, Drawing } from './primitives';
import { RouteLine } from './route-parts';

const VALLEY_Y = 424;
const MAX_RIDGE_POINT_COUNT = 40;
/** The ridge spans at least this much, so that a flat run looks flat. */
const MIN_ALTITUDE_RANGE_M = 40;
/** The profile repeats behind itself, each time higher and fainter. */
const RIDGE_LAYERS = [
  { offsetY: -36, opacity: 0.12 },
  { offsetY: -18, opacity: 0.28 },
  { offsetY: 0, opacity: 1 },
];

function Ridge({ elevationProfileM, accent, hasPhoto }: ArtContent): ReactNode {
  const profileM = elevationProfileM.length > 1 ? elevationProfileM : [0, 0];
  const altitudesM = chunk(profileM, Math.ceil(profileM.length / MAX_RIDGE_POINT_COUNT)).map(mean);
  const minAltitudeM = Math.min(...altitudesM);
  const maxAltitudeM = Math.max(...altitudesM, minAltitudeM + MIN_ALTITUDE_RANGE_M);
  const getY = scaleLinear(
    [minAltitudeM, maxAltitudeM],
    [VALLEY_Y, VALLEY_Y - (hasPhoto ? 70 : 150)],
  );
  const buildArea = area<number>()
    .x((_y, index) => (ART_CANVAS.width * index) / (altitudesM.length - 1))
    .y0(ART_CANVAS.height)
    .y1((y) => y)
    .curve(curveBasis);
  return (
    <Drawing {...ART_CANVAS}>
      {RIDGE_LAYERS.map(({ offsetY, opacity }) => (
        <Path
          key={offsetY}
          d={buildArea(altitudesM.map((altitudeM) => getY(altitudeM) + offsetY)) ?? ''}
          fill={accent}
          fillOpacity={opacity}
        />
      ))}
    </Drawing>
  );
}

export function ElevationTemplate(content: ArtContent): ReactNode {
  const { title, stats, climb, hasPhoto } = content;
  const panelStyle = hasPhoto
    ? { padding: 12, borderRadius: 12, backgroundColor: artColors.panel }
    : {};
  return (
    <>
      <Ridge {...content} />
      {/* On a photo the climb and the route move down to the ridge, clear of the runner's face. */}
      <SafeArea top={hasPhoto ? 232 : ART_MARGINS.top} justifyContent="space-between">
        <Box flexDirection="row" alignItems="center" justifyContent="space-between">
          <Box gap={9} {...panelStyle}>
            <Caption>Elevation gain</Caption>
            <Numeral measure={climb} maxSize={hasPhoto ? 48 : 120} maxWidth={200} />
          </Box>
          <RouteLine content={content} width={100} height={106} strokeWidth={2.5} />
        </Box>
        <Box gap={12}>
          <Title fontSize={27} letterSpacing={-0.4} color={artColors.ink}>
            {title}
          </Title>
          <StatRow stats={stats} isOnLight fontSize={25} />
          <Masthead {...content} isOnLight />
        </Box>
      </SafeArea>
    </>
  );
}
