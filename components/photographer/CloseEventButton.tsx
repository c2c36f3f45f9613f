import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSetEventStatus } from '@/lib/events/queries';
import { formatCount } from '@/lib/format/counts';
import { useUploadCounts } from '@/lib/uploads/queries';
import { countUnsentUploads } from '@/lib/uploads/upload-rows';

const CLOSING_MESSAGE =
  "Its photos stay searchable and on sale, but nobody can add more or edit the event. This can't be undone.";

export function CloseEventButton({ eventId }: { eventId: string }): ReactNode {
  const setStatus = useSetEventStatus(eventId);
  const [isConfirming, setIsConfirming] = useState(false);
  const counts = useUploadCounts(eventId).data;
  const unsentCount = counts ? countUnsentUploads(counts) : 0;
  const unsentWarning =
    unsentCount > 0
      ? `\n\n${formatCount(unsentCount, 'photo')} still waiting on this phone won't go on sale.`
      : '';
  return (
    <>
      <Button
        label="Close event"
        icon="lock-closed-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Close this event?"
          message={CLOSING_MESSAGE + unsentWarning}
          confirmLabel="Close for good"
          isDestructive
          mutation={setStatus}
          onConfirm={() => setStatus.mutate('closed')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
