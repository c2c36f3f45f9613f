import type { FieldPath } from 'react-hook-form';
import { z } from 'zod';
import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { formatAmountInput, formatMoney, parseAmountCents } from '@/lib/format/money';
import type { Balance } from './queries';

type Destination = Schemas['WithdrawalDestination'];

interface WithdrawalFormInput {
  amountCents: string;
  destination: Destination;
}

interface WithdrawalFormOutput {
  amountCents: number;
  destination: Destination;
}

export const destinationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('bankAccount'),
    accountHolder: z
      .string()
      .trim()
      .min(1, "Enter the account holder's name.")
      .max(100, 'Use 100 characters or fewer.'),
    accountNumber: z
      .string()
      .trim()
      .regex(/^(?:[a-z0-9][\s./-]*){5,34}$/i, 'Enter an IBAN or account number.'),
    bankCode: z
      .string()
      .trim()
      .regex(/^(?:[a-z0-9][\s./-]*){0,34}$/i, 'Use letters and digits only.'),
  }),
  z.object({
    type: z.literal('instantTransfer'),
    key: z.string().trim().min(5, 'Enter your key.').max(140, 'Use 140 characters or fewer.'),
  }),
]);

/** Returns why `amountCents` cannot be withdrawn, in the user's words. The server checks again. */
function findAmountProblem(
  amountCents: number,
  { availableCents, minimumWithdrawalCents, currency }: Balance,
): string | null {
  const minimum = formatMoney(minimumWithdrawalCents, currency);
  const available = formatMoney(availableCents, currency);
  if (Math.min(amountCents, availableCents) < minimumWithdrawalCents) {
    return `The minimum withdrawal is ${minimum} and you have ${available} available.`;
  }
  return amountCents > availableCents ? `You can withdraw up to ${available}.` : null;
}

export function createWithdrawalFormSchema(
  balance: Balance,
): z.ZodType<WithdrawalFormOutput, WithdrawalFormInput> {
  const amountSchema = z
    .string()
    .transform(parseAmountCents)
    .pipe(z.number(`Enter an amount, like ${formatAmountInput(balance.minimumWithdrawalCents)}.`))
    .superRefine((amountCents, context) => {
      const problem = findAmountProblem(amountCents, balance);
      if (problem) context.addIssue(problem);
    });
  return z.object({ amountCents: amountSchema, destination: destinationSchema });
}

/** Returns the field that the server's `error` is about, if it is about one. */
export function getRefusedField(error: Error | null): FieldPath<WithdrawalFormInput> | null {
  if (hasErrorCode(error, 'invalid_iban')) return 'destination.accountNumber';
  return hasErrorCode(error, 'bank_code_required') ? 'destination.bankCode' : null;
}
