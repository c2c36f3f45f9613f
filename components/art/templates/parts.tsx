import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Wordmark } from '@/components/brand/Wordmark';
import { ART_CANVAS, ART_MARGINS, artColors } from '@/constants/art';
import { applyOpacity, fixedColors } from '@/constants/colors';
import type { ArtContent } from '@/lib/art/content';
import { ArtScaleContext, Box, Caption } from './primitives';

export const CONTENT_WIDTH = ART_CANVAS.width - 2 * ART_MARGINS.side;

/** White text keeps a contrast above 4.5 under this, even on a white photo. */
const SCRIM_OPACITY = 0.64;
const SCRIM_FADE_HEIGHT = 150;

/** A column inside the margins. */
export function SafeArea(props: ViewStyle & { children: ReactNode }): ReactNode {
  const { top, bottom, side } = ART_MARGINS;
  return <Box position="absolute" top={top} bottom={bottom} left={side} right={side} {...props} />;
}

/** Darkens the lowest `height` units of a photo and fades out above, clear of a runner's face. */
export function Scrim({ height }: { height: number }): ReactNode {
  const getShade = (strength: number): string =>
    applyOpacity(fixedColors.black, SCRIM_OPACITY * strength);
  const getLocation = (fadeFraction: number): number =>
    Math.min(1, (height + SCRIM_FADE_HEIGHT * fadeFraction) / ART_CANVAS.height);
  return (
    <LinearGradient
      colors={[
        getShade(1.25),
        getShade(1),
        getShade(0.8),
        getShade(0.3),
        getShade(0.07),
        getShade(0),
      ]}
      locations={[
        0,
        getLocation(0),
        getLocation(0.2),
        getLocation(0.55),
        getLocation(0.8),
        getLocation(1),
      ]}
      start={{ x: 0.5, y: 1 }}
      end={{ x: 0.5, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Masthead({
  date,
  accent,
  isOnLight = false,
}: ArtContent & { isOnLight?: boolean }): ReactNode {
  const color = isOnLight ? artColors.ink : artColors.white;
  return (
    <Box flexDirection="row" alignItems="center" justifyContent="space-between">
      <Wordmark
        height={17 * use(ArtScaleContext)}
        color={color}
        accentColor={isOnLight ? color : accent}
      />
      <Caption color={color}>{date}</Caption>
    </Box>
  );
}
