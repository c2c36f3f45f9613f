import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { gaps } from '@/constants/layout';
import { formatMoney } from '@/lib/format/money';
import { usePaymentSheetStore } from './commerce';

const CONFIRMATION_DELAY_MS = 12_000;

export function TestPaymentSheet(): ReactNode {
  const sheet = usePaymentSheetStore((state) => state.sheet);
  if (!sheet) return null;
  const { request, closeSheet } = sheet;
  return (
    <Sheet title="Test payment" onClose={() => closeSheet(null)}>
      <Notice
        icon="flask"
        color="record"
        message="This stands in for a payment provider. No money moves."
      />
      <Column gap={gaps.row}>
        <Button
          label={`Pay ${formatMoney(request.totalCents, request.currency)}`}
          onPress={() => closeSheet({ outcome: 'succeeded', confirmationDelayMs: 0 })}
        />
        <Button
          label="Pay, confirmed late"
          variant="outlined"
          onPress={() =>
            closeSheet({ outcome: 'succeeded', confirmationDelayMs: CONFIRMATION_DELAY_MS })
          }
        />
        <Button
          label="Decline"
          variant="destructive"
          onPress={() => closeSheet({ outcome: 'declined', confirmationDelayMs: 0 })}
        />
      </Column>
    </Sheet>
  );
}
