import { mapValues } from 'es-toolkit';
import { createContext, use, type ReactNode } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '@/components/ui/MeasuredView';
import { artColors } from '@/constants/art';
import { fonts } from '@/constants/typography';

/** Points for each canvas unit. Lengths are multiplied by it, since a transform would blur text. */
export const ArtScaleContext = createContext(1);

const UNITLESS_PROPERTIES = ['flex', 'flexShrink', 'opacity'];

function useScaledStyle<Style extends TextStyle | ViewStyle>(style: Style): Style {
  const scale = use(ArtScaleContext);
  return mapValues(style, (value, property) =>
    typeof value === 'number' && !UNITLESS_PROPERTIES.includes(String(property))
      ? value * scale
      : value,
  ) as Style;
}

/** A view whose props are its style, in canvas units. */
export function Box({ children, ...style }: ViewStyle & { children?: ReactNode }): ReactNode {
  return <View style={useScaledStyle(style)}>{children}</View>;
}

export type ArtTextProps = TextStyle & { maxLineCount?: number; children: ReactNode };

/** Text whose props are its style, in canvas units. The phone's text size does not change it. */
export function ArtText({
  children,
  maxLineCount,
  fontSize = 14,
  ...style
}: ArtTextProps): ReactNode {
  const defaults = { color: artColors.white, fontFamily: fonts.bold, lineHeight: fontSize * 1.2 };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLineCount}
      style={useScaledStyle({ ...defaults, fontSize, includeFontPadding: false, ...style })}
    >
      {children}
    </Text>
  );
}

export function Caption({ fontSize = 9, ...props }: ArtTextProps): ReactNode {
  return (
    <ArtText
      color={artColors.mutedWhite}
      fontFamily={fonts.semiBold}
      fontSize={fontSize}
      letterSpacing={fontSize * 0.16}
      textTransform="uppercase"
      {...props}
    />
  );
}

/** An SVG whose size and coordinates are in canvas units. */
export function Drawing({ width, height, children }: Size & { children: ReactNode }): ReactNode {
  const scale = use(ArtScaleContext);
  return (
    <Box width={width} height={height}>
      {/* `Svg` drops the fraction of a size, which would leave a gap at the edge of the canvas. */}
      <Svg
        width={Math.ceil(width * scale)}
        height={Math.ceil(height * scale)}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMinYMin slice"
      >
        {children}
      </Svg>
    </Box>
  );
}
