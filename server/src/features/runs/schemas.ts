import { z } from 'zod';
import { runSource } from '../../db/schema/runs.js';
import { calendarDateSchema, singleLineTextSchema, textSchema } from '../../http/validation.js';

/** 55 hours at one fix a second. */
const MAX_POINT_COUNT = 200_000;
const MAX_PAUSE_COUNT = 5000;
export const MAX_UPLOAD_BYTES = 40_000_000;

export const recordDistanceSchema = z.enum(['1k', '5k', '10k', '21k', '42k']);

const splitSchema = z
  .object({
    distanceM: z.number().positive(),
    paceS: z.number().nonnegative().describe('Moving seconds per whole kilometre or mile'),
    elevDeltaM: z.number().nullable(),
  })
  .meta({ id: 'Split' });

const splitTableSchema = z
  .object({ splits: z.array(splitSchema).max(2000), partialSplit: splitSchema.nullable() })
  .meta({ id: 'SplitTable' });

const trackPointSchema = z.object({
  t: z.int().describe('Epoch milliseconds'),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  altM: z.number().nullable(),
  accM: z.number().nullable(),
  speedMps: z.number().nullable(),
});

export const runTextSchema = z.object({
  title: singleLineTextSchema.min(1).max(60),
  notes: textSchema.max(2000),
});

const runFieldsSchema = runTextSchema.extend({
  source: z.enum(runSource.enumValues),
  startedAt: z.iso.datetime(),
  // Not checked against the server's zone list, which can be older than the phone's.
  timeZone: singleLineTextSchema.min(1).max(64),
  localDate: calendarDateSchema.describe('The date of the start in `timeZone`'),
  localTime: z.iso.time({ precision: -1 }).describe('The time of the start in `timeZone`'),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative().describe('Moving time'),
  elapsedS: z.number().nonnegative(),
  elevGainM: z.number().nonnegative(),
  polylines: z
    .array(z.string().regex(/^[?-~]+$/))
    .max(MAX_PAUSE_COUNT + 1)
    .describe('One encoded polyline, of precision 5, for each stretch between manual pauses'),
  splitTables: z.object({ km: splitTableSchema, mi: splitTableSchema }),
  bestEffortsS: z.partialRecord(recordDistanceSchema, z.number().positive()),
  elevationProfileM: z
    .array(z.number())
    .max(1000)
    .describe('Altitudes at equal distances from start to finish'),
});

export const runSchema = runFieldsSchema.extend({ id: z.uuid() }).meta({ id: 'Run' });

export const runUploadSchema = runFieldsSchema
  .extend({
    points: z.array(trackPointSchema).max(MAX_POINT_COUNT),
    pauses: z
      .array(z.tuple([z.int(), z.int()]))
      .max(MAX_PAUSE_COUNT)
      .describe('The start and end of each manual pause, in epoch milliseconds'),
  })
  .meta({ id: 'RunUpload' });

export const runChangePageSchema = z.object({
  items: z.array(
    z
      .object({ id: z.uuid(), run: runSchema.nullable().describe('Null for a deleted run') })
      .meta({ id: 'RunChange' }),
  ),
  nextCursor: z.string().nullable(),
  syncCursor: z
    .string()
    .nullable()
    .describe('Lists the changes after this page, also future ones. Null for an empty page'),
});

export type Run = z.output<typeof runSchema>;
export type RunText = z.output<typeof runTextSchema>;
export type RunUpload = z.output<typeof runUploadSchema>;
export type RunChangePage = z.output<typeof runChangePageSchema>;
