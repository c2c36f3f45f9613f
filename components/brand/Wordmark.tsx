import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { BRAND_MARK } from '@/constants/brand';
import { fixedColors } from '@/constants/colors';

interface WordmarkProps {
  height: number;
  color?: string;
  accentColor?: string;
}

/** The mark and the name. The default colours suit a dark background. */
export function Wordmark({
  height,
  color = fixedColors.white,
  accentColor = fixedColors.brightGreen,
}: WordmarkProps): ReactNode {
  return (
    <Row gap={height * 0.28} accessible role="img" aria-label="Splitframe">
      <Svg viewBox="0 0 100 100" width={height} height={height}>
        <G fill="none" strokeLinecap="round">
          <Path d={BRAND_MARK.framePath} stroke={color} strokeWidth={BRAND_MARK.frameStrokeWidth} />
          <Path
            d={BRAND_MARK.routePath}
            stroke={accentColor}
            strokeWidth={BRAND_MARK.routeStrokeWidth}
          />
        </G>
      </Svg>
      <Text
        variant="header"
        allowFontScaling={false}
        style={{
          color,
          fontSize: height * 0.82,
          lineHeight: height * 1.1,
          letterSpacing: height * -0.02,
        }}
      >
        Splitframe
      </Text>
    </Row>
  );
}
