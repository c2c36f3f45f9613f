import { z } from 'zod';
import { singleLineTextSchema, textSchema } from '../../http/validation.js';

export const clubFieldsSchema = z
  .object({ name: singleLineTextSchema.min(1).max(60), description: textSchema.max(500) })
  .meta({ id: 'ClubFields' });

export const clubSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    description: z.string(),
    ownerId: z.uuid(),
    memberCount: z.int(),
    isMember: z.boolean().describe('Whether the caller has joined'),
  })
  .meta({ id: 'Club' });

export type ClubFields = z.output<typeof clubFieldsSchema>;
export type Club = z.output<typeof clubSchema>;
