import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { AxisLabel, GridLines } from './axes';

export interface ChartProps {
  formatTick: (value: number) => string;
  selectedIndex: number | null;
  /** Called with null when the selected slot is tapped again. */
  onSelect: (index: number | null) => void;
  accessibilityLabel: string;
  /** What a screen reader says for the current selection. */
  accessibilityValue: string;
}

/** Converts a slot's index and a value to the chart's coordinates. */
interface ChartLayout {
  slotWidth: number;
  getX: (index: number) => number;
  getY: (value: number) => number;
}

interface ChartFrameProps extends ChartProps {
  /** One for each slot. Leave out those that would crowd the axis. */
  axisLabels: (string | undefined)[];
  /** The values of the grid lines, from the bottom of the plot to its top. */
  ticks: number[];
  children: (layout: ChartLayout) => ReactNode;
}

const PLOT = { top: 8, bottom: 128, left: 36 };
const HEIGHT = 148;

/** The axes of a chart. A tap, a horizontal drag or a screen reader's swipe selects a slot. */
export function ChartFrame({
  axisLabels,
  ticks,
  formatTick,
  selectedIndex,
  onSelect,
  accessibilityLabel,
  accessibilityValue,
  children,
}: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  const slotWidth = Math.max(0, width - PLOT.left) / axisLabels.length;
  const getX = (index: number): number => PLOT.left + (index + 0.5) * slotWidth;
  const getY = scaleLinear([ticks[0] ?? 0, ticks.at(-1) ?? 1], [PLOT.bottom, PLOT.top]).clamp(true);

  const clampIndex = (index: number): number => clamp(index, 0, axisLabels.length - 1);
  const getIndexAt = (x: number): number => clampIndex(Math.floor((x - PLOT.left) / slotWidth));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .onUpdate(({ x }) => onSelect(getIndexAt(x))),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }) => onSelect(getIndexAt(x) === selectedIndex ? null : getIndexAt(x))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={accessibilityLabel}
        aria-valuetext={accessibilityValue}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSelect(
            clampIndex(
              (selectedIndex ?? axisLabels.length) +
                (nativeEvent.actionName === 'increment' ? 1 : -1),
            ),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          <GridLines
            ticks={ticks}
            left={PLOT.left}
            right={width}
            getY={getY}
            formatTick={formatTick}
          />
          {axisLabels.map((axisLabel, index) =>
            axisLabel ? (
              <AxisLabel key={index} x={getX(index)} y={HEIGHT - 3}>
                {axisLabel}
              </AxisLabel>
            ) : null,
          )}
          {children({ slotWidth, getX, getY })}
        </Svg>
      </View>
    </GestureDetector>
  );
}
