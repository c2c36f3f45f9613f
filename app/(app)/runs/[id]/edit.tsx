import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RunEditor } from '@/components/runs/RunEditor';
import { StackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { gutters } from '@/constants/layout';
import { useRun } from '@/lib/runs/queries';

export default function EditRunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const runQuery = useRun(id);
  return (
    <Screen header={<StackHeader title="Edit run" />}>
      <ScrollContent gutter={gutters.form}>
        <QueryState query={runQuery} skeleton={<RowSkeletons rowCount={2} />}>
          {(run) => <RunEditor run={run} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
