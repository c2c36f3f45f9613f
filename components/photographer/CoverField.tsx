import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { COVER_ASPECT_RATIO } from '@/components/events/EventCard';
import { EventCover } from '@/components/events/EventCover';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { useServices } from '@/contexts/RuntimeContext';
import type { EventFormControl } from '@/lib/events/event-form';
import { showErrorBanner } from '@/lib/feedback/banners';

export function CoverField({
  control,
  coverUrl,
}: {
  control: EventFormControl;
  coverUrl: string | null;
}): ReactNode {
  const { photoLibrary } = useServices();
  const { value: newCover, onChange } = useController({ control, name: 'newCover' }).field;
  const label = newCover || coverUrl ? 'Change cover' : 'Add a cover';

  async function pickCover(): Promise<void> {
    const [photo] = await photoLibrary.pickPhotos({ maxCount: 1 });
    if (photo) onChange(photo);
  }

  return (
    <Touchable
      aria-label={label}
      onPress={() => pickCover().catch(showErrorBanner)}
      style={styles.cover}
    >
      <EventCover coverUrl={coverUrl} />
      {newCover && (
        <Image source={newCover.uri} enforceEarlyResizing style={StyleSheet.absoluteFill} />
      )}
      <PhotoLabel icon="image" text={label} style={styles.label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.card, overflow: 'hidden' },
  label: { position: 'absolute', right: 12, bottom: 12, paddingHorizontal: 12, paddingVertical: 9 },
});
