import { z } from 'zod';
import { ApiError } from './api-error.js';

/** Lower case makes an id compare equal to the one that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text. PostgreSQL cannot store U+0000, so it is refused here. */
export const textSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'), 'Must not contain U+0000');

/** Trimmed text in which each run of white space, line ends included, becomes one space. */
export const singleLineTextSchema = textSchema.overwrite((text) => text.replace(/\s+/g, ' '));

/** An opaque value such as an OAuth state or a PKCE verifier: printable ASCII. */
export const opaqueValueSchema = z.string().regex(/^[\x20-\x7e]{1,4096}$/);

const yearRangeCheck = z.refine<string>(
  (text) => text >= '1900' && text < '2200',
  'The year must be from 1900 to 2199',
);

export const calendarDateSchema = z.iso.date().check(yearRangeCheck);

export const timestampSchema = z.iso.datetime().check(yearRangeCheck);

export const calendarMonthSchema = z
  .string()
  .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Must be YYYY-MM');

export const monthQuerySchema = z.object({
  month: calendarMonthSchema.describe('The current month on the caller’s phone'),
});

/** Parses one part of a request, or throws `invalid_request` naming each invalid field. */
export function parseRequestPart<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  partName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const messages = result.error.issues
    .slice(0, 10)
    .map((issue) => `${[partName, ...issue.path].join('.')}: ${issue.message}`);
  throw new ApiError('invalid_request', messages.join('; '));
}
