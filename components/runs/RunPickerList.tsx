import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/List';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useRunHistory } from '@/lib/runs/queries';
import { RunRow } from './RunRow';

export function RunPickerList({
  emptyMessage,
  onSelect,
}: {
  emptyMessage: string;
  onSelect: (runId: string) => void;
}): ReactNode {
  return (
    <PagedList
      query={useRunHistory()}
      skeleton={<RowSkeletons />}
      emptyState={
        <EmptyState icon="footsteps-outline" title="No runs yet" message={emptyMessage} />
      }
      renderItem={({ item }) => <RunRow run={item} onPress={() => onSelect(item.id)} />}
    />
  );
}
