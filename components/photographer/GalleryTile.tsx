import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { UPLOAD_STATUS_BADGES } from '@/components/uploads/upload-status';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Photo } from '@/lib/photos/gallery-queries';

export const GALLERY_TILE_MARGIN = 3;

function describePhoto({ status, isHidden, bibs }: Photo): { label: string; icon?: IconName } {
  if (status !== 'onSale') return { label: UPLOAD_STATUS_BADGES[status].label };
  if (isHidden) return { label: 'Hidden', icon: 'eye-off' };
  return bibs.length > 0 ? { label: bibs.join(' · ') } : { label: 'No bib', icon: 'help-circle' };
}

export function GalleryTile({ photo }: { photo: Photo }): ReactNode {
  const styles = useStyles();
  const { label, icon } = describePhoto(photo);
  const statusBadge = UPLOAD_STATUS_BADGES[photo.status];
  return (
    <Touchable
      aria-label={`${photo.filename}, ${label}`}
      onPress={() => router.navigate(`/photographer/photos/${photo.id}`)}
      style={styles.tile}
    >
      {photo.preview ? (
        <RemoteImage
          url={photo.preview.thumbnailUrl}
          thumbhash={photo.preview.thumbhash}
          style={[StyleSheet.absoluteFill, photo.isHidden && styles.hiddenImage]}
        />
      ) : (
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Icon name={statusBadge.icon} color={statusBadge.color} size={28} />
        </Column>
      )}
      <PhotoLabel text={label} icon={icon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    margin: GALLERY_TILE_MARGIN,
    padding: 5,
    justifyContent: 'flex-end',
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  hiddenImage: { opacity: 0.35 },
}));
