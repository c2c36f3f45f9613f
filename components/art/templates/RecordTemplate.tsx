import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { ART_CANVAS, artColors, artFonts } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { Display, Numeral, StatRow, Title } from './figures';
import { CONTENT_WIDTH, Masthead, SafeArea, Scrim } from './parts';
import { Box, Caption, Drawing } from './primitives';
import { RouteSpace } from './route-parts';

const WREATH = { width: CONTENT_WIDTH, height: 176 };
const BRANCH_RADIUS = 88;
const LEAF_PATH = 'M0 0C-6 -7 -5 -17 0 -24C5 -17 6 -7 0 0';

/** The left half of the wreath, around the origin. Leaves shrink towards its tip. */
function LaurelBranch(): ReactNode {
  return (
    <G transform="translate(-44 4)">
      {range(9).map((index) => (
        <G
          key={index}
          transform={`rotate(${-58 + index * 13}) translate(${-BRANCH_RADIUS} 0) scale(${1.05 - index * 0.04})`}
        >
          <Path d={LEAF_PATH} transform="rotate(-34)" />
          <Path d={LEAF_PATH} transform="rotate(44)" />
          {index === 8 && <Path d={LEAF_PATH} transform="translate(1 -8) rotate(8)" />}
        </G>
      ))}
    </G>
  );
}

function Rays(): ReactNode {
  return (
    <Drawing {...ART_CANVAS}>
      {range(0, 360, 15).map((angle) => (
        <Path
          key={angle}
          d="M0 -120L-22 -440H22z"
          fill={artColors.white}
          fillOpacity={0.045}
          transform={`translate(180 350) rotate(${angle})`}
        />
      ))}
    </Drawing>
  );
}

export function RecordTemplate(content: ArtContent): ReactNode {
  const { title, stats, achievement, accent, hasPhoto } = content;
  // A run without a best effort puts its first figure in the wreath.
  const measure = achievement ? { value: achievement.time, unit: '' } : stats[0];
  return (
    <>
      {hasPhoto ? <Scrim height={340} /> : <Rays />}
      <SafeArea gap={12}>
        <RouteSpace content={content} height={170} />
        <Box {...WREATH} alignItems="center" justifyContent="center" gap={12}>
          <Box position="absolute">
            <Drawing {...WREATH}>
              {[1, -1].map((direction) => (
                <G
                  key={direction}
                  fill={accent}
                  transform={`translate(${WREATH.width / 2} ${WREATH.height / 2}) scale(${direction} 1)`}
                >
                  <LaurelBranch />
                </G>
              ))}
            </Drawing>
          </Box>
          <Box
            paddingHorizontal={10}
            paddingVertical={4}
            borderRadius={10}
            backgroundColor={accent}
          >
            <Caption color={artColors.ink}>{achievement?.heading ?? 'Finisher'}</Caption>
          </Box>
          {measure && (
            <Numeral
              measure={measure}
              maxSize={86}
              maxWidth={206}
              fontFamily={artFonts.condensed}
            />
          )}
          {achievement && (
            <Display fontSize={22} fontFamily={artFonts.condensed} letterSpacing={1} color={accent}>
              {achievement.distanceLabel}
            </Display>
          )}
          {achievement?.note ? <Caption>{achievement.note}</Caption> : null}
        </Box>
        <Title fontSize={22} textAlign="center">
          {title}
        </Title>
        <StatRow stats={stats.filter((stat) => stat !== measure)} isCentered fontSize={20} />
        <Box marginTop={6}>
          <Masthead {...content} />
        </Box>
      </SafeArea>
    </>
  );
}
