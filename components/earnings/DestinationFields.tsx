import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { Schemas } from '@/lib/api/types';

type Destination = Schemas['WithdrawalDestination'];

/** Has the fields of both types, so that switching type keeps what was typed. */
export const EMPTY_DESTINATION = {
  type: 'bankAccount',
  accountHolder: '',
  accountNumber: '',
  bankCode: '',
  key: '',
} as const;

const TYPE_SEGMENTS: Segment<Destination['type']>[] = [
  { value: 'bankAccount', label: 'Bank account' },
  { value: 'instantTransfer', label: 'Instant transfer' },
];

/** The fields under `destination` in the enclosing `FormProvider`. */
export function DestinationFields(): ReactNode {
  const { control } = useFormContext<{ destination: Destination }>();
  const { value: type, onChange } = useController({ control, name: 'destination.type' }).field;
  return (
    <>
      <Field label="Send to">
        <SegmentedControl
          accessibilityLabel="Send to"
          segments={TYPE_SEGMENTS}
          value={type}
          onChange={onChange}
        />
      </Field>
      {type === 'bankAccount' ? (
        <>
          <TextField
            control={control}
            name="destination.accountHolder"
            label="Account holder"
            autoComplete="name"
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="destination.accountNumber"
            label="IBAN or account number"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="destination.bankCode"
            label="Bank code"
            hint="Routing number, sort code or BIC. Not needed with an IBAN."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      ) : (
        <TextField
          control={control}
          name="destination.key"
          label="Transfer key"
          hint="The phone number, email or key registered with your bank."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
