import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RunReport } from '@/components/runs/RunReport';
import { RunShareActions } from '@/components/runs/RunShareActions';
import { RunNotesField, RunTitleField, useRunTextForm } from '@/components/runs/RunTextFields';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { gaps } from '@/constants/layout';
import { useRecorderCommand, useSaveRecording } from '@/lib/recording/hooks';
import { formatRunStart } from '@/lib/runs/format';
import type { Run } from '@/lib/runs/run-repository';

interface FinishedRunProps {
  run: Run;
  /** Sets the screen that replaces the summary once it closes; null goes back. */
  onNextHrefChange: (href: Href | null) => void;
}

/** The summary of a run that is finished and not yet saved. */
export function FinishedRun({ run, onNextHrefChange }: FinishedRunProps): ReactNode {
  const { control, handleSubmit, formState } = useRunTextForm(run);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const saveRecording = useSaveRecording();
  const discardRecording = useRecorderCommand('discardRecording');

  function saveRun(nextHref: Href | null): void {
    if (saveRecording.isPending) return;
    void handleSubmit((text) => {
      // Saving unmounts this screen, so the destination is set beforehand.
      onNextHrefChange(nextHref);
      saveRecording.mutate(text, { onError: () => onNextHrefChange(null) });
    })();
  }

  const footer = (
    <>
      <ErrorNotice error={saveRecording.error} />
      <Row gap={gaps.row} wraps>
        <Button
          label="Discard"
          variant="neutral"
          onPress={() => setIsConfirmingDiscard(true)}
          style={{ flexGrow: 1 }}
        />
        <Button
          label="Save run"
          icon="checkmark"
          isBusy={saveRecording.isPending}
          onPress={() => saveRun(null)}
          style={{ flexGrow: 3 }}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Run summary" subtitle={formatRunStart(run)} />}
      footer={footer}
    >
      <ScrollContent>
        <RunReport run={run} heading={<RunTitleField control={control} />}>
          <RunShareActions runId={run.id} onOpen={saveRun} />
        </RunReport>
        <RunNotesField control={control} />
      </ScrollContent>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this run?"
          message="Its route, splits and any records are deleted. This can't be undone."
          confirmLabel="Discard run"
          cancelLabel="Keep it"
          isDestructive
          mutation={discardRecording}
          onConfirm={discardRecording.mutate}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
