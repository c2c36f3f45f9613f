import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ErrorNotice } from '@/components/ui/Notice';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useUpdateRunText } from '@/lib/runs/queries';
import type { Run } from '@/lib/runs/run-repository';
import { RunNotesField, RunTitleField, useRunTextForm } from './RunTextFields';

export function RunEditor({ run }: { run: Run }): ReactNode {
  const { control, handleSubmit, formState } = useRunTextForm(run);
  const updateText = useUpdateRunText(run.id);

  // Leaves only after the render that has lifted the guard.
  useEffect(() => {
    if (updateText.isSuccess) navigateBack();
  }, [updateText.isSuccess]);

  return (
    <Column gap={16}>
      <RunTitleField control={control} />
      <RunNotesField control={control} />
      <ErrorNotice error={updateText.error} />
      <Button
        label="Save changes"
        isBusy={updateText.isPending}
        onPress={handleSubmit((text) => updateText.mutate(text))}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !updateText.isSuccess} />
    </Column>
  );
}
