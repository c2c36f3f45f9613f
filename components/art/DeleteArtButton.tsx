import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteArt } from '@/lib/art/queries';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { navigateBack } from '@/lib/navigation/navigate-back';

export function DeleteArtButton({ artId }: { artId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteArt();

  function handleDeleted(): void {
    setIsConfirming(false);
    showSuccessBanner('Art deleted');
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete art"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this art?"
          message="It's removed from this run. Copies in your gallery and posts stay."
          confirmLabel="Delete art"
          cancelLabel="Keep it"
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.mutate(artId, { onSuccess: handleDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
