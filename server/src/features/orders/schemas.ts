import { z } from 'zod';
import { orderFailureReason, orderStatus } from '../../db/schema/orders.js';
import { idSchema } from '../../http/validation.js';
import { photoPreviewSchema } from '../photos/previews.js';

const MAX_CART_PHOTO_COUNT = 500;

/** Any ISO 4217 code, so that a stored balance stays usable if its currency is retired. */
export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

const photoIdListSchema = z
  .array(idSchema)
  .max(MAX_CART_PHOTO_COUNT)
  .overwrite((ids) => [...new Set(ids)]);

export const quoteRequestSchema = z.object({ photoIds: photoIdListSchema });

const quoteItemSchema = z
  .object({
    photo: photoPreviewSchema,
    eventName: z.string(),
    priceCents: z.int(),
    currency: z.string(),
  })
  .meta({ id: 'QuoteItem' });

export const quoteSchema = z
  .object({
    items: z.array(quoteItemSchema).describe('The requested photos that the caller can buy now'),
    ownedPhotoIds: z.array(z.uuid()),
  })
  .meta({ id: 'Quote' });

export const newOrderSchema = z
  .object({
    photoIds: photoIdListSchema.min(1),
    currency: currencyCodeSchema,
    expectedTotalCents: z
      .int()
      .describe('The total shown to the buyer. Any other total is refused'),
  })
  .meta({ id: 'NewOrder' });

const orderLineSchema = z.object({
  eventId: z.uuid(),
  eventName: z.string(),
  photoIds: z.array(z.uuid()),
  subtotalCents: z.int(),
  refundedCents: z.int(),
});

export const orderSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(orderStatus.enumValues),
    failureReason: z.enum(orderFailureReason.enumValues).nullable(),
    totalCents: z.int(),
    currency: z.string(),
    lines: z.array(orderLineSchema).describe('One for each event'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Order' });

export const checkoutSchema = z.object({
  orderId: z.uuid(),
  clientSecret: z.string().describe('For the payment sheet'),
});

export type Quote = z.output<typeof quoteSchema>;
export type NewOrder = z.output<typeof newOrderSchema>;
export type Order = z.output<typeof orderSchema>;
export type Checkout = z.output<typeof checkoutSchema>;
