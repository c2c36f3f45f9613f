import { z } from 'zod';
import { artTemplate } from '../../db/schema/run-art.js';
import { idSchema, timestampSchema } from '../../http/validation.js';

const artTemplateSchema = z.enum(artTemplate.enumValues).meta({ id: 'ArtTemplate' });

export const runArtFieldsSchema = z.object({
  runId: idSchema,
  template: artTemplateSchema,
  createdAt: timestampSchema.describe('When the client made the image'),
});

const runArtSchema = runArtFieldsSchema
  .extend({ id: z.uuid(), imageUrl: z.string() })
  .meta({ id: 'RunArt' });

export const runArtListSchema = z.object({ items: z.array(runArtSchema) });

export type ArtTemplate = z.output<typeof artTemplateSchema>;
export type RunArtFields = z.output<typeof runArtFieldsSchema>;
export type RunArtList = z.output<typeof runArtListSchema>;
