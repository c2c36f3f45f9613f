import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import { signOut } from '@/lib/session/sign-out';

export function SignOutRow(): ReactNode {
  const runtime = useRuntime();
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
          message="Anything that hasn't synced stays on this phone and is sent when you sign in again."
          confirmLabel="Sign out"
          onConfirm={() => signOut(runtime).catch(showErrorBanner)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
