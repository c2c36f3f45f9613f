import { z } from 'zod';
import { idSchema, singleLineTextSchema } from '../../http/validation.js';

export const MAX_PRESET_NAME_LENGTH = 60;

export const presetSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    ignoredSettings: z.array(z.string()),
    preview: z
      .object({ beforeUrl: z.string(), afterUrl: z.string(), width: z.int(), height: z.int() })
      .nullable()
      .describe('On the caller’s latest photo; null if they have none'),
  })
  .meta({ id: 'Preset' });

export const presetListSchema = z.object({ items: z.array(presetSchema) });

export const presetImportQuerySchema = z.object({ filename: singleLineTextSchema.min(1).max(255) });

export const presetChangesSchema = z.object({
  name: singleLineTextSchema.min(1).max(MAX_PRESET_NAME_LENGTH),
});

export const previewParamsSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  version: z.enum(['before', 'after']),
});

export type Preset = z.output<typeof presetSchema>;
export type PreviewParams = z.output<typeof previewParamsSchema>;
