import type { ReactNode } from 'react';
import { NoRuns } from '@/components/runs/NoRuns';
import { RunHistory } from '@/components/runs/RunHistory';
import { RunsOverview, RunsSkeleton } from '@/components/runs/RunsOverview';
import { TabHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRunHistory, useRunSync } from '@/lib/runs/queries';

export default function RunsScreen(): ReactNode {
  const historyQuery = useRunHistory();
  const { refetch: syncRuns } = useRunSync();
  return (
    <Screen header={<TabHeader title="Runs" />}>
      {historyQuery.data?.length ? (
        <RunHistory query={historyQuery} header={<RunsOverview />} onRefresh={syncRuns} />
      ) : (
        <ScrollContent onRefresh={syncRuns}>
          <QueryState query={historyQuery} skeleton={<RunsSkeleton />}>
            {() => <NoRuns />}
          </QueryState>
        </ScrollContent>
      )}
    </Screen>
  );
}
