import { z } from 'zod';
import { photoFailureReason, photoStatus } from '../../db/schema/photos.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/validation.js';
import { RENDITIONS } from './files.js';
import { photoPreviewSchema } from './previews.js';

export const photoSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    status: z.enum(photoStatus.enumValues).exclude(['duplicate']).meta({ id: 'PhotoStatus' }),
    failureReason: z
      .enum(photoFailureReason.enumValues)
      .meta({ id: 'PhotoFailureReason' })
      .nullable(),
    duplicateOfPhotoId: z
      .uuid()
      .nullable()
      .describe('Set for a repeated upload, which reports the state of that first copy'),
    preview: photoPreviewSchema.nullable().describe('Set when `status` is `onSale`'),
    bibs: z.array(z.string()).describe('Empty unless the caller photographs the event'),
    filename: z.string().describe('Empty unless the caller photographs the event'),
    isOwn: z.boolean().describe('The caller took the photo, and may edit its bibs or delete it'),
    isHidden: z.boolean(),
    isHiddenByCaller: z.boolean().describe('Only the user who hid a photo may unhide it'),
  })
  .meta({ id: 'Photo' });

export const photoIdsSchema = z.object({ ids: z.array(idSchema).max(200) });

export const photoListSchema = z.object({ items: z.array(photoSchema) });

export const galleryQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'noBib', 'hidden', 'failed']).default('all'),
});

export const renditionParamsSchema = z.object({ id: idSchema, rendition: z.enum(RENDITIONS) });

export type Photo = z.output<typeof photoSchema>;
export type GalleryQuery = z.output<typeof galleryQuerySchema>;
