import { desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor } from '../http/pagination.js';
import { idSchema, timestampSchema } from '../http/validation.js';

/** Keyset pagination by creation time, for a table with `idColumn` and `createdAtColumn`. */
type CreationColumns = Record<'createdAt' | 'id', Column>;

const sortKeySchema = z.object({ createdAt: timestampSchema, id: idSchema });

export function orderNewestFirst(table: CreationColumns): SQL[] {
  return [desc(table.createdAt), desc(table.id)];
}

export function getCreationSortKey(row: {
  createdAt: Date;
  id: string;
}): z.output<typeof sortKeySchema> {
  return { createdAt: row.createdAt.toISOString(), id: row.id };
}

/** Selects the rows that follow `cursor`, which holds a result of `getCreationSortKey`. */
export function isOlderThanCursor(table: CreationColumns, cursor?: string): SQL | undefined {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sortKey && sql`(${table.createdAt}, ${table.id}) < (${sortKey.createdAt}, ${sortKey.id})`;
}
