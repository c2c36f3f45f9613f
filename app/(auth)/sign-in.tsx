import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormIntro } from '@/components/auth/FormIntro';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { gutters } from '@/constants/layout';
import { emailFormSchema, useRequestCode } from '@/lib/auth/email-sign-in';

export default function SignInScreen(): ReactNode {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit((params) =>
    requestCode.mutate(params, {
      onSuccess: () => router.navigate({ pathname: '/verify-code', params }),
    }),
  );

  return (
    <Screen header={<StackHeader />}>
      <ScrollContent gutter={gutters.form}>
        <FormIntro
          icon="mail-outline"
          title="What's your email?"
          message="We'll send you a six-digit code. New here? The same code creates your account."
        />
        <Column gap={16}>
          <TextField
            control={control}
            name="email"
            label="Email"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          <ErrorNotice error={requestCode.error} />
          <Button label="Send code" isBusy={requestCode.isPending} onPress={submitForm} />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
