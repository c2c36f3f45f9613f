import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { openArtEditor, usePurchasedBackground } from '@/lib/art/backgrounds';
import { showErrorBanner } from '@/lib/feedback/banners';
import type { Purchase } from '@/lib/purchases/queries';
import type { LocalImage } from '@/lib/services/files';

export function CreateArtButton({
  purchase,
  onLeave,
}: {
  purchase: Purchase;
  onLeave: () => void;
}): ReactNode {
  const download = usePurchasedBackground();

  function continueInEditor(photo: LocalImage): void {
    onLeave();
    openArtEditor(photo);
  }

  return (
    <Button
      label="Create art"
      icon="color-palette-outline"
      variant="tinted"
      size="small"
      isBusy={download.isPending}
      onPress={() =>
        download.mutate(purchase, { onSuccess: continueInEditor, onError: showErrorBanner })
      }
    />
  );
}
