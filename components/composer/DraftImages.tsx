import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { gutters, radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useDraftImageUri } from '@/lib/posts/draft-queries';

const TILE_SIZE = { width: 132, height: 165 };

function DraftImage({ imageKey }: { imageKey: string }): ReactNode {
  const uri = useDraftImageUri(imageKey);
  return <Image source={uri} accessibilityIgnoresInvertColors style={useStyles().image} />;
}

export function DraftImages({
  imageKeys,
  onRemove,
}: {
  imageKeys: string[];
  onRemove: (imageKey: string) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {imageKeys.map((imageKey, index) => (
        <View key={imageKey}>
          <DraftImage imageKey={imageKey} />
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              variant="overlay"
              accessibilityLabel={`Remove photo ${index + 1}`}
              onPress={() => onRemove(imageKey)}
            />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -gutters.list },
  stripContent: { gap: 8, paddingHorizontal: gutters.list },
  image: { ...TILE_SIZE, borderRadius: radii.card, backgroundColor: colors.card },
  removeButton: { position: 'absolute', top: 4, right: 4 },
}));
