import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { timeZoneSchema } from '../events/schemas.js';
import { currencyCodeSchema } from '../orders/schemas.js';

const balanceSchema = z
  .object({
    currency: z.string(),
    availableCents: z.int().describe('Negative if refunds exceed what is left after withdrawals'),
    pendingCents: z.int(),
    nextReleaseAt: z.iso.datetime().nullable(),
    minimumWithdrawalCents: z.int(),
  })
  .meta({ id: 'Balance' });

const totalsShape = {
  saleCount: z.int().describe('Photos sold, less those refunded'),
  netCents: z.int().describe('After fees and refunds'),
};

const dayTotalSchema = z.object({ date: z.iso.date(), ...totalsShape }).meta({ id: 'DayTotal' });

const eventTotalSchema = z
  .object({ eventId: z.uuid(), eventName: z.string(), currency: z.string(), ...totalsShape })
  .meta({ id: 'EventTotal' });

export const saleSchema = z
  .object({
    id: z.uuid(),
    eventName: z.string(),
    thumbnailUrl: z.string().nullable().describe('Null for a deleted photo'),
    priceCents: z.int(),
    feeCents: z.int(),
    currency: z.string(),
    status: z.enum(['pending', 'available', 'refunded']),
    soldAt: z.iso.datetime(),
  })
  .meta({ id: 'Sale' });

export const balanceListSchema = z.object({ items: z.array(balanceSchema) });
export const dayTotalListSchema = z.object({ items: z.array(dayTotalSchema) });
export const eventTotalListSchema = z.object({ items: z.array(eventTotalSchema) });

export const dayTotalQuerySchema = z.object({
  currency: currencyCodeSchema,
  timeZone: timeZoneSchema,
});
export const saleQuerySchema = pageQuerySchema.extend({ currency: currencyCodeSchema });

export type Balance = z.output<typeof balanceSchema>;
export type DayTotal = z.output<typeof dayTotalSchema>;
export type DayTotalQuery = z.output<typeof dayTotalQuerySchema>;
export type EventTotal = z.output<typeof eventTotalSchema>;
export type Sale = z.output<typeof saleSchema>;
export type SaleQuery = z.output<typeof saleQuerySchema>;
