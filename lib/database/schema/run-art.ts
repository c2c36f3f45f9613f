import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '@/lib/api/types';
import { runs } from './runs';

/** Each row has a stored image file. */
export const runArt = sqliteTable(
  'run_art',
  {
    id: text().primaryKey(),
    /** Null once the art or its run is deleted. The next sync removes the row and its file. */
    runId: text().references(() => runs.id, { onDelete: 'set null' }),
    template: text().$type<Schemas['ArtTemplate']>().notNull(),
    createdAt: text().notNull(),
    isSynced: integer({ mode: 'boolean' }).notNull(),
    /** Why the server refused the image, in the user's words. */
    refusalMessage: text(),
  },
  (table) => [index('run_art_run_index').on(table.runId)],
);

export type RunArtRow = typeof runArt.$inferSelect;
