import { z } from 'zod';
import { textSchema } from '../../http/validation.js';
import { bibSchema } from '../photos/bibs.js';

export const photoChangesSchema = z
  .object({
    bibs: z.array(bibSchema).max(100).describe('Replaces the photo’s bibs'),
    isHidden: z.boolean(),
  })
  .partial()
  .meta({ id: 'PhotoChanges' });

export const newRemovalRequestSchema = z.object({ reason: textSchema.max(500).default('') });

export type PhotoChanges = z.output<typeof photoChangesSchema>;
