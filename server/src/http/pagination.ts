import { z } from 'zod';
import { ApiError } from './api-error.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key inside `cursor`, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'query.cursor: Expected a nextCursor value of this list');
  }
}

interface PageOptions<Row, Item> {
  limit: number;
  getSortKey: (row: Row) => unknown;
  mapRow: (row: Row) => Item;
}

/** Builds a page from `rows`, which were selected with `limit + 1` to detect a following page. */
export function buildPage<Row, Item>(
  rows: Row[],
  { limit, getSortKey, mapRow }: PageOptions<Row, Item>,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => mapRow(row)),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
