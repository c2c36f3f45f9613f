import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/List';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useRunHistory } from '@/lib/runs/queries';
import { RunRow } from './RunRow';

export function RunPickerList({
  emptyMessage,
  emptyAction,
  onSelect,
}: {
  emptyMessage: string;
  emptyAction?: ReactNode;
  onSelect: (runId: string) => void;
}): ReactNode {
  return (
    <PagedList
      query={useRunHistory()}
      skeleton={<RowSkeletons />}
      emptyState={
        <EmptyState icon="footsteps-outline" title="No runs yet" message={emptyMessage}>
          {emptyAction}
        </EmptyState>
      }
      renderItem={({ item }) => <RunRow run={item} onPress={() => onSelect(item.id)} />}
    />
  );
}
