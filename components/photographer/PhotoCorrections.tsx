import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { gaps } from '@/constants/layout';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { bibListFormSchema } from '@/lib/photos/bibs';
import { useCorrectPhoto, useDeletePhoto, type Photo } from '@/lib/photos/gallery-queries';

export function BibListForm({ photo }: { photo: Photo }): ReactNode {
  const correctPhoto = useCorrectPhoto(photo.id);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(bibListFormSchema),
    defaultValues: { bibs: photo.bibs.join(', ') },
  });

  function handleSaved({ bibs }: Photo): void {
    reset({ bibs: bibs.join(', ') });
    showSuccessBanner('Bibs saved.');
  }
  const submitForm = handleSubmit((changes) =>
    correctPhoto.mutate(changes, { onSuccess: handleSaved }),
  );

  return (
    <Column gap={gaps.row}>
      <TextField
        control={control}
        name="bibs"
        label="Bibs in this photo"
        hint="Separate them with commas or spaces."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={correctPhoto.error} />
      {formState.isDirty && (
        <Button label="Save bibs" isBusy={correctPhoto.isPending} onPress={submitForm} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </Column>
  );
}

export function HidePhotoSwitch({ photo }: { photo: Photo }): ReactNode {
  const correctPhoto = useCorrectPhoto(photo.id);
  if (photo.isHidden && !photo.isHiddenByCaller) {
    return (
      <Notice
        icon="eye-off"
        color="record"
        message={`${photo.isOwn ? "The event's owner" : 'Its photographer'} has hidden this photo from runners.`}
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        icon="eye-off-outline"
        title="Hide from runners"
        subtitle="It leaves search and can't be bought"
        isOn={correctPhoto.isPending ? !photo.isHidden : photo.isHidden}
        isDisabled={correctPhoto.isPending}
        onChange={(isHidden) => correctPhoto.mutate({ isHidden }, { onError: showErrorBanner })}
      />
    </RowGroup>
  );
}

export function DeletePhotoButton({
  photo,
  onDeleted,
}: {
  photo: Photo;
  onDeleted: () => void;
}): ReactNode {
  const deletePhoto = useDeletePhoto(photo.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete photo"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this photo?"
          message="It leaves the event for good. Anyone who has bought it keeps their copy."
          confirmLabel="Delete"
          isDestructive
          mutation={deletePhoto}
          onConfirm={() => deletePhoto.mutate(undefined, { onSuccess: onDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
