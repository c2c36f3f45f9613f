import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/lib/format/counts';
import { useQueueConditions, useUploadCounts } from '@/lib/uploads/queries';
import { countAllUploads } from '@/lib/uploads/upload-rows';

/** The progress of this phone's uploads to an event. Renders nothing if there are none. */
export function UploadSummaryCard({ eventId }: { eventId: string }): ReactNode {
  const counts = useUploadCounts(eventId).data;
  const { connection, pausedEventId } = useQueueConditions();
  const totalCount = counts ? countAllUploads(counts) : 0;
  if (!counts || totalCount === 0) return null;

  const isFinished = counts.onSale + counts.failed === totalCount;
  const onlineText =
    pausedEventId === eventId ? 'Paused until the camera reconnects' : 'Uploading from this phone';
  const activeText = connection === 'online' ? onlineText : 'Waiting for a connection';
  return (
    <Card
      gap={12}
      accessibilityHint="Shows each upload"
      onPress={() => router.navigate(`/photographer/events/${eventId}/uploads`)}
    >
      <Row gap={12}>
        <IconTile icon={isFinished ? 'cloud-done-outline' : 'cloud-upload-outline'} />
        <Column flex={1} gap={2}>
          <Row wraps style={{ columnGap: 8 }}>
            <Text variant="bodyStrong">{`${formatInteger(counts.onSale)} of ${formatInteger(totalCount)} on sale`}</Text>
            {counts.failed > 0 && (
              <Badge label={`${formatInteger(counts.failed)} failed`} color="danger" />
            )}
          </Row>{' '}
          <Text variant="metadata" color="secondaryText">
            {isFinished ? 'Added from this phone' : activeText}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="mutedText" />
      </Row>
      {!isFinished && (
        <ProgressBar fraction={counts.onSale / totalCount} accessibilityLabel="Photos on sale" />
      )}
    </Card>
  );
}
