import { z } from 'zod';

const latitudeSchema = z.coerce.number().min(-90).max(90);
const longitudeSchema = z.coerce.number().min(-180).max(180);

const positionSchema = z.object({ lat: z.number(), lng: z.number() });

export const regionQuerySchema = z
  .object({
    south: latitudeSchema,
    north: latitudeSchema,
    west: longitudeSchema.describe('Greater than `east` for a region across the antimeridian'),
    east: longitudeSchema,
  })
  .refine(({ south, north }) => south <= north, 'south must not exceed north');

export const territorySchema = z
  .object({
    windowDays: z.int().nullable().describe('The days that count for the caller. Null is all time'),
    cellCount: z.int(),
    areaM2: z.number(),
    newCellCount: z.int().describe('The cells first covered in `month`'),
    homeRegion: z
      .object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() })
      .meta({ id: 'Region' })
      .nullable()
      .describe('Bounds the cell centres near the latest run. Null without cells'),
  })
  .meta({ id: 'Territory' });

export const territoryShapeListSchema = z
  .object({
    isMerged: z.boolean().describe('Each shape is a larger hexagon around one or more cells'),
    items: z.array(
      z
        .object({
          id: z.string().describe('The H3 index of a cell, or of its ancestor in a large region'),
          isNew: z.boolean().describe('It has a cell that was first covered in `month`'),
          boundary: z.array(positionSchema),
        })
        .meta({ id: 'TerritoryShape' }),
    ),
  })
  .meta({ id: 'TerritoryShapeList' });

export type Region = z.output<typeof regionQuerySchema>;
export type Territory = z.output<typeof territorySchema>;
export type TerritoryShapeList = z.output<typeof territoryShapeListSchema>;
