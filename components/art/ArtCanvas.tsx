import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ART_CANVAS, ART_GRADIENTS } from '@/constants/art';
import type { ArtContent } from '@/lib/art/content';
import { getCoverSize } from '@/lib/art/crop';
import type { ArtTemplate } from '@/lib/art/design';
import type { Artwork } from '@/lib/art/use-art-draft';
import { BibTemplate } from './templates/BibTemplate';
import { BoldTemplate } from './templates/BoldTemplate';
import { ElevationTemplate } from './templates/ElevationTemplate';
import { MinimalTemplate } from './templates/MinimalTemplate';
import { PosterTemplate } from './templates/PosterTemplate';
import { ArtScaleContext, Box } from './templates/primitives';
import { RecordTemplate } from './templates/RecordTemplate';
import { RouteTemplate } from './templates/RouteTemplate';
import { SplitsTemplate } from './templates/SplitsTemplate';

/** Memoised, so that a pan or pinch redraws only the photo. */
const TEMPLATE_COMPONENTS: Record<ArtTemplate, ComponentType<ArtContent>> = {
  minimal: memo(MinimalTemplate),
  bold: memo(BoldTemplate),
  route: memo(RouteTemplate),
  poster: memo(PosterTemplate),
  bib: memo(BibTemplate),
  record: memo(RecordTemplate),
  splits: memo(SplitsTemplate),
  elevation: memo(ElevationTemplate),
};

interface ArtCanvasProps extends Artwork {
  width: number;
  photoProps?: Pick<ImageProps, 'allowDownscaling' | 'onDisplay'>;
}

/** The art at any `width`. Thumbnails, the preview and the export all draw this. */
export function ArtCanvas({
  design: { template, gradient, photo },
  crop,
  content,
  width,
  photoProps,
}: ArtCanvasProps): ReactNode {
  const Template = TEMPLATE_COMPONENTS[template];
  const scale = width / ART_CANVAS.width;
  const transform = [
    { translateX: crop.x * scale },
    { translateY: crop.y * scale },
    { scale: crop.zoom },
  ];
  return (
    <ArtScaleContext value={scale}>
      <Box {...ART_CANVAS} overflow="hidden" pointerEvents="none">
        <LinearGradient colors={ART_GRADIENTS[gradient]} style={StyleSheet.absoluteFill} />
        {photo && (
          <View style={[StyleSheet.absoluteFill, styles.photoLayer]}>
            <Box {...getCoverSize(photo)} transform={transform}>
              <Image
                source={photo.uri}
                allowDownscaling={false}
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
                {...photoProps}
              />
            </Box>
          </View>
        )}
        <Template {...content} />
      </Box>
    </ArtScaleContext>
  );
}

const styles = StyleSheet.create({
  photoLayer: { alignItems: 'center', justifyContent: 'center' },
});
