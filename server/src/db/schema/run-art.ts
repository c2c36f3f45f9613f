import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../columns.js';
import { runs } from './runs.js';
import { users } from './users.js';

export const artTemplate = pgEnum('art_template', [
  'minimal',
  'bold',
  'route',
  'splits',
  'elevation',
  'bib',
  'record',
  'poster',
]);

export const runArt = pgTable(
  'run_art',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    template: artTemplate().notNull(),
    imageKey: text().notNull(),
    /** When the phone made the image, which can be long before its upload. */
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.runId), index().on(table.userId)],
);
