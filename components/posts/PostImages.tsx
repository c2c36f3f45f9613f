import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { ImageViewer } from '@/components/ui/ImageViewer';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { gutters, radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import type { Post } from '@/lib/posts/queries';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const STRIP_HEIGHT_FRACTION = 0.68;
/** Leaves the edge of the next image in view. */
const MAX_STRIP_ASPECT_RATIO = 1.2;
const STORY_ASPECT_RATIO = 9 / 16;

/** One image at the full width of the screen, or several in a strip. A tap opens the viewer. */
export function PostImages({ images }: { images: Post['images'] }): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const backgroundColor = useColors().card;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isStrip = images.length > 1;

  const tiles = images.map(({ id, url, width, height }, index) => {
    const aspectRatio = width / height;
    const frame = isStrip
      ? {
          height: windowWidth * STRIP_HEIGHT_FRACTION,
          aspectRatio: clamp(aspectRatio, STORY_ASPECT_RATIO, MAX_STRIP_ASPECT_RATIO),
          borderRadius: radii.card,
        }
      : { aspectRatio: clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) };
    // Cropping a story-format image such as run art would cut off its text.
    const isLetterboxed = !isStrip && aspectRatio <= STORY_ASPECT_RATIO;
    return (
      <Touchable
        key={id}
        aria-label={`Photo ${index + 1} of ${images.length}`}
        onPress={() => setOpenIndex(index)}
        style={[styles.tile, frame, { backgroundColor }]}
      >
        {isLetterboxed && <RemoteImage url={url} blurRadius={40} style={StyleSheet.absoluteFill} />}
        <RemoteImage
          url={url}
          contentFit={isLetterboxed ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  });

  return (
    <>
      {isStrip ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {tiles}
        </ScrollView>
      ) : (
        tiles
      )}
      {openIndex !== null && (
        <ImageViewer
          photos={images}
          getUrl={({ url }) => url}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  strip: { gap: 8, paddingHorizontal: gutters.list },
});
