import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fixedColors } from '@/constants/colors';
import { Column } from './Flex';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  children: ReactNode;
}

const SIZE = 96;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  stroke: fixedColors.brightGreen,
  strokeWidth: STROKE_WIDTH,
};

/** A decorative ring around `children`, for a `HeroCard`. */
export function ProgressRing({ fraction, children }: ProgressRingProps): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} strokeOpacity={0.16} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
