import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { ART_CANVAS } from '@/constants/art';
import { CENTERED_CROP, type Crop } from '@/lib/art/crop';
import { ART_TEMPLATES } from '@/lib/art/design';
import type { ArtDraft } from '@/lib/art/use-art-draft';
import { joinMeasure } from '@/lib/runs/format';
import { ArtCanvas } from './ArtCanvas';

const SCREEN_READER_STEPS: Record<string, Partial<Crop>> = {
  'Zoom in': { zoom: 1.25 },
  'Zoom out': { zoom: 0.8 },
  'Move left': { x: -40 },
  'Move right': { x: 40 },
  'Move up': { y: -40 },
  'Move down': { y: 40 },
};
const SCREEN_READER_ACTIONS = Object.keys(SCREEN_READER_STEPS).map((name) => ({
  name,
  label: name,
}));

/** The art, with a photo that follows a pan or a pinch. */
export function ArtPreview({
  design,
  crop,
  content,
  movePhoto,
  width,
}: ArtDraft & { width: number }): ReactNode {
  const scale = width / ART_CANVAS.width;
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => movePhoto({ x: changeX / scale, y: changeY / scale })),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => movePhoto({ zoom: scaleChange })),
  );
  const figures = content.stats.map((stat) => `${stat.label} ${joinMeasure(stat)}`.trim());
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={[`${ART_TEMPLATES[design.template].name} art`, content.title, ...figures].join(
          ', ',
        )}
        accessibilityActions={design.photo ? SCREEN_READER_ACTIONS : []}
        onAccessibilityAction={({ nativeEvent }) =>
          movePhoto(SCREEN_READER_STEPS[nativeEvent.actionName] ?? {})
        }
      >
        <ArtCanvas design={design} crop={crop} content={content} width={width} />
        {design.photo && crop === CENTERED_CROP && (
          <PhotoLabel text="Drag or pinch" icon="move" style={styles.hint} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 6, alignSelf: 'center' },
});
