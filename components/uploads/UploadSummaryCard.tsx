import { sum } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/api/use-is-online';
import { formatInteger } from '@/lib/format/counts';
import { useUploadCounts } from '@/lib/uploads/queries';

/** The progress of this phone's uploads to an event. Renders nothing if there are none. */
export function UploadSummaryCard({ eventId }: { eventId: string }): ReactNode {
  const counts = useUploadCounts(eventId).data;
  const isOnline = useIsOnline();
  const totalCount = counts ? sum(Object.values(counts)) : 0;
  if (!counts || totalCount === 0) return null;

  const isFinished = counts.onSale + counts.failed === totalCount;
  const activeText = isOnline ? 'Uploading from this phone' : 'Waiting for a connection';
  return (
    <Card
      gap={12}
      accessibilityHint="Shows each upload"
      onPress={() => router.push(`/photographer/events/${eventId}/uploads`)}
    >
      <Row gap={12}>
        <IconTile icon={isFinished ? 'cloud-done-outline' : 'cloud-upload-outline'} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{`${formatInteger(counts.onSale)} of ${formatInteger(totalCount)} on sale`}</Text>
          <Text variant="metadata" color="secondaryText">
            {isFinished ? 'Added from this phone' : activeText}
          </Text>
        </Column>
        {counts.failed > 0 && (
          <Badge label={`${formatInteger(counts.failed)} failed`} color="danger" />
        )}
        <Icon name="chevron-forward" size={18} color="mutedText" />
      </Row>
      {!isFinished && (
        <ProgressBar fraction={counts.onSale / totalCount} accessibilityLabel="Photos on sale" />
      )}
    </Card>
  );
}
