import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountContext';
import type { UploadRow } from '@/lib/database/schema/uploads';
import { useShareLocalCopy } from '@/lib/uploads/queries';
import { getSentFraction } from '@/lib/uploads/upload-rows';
import { UPLOAD_STATUS_BADGES } from './upload-status';
import { UploadThumbnail } from './UploadThumbnail';

function RetryActions({ upload }: { upload: UploadRow }): ReactNode {
  const { uploadQueue } = useAccount();
  const shareLocalCopy = useShareLocalCopy();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row gap={8} justify="flex-end" wraps>
      {upload.isOnlyCopy && (
        <Button
          label="Save a copy"
          variant="text"
          size="small"
          onPress={() => shareLocalCopy.mutate(upload)}
        />
      )}
      <Button label="Discard" variant="text" size="small" onPress={() => setIsConfirming(true)} />
      <Button
        label="Retry"
        icon="refresh"
        variant="tinted"
        size="small"
        onPress={() => uploadQueue.retryUploads(upload.eventId, upload.id)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this upload?"
          message={`${upload.filename} won't go on sale, and Splitframe's copy of it is deleted from this phone.`}
          confirmLabel="Discard upload"
          isDestructive
          onConfirm={() => uploadQueue.discardUpload(upload)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

export function UploadCard({ upload }: { upload: UploadRow }): ReactNode {
  return (
    <Card gap={8} style={{ padding: 10 }}>
      <Row gap={12}>
        <UploadThumbnail upload={upload} size={56} />
        <Column flex={1} gap={6}>
          <Row gap={6} justify="space-between" wraps>
            <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
              {upload.filename}
            </Text>
            <Badge {...UPLOAD_STATUS_BADGES[upload.status]} />
          </Row>
          {upload.status === 'uploading' && (
            <ProgressBar
              color="distance"
              fraction={getSentFraction(upload)}
              accessibilityLabel={`Uploading ${upload.filename}`}
            />
          )}
          {upload.failureMessage ? (
            <Text variant="caption" color="danger">
              {upload.failureMessage}
            </Text>
          ) : null}
        </Column>
      </Row>
      {upload.isRetryable && <RetryActions key={upload.id} upload={upload} />}
    </Card>
  );
}
