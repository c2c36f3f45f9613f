import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { RaceEvent } from '@/lib/events/queries';
import { joinFormSchema } from '@/lib/teams/join-form';
import { useJoinEvent } from '@/lib/teams/queries';

export function JoinEventSheet({ onClose }: { onClose: () => void }): ReactNode {
  const joinEvent = useJoinEvent();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: '' },
  });

  function openEvent({ id }: RaceEvent): void {
    onClose();
    router.navigate(`/photographer/events/${id}`);
  }
  const submitForm = handleSubmit((values) => joinEvent.mutate(values, { onSuccess: openEvent }));

  return (
    <Sheet title="Join an event" onClose={onClose}>
      <TextField
        control={control}
        name="code"
        label="Join code"
        hint="The event's owner finds it under Photographers."
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={joinEvent.error} />
      <Button label="Join" isBusy={joinEvent.isPending} onPress={submitForm} />
    </Sheet>
  );
}
