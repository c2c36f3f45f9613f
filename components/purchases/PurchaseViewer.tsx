import type { ReactNode } from 'react';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { IconButton } from '@/components/ui/IconButton';
import type { Purchase } from '@/lib/purchases/queries';
import { usePhotoExport } from '@/lib/purchases/use-photo-export';
import { CreateArtButton } from './CreateArtButton';
import { SavePhotosButton } from './SavePhotosButton';

interface PurchaseViewerProps {
  purchases: Purchase[];
  initialIndex: number;
  timeZone: string;
  onClose: () => void;
}

export function PurchaseViewer({ purchases, ...viewerProps }: PurchaseViewerProps): ReactNode {
  const photoExport = usePhotoExport();
  return (
    <PhotoViewer
      {...viewerProps}
      photos={purchases.map((purchase) => ({ ...purchase.photo, purchase }))}
      renderHeaderAction={({ purchase }) => (
        <IconButton
          icon="share-outline"
          accessibilityLabel="Share photo"
          isDisabled={photoExport.progress !== null}
          onPress={() => photoExport.sharePhoto.mutate(purchase)}
        />
      )}
      renderActions={({ purchase }) => (
        <>
          <SavePhotosButton
            label="Save to gallery"
            purchases={[purchase]}
            photoExport={photoExport}
          />
          <CreateArtButton purchase={purchase} onLeave={viewerProps.onClose} />
        </>
      )}
    />
  );
}
