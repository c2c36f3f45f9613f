import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { openRecordScreen, useRecorderStatus, useStartRun } from '@/lib/recording/hooks';

export function StartRunButton({ label }: { label: string }): ReactNode {
  const startRun = useStartRun();
  if (useRecorderStatus() !== 'idle') {
    return <Button label="Back to your run" icon="pulse" onPress={openRecordScreen} />;
  }
  return <Button label={label} icon="play" isBusy={startRun.isPending} onPress={startRun.mutate} />;
}
