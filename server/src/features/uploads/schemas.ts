import { Metadata, TUS_RESUMABLE } from '@tus/server';
import { z } from 'zod';
import { idSchema, singleLineTextSchema } from '../../http/validation.js';

export const CHUNK_MEDIA_TYPE = 'application/offset+octet-stream';

const byteCountSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,14})$/, 'Expected a number of bytes')
  .transform(Number);

const metadataSchema = z
  .string()
  .transform((header, context): unknown => {
    try {
      return { ...Metadata.parse(header) };
    } catch {
      context.addIssue('Expected comma-separated pairs of a key and a base64 value');
      return z.NEVER;
    }
  })
  .pipe(
    z.object({ filename: singleLineTextSchema.min(1).max(255), presetId: idSchema.optional() }),
  );

export const tusHeadersSchema = z.object({ 'tus-resumable': z.literal(TUS_RESUMABLE) });

export const creationHeadersSchema = tusHeadersSchema.extend({
  'upload-length': byteCountSchema,
  'upload-metadata': metadataSchema.describe(
    '`filename` and optionally `presetId`, each with its value in base64',
  ),
});

export const chunkHeadersSchema = tusHeadersSchema.extend({ 'upload-offset': byteCountSchema });
