import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import type { UploadRow } from '@/lib/database/schema/uploads';
import { usePhoto } from '@/lib/photos/gallery-queries';
import { useStoredFileUri } from '@/lib/uploads/queries';
import { needsLocalCopy } from '@/lib/uploads/transitions';

/** Shows the local copy while there is one, then the server's thumbnail. */
export function UploadThumbnail({ upload, size }: { upload: UploadRow; size: number }): ReactNode {
  const backgroundColor = useColors().card;
  const localUri = useStoredFileUri(upload.fileKey);
  const preview = usePhoto(upload.status === 'onSale' ? upload.photoId : null).data?.preview;
  return (
    <Column
      align="center"
      justify="center"
      style={{
        minWidth: size,
        height: size,
        borderRadius: radii.iconTile,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      <Icon name="image-outline" color="mutedText" />
      {needsLocalCopy(upload) && (
        <Image
          source={localUri}
          recyclingKey={upload.fileKey}
          cachePolicy="memory"
          // Otherwise iOS decodes the whole frame for each tile, which is 180 MB at 45 MP.
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
      {preview && (
        <RemoteImage
          url={preview.thumbnailUrl}
          thumbhash={preview.thumbhash}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}
