import type { ReactNode } from 'react';
import { Stat } from '@/components/runs/Stat';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { UPLOAD_STATUS_BADGES } from '@/components/uploads/upload-status';
import { formatInteger } from '@/lib/format/counts';
import { countAllUploads, type UploadCounts, type UploadStatus } from '@/lib/uploads/upload-rows';

/** Each pair takes half of the width, and becomes a column at a large text size. */
const STATUS_PAIRS: UploadStatus[][] = [
  ['queued', 'uploading'],
  ['processing', 'failed'],
];

export function SessionCounters({
  counts,
  isPaused,
}: {
  counts: UploadCounts;
  isPaused: boolean;
}): ReactNode {
  const totalCount = countAllUploads(counts);
  const [onSaleText, totalText] = [counts.onSale, totalCount].map(formatInteger);
  return (
    <Column gap={12}>
      <Row
        align="baseline"
        wraps
        style={{ columnGap: 8 }}
        accessible
        aria-label={`${onSaleText} of ${totalText} on sale`}
      >
        <Text variant="timer">{onSaleText}</Text>
        <Text
          variant="liveStat"
          color="secondaryText"
          style={{ flexGrow: 1 }}
        >{`/ ${totalText}`}</Text>
        <Text variant="bodyStrong" color="secondaryText">
          on sale
        </Text>
      </Row>
      <ProgressBar
        fraction={counts.onSale / (totalCount || 1)}
        color={isPaused ? 'record' : 'brand'}
        accessibilityLabel="Photos on sale"
      />
      <Row gap={8} align="flex-start">
        {STATUS_PAIRS.map((statuses) => (
          <Row key={statuses[0]} flex={1} gap={8} wraps>
            {statuses.map((status) => (
              <Stat
                key={status}
                label={UPLOAD_STATUS_BADGES[status].label}
                value={formatInteger(counts[status])}
                color={status === 'failed' && counts.failed > 0 ? 'danger' : 'text'}
              />
            ))}
          </Row>
        ))}
      </Row>
    </Column>
  );
}
