import { IANAZone } from 'luxon';
import { z } from 'zod';
import { eventStatus } from '../../db/schema/events.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { calendarDateSchema, idSchema, singleLineTextSchema } from '../../http/validation.js';
import { SUPPORTED_CURRENCIES } from './currencies.js';

const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (currency) => SUPPORTED_CURRENCIES.some(({ code }) => code === currency),
    'Expected an ISO 4217 currency with two decimals',
  );

export const timeZoneSchema = singleLineTextSchema
  .min(1)
  .max(64)
  .refine((timeZone) => IANAZone.isValidZone(timeZone), 'Expected an IANA time zone');

const eventStatusSchema = z.enum(eventStatus.enumValues).meta({ id: 'EventStatus' });

const eventFieldsSchema = z.object({
  name: singleLineTextSchema.min(3).max(80),
  date: calendarDateSchema,
  city: singleLineTextSchema.min(1).max(80),
  timeZone: timeZoneSchema,
  pricePerPhotoCents: z.int().min(100).max(50_000),
  currency: currencySchema,
  status: eventStatusSchema,
});

export const newEventSchema = eventFieldsSchema.meta({ id: 'NewEvent' });
export const eventChangesSchema = eventFieldsSchema.partial().meta({ id: 'EventChanges' });

export const raceEventSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    date: z.iso.date(),
    city: z.string(),
    timeZone: z.string(),
    pricePerPhotoCents: z.int(),
    currency: z.string(),
    isCurrencyLocked: z.boolean(),
    status: eventStatusSchema,
    coverUrl: z.string().nullable(),
    photoCount: z.int().describe('Photos on sale'),
    membership: z
      .enum(['owner', 'photographer', 'none'])
      .describe('The caller’s relation to the event'),
  })
  .meta({ id: 'RaceEvent' });

export const eventSearchQuerySchema = pageQuerySchema.extend({
  q: singleLineTextSchema.max(100).optional().describe('Words of the name or city'),
  city: singleLineTextSchema.max(80).optional(),
  dateFrom: calendarDateSchema.optional(),
  dateTo: calendarDateSchema.optional(),
  order: z.enum(['desc', 'asc']).default('desc').describe('The order of dates'),
});

export const cityListSchema = z.object({ items: z.array(z.string()) });

export const currencyListSchema = z.object({
  items: z.array(z.object({ code: z.string(), name: z.string() }).meta({ id: 'Currency' })),
});

export const coverParamsSchema = z.object({ id: idSchema, coverId: idSchema });

export type NewEvent = z.output<typeof newEventSchema>;
export type EventChanges = z.output<typeof eventChangesSchema>;
export type RaceEvent = z.output<typeof raceEventSchema>;
export type EventSearchQuery = z.output<typeof eventSearchQuerySchema>;
