import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipBar } from '@/components/ui/Chip';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { gutters, radii } from '@/constants/layout';
import { ART_TEMPLATES } from '@/lib/art/design';
import { useRunArt } from '@/lib/art/queries';

export function SavedArtSection({ runId }: { runId: string }): ReactNode {
  const savedArt = useRunArt(runId);
  if (savedArt.length === 0) return null;
  return (
    <Section title="Your art">
      <View style={styles.strip}>
        <ChipBar>
          {savedArt.map(({ id, template, uri, refusalMessage }) => (
            <Touchable
              key={id}
              aria-label={`Open ${ART_TEMPLATES[template].name} art`}
              onPress={() => router.navigate(`/art/${id}`)}
            >
              <Image source={uri} accessibilityIgnoresInvertColors style={styles.thumbnail} />
              {refusalMessage !== null && <PhotoLabel text="Not synced" style={styles.label} />}
            </Touchable>
          ))}
        </ChipBar>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -gutters.list },
  thumbnail: {
    width: 108,
    height: 192,
    borderRadius: radii.input,
    backgroundColor: fixedColors.darkestGreen,
  },
  label: { position: 'absolute', top: 6, alignSelf: 'center' },
});
