import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import { useRecorderStatus } from '@/lib/recording/hooks';
import { signOut } from '@/lib/session/sign-out';

const SYNC_MESSAGE =
  "Anything that hasn't synced stays on this phone and is sent when you sign in again.";
const UNSAVED_RUN_MESSAGE =
  'This ends your current run. It stays on this phone, ready to save when you sign in again.';

export function SignOutRow(): ReactNode {
  const runtime = useRuntime();
  const hasUnsavedRun = useRecorderStatus() !== 'idle';
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={hasUnsavedRun ? UNSAVED_RUN_MESSAGE : SYNC_MESSAGE}
          confirmLabel="Sign out"
          onConfirm={() => signOut(runtime).catch(showErrorBanner)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
