import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { applyOpacity, type ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'brand',
}: ProgressBarProps): ReactNode {
  const fillColor = useColors()[color];
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: applyOpacity(fillColor, 0.18) }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: fillColor }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
