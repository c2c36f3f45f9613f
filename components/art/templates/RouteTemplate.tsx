import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ART_CANVAS, artColors } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { Numeral, StatRow, Title } from './figures';
import { CONTENT_WIDTH, Masthead, RouteLine, SafeArea, Scrim } from './parts';
import { Box, Drawing } from './primitives';

const FRAME = { width: CONTENT_WIDTH, height: 342 };
const GRID_STEP = 38;

const GRID_PATH = range(GRID_STEP, FRAME.width, GRID_STEP)
  .flatMap((x) =>
    range(GRID_STEP, FRAME.height, GRID_STEP).map((y) => `M${x - 2} ${y}h4M${x} ${y - 2}v4`),
  )
  .join('');
/** The two viewfinder corners of the Splitframe mark. */
const CORNERS_PATH = `M1 44V15A14 14 0 0 1 15 1H44M${FRAME.width - 1} ${FRAME.height - 44}v29a14 14 0 0 1 -14 14h-29`;

export function RouteTemplate(content: ArtContent): ReactNode {
  const { title, route, stats, accent, hasPhoto } = content;
  // Without a route, the first figure takes its position in the frame.
  const framedStat = route.length === 0 ? stats[0] : undefined;
  return (
    <>
      {hasPhoto && <Box {...ART_CANVAS} backgroundColor={artColors.ink} opacity={0.25} />}
      {hasPhoto && <Scrim height={175} />}
      <SafeArea justifyContent="space-between">
        <Box {...FRAME} alignItems="center" justifyContent="center">
          <Box position="absolute">
            <Drawing {...FRAME}>
              <Path d={GRID_PATH} stroke={artColors.hairline} strokeWidth={0.7} />
              <Path
                d={CORNERS_PATH}
                fill="none"
                stroke={artColors.white}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Drawing>
          </Box>
          <RouteLine
            content={content}
            width={FRAME.width - 16}
            height={FRAME.height - 16}
            strokeWidth={4.5}
          />
          {framedStat && (
            <Box padding={22} borderRadius={16} backgroundColor={artColors.panel}>
              <Numeral measure={framedStat} maxSize={110} maxWidth={210} color={accent} />
            </Box>
          )}
        </Box>
        <Box gap={11}>
          <Title fontSize={24} textAlign="center">
            {title}
          </Title>
          <StatRow stats={stats.filter((stat) => stat !== framedStat)} isCentred fontSize={22} />
          <Masthead {...content} />
        </Box>
      </SafeArea>
    </>
  );
}
