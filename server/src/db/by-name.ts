import { asc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor, pageQuerySchema } from '../http/pagination.js';
import { idSchema, singleLineTextSchema, textSchema } from '../http/validation.js';

/** Keyset pagination in alphabetical order. */
type NameColumns = Record<'normalizedName' | 'id', Column>;

const sortKeySchema = z.object({ normalizedName: textSchema, id: idSchema });

type NameSortKey = z.output<typeof sortKeySchema>;

export const nameSearchQuerySchema = pageQuerySchema.extend({
  q: singleLineTextSchema.max(100).default('').describe('Words of the name, in any order'),
});

export type NameSearchQuery = z.output<typeof nameSearchQuerySchema>;

export function orderByName(table: NameColumns): SQL[] {
  return [asc(table.normalizedName), asc(table.id)];
}

export function getNameSortKey({ normalizedName, id }: NameSortKey): NameSortKey {
  return { normalizedName, id };
}

/** Selects the rows that follow `cursor`, which holds a result of `getNameSortKey`. */
export function isNameAfterCursor(table: NameColumns, cursor?: string): SQL | undefined {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return (
    sortKey &&
    sql`(${table.normalizedName}, ${table.id}) > (${sortKey.normalizedName}, ${sortKey.id})`
  );
}
