import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { bibSchema } from '../photos/bibs.js';
import { photoPreviewSchema } from '../photos/previews.js';

export const photoMatchSchema = z
  .object({
    ...photoPreviewSchema.shape,
    matchType: z.enum(['bib', 'face', 'suggested']).meta({ id: 'MatchType' }),
  })
  .meta({ id: 'PhotoMatch' });

export const photoMatchListSchema = z.object({ items: z.array(photoMatchSchema) });

export const bibSearchQuerySchema = pageQuerySchema.extend({ bib: bibSchema });

export type PhotoMatch = z.output<typeof photoMatchSchema>;
export type BibSearchQuery = z.output<typeof bibSearchQuerySchema>;
