import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipBar } from '@/components/ui/Chip';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { gutters, radii } from '@/constants/layout';
import { ART_TEMPLATES } from '@/lib/art/design';
import { useSavedArt } from '@/lib/art/queries';
import { SavedArtViewer } from './SavedArtViewer';

export function SavedArtSection({ runId }: { runId: string }): ReactNode {
  const savedArt = useSavedArt(runId);
  const [openId, setOpenId] = useState<string | null>(null);
  const openArt = savedArt.find(({ id }) => id === openId);
  if (savedArt.length === 0) return null;
  return (
    <Section title="Your art">
      <View style={styles.strip}>
        <ChipBar>
          {savedArt.map(({ id, template, uri, refusalMessage }) => (
            <Touchable
              key={id}
              aria-label={`Open ${ART_TEMPLATES[template].name} art`}
              onPress={() => setOpenId(id)}
            >
              <Image source={uri} accessibilityIgnoresInvertColors style={styles.thumbnail} />
              {refusalMessage !== null && (
                <PhotoLabel text="Not synced" icon="cloud-offline-outline" style={styles.label} />
              )}
            </Touchable>
          ))}
        </ChipBar>
      </View>
      {openArt && <SavedArtViewer art={openArt} onClose={() => setOpenId(null)} />}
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
