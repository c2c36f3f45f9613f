import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { formatClockTime } from '@/lib/format/times';
import type { Schemas } from '@/lib/api/types';

interface PhotoTileProps {
  photo: Schemas['PhotoPreview'];
  timeZone: string;
  onPress: () => void;
}

/** Fills one cell of a `PhotoRow`. */
export function PhotoTile({ photo, timeZone, onPress }: PhotoTileProps): ReactNode {
  const clockTime = formatClockTime(photo.takenAt, timeZone);
  return (
    <Touchable
      aria-label={`Photo taken at ${clockTime}`}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <RemoteImage
        url={photo.thumbnailUrl}
        thumbhash={photo.thumbhash}
        style={StyleSheet.absoluteFill}
      />
      <PhotoLabel text={clockTime} style={styles.time} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ time: { position: 'absolute', left: 6, bottom: 6 } });
