import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { ART_ACCENTS } from '@/constants/art';
import { fixedColors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import type { ArtDraft } from '@/lib/art/use-art-draft';
import { playHaptic } from '@/lib/feedback/haptics';

export function AccentPicker({ design, changeDesign }: ArtDraft): ReactNode {
  function selectAccent(accent: string): void {
    playHaptic('selection');
    changeDesign({ accent });
  }

  return (
    <ScrollView
      role="radiogroup"
      aria-label="Accent colour"
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      style={styles.column}
      contentContainerStyle={styles.options}
    >
      {Object.entries(ART_ACCENTS).map(([name, accent]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={accent === design.accent}
          onPress={() => selectAccent(accent)}
          style={styles.option}
        >
          <View style={[styles.ring, accent === design.accent && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: accent }]} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0 },
  options: { flexGrow: 1, justifyContent: 'center' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: fixedColors.white },
  swatch: { width: 24, height: 24, borderRadius: radii.pill },
});
