import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { gaps } from '@/constants/layout';
import { useRetryRefusedRun, useUnsyncedRun } from '@/lib/runs/queries';

export function RunSyncNotice({ runId }: { runId: string }): ReactNode {
  const unsyncedRun = useUnsyncedRun(runId);
  const retryRun = useRetryRefusedRun(runId);
  if (!unsyncedRun) return null;
  if (!unsyncedRun.refusalMessage) {
    return (
      <Notice
        icon="cloud-upload-outline"
        color="distance"
        message="Saved on this phone. It syncs as soon as it can."
      />
    );
  }
  return (
    <Column gap={gaps.row}>
      <Notice
        icon="alert-circle"
        color="danger"
        message={`This run is safe on this phone, but it couldn't be synced. ${unsyncedRun.refusalMessage}`}
      />
      <Button
        label="Try syncing again"
        icon="refresh"
        variant="outlined"
        size="small"
        onPress={retryRun.mutate}
      />
    </Column>
  );
}
