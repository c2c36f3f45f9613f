import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { fixedColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { Schemas } from '@/lib/api/types';
import { useEvent } from '@/lib/events/queries';
import { formatClockTime } from '@/lib/format/times';
import type { Photo } from '@/lib/photos/gallery-queries';
import { BibListForm, HidePhotoSwitch } from './PhotoCorrections';

/** A photo on sale, with the corrections that this photographer may make. */
export function PhotoDetails({
  photo,
  preview,
}: {
  photo: Photo;
  preview: Schemas['PhotoPreview'];
}): ReactNode {
  const event = useEvent(photo.eventId).data;
  const aspectRatio = Math.max(1, preview.width / preview.height);
  return (
    <>
      <RemoteImage
        url={preview.previewUrl}
        contentFit="contain"
        style={{ aspectRatio, borderRadius: radii.card, backgroundColor: fixedColors.darkestGreen }}
      />
      <Column gap={6}>
        <IconLine icon="camera-outline" text={preview.photographerName} />
        {event && (
          <IconLine
            icon="time-outline"
            text={`Taken at ${formatClockTime(preview.takenAt, event.timeZone)} · ${preview.width} × ${preview.height} px`}
          />
        )}
        {!photo.isOwn && (
          <IconLine icon="pricetag-outline" text={photo.bibs.join(', ') || 'No bib'} />
        )}
      </Column>
      {photo.isOwn && <BibListForm photo={photo} />}
      {(photo.isOwn || event?.membership === 'owner') && <HidePhotoSwitch photo={photo} />}
    </>
  );
}
