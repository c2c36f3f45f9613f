import { zodResolver } from '@hookform/resolvers/zod';
import { without } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { CharacterCount } from '@/components/ui/CharacterCount';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextInput } from '@/components/ui/TextInput';
import { useUser } from '@/contexts/AccountContext';
import { navigateBack } from '@/lib/navigation/navigate-back';
import {
  useDeleteDraftImage,
  usePickDraftImages,
  usePublishDraft,
  useWriteDraft,
} from '@/lib/posts/draft-queries';
import {
  hasDraftContent,
  MAX_POST_IMAGE_COUNT,
  MAX_POST_LENGTH,
  postDraftSchema,
  type PostDraft,
} from '@/lib/posts/drafts';
import { ClubPicker } from './ClubPicker';
import { CreateImageButtons } from './CreateImageButtons';
import { DraftGuard } from './DraftGuard';
import { DraftImages } from './DraftImages';
import { DraftRun } from './DraftRun';
import { RunPickerSheet } from './RunPickerSheet';

export function Composer({ initialDraft }: { initialDraft: PostDraft }): ReactNode {
  const user = useUser();
  const { control, formState, getValues, handleSubmit, setValue, subscribe } = useForm({
    resolver: zodResolver(postDraftSchema),
    defaultValues: initialDraft,
  });
  const [text, imageKeys, runId, clubId] = useWatch({
    control,
    name: ['text', 'imageKeys', 'runId', 'clubId'],
  });
  const [isChoosingRun, setIsChoosingRun] = useState(false);
  const writeDraft = useWriteDraft();
  const deleteImage = useDeleteDraftImage();
  const pickImages = usePickDraftImages((key) =>
    setValue('imageKeys', [...getValues('imageKeys'), key]),
  );
  const publishDraft = usePublishDraft();
  const hasContent = hasDraftContent({ text, imageKeys, runId });
  const validationMessage = (formState.errors.text ?? formState.errors.imageKeys)?.message;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => writeDraft(values) }),
    [subscribe, writeDraft],
  );

  useEffect(() => {
    if (publishDraft.isSuccess) navigateBack();
  }, [publishDraft.isSuccess]);

  function removeImage(key: string): void {
    setValue('imageKeys', without(imageKeys, key), { shouldValidate: true });
    deleteImage(key);
  }

  const footer = (
    <>
      <ErrorNotice error={publishDraft.error} />
      {validationMessage ? <FieldError message={validationMessage} /> : null}
      <CharacterCount text={text} maxLength={MAX_POST_LENGTH} />
      <Row gap={8} wraps>
        <Button
          label="Photos"
          accessibilityLabel="Add photos"
          icon="images-outline"
          variant="tinted"
          size="small"
          isBusy={pickImages.isPending}
          isDisabled={publishDraft.isPending || imageKeys.length >= MAX_POST_IMAGE_COUNT}
          onPress={() => pickImages.mutate(MAX_POST_IMAGE_COUNT - imageKeys.length)}
        />
        <Button
          label="Run"
          accessibilityLabel="Add a run"
          icon="footsteps-outline"
          variant="tinted"
          size="small"
          isDisabled={publishDraft.isPending}
          onPress={() => setIsChoosingRun(true)}
        />
        <Button
          label="Post"
          accessibilityLabel="Send post"
          size="small"
          isBusy={publishDraft.isPending}
          isDisabled={!hasContent || pickImages.isPending}
          onPress={handleSubmit((draft) => publishDraft.mutate(draft))}
          style={styles.sendButton}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={<StackHeader title="New post" subtitle="Anyone on Splitframe can see it" />}
      footer={footer}
    >
      <ScrollContent>
        <Column gap={12} style={publishDraft.isPending && styles.locked}>
          <Row gap={12}>
            <Avatar name={user.displayName} url={user.avatarUrl} size={44} />
            <Column flex={1} align="flex-start">
              <ClubPicker clubId={clubId} onChange={(id) => setValue('clubId', id)} />
            </Column>
          </Row>
          <Row>
            <TextInput
              aria-label="Post text"
              placeholder={runId ? 'How did it go?' : "What's new?"}
              multiline
              autoFocus={!hasDraftContent(initialDraft)}
              scrollEnabled={false}
              readOnly={publishDraft.isPending}
              value={text}
              onChangeText={(value) => setValue('text', value, { shouldValidate: true })}
              style={styles.input}
            />
          </Row>
          {imageKeys.length > 0 && <DraftImages imageKeys={imageKeys} onRemove={removeImage} />}
          {runId ? <DraftRun runId={runId} onRemove={() => setValue('runId', null)} /> : null}
          {imageKeys.length < MAX_POST_IMAGE_COUNT && <CreateImageButtons runId={runId} />}
        </Column>
      </ScrollContent>
      {isChoosingRun && (
        <RunPickerSheet
          onSelect={(id) => setValue('runId', id)}
          onClose={() => setIsChoosingRun(false)}
        />
      )}
      <DraftGuard hasDraft={hasContent && !publishDraft.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, fontSize: 18, paddingVertical: 4 },
  sendButton: { flexGrow: 1 },
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
