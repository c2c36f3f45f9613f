import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconLine } from '@/components/ui/IconLine';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useRequestWithdrawal, type Balance } from '@/lib/earnings/queries';
import { createWithdrawalFormSchema, getRefusedField } from '@/lib/earnings/withdrawal-form';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { formatAmountInput, formatMoney } from '@/lib/format/money';
import { DestinationFields, EMPTY_DESTINATION } from './DestinationFields';

export function WithdrawalForm({ balance }: { balance: Balance }): ReactNode {
  const { currency, availableCents, minimumWithdrawalCents } = balance;
  const requestWithdrawal = useRequestWithdrawal();
  const { isSuccess } = requestWithdrawal;
  // One id for the form's lifetime: a retry after a lost response must not withdraw again.
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(createWithdrawalFormSchema(balance)),
    defaultValues: { amountCents: '', destination: EMPTY_DESTINATION },
  });
  const submitForm = form.handleSubmit((values) =>
    requestWithdrawal.mutate({ ...values, id, currency }, { onError: showFieldError }),
  );

  // An effect, so that the guard below has been lifted before the screen is left.
  useEffect(() => {
    if (!isSuccess) return;
    showSuccessBanner('Withdrawal requested.');
    router.replace('/photographer/withdrawals');
  }, [isSuccess]);

  function showFieldError(error: Error): void {
    const field = getRefusedField(error);
    if (field) form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  function fillAvailableAmount(): void {
    form.setValue('amountCents', formatAmountInput(availableCents), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Screen
      header={<StackHeader title="Withdraw" />}
      footer={
        <>
          {!getRefusedField(requestWithdrawal.error) && (
            <ErrorNotice error={requestWithdrawal.error} />
          )}
          <Button
            label="Request withdrawal"
            isBusy={requestWithdrawal.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent gap={18}>
        <HeroCard>
          <Row gap={12} justify="space-between" wraps>
            <Column accessible>
              <Text variant="overline" color="secondaryText">
                Available
              </Text>
              <Text variant="liveStat">{formatMoney(availableCents, currency)}</Text>
            </Column>
            <Button label="Use all" size="small" onPress={fillAvailableAmount} />
          </Row>
        </HeroCard>
        <TextField
          control={form.control}
          name="amountCents"
          label="Amount"
          inputMode="decimal"
          suffix={currency}
          hint={`At least ${formatMoney(minimumWithdrawalCents, currency)}.`}
        />
        <FormProvider {...form}>
          <DestinationFields />
        </FormProvider>
        <IconLine icon="lock-closed-outline" text="Your details are stored encrypted." />
      </ScrollContent>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
