import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ART_CANVAS, ART_MARGINS, artColors, artFonts } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { StatRow, Title } from './figures';
import { CONTENT_WIDTH, Masthead, SafeArea } from './parts';
import { Box, Drawing } from './primitives';
import { RouteSpace } from './route-parts';

const ARCH_HEIGHT = 364;
const ARCH_RADIUS = CONTENT_WIDTH / 2;

const ARCH_PATH = [
  `M${ART_MARGINS.side} ${ART_MARGINS.top + ARCH_RADIUS}`,
  `a${ARCH_RADIUS} ${ARCH_RADIUS} 0 0 1 ${CONTENT_WIDTH} 0`,
  `v${ARCH_HEIGHT - ARCH_RADIUS}h${-CONTENT_WIDTH}z`,
].join('');
/** The whole canvas, less the arch through which the background shows. */
const PAPER_PATH = `M0 0H${ART_CANVAS.width}V${ART_CANVAS.height}H0z${ARCH_PATH}`;

export function PosterTemplate(content: ArtContent): ReactNode {
  const { title, stats } = content;
  return (
    <>
      <Drawing {...ART_CANVAS}>
        <Path d={PAPER_PATH} fill={artColors.paper} fillRule="evenodd" />
        <Path d={ARCH_PATH} fill="none" stroke={artColors.ink} strokeWidth={0.8} />
      </Drawing>
      <SafeArea bottom={48} justifyContent="space-between">
        <Box height={ARCH_HEIGHT} padding={8} paddingTop={72}>
          <RouteSpace content={content} height={260} />
        </Box>
        <Title fontFamily={artFonts.serif} fontSize={27} color={artColors.ink} textAlign="center">
          {title}
        </Title>
        <Box gap={8}>
          <Box height={0.8} backgroundColor={artColors.ink} />
          <StatRow stats={stats} isOnLight fontFamily={artFonts.serif} fontSize={25} />
          <Masthead {...content} isOnLight />
        </Box>
      </SafeArea>
    </>
  );
}
