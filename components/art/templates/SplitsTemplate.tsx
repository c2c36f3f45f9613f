import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { artColors } from '@/constants/art';
import { fonts } from '@/constants/typography';
import type { ArtContent } from '@/lib/art/content';
import { StatRow, Title } from './figures';
import { Masthead, RouteLine, SafeArea } from './parts';
import { ArtText, Box, Caption } from './primitives';

const BAR_WIDTHS = { slowest: 110, fastest: 196 };
/** The bars span at least this share of the top speed, so that an even run looks even. */
const MIN_SPEED_RANGE_RATIO = 0.1;

function SplitBars({ splits, accent, units, hasPhoto }: ArtContent): ReactNode {
  const speedsMps = splits.map(({ speedMps }) => speedMps);
  const maxSpeedMps = Math.max(...speedsMps);
  const minSpeedMps = Math.min(...speedsMps, maxSpeedMps * (1 - MIN_SPEED_RANGE_RATIO));
  const getBarWidth = scaleLinear(
    [minSpeedMps, maxSpeedMps],
    [BAR_WIDTHS.slowest, BAR_WIDTHS.fastest],
  );
  const rowHeight = hasPhoto ? 17 : Math.min(34, 264 / splits.length);
  return (
    <Box>
      <Caption marginBottom={6}>{`Splits · ${units}`}</Caption>
      {splits.map(({ label, pace, speedMps }, index) => {
        const isFastest = index === speedsMps.indexOf(maxSpeedMps);
        return (
          <Box key={label} height={rowHeight} flexDirection="row" alignItems="center">
            <ArtText
              width={40}
              fontSize={11}
              fontFamily={fonts.semiBold}
              color={artColors.mutedWhite}
            >
              {label}
            </ArtText>
            <Box
              width={getBarWidth(speedMps)}
              height={rowHeight * 0.66}
              borderRadius={4}
              backgroundColor={accent}
              opacity={isFastest ? 1 : 0.38}
            />
            <ArtText
              flex={1}
              fontSize={13}
              textAlign="right"
              color={isFastest ? accent : artColors.white}
            >
              {pace}
            </ArtText>
          </Box>
        );
      })}
    </Box>
  );
}

export function SplitsTemplate(content: ArtContent): ReactNode {
  const { title, stats, hasPhoto } = content;
  return (
    <SafeArea left={20} right={20} justifyContent={hasPhoto ? 'flex-end' : 'center'}>
      <Box padding={20} gap={13} borderRadius={22} backgroundColor={artColors.panel}>
        <Box flexDirection="row" alignItems="center" gap={8}>
          <Title fontSize={23} flex={1}>
            {title}
          </Title>
          <RouteLine content={content} width={64} height={56} strokeWidth={1.8} />
        </Box>
        <SplitBars {...content} />
        <StatRow stats={stats} fontSize={22} />
        <Box height={0.7} backgroundColor={artColors.hairline} />
        <Masthead {...content} />
      </Box>
    </SafeArea>
  );
}
