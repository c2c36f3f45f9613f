import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ErrorNotice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/contexts/AccountContext';
import { useUpdateUser } from '@/lib/profile/queries';

const nameFormSchema = z.object({
  displayName: z.string().trim().min(1, 'Enter your name.').max(50, 'Use 50 characters or fewer.'),
});

export function NameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved: () => void;
}): ReactNode {
  const { displayName } = useUser();
  const updateUser = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((changes) => updateUser.mutate(changes, { onSuccess: onSaved }));

  return (
    <Column gap={16}>
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={updateUser.error} />
      <Button label={submitLabel} isBusy={updateUser.isPending} onPress={submitForm} />
    </Column>
  );
}
