import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { fixedColors } from '@/constants/colors';

const OVAL_ASPECT_RATIO = 0.76;

/** Dims the camera's picture except for an oval, in the space that its parent leaves. */
export function FaceGuide({ color }: { color: string }): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const radiusY = Math.min(height * 0.46, (width * 0.39) / OVAL_ASPECT_RATIO);
  const radiusX = radiusY * OVAL_ASPECT_RATIO;
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  const ovalPath = `M${width / 2 - radiusX} ${height / 2}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;

  return (
    <View
      aria-hidden
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path
          d={`M0 0H${width}V${height}H0Z${ovalPath}`}
          fillRule="evenodd"
          fill={fixedColors.scrim}
        />
        <Ellipse
          cx={width / 2}
          cy={height / 2}
          rx={radiusX}
          ry={radiusY}
          fill="none"
          stroke={color}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
