import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';
import { artColors, artFonts } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { Numeral, StatRow, Title } from './figures';
import { CONTENT_WIDTH, Masthead, SafeArea } from './parts';
import { Box, Caption, Drawing } from './primitives';
import { RouteSpace } from './route-parts';

const CORNER_RADIUS = 14;

function PinHole(position: ViewStyle): ReactNode {
  return (
    <Box
      position="absolute"
      width={9}
      height={9}
      borderRadius={5}
      backgroundColor={artColors.ink}
      {...position}
    />
  );
}

export function BibTemplate(content: ArtContent): ReactNode {
  const { title, runnerName, accent } = content;
  const [mainStat, ...otherStats] = content.stats;
  return (
    <SafeArea gap={18}>
      <RouteSpace content={content} height={220} />
      <Box
        borderRadius={CORNER_RADIUS}
        backgroundColor={artColors.white}
        transform={[{ rotate: '-3deg' }]}
      >
        <Box
          minHeight={44}
          borderTopLeftRadius={CORNER_RADIUS}
          borderTopRightRadius={CORNER_RADIUS}
          paddingHorizontal={32}
          paddingVertical={6}
          justifyContent="center"
          backgroundColor={accent}
        >
          <Title
            fontFamily={artFonts.italic}
            fontSize={23}
            color={artColors.ink}
            textAlign="center"
            textTransform="uppercase"
          >
            {title}
          </Title>
        </Box>
        <Box alignItems="center" gap={9} paddingHorizontal={16} paddingTop={16} paddingBottom={10}>
          {mainStat && (
            <Numeral
              measure={mainStat}
              maxSize={108}
              maxWidth={266}
              color={artColors.ink}
              fontFamily={artFonts.condensed}
            />
          )}
          <Caption fontSize={12} color={artColors.ink} maxLineCount={1}>
            {runnerName}
          </Caption>
        </Box>
        <Drawing width={CONTENT_WIDTH} height={2}>
          <Path
            d={`M0 1H${CONTENT_WIDTH}`}
            stroke={artColors.mutedInk}
            strokeWidth={0.8}
            strokeDasharray="3 4"
          />
        </Drawing>
        <Box paddingVertical={8}>
          <StatRow
            stats={otherStats}
            isCentered
            isOnLight
            fontFamily={artFonts.condensed}
            fontSize={26}
          />
        </Box>
        <Box
          borderBottomLeftRadius={CORNER_RADIUS}
          borderBottomRightRadius={CORNER_RADIUS}
          paddingHorizontal={34}
          paddingVertical={8}
          backgroundColor={accent}
        >
          <Masthead {...content} isOnLight />
        </Box>
        <PinHole top={13} left={13} />
        <PinHole top={13} right={13} />
        <PinHole bottom={13} left={13} />
        <PinHole bottom={13} right={13} />
      </Box>
    </SafeArea>
  );
}
