import readExif from 'exif-reader';
import { attempt } from 'es-toolkit';
import { DateTime } from 'luxon';
import { z } from 'zod';

const captureTagsSchema = z.object({
  // exif-reader returns the camera's wall clock as if it were UTC. An unset clock is year 0000.
  DateTimeOriginal: z.date().min(new Date('1990-01-01')).max(new Date('2200-01-01')),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-](0\d|1[0-4]):[0-5]\d$/)
    .nullable()
    .catch(null),
  SubSecTimeOriginal: z.string().trim().regex(/^\d+$/).catch('0'),
});

/**
 * Returns the capture time in `exif`, or undefined if it is missing or malformed. A time without
 * an offset is read in `eventTimeZone`. Fractions of a second keep a burst in order.
 */
export function readCaptureTime(exif: Buffer | undefined, eventTimeZone: string): Date | undefined {
  const [, tags] = attempt(() => exif && captureTagsSchema.parse(readExif(exif).Photo));
  if (!tags) return undefined;
  const timeZone = tags.OffsetTimeOriginal ? `UTC${tags.OffsetTimeOriginal}` : eventTimeZone;
  return DateTime.fromJSDate(tags.DateTimeOriginal, { zone: 'UTC' })
    .setZone(timeZone, { keepLocalTime: true })
    .plus({ milliseconds: Number(tags.SubSecTimeOriginal.padEnd(3, '0').slice(0, 3)) })
    .toJSDate();
}
