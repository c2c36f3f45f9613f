import type { ReactNode } from 'react';
import { ImageViewer, type ImageViewerProps } from '@/components/ui/ImageViewer';
import { Text } from '@/components/ui/Text';
import { LARGE_TEXT_MAX_SCALE } from '@/constants/typography';
import type { Schemas } from '@/lib/api/types';
import { formatClockTime } from '@/lib/format/times';

interface PhotoViewerProps<Photo> extends Omit<
  ImageViewerProps<Photo>,
  'getUrl' | 'renderCaption'
> {
  /** The event's time zone. */
  timeZone: string;
}

/** An `ImageViewer` of race photos, each with its capture time and its photographer. */
export function PhotoViewer<Photo extends Schemas['PhotoPreview']>({
  timeZone,
  ...props
}: PhotoViewerProps<Photo>): ReactNode {
  return (
    <ImageViewer
      {...props}
      getUrl={({ previewUrl }) => previewUrl}
      renderCaption={({ takenAt, photographerName }) => (
        <>
          <Text
            variant="bodyStrong"
            align="center"
          >{`Taken at ${formatClockTime(takenAt, timeZone)}`}</Text>
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >{`Photo by ${photographerName}`}</Text>
        </>
      )}
    />
  );
}
