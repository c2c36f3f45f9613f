import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/validation.js';
import { bibSchema } from '../photos/bibs.js';

export const bibAlertSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    eventName: z.string(),
    eventDate: z.iso.date(),
    bib: z.string(),
    isActive: z.boolean(),
    lastNotifiedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'BibAlert' });

export const newAlertSchema = z.object({ eventId: idSchema, bib: bibSchema });

export const alertChangesSchema = z.object({ isActive: z.boolean() });

export const alertQuerySchema = pageQuerySchema.extend({ eventId: idSchema.optional() });

export type BibAlert = z.output<typeof bibAlertSchema>;
export type NewAlert = z.output<typeof newAlertSchema>;
export type AlertChanges = z.output<typeof alertChangesSchema>;
export type AlertQuery = z.output<typeof alertQuerySchema>;
