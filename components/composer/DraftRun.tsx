import type { ReactNode } from 'react';
import { RunCard } from '@/components/posts/RunCard';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/layout';
import { useRun } from '@/lib/runs/queries';

export function DraftRun({ runId, onRemove }: { runId: string; onRemove: () => void }): ReactNode {
  const runQuery = useRun(runId);
  return (
    <Column gap={4}>
      {runQuery.isPending && <Skeleton height={150} borderRadius={radii.panel} />}
      {runQuery.isError && (
        <Notice
          icon="alert-circle"
          color="danger"
          message="This run has been deleted. Remove it to post the rest."
        />
      )}
      {runQuery.isSuccess && <RunCard run={runQuery.data} isCompact />}
      <Row justify="space-between">
        <IconLine
          icon="lock-closed"
          text="Others won't see the route within 300 m of your start and finish."
        />
        <Button
          label="Remove"
          accessibilityLabel="Remove run"
          variant="text"
          size="small"
          onPress={onRemove}
          style={{ paddingRight: 0 }}
        />
      </Row>
    </Column>
  );
}
