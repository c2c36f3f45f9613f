import { z } from 'zod';
import { destinationSchema } from '../withdrawals/schemas.js';

export const accountDeletionSchema = z.object({
  /** Receives the final withdrawals. Required if any balance is positive. */
  destination: destinationSchema.optional(),
});

export type AccountDeletion = z.output<typeof accountDeletionSchema>;

export const deletionStatusSchema = z.object({ isDeleted: z.boolean() });

export type DeletionStatus = z.output<typeof deletionStatusSchema>;
