import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { artColors, artFonts } from '@/constants/art';
import { fonts } from '@/constants/typography';
import type { ArtStat } from '@/lib/art/content';
import type { Measure } from '@/lib/runs/format';
import { ArtText, Box, Caption, type ArtTextProps } from './primitives';

/** Barlow Condensed's measurements, in ems. The widths are upper bounds. */
const NUMERAL_METRICS = {
  digitWidth: 0.5,
  narrowWidth: 0.3,
  letterWidth: 0.56,
  spaceAbove: 0.3,
  spaceBelow: 0.2,
  spaceAfter: 0.15,
};
const UNIT_SIZE_RATIO = 0.3;
const SHORT_TITLE_LENGTH = 20;

/** Display type without the space above and below its capitals. */
export function Display({
  fontSize,
  children,
  ...style
}: ArtTextProps & { children: string; fontSize: number }): ReactNode {
  return (
    <ArtText
      fontFamily={artFonts.italic}
      fontSize={fontSize}
      marginTop={-fontSize * NUMERAL_METRICS.spaceAbove}
      marginBottom={-fontSize * NUMERAL_METRICS.spaceBelow}
      marginRight={-fontSize * NUMERAL_METRICS.spaceAfter}
      textTransform="uppercase"
      {...style}
    >
      {/* The last italic glyph leans into a no-break space, since Android clips it at padding. */}
      {`${children}\u00A0`}
    </ArtText>
  );
}

interface NumeralProps {
  measure: Measure;
  maxSize: number;
  maxWidth: number;
  color?: string;
  fontFamily?: string;
}

/** A figure and its unit, as large as `maxSize` and `maxWidth` allow. */
export function Numeral({
  measure: { value, unit },
  maxSize,
  maxWidth,
  ...style
}: NumeralProps): ReactNode {
  const { digitWidth, narrowWidth, letterWidth } = NUMERAL_METRICS;
  const valueWidth = sumBy([...value], (character) =>
    /[1.:]/.test(character) ? narrowWidth : digitWidth,
  );
  const fontSize = Math.min(
    maxSize,
    maxWidth / (valueWidth + unit.length * letterWidth * UNIT_SIZE_RATIO),
  );
  return (
    <Box flexDirection="row" alignItems="flex-end">
      <Display fontSize={fontSize} {...style}>
        {value}
      </Display>
      {unit ? (
        <Display fontSize={fontSize * UNIT_SIZE_RATIO} {...style}>
          {unit}
        </Display>
      ) : null}
    </Box>
  );
}

/** `fontSize` suits a short title. A longer one shrinks, so that it covers a similar area. */
export function Title({
  children,
  fontSize,
  ...style
}: ArtTextProps & { children: string; fontSize: number }): ReactNode {
  const sizeRatio = Math.min(1, (SHORT_TITLE_LENGTH / children.length) ** 0.42);
  return (
    <ArtText fontSize={fontSize * sizeRatio} maxLineCount={3} {...style}>
      {children}
    </ArtText>
  );
}

interface StatStyle {
  isCentered?: boolean;
  isOnLight?: boolean;
  fontFamily?: string;
  fontSize: number;
}

export function StatFigure({
  stat: { label, value, unit },
  isCentered = false,
  isOnLight = false,
  fontFamily = fonts.bold,
  fontSize,
}: StatStyle & { stat: ArtStat }): ReactNode {
  const color = isOnLight ? artColors.ink : artColors.white;
  return (
    <Box gap={2} alignItems={isCentered ? 'center' : 'flex-start'}>
      <Caption color={color} opacity={0.84} fontSize={8}>
        {label}
      </Caption>
      <Box flexDirection="row" alignItems="baseline" gap={2}>
        <ArtText color={color} fontFamily={fontFamily} fontSize={fontSize}>
          {value}
        </ArtText>
        {unit ? (
          <ArtText color={color} fontFamily={fontFamily} fontSize={fontSize / 2}>
            {unit}
          </ArtText>
        ) : null}
      </Box>
    </Box>
  );
}

export function StatRow({ stats, ...statStyle }: StatStyle & { stats: ArtStat[] }): ReactNode {
  if (stats.length === 0) return null;
  return (
    <Box
      flexDirection="row"
      alignSelf="stretch"
      justifyContent={statStyle.isCentered ? 'space-evenly' : 'space-between'}
    >
      {stats.map((stat) => (
        <StatFigure key={stat.label} stat={stat} {...statStyle} />
      ))}
    </Box>
  );
}
