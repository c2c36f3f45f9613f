import type { ReactNode } from 'react';
import { RunPickerList } from '@/components/runs/RunPickerList';
import { Sheet } from '@/components/ui/Sheet';

export function RunPickerSheet({
  onSelect,
  onClose,
}: {
  onSelect: (runId: string) => void;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Choose a run" onClose={onClose} isFullHeight>
      <RunPickerList
        emptyMessage="Once you've recorded a run, you can add it to a post."
        onSelect={(runId) => {
          onSelect(runId);
          onClose();
        }}
      />
    </Sheet>
  );
}
