import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Flex';
import { gaps } from '@/constants/layout';
import { useAccount } from '@/contexts/AccountContext';
import { useDiscardFailedUploads } from '@/lib/uploads/queries';

export function FailedUploadActions({ eventId }: { eventId: string }): ReactNode {
  const { uploadQueue } = useAccount();
  const discardUploads = useDiscardFailedUploads(eventId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <Row gap={gaps.row} wraps>
      <Button
        label="Discard failed"
        variant="neutral"
        onPress={() => setIsConfirming(true)}
        style={{ flexGrow: 1 }}
      />
      <Button
        label="Retry all"
        icon="refresh"
        isDisabled={discardUploads.isPending}
        onPress={() => uploadQueue.retryUploads(eventId)}
        style={{ flexGrow: 2 }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard the failed uploads?"
          message="They won't go on sale, and Splitframe's copies are deleted from this phone. Shots that may not be on your card are kept."
          confirmLabel="Discard uploads"
          isDestructive
          mutation={discardUploads}
          onConfirm={() => discardUploads.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
