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

  /** The viewer keeps the list that it opened with, whose signed URLs expire. */
  function getLatestPurchase(purchase: Purchase): Purchase {
    return purchases.find(({ id }) => id === purchase.id) ?? purchase;
  }

  return (
    <PhotoViewer
      {...viewerProps}
      photos={purchases.map((purchase) => ({ ...purchase.photo, purchase }))}
      renderHeaderAction={({ purchase }) => (
        <IconButton
          icon="share-outline"
          accessibilityLabel="Share photo"
          isDisabled={photoExport.progress !== null}
          onPress={() => photoExport.sharePhoto.mutate(getLatestPurchase(purchase))}
        />
      )}
      renderActions={({ purchase }) => (
        <>
          <SavePhotosButton
            label="Save to gallery"
            purchases={[getLatestPurchase(purchase)]}
            photoExport={photoExport}
          />
          <CreateArtButton purchase={getLatestPurchase(purchase)} onLeave={viewerProps.onClose} />
        </>
      )}
    />
  );
}
