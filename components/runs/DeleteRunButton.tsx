import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useDeleteRun } from '@/lib/runs/queries';

export function DeleteRunButton({ runId }: { runId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteRun(runId);

  function handleDeleted(): void {
    setIsConfirming(false);
    showSuccessBanner('Run deleted');
    navigateBack();
  }

  return (
    <>
      <Button
        label="Delete run"
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this run?"
          message="It is removed from your history, records and territory on all your phones, along with its art. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          mutation={deletion}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
