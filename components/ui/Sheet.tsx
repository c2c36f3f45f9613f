import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fixedColors } from '@/constants/colors';
import { FADE_DURATION_MS, FLOATING_SHADOW, gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { Row } from './Flex';
import { FullScreenModal } from './FullScreenModal';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const SPRING = { duration: 280, dampingRatio: 1 };
const DISMISS_DRAG_DISTANCE = 90;

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal at a time from a parent, so
 * render a second sheet inside the first or instead of it, never beside it. Close an inner
 * modal before the outer one: if both unmount together, iOS can leave the outer one on screen.
 */
export function Sheet({ title, onClose, isFullHeight = false, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offsetY = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));

  useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);

  function dismissSheet(): void {
    offsetY.set(
      withTiming(windowHeight, { duration: FADE_DURATION_MS }, () => scheduleOnRN(onClose)),
    );
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) dismissSheet();
      else offsetY.set(withSpring(0, SPRING));
    });

  return (
    <FullScreenModal onClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismissSheet}
          style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + 16 }}
        />
        <Animated.View style={[styles.panel, isFullHeight && styles.container, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row gap={12} justify="space-between">
                <Text role="heading" variant="sheetTitle">
                  {title}
                </Text>
                <IconButton icon="close" accessibilityLabel="Close" onPress={dismissSheet} />
              </Row>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  scrim: { backgroundColor: fixedColors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  header: { gap: 8, paddingHorizontal: gutters.form, paddingVertical: 10 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: 16, paddingHorizontal: gutters.form, paddingTop: 2 },
}));
