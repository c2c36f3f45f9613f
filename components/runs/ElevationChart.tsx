import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { AxisLabel, GridLines } from '@/components/charts/axes';
import { Card } from '@/components/ui/Card';
import { MeasuredView, type Size } from '@/components/ui/MeasuredView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import { useColors } from '@/contexts/ThemeContext';
import { formatElevation, joinMeasure } from '@/lib/runs/format';
import type { Run } from '@/lib/runs/run-repository';
import { ELEVATION_UNITS, UNIT_DISTANCES_M } from '@/lib/runs/units';

type ElevationChartProps = Pick<Run, 'elevationProfileM' | 'distanceM'>;

const CHART_HEIGHT = 150;
const MARGINS = { top: 8, right: 14, bottom: 22, left: 54 };
/** The axis spans at least this much, so that a flat run looks flat. */
const MIN_ALTITUDE_RANGE_M = 30;

function ElevationPlot({
  elevationProfileM,
  distanceM,
  width,
  height,
}: ElevationChartProps & Size): ReactNode {
  const colors = useColors();
  const { units } = useUser();
  const gradientId = useId();
  const { symbol, lengthM } = ELEVATION_UNITS[units];
  const altitudes = elevationProfileM.map((altM) => altM / lengthM);
  const distance = distanceM / UNIT_DISTANCES_M[units];
  const minAltitude = Math.min(...altitudes);
  const maxAltitude = Math.max(...altitudes, minAltitude + MIN_ALTITUDE_RANGE_M / lengthM);

  const right = width - MARGINS.right;
  const bottom = height - MARGINS.bottom;
  const xScale = scaleLinear([0, distance], [MARGINS.left, right]);
  const yScale = scaleLinear([minAltitude, maxAltitude], [bottom, MARGINS.top]).nice(4);
  const buildArea = area<number>()
    .x((_altitude, index) => xScale((distance * index) / (altitudes.length - 1)))
    .y0(bottom)
    .y1((altitude) => yScale(altitude))
    .curve(curveMonotoneX);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.brand} stopOpacity={0.45} />
          <Stop offset={1} stopColor={colors.brand} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <GridLines
        ticks={yScale.ticks(4)}
        left={MARGINS.left}
        right={right}
        getY={yScale}
        formatTick={(tick) => `${tick} ${symbol}`}
      />
      {xScale.ticks(4).map((tick) => (
        <AxisLabel key={tick} x={xScale(tick)} y={height - 4}>
          {tick === 0 ? '0' : `${tick} ${units}`}
        </AxisLabel>
      ))}
      <Path d={buildArea(altitudes) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={buildArea.lineY1()(altitudes) ?? ''}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2}
      />
    </Svg>
  );
}

export function ElevationChart({ elevationProfileM, distanceM }: ElevationChartProps): ReactNode {
  const { units } = useUser();
  if (elevationProfileM.length === 0) return null;
  const lowest = formatElevation(Math.min(...elevationProfileM), units);
  const highest = formatElevation(Math.max(...elevationProfileM), units);
  const rangeText = `${lowest.value} to ${joinMeasure(highest)}`;
  return (
    <Section
      title="Elevation"
      action={
        <Text variant="caption" color="secondaryText">
          {rangeText}
        </Text>
      }
    >
      <Card accessible role="img" aria-label={`Elevation chart, ${rangeText}`} style={styles.card}>
        <MeasuredView style={styles.chart}>
          {(size) => (
            <ElevationPlot elevationProfileM={elevationProfileM} distanceM={distanceM} {...size} />
          )}
        </MeasuredView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingBottom: 12 },
  chart: { height: CHART_HEIGHT },
});
