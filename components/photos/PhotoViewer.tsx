import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { CurrentBanner } from '@/components/ui/BannerHost';
import { Column, Row } from '@/components/ui/Flex';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { gutters } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { Schemas } from '@/lib/api/types';
import { formatClockTime } from '@/lib/format/times';

interface PhotoViewerProps<Photo> {
  photos: Photo[];
  initialIndex: number;
  /** The event's time zone. */
  timeZone: string;
  /** One icon button, opposite the close button. */
  renderHeaderAction: (photo: Photo) => ReactNode;
  /** The main action, below the photo. */
  renderActions: (photo: Photo) => ReactNode;
  onClose: () => void;
}

/** Photos full screen on black, with swipe, pinch and double-tap zoom. */
export function PhotoViewer<Photo extends Schemas['PhotoPreview']>({
  photos: currentPhotos,
  initialIndex,
  timeZone,
  renderHeaderAction,
  renderActions,
  onClose,
}: PhotoViewerProps<Photo>): ReactNode {
  const insets = useSafeAreaInsets();
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const galleryRef = useRef<GalleryRefType>(null);
  // Photos that arrive while the viewer is open must not change the one on screen.
  const [photos] = useState(currentPhotos);
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (!photo) return null;

  function renderPhoto({ previewUrl, thumbhash, width, height }: Photo): ReactElement {
    return (
      <View style={styles.photo}>
        <RemoteImage
          url={previewUrl}
          thumbhash={thumbhash}
          style={fitContainer(width / height, stageSize)}
        />
      </View>
    );
  }

  return (
    <FullScreenModal animationType="fade" onClose={onClose}>
      <ThemeContext value="dark">
        <StatusBar style="light" />
        <View style={styles.page}>
          <Row justify="space-between" style={[styles.bar, { paddingTop: insets.top + 8 }]}>
            <IconButton icon="close" accessibilityLabel="Close photo" onPress={onClose} />
            <Text variant="header" aria-live="polite">{`${index + 1} of ${photos.length}`}</Text>
            {renderHeaderAction(photo)}
          </Row>
          <View
            style={styles.stage}
            onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
          >
            <Gallery
              key={stageSize.height}
              ref={galleryRef}
              data={photos}
              initialIndex={index}
              keyExtractor={({ id }) => id}
              renderItem={renderPhoto}
              onIndexChange={setIndex}
              maxScale={4}
            />
          </View>
          <Column gap={14} style={[styles.bar, { paddingBottom: insets.bottom + 12 }]}>
            <Row gap={12}>
              <IconButton
                icon="chevron-back"
                accessibilityLabel="Previous photo"
                isDisabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <Column flex={1} accessible>
                <Text
                  variant="bodyStrong"
                  align="center"
                >{`Taken at ${formatClockTime(photo.takenAt, timeZone)}`}</Text>
                <Text
                  variant="caption"
                  color="secondaryText"
                  align="center"
                  numberOfLines={1}
                >{`Photo by ${photo.photographerName}`}</Text>
              </Column>
              <IconButton
                icon="chevron-forward"
                accessibilityLabel="Next photo"
                isDisabled={index === photos.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </Row>
            {renderActions(photo)}
          </Column>
          <CurrentBanner />
        </View>
      </ThemeContext>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: fixedColors.black },
  photo: { pointerEvents: 'none' },
  stage: { flex: 1, overflow: 'hidden' },
  bar: { paddingHorizontal: gutters.list, paddingVertical: 12 },
});
