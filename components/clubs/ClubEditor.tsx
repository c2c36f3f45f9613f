import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { IconLine } from '@/components/ui/IconLine';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { gutters } from '@/constants/layout';
import { useSaveClub, type Club } from '@/lib/clubs/queries';
import { navigateBack } from '@/lib/navigation/navigate-back';

const clubFormSchema = z.object({
  name: z.string().trim().min(1, 'Give your club a name.').max(60, 'Use 60 characters or fewer.'),
  description: z.string().trim().max(500, 'Use 500 characters or fewer.'),
});

/** Edits `club`, or creates one. */
export function ClubEditor({ club }: { club?: Club }): ReactNode {
  const isNew = !club;
  const saveClub = useSaveClub(club?.id);
  const savedId = saveClub.data?.id;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(clubFormSchema),
    defaultValues: { name: club?.name ?? '', description: club?.description ?? '' },
  });
  const name = useWatch({ control, name: 'name' });

  // An effect navigates after the render in which the guard has been lifted.
  useEffect(() => {
    if (!savedId) return;
    if (isNew) router.replace(`/clubs/${savedId}`);
    else navigateBack();
  }, [isNew, savedId]);

  const footer = (
    <>
      <ErrorNotice error={saveClub.error} />
      <Button
        label={isNew ? 'Create club' : 'Save'}
        isBusy={saveClub.isPending}
        onPress={handleSubmit((fields) => saveClub.mutate(fields))}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={isNew ? 'New club' : 'Edit club'} />} footer={footer}>
      <ScrollContent gutter={gutters.form} gap={16}>
        <Column align="center">
          <Avatar name={name.trim()} shape="square" size={84} />
        </Column>
        <TextField
          control={control}
          name="name"
          label="Club name"
          autoCapitalize="words"
          autoFocus={isNew}
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="Where and when you run"
          multiline
        />
        <IconLine
          icon="globe-outline"
          text="Anyone can find, read and join a club. Only members post."
        />
      </ScrollContent>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !savedId} />
    </Screen>
  );
}
