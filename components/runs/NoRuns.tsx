import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StartRunButton } from '@/components/recording/StartRunButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRunSync } from '@/lib/runs/queries';

/** Until a sync has succeeded, the account may have runs that this phone has not seen. */
function useEmptyMessage(): string {
  const { isSuccess, isError, isPaused } = useRunSync();
  if (isSuccess) return 'Your runs, splits and records are kept here.';
  if (isError || isPaused)
    return 'You can record without a connection. Runs from another phone appear once you sync.';
  return 'Checking for runs you saved on another phone…';
}

export function NoRuns(): ReactNode {
  return (
    <EmptyState icon="footsteps-outline" title="No runs yet" message={useEmptyMessage()}>
      <StartRunButton label="Record your first run" />
      <Button
        label="Find your race photos"
        icon="images-outline"
        variant="outlined"
        onPress={() => router.navigate('/photos')}
      />
    </EmptyState>
  );
}
