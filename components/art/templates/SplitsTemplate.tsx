import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { artColors } from '@/constants/art';
import { fonts } from '@/constants/typography';
import type { ArtContent, SplitRow } from '@/lib/art/content';
import { createSpeedScale } from '@/lib/runs/speed-scale';
import { StatRow, Title } from './figures';
import { Masthead, SafeArea, Scrim } from './parts';
import { ArtText, Box, Caption } from './primitives';
import { RouteLine } from './route-parts';

interface Bar extends SplitRow {
  length: number;
  opacity: number;
  paceColor: string;
}

function listBars({ splits, accent }: ArtContent, lengths: [number, number]): Bar[] {
  const getLength = createSpeedScale(
    splits.map(({ speedMps }) => speedMps),
    lengths,
  );
  const fastestSplit = maxBy(splits, ({ speedMps }) => speedMps);
  return splits.map((split) => ({
    ...split,
    length: getLength(split.speedMps),
    opacity: split === fastestSplit ? 1 : 0.42,
    paceColor: split === fastestSplit ? accent : artColors.white,
  }));
}

function HorizontalBars(content: ArtContent): ReactNode {
  const rowHeight = Math.min(34, 264 / content.splits.length);
  return listBars(content, [110, 196]).map(({ label, pace, length, opacity, paceColor }) => (
    <Box key={label} height={rowHeight} flexDirection="row" alignItems="center">
      <ArtText width={40} fontSize={11} fontFamily={fonts.semiBold} color={artColors.mutedWhite}>
        {label}
      </ArtText>
      <Box
        width={length}
        height={rowHeight * 0.66}
        borderRadius={4}
        backgroundColor={content.accent}
        opacity={opacity}
      />
      <ArtText flex={1} fontSize={13} textAlign="right" color={paceColor}>
        {pace}
      </ArtText>
    </Box>
  ));
}

function VerticalBars(content: ArtContent): ReactNode {
  return (
    <Box flexDirection="row" alignItems="flex-end">
      {listBars(content, [22, 52]).map(({ label, pace, length, opacity, paceColor }) => (
        <Box key={label} flex={1} maxWidth={60} alignItems="center" gap={3}>
          <ArtText fontSize={8.5} color={paceColor} maxLineCount={1}>
            {pace}
          </ArtText>
          <Box
            width="84%"
            height={length}
            borderRadius={4}
            backgroundColor={content.accent}
            opacity={opacity}
          />
          <Caption fontSize={8} letterSpacing={0} maxLineCount={1}>
            {label}
          </Caption>
        </Box>
      ))}
    </Box>
  );
}

function SplitsSummary(content: ArtContent): ReactNode {
  const { title, stats, units, hasPhoto } = content;
  return (
    <Box gap={hasPhoto ? 9 : 13}>
      <Box flexDirection="row" alignItems={hasPhoto ? 'flex-end' : 'center'} gap={8}>
        <Title fontSize={23} flex={1}>
          {title}
        </Title>
        <RouteLine content={content} width={64} height={56} strokeWidth={1.8} />
      </Box>
      <Box>
        <Caption marginBottom={6}>{`Splits · ${units}`}</Caption>
        {hasPhoto ? <VerticalBars {...content} /> : <HorizontalBars {...content} />}
      </Box>
      <StatRow stats={stats} fontSize={22} />
      <Box height={0.7} backgroundColor={artColors.hairline} />
      <Masthead {...content} />
    </Box>
  );
}

/** On a photo the bars stand upright in a low band, clear of the runner. */
export function SplitsTemplate(content: ArtContent): ReactNode {
  if (content.hasPhoto) {
    return (
      <>
        <Scrim height={280} />
        <SafeArea justifyContent="flex-end">
          <SplitsSummary {...content} />
        </SafeArea>
      </>
    );
  }
  return (
    <SafeArea left={20} right={20} justifyContent="center">
      <Box padding={20} borderRadius={22} backgroundColor={artColors.panel}>
        <SplitsSummary {...content} />
      </Box>
    </SafeArea>
  );
}
