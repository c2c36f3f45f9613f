import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { fixedColors } from '@/constants/colors';

const LANE_COUNT = 8;

/** Fills its parent. A running track shows while the cover loads, or if there is none. */
export function EventCover({ coverUrl }: { coverUrl: string | null }): ReactNode {
  return (
    <>
      <Svg
        aria-hidden
        viewBox="0 0 320 180"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={320} height={180} fill={fixedColors.darkGreen} />
        {range(LANE_COUNT).map((index) => (
          <Circle
            key={index}
            cx={330}
            cy={230}
            r={90 + index * 26}
            fill={fixedColors.brightGreen}
            fillOpacity={0.05}
            stroke={fixedColors.white}
            strokeOpacity={0.22}
          />
        ))}
      </Svg>
      {coverUrl ? <RemoteImage url={coverUrl} style={StyleSheet.absoluteFill} /> : null}
    </>
  );
}
