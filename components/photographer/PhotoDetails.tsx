import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { ImageViewer } from '@/components/ui/ImageViewer';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { Schemas } from '@/lib/api/types';
import { useEvent } from '@/lib/events/queries';
import { formatClockTime } from '@/lib/format/times';
import type { Photo } from '@/lib/photos/gallery-queries';
import { BibListForm, HidePhotoSwitch } from './PhotoCorrections';

/** Opens the viewer, where a small bib can be read. A portrait photo has its own blur beside it. */
function ZoomablePreview({ preview }: { preview: Schemas['PhotoPreview'] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const aspectRatio = Math.max(1, preview.width / preview.height);
  return (
    <>
      <Touchable
        aria-label="Zoom in"
        onPress={() => setIsOpen(true)}
        style={[styles.frame, { aspectRatio }]}
      >
        <Image
          source={{ thumbhash: preview.thumbhash }}
          style={[StyleSheet.absoluteFill, styles.blur]}
        />
        <RemoteImage
          url={preview.previewUrl}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <PhotoLabel icon="expand" text="Zoom in" style={styles.label} />
      </Touchable>
      {isOpen && (
        <ImageViewer
          photos={[preview]}
          initialIndex={0}
          getUrl={({ previewUrl }) => previewUrl}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A photo on sale, with the corrections that this photographer may make. */
export function PhotoDetails({
  photo,
  preview,
}: {
  photo: Photo;
  preview: Schemas['PhotoPreview'];
}): ReactNode {
  const event = useEvent(photo.eventId).data;
  return (
    <>
      <ZoomablePreview preview={preview} />
      <Column gap={6}>
        <IconLine icon="camera-outline" text={preview.photographerName} />
        {event && (
          <IconLine
            icon="time-outline"
            text={`Taken at ${formatClockTime(preview.takenAt, event.timeZone)}`}
          />
        )}
        <IconLine icon="resize-outline" text={`${preview.width} × ${preview.height} px`} />
        {!photo.isOwn && (
          <IconLine icon="pricetag-outline" text={photo.bibs.join(', ') || 'No bib'} />
        )}
      </Column>
      {photo.isOwn && <BibListForm photo={photo} />}
      {(photo.isOwn || event?.membership === 'owner') && <HidePhotoSwitch photo={photo} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: fixedColors.darkestGreen,
  },
  blur: { opacity: 0.6 },
  label: { position: 'absolute', right: 10, bottom: 10 },
});
