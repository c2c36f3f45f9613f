import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { artColors } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { Numeral, StatFigure, StatRow, Title } from './figures';
import { CONTENT_WIDTH, Masthead, SafeArea, Scrim } from './parts';
import { Box, Drawing } from './primitives';
import { RouteLine } from './route-parts';

const FRAME = { width: CONTENT_WIDTH, height: 342 };
const GRID_STEP = 38;

const GRID_PATH = range(GRID_STEP, FRAME.width, GRID_STEP)
  .flatMap((x) =>
    range(GRID_STEP, FRAME.height, GRID_STEP).map((y) => `M${x - 2} ${y}h4M${x} ${y - 2}v4`),
  )
  .join('');
/** The two viewfinder corners of the Splitframe mark. */
const CORNERS_PATH = `M1 44V15A14 14 0 0 1 15 1H44M${FRAME.width - 1} ${FRAME.height - 44}v29a14 14 0 0 1 -14 14h-29`;

function FrameCorners(): ReactNode {
  return (
    <Path
      d={CORNERS_PATH}
      fill="none"
      stroke={artColors.white}
      strokeWidth={2}
      strokeLinecap="round"
    />
  );
}

/** The frame holds the runner, and the route sits below it beside the figures. */
function PhotoLayout(content: ArtContent): ReactNode {
  return (
    <>
      <Scrim height={280} />
      <SafeArea top={24}>
        <Drawing {...FRAME}>
          <FrameCorners />
        </Drawing>
      </SafeArea>
      <SafeArea justifyContent="flex-end" gap={8}>
        <Title fontSize={24} maxWidth={CONTENT_WIDTH - 52}>
          {content.title}
        </Title>
        <Box flexDirection="row" alignItems="center" justifyContent="space-between">
          <Box gap={8}>
            {content.stats.map((stat) => (
              <StatFigure key={stat.label} stat={stat} fontSize={24} />
            ))}
          </Box>
          <RouteLine content={content} width={196} height={152} strokeWidth={3.5} />
        </Box>
        <Masthead {...content} />
      </SafeArea>
    </>
  );
}

function GradientLayout(content: ArtContent): ReactNode {
  const { title, route, stats, accent } = content;
  // Without a route, the first figure takes its position in the frame.
  const framedStat = route.length === 0 ? stats[0] : undefined;
  return (
    <SafeArea justifyContent="space-between">
      <Box {...FRAME} alignItems="center" justifyContent="center">
        <Box position="absolute">
          <Drawing {...FRAME}>
            <Path d={GRID_PATH} stroke={artColors.hairline} strokeWidth={0.7} />
            <FrameCorners />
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
        <StatRow stats={stats.filter((stat) => stat !== framedStat)} isCentered fontSize={22} />
        <Masthead {...content} />
      </Box>
    </SafeArea>
  );
}

export function RouteTemplate(content: ArtContent): ReactNode {
  return content.hasPhoto ? <PhotoLayout {...content} /> : <GradientLayout {...content} />;
}
