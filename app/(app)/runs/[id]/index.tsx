import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedArtSection } from '@/components/art/SavedArtSection';
import { DeleteRunButton } from '@/components/runs/DeleteRunButton';
import { RunReport, RunReportSkeleton } from '@/components/runs/RunReport';
import { RunShareActions } from '@/components/runs/RunShareActions';
import { RunSyncNotice } from '@/components/runs/RunSyncNotice';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { formatRunStart } from '@/lib/runs/format';
import { useRun } from '@/lib/runs/queries';
import type { Run } from '@/lib/runs/run-repository';

function RunHeading({ run }: { run: Run }): ReactNode {
  return (
    <Column gap={2}>
      <Text role="heading" variant="screenTitle">
        {run.title}
      </Text>
      <Text variant="row" color="secondaryText">
        {formatRunStart(run)}
      </Text>
    </Column>
  );
}

export default function RunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const runQuery = useRun(id);
  const editButton = runQuery.data && (
    <IconButton
      icon="create-outline"
      accessibilityLabel="Edit run"
      onPress={() => router.navigate(`/runs/${id}/edit`)}
    />
  );
  return (
    <Screen header={<StackHeader title="Run" actions={editButton} />}>
      <ScrollContent>
        <QueryState query={runQuery} skeleton={<RunReportSkeleton />}>
          {(run) => (
            <>
              <RunReport run={run} heading={<RunHeading run={run} />}>
                {run.notes ? <Text selectable>{run.notes}</Text> : null}
                <RunSyncNotice runId={id} />
                <RunShareActions runId={id} onOpen={router.navigate} />
                <SavedArtSection runId={id} />
              </RunReport>
              <DeleteRunButton runId={id} />
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
