import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { BibField } from '@/components/events/BibField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useEnableAlert } from '@/lib/alerts/queries';
import { bibFormSchema } from '@/lib/photos/bibs';

export function NewAlertSheet({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}): ReactNode {
  const enableAlert = useEnableAlert();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bibFormSchema),
    defaultValues: { bib: '' },
  });
  const submitForm = handleSubmit(({ bib }) =>
    enableAlert.mutate({ eventId, bib }, { onSuccess: onClose }),
  );
  return (
    <Sheet title="Which bib is yours?" onClose={onClose}>
      <BibField control={control} onSubmit={submitForm} autoFocus />
      <ErrorNotice error={enableAlert.error} />
      <Button
        label="Turn on alerts"
        icon="notifications"
        isBusy={enableAlert.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
