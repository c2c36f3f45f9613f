import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { MeasuredView, type Size } from '@/components/ui/MeasuredView';
import { fixedColors } from '@/constants/colors';

const OVAL_ASPECT_RATIO = 0.76;

function OvalMask({ width, height, color }: Size & { color: string }): ReactNode {
  const radiusY = Math.min(height * 0.46, (width * 0.39) / OVAL_ASPECT_RATIO);
  const radiusX = radiusY * OVAL_ASPECT_RATIO;
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  const ovalPath = `M${width / 2 - radiusX} ${height / 2}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;

  return (
    <Svg width={width} height={height}>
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
  );
}

/** Dims the camera's picture except for an oval, in the space that its parent leaves. */
export function FaceGuide({ color }: { color: string }): ReactNode {
  return (
    <MeasuredView style={{ flex: 1 }}>
      {(size) => <OvalMask {...size} color={color} />}
    </MeasuredView>
  );
}
