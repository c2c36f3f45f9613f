import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { Preset } from '@/lib/presets/queries';

const HANDLE_SIZE = 40;
/** Keeps the head of a portrait photo in the frame. */
const CROP_POSITION = { top: '20%' };

/** One photo with a divider that is dragged between its original and its styled version. */
export function BeforeAfter({ preview }: { preview: NonNullable<Preset['preview']> }): ReactNode {
  const [width, setWidth] = useState(0);
  const [fraction, setFraction] = useState(0.5);
  const moveDivider = (nextFraction: number): void => setFraction(clamp(nextFraction, 0, 1));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .onUpdate(({ x }) => moveDivider(x / width));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label="Before and after"
        aria-valuetext={`${Math.round(100 * (1 - fraction))}% styled`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveDivider(fraction + (nativeEvent.actionName === 'increment' ? -0.5 : 0.5))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio: clamp(preview.width / preview.height, 0.9, 1.5) }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.layers]}>
          <RemoteImage
            url={preview.afterUrl}
            contentPosition={CROP_POSITION}
            style={StyleSheet.absoluteFill}
          />
          <PhotoLabel text="After" style={[styles.label, { right: 10 }]} />
          <View style={[styles.beforeLayer, { width: fraction * width }]}>
            <View style={{ flex: 1, width }}>
              <RemoteImage
                url={preview.beforeUrl}
                contentPosition={CROP_POSITION}
                style={StyleSheet.absoluteFill}
              />
              <PhotoLabel text="Before" style={[styles.label, { left: 10 }]} />
            </View>
          </View>
          <Column
            align="center"
            justify="center"
            style={[styles.handle, { left: fraction * width - HANDLE_SIZE / 2 }]}
          >
            <ThemeContext value="light">
              <Icon name="swap-horizontal" />
            </ThemeContext>
          </Column>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: fixedColors.darkestGreen,
  },
  layers: { justifyContent: 'center', pointerEvents: 'none' },
  beforeLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    boxShadow: `2px 0 0 ${fixedColors.white}`,
  },
  label: { position: 'absolute', top: 10 },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
  },
});
