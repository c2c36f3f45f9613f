import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { fixedColors } from '@/constants/colors';
import { FADE_DURATION_MS, radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

const THUMB_TRAVEL = 20;

/** Draws a switch's state. The row around it is the control, so it takes no touches or focus. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) },
    ],
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.buttonFill : colors.strongBorder }]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: fixedColors.white },
});
