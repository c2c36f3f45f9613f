import { curveMonotoneX, line } from 'd3-shape';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '@/contexts/ThemeContext';
import { ChartFrame, type ChartProps } from './ChartFrame';

interface PacePoint {
  /** Null for a slot without a run, which the line passes over. */
  paceS: number | null;
  axisLabel?: string;
}

const TICK_INCREMENT_S = 15;

/** Returns three or four round paces around `pacesS`, from the slowest to the fastest. */
function listPaceTicks(pacesS: number[]): number[] {
  if (pacesS.length === 0) return [];
  const [minS, maxS] = [Math.min(...pacesS), Math.max(...pacesS)];
  const stepS = TICK_INCREMENT_S * Math.max(1, Math.ceil((maxS - minS) / 2 / TICK_INCREMENT_S));
  const firstIndex = Math.floor(minS / stepS);
  const lastIndex = Math.max(firstIndex + 2, Math.ceil(maxS / stepS));
  return range(firstIndex, lastIndex + 1)
    .map((index) => index * stepS)
    .reverse();
}

/** A line on which a faster pace is higher. */
export function PaceChart({
  points,
  ...chartProps
}: ChartProps & { points: PacePoint[] }): ReactNode {
  const colors = useColors();
  const paces = points.flatMap(({ paceS }, index) => (paceS === null ? [] : { paceS, index }));
  return (
    <ChartFrame
      {...chartProps}
      ticks={listPaceTicks(paces.map(({ paceS }) => paceS))}
      axisLabels={points.map(({ axisLabel }) => axisLabel)}
    >
      {({ getX, getY }) => (
        <>
          <Path
            d={
              line().curve(curveMonotoneX)(
                paces.map(({ paceS, index }) => [getX(index), getY(paceS)]),
              ) ?? ''
            }
            fill="none"
            stroke={colors.pace}
            strokeWidth={2.5}
          />
          {paces.map(({ paceS, index }) => {
            const isSelected = index === chartProps.selectedIndex;
            return (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(paceS)}
                r={isSelected ? 6 : 3.5}
                fill={isSelected ? colors.pace : colors.surface}
                stroke={colors.pace}
                strokeWidth={2}
              />
            );
          })}
        </>
      )}
    </ChartFrame>
  );
}
