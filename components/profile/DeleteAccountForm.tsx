import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DestinationFields, EMPTY_DESTINATION } from '@/components/earnings/DestinationFields';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { gaps } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import type { Balance } from '@/lib/earnings/queries';
import { destinationSchema } from '@/lib/earnings/withdrawal-form';
import { formatMoney } from '@/lib/format/money';
import { useDeleteAccount, type Destination } from '@/lib/session/delete-account';
import { useIsPro } from '@/lib/subscription/pro-gate';
import { useManageSubscription } from '@/lib/subscription/queries';
import { DeletionSummary } from './DeletionSummary';

const payoutFormSchema = z.object({ destination: destinationSchema });

function CancellationNotice(): ReactNode {
  const manageSubscription = useManageSubscription();
  return (
    <Column gap={gaps.row}>
      <Notice
        icon="warning"
        color="record"
        message="Deleting your account doesn't cancel Splitframe Pro. Cancel it first, under Subscriptions in your phone's app store, or you'll keep paying."
      />
      <ErrorNotice error={manageSubscription.error} />
      <Button label="Manage or cancel Pro" variant="outlined" onPress={manageSubscription.mutate} />
    </Column>
  );
}

function listOwedAmounts(balances: Balance[]): string[] {
  return balances.flatMap(({ availableCents, pendingCents, currency }) => {
    const owedCents = availableCents + pendingCents;
    return owedCents > 0 ? formatMoney(owedCents, currency) : [];
  });
}

interface DeleteAccountFormProps {
  balances: Balance[];
  /** Called after a refusal, which a sale since `balances` loaded can cause. */
  onRefused: () => void;
}

export function DeleteAccountForm({ balances, onRefused }: DeleteAccountFormProps): ReactNode {
  const { subscription } = useUser();
  const isRenewing = useIsPro() && subscription?.isRenewing;
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(payoutFormSchema),
    defaultValues: { destination: EMPTY_DESTINATION },
  });
  const [request, setRequest] = useState<{ destination?: Destination } | null>(null);
  const owedAmounts = listOwedAmounts(balances);
  const isOwedMoney = owedAmounts.length > 0;

  const footer = (
    <Button
      label="Delete my account"
      icon="trash-outline"
      variant="destructive"
      onPress={isOwedMoney ? form.handleSubmit(setRequest) : () => setRequest({})}
    />
  );

  return (
    <Screen header={<StackHeader title="Delete account" />} footer={footer}>
      <ScrollContent>
        {isRenewing && <CancellationNotice />}
        <DeletionSummary />
        {isOwedMoney && (
          <Section title="Your final withdrawal">
            <Notice
              icon="wallet"
              message={`We owe you ${owedAmounts.join(' + ')}, including pending sales. We delete these details once it's paid.`}
            />
            <Column gap={16}>
              <FormProvider {...form}>
                <DestinationFields />
              </FormProvider>
            </Column>
          </Section>
        )}
      </ScrollContent>
      {request && (
        <ConfirmSheet
          title="Delete your account?"
          message="It's deleted from Splitframe and from this phone straight away. This can't be undone."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          isDestructive
          mutation={deleteAccount}
          onConfirm={() => deleteAccount.mutate(request.destination, { onError: onRefused })}
          onClose={() => setRequest(null)}
        />
      )}
    </Screen>
  );
}
