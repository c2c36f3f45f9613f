import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { lightColors } from '@/constants/colors';
import { FADE_DURATION_MS } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { useRecorderCommand } from '@/lib/recording/hooks';

export function Countdown({ remainingS }: { remainingS: number }): ReactNode {
  const skipCountdown = useRecorderCommand('skipCountdown');
  useAnnouncement(String(remainingS));
  useEffect(() => playHaptic('selection'), [remainingS]);

  return (
    <ThemeContext value="light">
      <StatusBar style="light" />
      <Touchable
        aria-label="Skip the countdown"
        onPress={skipCountdown.mutate}
        style={styles.screen}
      >
        <Text variant="sheetTitle" color="buttonLabel">
          Get ready
        </Text>
        <Animated.View key={remainingS} entering={ZoomIn.duration(FADE_DURATION_MS)}>
          <Text variant="timer" color="buttonLabel" allowFontScaling={false} style={styles.numeral}>
            {remainingS}
          </Text>
        </Animated.View>
        <Text variant="header" color="buttonLabel">
          Tap to start now
        </Text>
      </Touchable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.buttonFill,
  },
  numeral: { fontSize: 220, lineHeight: 280 },
});
