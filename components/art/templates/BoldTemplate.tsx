import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ART_CANVAS, artColors, artFonts } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { Numeral, Title } from './figures';
import { CONTENT_WIDTH, Masthead, SafeArea, Scrim } from './parts';
import { Box, Caption, Drawing } from './primitives';
import { RouteSpace } from './route-parts';

/** Lanes that lean with the italic numerals. */
function Lanes({ color }: { color: string }): ReactNode {
  return (
    <Drawing {...ART_CANVAS}>
      {[0.025, 0.045, 0.07].map((opacity, index) => (
        <Path
          key={opacity}
          d={`M${214 + index * 50} 0h45l-80 640h-45z`}
          fill={artColors.white}
          fillOpacity={opacity}
        />
      ))}
      <Path d="M412 0h30l-80 640h-24z" fill={color} />
    </Drawing>
  );
}

export function BoldTemplate(content: ArtContent): ReactNode {
  const { title, accent, hasPhoto } = content;
  const [mainStat, ...otherStats] = content.stats;
  return (
    <>
      {hasPhoto ? <Scrim height={270} /> : <Lanes color={accent} />}
      <SafeArea gap={16}>
        <RouteSpace content={content} height={205} />
        <Title
          fontFamily={artFonts.italic}
          fontSize={30}
          textTransform="uppercase"
          marginBottom={-6}
        >
          {title}
        </Title>
        {mainStat && (
          <Numeral measure={mainStat} maxSize={140} maxWidth={CONTENT_WIDTH} color={accent} />
        )}
        <Box flexDirection="row" gap={28}>
          {otherStats.map((stat) => (
            <Box key={stat.label} gap={6}>
              <Caption>{stat.label}</Caption>
              <Numeral measure={stat} maxSize={48} maxWidth={160} />
            </Box>
          ))}
        </Box>
        <Box marginTop={6}>
          <Masthead {...content} />
        </Box>
      </SafeArea>
    </>
  );
}
