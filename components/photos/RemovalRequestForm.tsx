import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice } from '@/components/ui/Notice';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { radii } from '@/constants/layout';
import { navigateBack } from '@/lib/navigation/navigate-back';
import type { Photo } from '@/lib/photos/gallery-queries';
import { useRequestRemoval } from '@/lib/photos/queries';

const removalFormSchema = z.object({
  reason: z.string().trim().max(500, 'Use 500 characters or fewer.'),
});

export function RemovalRequestForm({ photo }: { photo: Photo }): ReactNode {
  const { preview } = photo;
  const requestRemoval = useRequestRemoval(photo);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(removalFormSchema),
    defaultValues: { reason: '' },
  });

  // An effect navigates after the render in which the guard has been lifted.
  useEffect(() => {
    if (requestRemoval.isSuccess) navigateBack();
  }, [requestRemoval.isSuccess]);

  const footer = (
    <>
      <ErrorNotice error={requestRemoval.error} />
      <Button
        label="Request removal"
        variant="destructive"
        isBusy={requestRemoval.isPending}
        onPress={handleSubmit((values) => requestRemoval.mutate(values))}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title="Remove this photo?" />} footer={footer}>
      <ScrollContent gap={16}>
        {preview && (
          <RemoteImage
            url={preview.previewUrl}
            thumbhash={preview.thumbhash}
            style={[styles.preview, { aspectRatio: preview.width / preview.height }]}
          />
        )}
        <Text color="secondaryText">
          {
            "If you're in this photo and don't want it on sale, tell us. It's hidden for you at once, and we'll review it for everyone else."
          }
        </Text>
        <TextField control={control} name="reason" label="Reason (optional)" multiline />
      </ScrollContent>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !requestRemoval.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', height: 200, maxWidth: '100%', borderRadius: radii.card },
});
