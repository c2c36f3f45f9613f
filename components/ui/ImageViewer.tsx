import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { fixedColors } from '@/constants/colors';
import { gutters, MIN_TOUCH_SIZE } from '@/constants/layout';
import { ThemeContext } from '@/contexts/ThemeContext';
import { CurrentBanner } from './BannerHost';
import { Column, Row } from './Flex';
import { FullScreenModal } from './FullScreenModal';
import { IconButton } from './IconButton';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface ViewablePhoto {
  id: string;
  width: number;
  height: number;
  thumbhash?: string;
}

export interface ImageViewerProps<Photo> {
  photos: Photo[];
  initialIndex: number;
  getUrl: (photo: Photo) => string;
  renderCaption?: (photo: Photo) => ReactNode;
  /** One icon button, opposite the close button. */
  renderHeaderAction?: (photo: Photo) => ReactNode;
  /** The main action, below the photo. */
  renderActions?: (photo: Photo) => ReactNode;
  onClose: () => void;
}

/** Photos full screen on black, with swipe, pinch and double-tap zoom. */
export function ImageViewer<Photo extends ViewablePhoto>({
  photos: currentPhotos,
  initialIndex,
  getUrl,
  renderCaption,
  renderHeaderAction,
  renderActions,
  onClose,
}: ImageViewerProps<Photo>): ReactNode {
  const insets = useSafeAreaInsets();
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const galleryRef = useRef<GalleryRefType>(null);
  // Photos that arrive while the viewer is open must not change the one on screen.
  const [photos] = useState(currentPhotos);
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (!photo) return null;
  const hasMultiplePhotos = photos.length > 1;

  function renderPhoto(item: Photo): ReactElement {
    return (
      <View style={styles.photo}>
        <RemoteImage
          url={getUrl(item)}
          thumbhash={item.thumbhash}
          style={fitContainer(item.width / item.height, stageSize)}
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
            {hasMultiplePhotos && (
              <Text variant="header" aria-live="polite">{`${index + 1} of ${photos.length}`}</Text>
            )}
            {renderHeaderAction?.(photo) ?? <View style={{ width: MIN_TOUCH_SIZE }} />}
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
              {hasMultiplePhotos && (
                <IconButton
                  icon="chevron-back"
                  accessibilityLabel="Previous photo"
                  isDisabled={index === 0}
                  onPress={() => galleryRef.current?.setIndex(index - 1)}
                />
              )}
              <Column flex={1} accessible>
                {renderCaption?.(photo)}
              </Column>
              {hasMultiplePhotos && (
                <IconButton
                  icon="chevron-forward"
                  accessibilityLabel="Next photo"
                  isDisabled={index === photos.length - 1}
                  onPress={() => galleryRef.current?.setIndex(index + 1)}
                />
              )}
            </Row>
            {renderActions?.(photo)}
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
