import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CodeInput } from '@/components/auth/CodeInput';
import { FormIntro } from '@/components/auth/FormIntro';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { gutters } from '@/constants/layout';
import { hasErrorCode } from '@/lib/api/errors';
import { CODE_LENGTH, useRequestCode, useVerifyCode } from '@/lib/auth/email-sign-in';
import { useCooldown } from '@/lib/auth/use-cooldown';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';

const RESEND_COOLDOWN_S = 30;

export default function VerifyCodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const { remainingS, restartCooldown } = useCooldown(RESEND_COOLDOWN_S);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  function handleCodeChange(nextCode: string): void {
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: nextCode });
    else verifyCode.reset();
  }

  function handleCodeResent(): void {
    handleCodeChange('');
    restartCooldown();
    showSuccessBanner('A new code is on its way.');
  }

  function resendCode(): void {
    requestCode.mutate({ email }, { onSuccess: handleCodeResent, onError: showErrorBanner });
  }

  return (
    <Screen header={<StackHeader />}>
      <ScrollContent gutter={gutters.form}>
        <FormIntro
          icon="keypad-outline"
          title="Check your email"
          message={`Within 10 minutes, enter the code we sent to\n${email}`}
        />
        <Column gap={16}>
          <CodeInput
            code={code}
            hasError={hasErrorCode(verifyCode.error, 'invalid_code')}
            onChange={handleCodeChange}
          />
          <ErrorNotice error={verifyCode.error} />
          <Button
            label="Sign in"
            isDisabled={code.length < CODE_LENGTH}
            isBusy={verifyCode.isPending}
            onPress={() => verifyCode.mutate({ email, code })}
          />
          {remainingS > 0 ? (
            <Text color="secondaryText" align="center" style={{ paddingVertical: 11 }}>
              {`Send a new code in ${remainingS}\u00A0s`}
            </Text>
          ) : (
            <Button
              label="Send a new code"
              variant="text"
              size="small"
              isBusy={requestCode.isPending}
              onPress={resendCode}
            />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
