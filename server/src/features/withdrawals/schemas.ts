import { z } from 'zod';
import { withdrawalStatus } from '../../db/schema/ledger.js';
import { idSchema, singleLineTextSchema } from '../../http/validation.js';
import { currencyCodeSchema } from '../orders/schemas.js';

/** An account number or bank code in upper case, without the separators that banks print. */
const bankIdentifierSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s./-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]*$/, 'Expected letters and digits')
  .max(34);

export const destinationSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('bankAccount'),
      accountHolder: singleLineTextSchema.min(1).max(100),
      accountNumber: bankIdentifierSchema.min(5).describe('An IBAN or a domestic account number'),
      bankCode: bankIdentifierSchema.describe(
        'A BIC, sort code or routing number; may be empty for an IBAN',
      ),
    }),
    z.object({ type: z.literal('instantTransfer'), key: singleLineTextSchema.min(5).max(140) }),
  ])
  .meta({ id: 'WithdrawalDestination' });

export const newWithdrawalSchema = z
  .object({
    id: idSchema.describe('Chosen by the client, so that a repeated request withdraws once'),
    amountCents: z.int().positive(),
    currency: currencyCodeSchema,
    destination: destinationSchema,
  })
  .meta({ id: 'NewWithdrawal' });

export const withdrawalSchema = z
  .object({
    id: z.uuid(),
    amountCents: z.int(),
    currency: z.string(),
    destination: z.string().describe('Masked'),
    status: z.enum(withdrawalStatus.enumValues),
    rejectionReason: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Withdrawal' });

export type Destination = z.output<typeof destinationSchema>;
export type NewWithdrawal = z.output<typeof newWithdrawalSchema>;
export type Withdrawal = z.output<typeof withdrawalSchema>;
