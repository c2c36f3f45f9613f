import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/contexts/AccountContext';
import { showErrorBanner } from '@/lib/feedback/banners';

/** Asks first, unless the session has not begun. */
export function EndSessionButton({ hasBegun }: { hasBegun: boolean }): ReactNode {
  const { tether } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const endSession = (): Promise<void> => tether.endSession().catch(showErrorBanner);

  if (!hasBegun)
    return <Button label="Cancel" variant="neutral" size="small" onPress={endSession} />;
  return (
    <>
      <Button
        label="End"
        icon="stop"
        accessibilityLabel="End session"
        variant="neutral"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="End this session?"
          message="New shots stay on the camera. Those already on this phone go on uploading."
          confirmLabel="End session"
          cancelLabel="Keep shooting"
          onConfirm={endSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
