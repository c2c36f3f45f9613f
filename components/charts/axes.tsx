import type { ReactNode } from 'react';
import { G, Line, Text, type TextProps } from 'react-native-svg';
import { fonts } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

export function AxisLabel(props: TextProps): ReactNode {
  const { mutedText } = useColors();
  return (
    <Text
      fontFamily={fonts.regular}
      fontSize={11}
      fill={mutedText}
      textAnchor="middle"
      {...props}
    />
  );
}

interface GridLinesProps {
  ticks: number[];
  left: number;
  right: number;
  getY: (tick: number) => number;
  formatTick: (tick: number) => string;
}

/** A horizontal line from `left` to `right` for each tick, with its label before it. */
export function GridLines({ ticks, left, right, getY, formatTick }: GridLinesProps): ReactNode {
  const { border } = useColors();
  return ticks.map((tick) => (
    <G key={tick}>
      <Line x1={left} x2={right} y1={getY(tick)} y2={getY(tick)} stroke={border} />
      <AxisLabel x={left - 8} y={getY(tick) + 4} textAnchor="end">
        {formatTick(tick)}
      </AxisLabel>
    </G>
  ));
}
