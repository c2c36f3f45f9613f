import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { CharacterCount } from '@/components/ui/CharacterCount';
import { FieldError, useFieldBoxStyle } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAddComment } from '@/lib/posts/queries';

const MAX_COMMENT_LENGTH = 500;

const commentFormSchema = z.object({
  text: z.string().trim().max(MAX_COMMENT_LENGTH, `Use ${MAX_COMMENT_LENGTH} characters or fewer.`),
});

interface CommentFormProps {
  postId: string;
  inputRef: TextInputProps['ref'];
  onSent: () => void;
}

export function CommentForm({ postId, inputRef, onSent }: CommentFormProps): ReactNode {
  const addComment = useAddComment(postId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { text: '' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'text' });
  const boxStyle = useFieldBoxStyle({ hasError: fieldState.invalid });
  const hasText = value.trim() !== '';

  function handleSent(): void {
    reset();
    Keyboard.dismiss();
    onSent();
  }

  return (
    <>
      <ErrorNotice error={addComment.error} />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <CharacterCount text={value} maxLength={MAX_COMMENT_LENGTH} />
      <Row gap={8} align="flex-end">
        <View style={[boxStyle, styles.box]}>
          <TextInput
            ref={inputRef}
            aria-label="Add a comment"
            placeholder="Add a comment"
            multiline
            value={value}
            onChangeText={onChange}
            readOnly={addComment.isPending}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          accessibilityLabel="Send comment"
          isDisabled={!hasText || addComment.isPending}
          onPress={handleSubmit(({ text }) => addComment.mutate(text, { onSuccess: handleSent }))}
        />
      </Row>
      <UnsavedChangesGuard hasUnsavedChanges={hasText} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  input: { minHeight: 0, maxHeight: 120, paddingVertical: 10 },
});
