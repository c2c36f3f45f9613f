import type { ReactNode } from 'react';
import { RunRow } from '@/components/runs/RunRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useRunHistory } from '@/lib/runs/queries';

export function RunPickerSheet({
  onSelect,
  onClose,
}: {
  onSelect: (runId: string) => void;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Choose a run" onClose={onClose} isFullHeight>
      <PagedList
        query={useRunHistory()}
        skeleton={<RowSkeletons />}
        emptyState={
          <EmptyState
            icon="footsteps-outline"
            title="No runs yet"
            message="Once you've recorded a run, you can add it to a post."
          />
        }
        renderItem={({ item }) => (
          <RunRow
            run={item}
            onPress={() => {
              onSelect(item.id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
