import type { ReactNode } from 'react';
import { Button } from './Button';
import { Column } from './Flex';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts, whose progress and failure the sheet shows. */
  mutation?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  mutation,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <ErrorNotice error={mutation?.error ?? null} />
      <Column gap={4}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={mutation?.isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
