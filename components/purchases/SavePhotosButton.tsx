import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { GalleryDeniedSheet } from '@/components/ui/GalleryDeniedSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Purchase } from '@/lib/purchases/queries';
import type { PhotoExport } from '@/lib/purchases/use-photo-export';

interface SavePhotosButtonProps {
  label: string;
  purchases: Purchase[];
  photoExport: PhotoExport;
}

export function SavePhotosButton({
  label,
  purchases,
  photoExport: { savePhotos, progress },
}: SavePhotosButtonProps): ReactNode {
  return (
    <>
      {progress !== null && <ProgressBar fraction={progress} accessibilityLabel="Download" />}
      <Button
        label={progress === null ? label : `Downloading ${Math.round(progress * 100)}%`}
        icon="download-outline"
        isBusy={savePhotos.isPending || progress !== null}
        onPress={() => savePhotos.mutate(purchases)}
      />
      <GalleryDeniedSheet mutation={savePhotos} />
    </>
  );
}
