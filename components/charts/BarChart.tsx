import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { fonts } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

export interface Bar {
  value: number;
  /** Drawn under the bar. Leave it out on bars that would crowd the axis. */
  axisLabel?: string;
}

interface BarChartProps {
  bars: Bar[];
  formatTick: (value: number) => string;
  selectedIndex: number | null;
  /** Called with null when the selected bar is tapped again. */
  onSelect: (index: number | null) => void;
  accessibilityLabel: string;
  /** What a screen reader says for the current selection. */
  accessibilityValue: string;
}

const PLOT = { top: 8, bottom: 128, left: 36 };
const HEIGHT = 148;
const TICK_COUNT = 3;
const BAR_WIDTH_RATIO = 0.66;

/** Bars over a value axis. A tap, a horizontal drag or a screen reader's swipe selects one. */
export function BarChart({
  bars,
  formatTick,
  selectedIndex,
  onSelect,
  accessibilityLabel,
  accessibilityValue,
}: BarChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slotWidth = Math.max(0, width - PLOT.left) / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const getY = scaleLinear(
    [0, Math.max(1, ...bars.map(({ value }) => value))],
    [PLOT.bottom, PLOT.top],
  )
    .nice(TICK_COUNT)
    .clamp(true);
  const labelProps = { fontFamily: fonts.regular, fontSize: 11, fill: colors.mutedText };

  const clampIndex = (index: number): number => clamp(index, 0, bars.length - 1);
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
              (selectedIndex ?? bars.length) + (nativeEvent.actionName === 'increment' ? 1 : -1),
            ),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          {getY.ticks(TICK_COUNT).map((tick) => (
            <G key={tick}>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
              />
              <Text x={PLOT.left - 8} y={getY(tick) + 4} textAnchor="end" {...labelProps}>
                {formatTick(tick)}
              </Text>
            </G>
          ))}
          {bars.map(({ value, axisLabel }, index) => {
            const centerX = PLOT.left + (index + 0.5) * slotWidth;
            const isDimmed = selectedIndex !== null && index !== selectedIndex;
            return (
              <G key={index}>
                <Rect
                  x={centerX - barWidth / 2}
                  y={getY(value)}
                  width={barWidth}
                  height={PLOT.bottom - getY(value)}
                  rx={Math.min(4, barWidth / 2)}
                  fill={colors.brand}
                  opacity={isDimmed ? 0.3 : 1}
                />
                {axisLabel ? (
                  <Text x={centerX} y={HEIGHT - 3} textAnchor="middle" {...labelProps}>
                    {axisLabel}
                  </Text>
                ) : null}
              </G>
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}
