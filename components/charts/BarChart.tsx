import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useColors } from '@/contexts/ThemeContext';
import { ChartFrame, type ChartProps } from './ChartFrame';

interface Bar {
  value: number;
  axisLabel?: string;
}

const TICK_COUNT = 3;
const BAR_WIDTH_RATIO = 0.66;

export function BarChart({ bars, ...chartProps }: ChartProps & { bars: Bar[] }): ReactNode {
  const colors = useColors();
  const { selectedIndex } = chartProps;
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const ticks = scaleLinear().domain([0, maxValue]).nice(TICK_COUNT).ticks(TICK_COUNT);
  return (
    <ChartFrame {...chartProps} ticks={ticks} axisLabels={bars.map(({ axisLabel }) => axisLabel)}>
      {({ slotWidth, getX, getY }) => {
        const barWidth = slotWidth * BAR_WIDTH_RATIO;
        return bars.map(({ value }, index) => (
          <Rect
            key={index}
            x={getX(index) - barWidth / 2}
            y={getY(value)}
            width={barWidth}
            height={getY(0) - getY(value)}
            rx={Math.min(4, barWidth / 2)}
            fill={colors.brand}
            opacity={selectedIndex === null || index === selectedIndex ? 1 : 0.3}
          />
        ));
      }}
    </ChartFrame>
  );
}
