import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSetBlocked, type Author } from '@/lib/people/queries';

interface BlockSheetProps {
  person: Author;
  onBlocked: () => void;
  onClose: () => void;
}

export function BlockSheet({ person, onBlocked, onClose }: BlockSheetProps): ReactNode {
  const setBlocked = useSetBlocked(person);
  return (
    <ConfirmSheet
      title={`Block ${person.displayName}?`}
      message="You stop following each other and won't see each other's posts or comments. They aren't told. You can undo this in Settings."
      confirmLabel="Block"
      isDestructive
      mutation={setBlocked}
      onConfirm={() => setBlocked.mutate(true, { onSuccess: onBlocked })}
      onClose={onClose}
    />
  );
}
