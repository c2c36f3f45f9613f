import { z } from 'zod';
import { reportReason } from '../../db/schema/posts.js';
import { idSchema } from '../../http/validation.js';

export const newReportSchema = z
  .object({
    contentType: z.enum(['post', 'comment']),
    contentId: idSchema,
    reason: z.enum(reportReason.enumValues),
  })
  .meta({ id: 'NewReport' });

export type NewReport = z.output<typeof newReportSchema>;
