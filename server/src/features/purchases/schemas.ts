import { z } from 'zod';
import { raceEventSchema } from '../events/schemas.js';
import { photoPreviewSchema } from '../photos/previews.js';

const purchaseSchema = z
  .object({
    id: z.uuid(),
    photo: photoPreviewSchema.describe('Its URLs lead to copies without the watermark'),
    originalUrl: z.string(),
    filename: z.string(),
  })
  .meta({ id: 'Purchase' });

const purchasedEventSchema = z
  .object({
    event: raceEventSchema,
    purchaseCount: z.int(),
    thumbnailUrls: z.array(z.string()).describe('Of the first three purchased photos'),
  })
  .meta({ id: 'PurchasedEvent' });

export const purchaseListSchema = z.object({ items: z.array(purchaseSchema) });
export const purchasedEventListSchema = z.object({ items: z.array(purchasedEventSchema) });

export type Purchase = z.output<typeof purchaseSchema>;
export type PurchasedEvent = z.output<typeof purchasedEventSchema>;
