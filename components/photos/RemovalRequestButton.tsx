import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useRequestRemoval, type PhotoMatch } from '@/lib/photos/queries';

const removalFormSchema = z.object({
  reason: z.string().trim().max(500, 'Use 500 characters or fewer.'),
});

export function RemovalRequestButton({
  match,
  onRequested,
}: {
  match: PhotoMatch;
  onRequested: () => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const requestRemoval = useRequestRemoval(match);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(removalFormSchema),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit((values) =>
    requestRemoval.mutate(values, { onSuccess: onRequested }),
  );

  return (
    <>
      <IconButton
        icon="flag-outline"
        accessibilityLabel="Ask to remove this photo"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Remove this photo?" onClose={() => setIsOpen(false)}>
          <Text color="secondaryText">
            {
              "If you're in this photo and don't want it on sale, tell us. It's hidden for you at once, and we'll review it for everyone else."
            }
          </Text>
          <TextField control={control} name="reason" label="Reason (optional)" multiline />
          <ErrorNotice error={requestRemoval.error} />
          <Button
            label="Request removal"
            variant="destructive"
            isBusy={requestRemoval.isPending}
            onPress={submitForm}
          />
        </Sheet>
      )}
    </>
  );
}
