import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { applyOpacity, fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import type { TetherSetup } from '@/lib/database/schema/tether';

const NODE_SIZE = 56;
const DOT_COUNT = 5;
const PULSE_DURATION_MS = 700;

function DiagramNode({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Column align="center" gap={8}>
      <Column align="center" justify="center" style={styles.node}>
        <Icon name={icon} size={26} />
      </Column>
      <Text variant="label" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {label}
      </Text>
    </Column>
  );
}

interface EdgeProps {
  isWireless: boolean;
  state?: 'open' | 'searching' | 'blocked';
}

function DiagramEdge({ isWireless, state = 'open' }: EdgeProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const dotStyle = [styles.dot, state !== 'open' && styles.closedDot];

  useEffect(() => {
    opacity.set(
      state === 'searching'
        ? withRepeat(withTiming(0.2, { duration: PULSE_DURATION_MS }), -1, true)
        : 1,
    );
  }, [state, opacity]);

  return (
    <Animated.View style={[styles.edge, pulseStyle]}>
      {isWireless ? (
        range(DOT_COUNT).map((index) => <View key={index} style={dotStyle} />)
      ) : (
        <View style={[dotStyle, styles.cable]} />
      )}
    </Animated.View>
  );
}

/** A shot's way from the camera to its buyers, for a `HeroCard`. Decorative. */
export function LinkDiagram({
  link,
  state,
}: {
  link: TetherSetup['link'];
  state?: EdgeProps['state'];
}): ReactNode {
  return (
    <Row align="flex-start" gap={10} aria-hidden>
      <DiagramNode icon="camera" label="Camera" />
      <DiagramEdge isWireless={link === 'wifi'} state={state} />
      <DiagramNode icon="phone-portrait-outline" label="Phone" />
      <DiagramEdge isWireless />
      <DiagramNode icon="pricetag" label="On sale" />
    </Row>
  );
}

const styles = StyleSheet.create({
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: applyOpacity(fixedColors.brightGreen, 0.55),
    backgroundColor: fixedColors.darkGreen,
  },
  edge: {
    flex: 1,
    height: NODE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: fixedColors.brightGreen },
  closedDot: { backgroundColor: fixedColors.gold },
  cable: { flex: 1 },
});
