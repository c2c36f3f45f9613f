import {
  bigserial,
  date,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Run, RunUpload } from '../../features/runs/schemas.js';
import { createdAtColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

export const runSource = pgEnum('run_source', ['free', 'workout']);

/** The app computes every metric. The fields are described in `runSchema`. */
export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    notes: text().notNull(),
    source: runSource().notNull(),
    startedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    timeZone: text().notNull(),
    localDate: date().notNull(),
    localTime: text().notNull(),
    distanceM: doublePrecision().notNull(),
    durationS: doublePrecision().notNull(),
    elapsedS: doublePrecision().notNull(),
    elevGainM: doublePrecision().notNull(),
    polylines: text().array().notNull(),
    splitTables: jsonb().$type<Run['splitTables']>().notNull(),
    bestEffortsS: jsonb().$type<Run['bestEffortsS']>().notNull(),
    elevationProfileM: jsonb().$type<number[]>().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId, table.localDate)],
);

/** The unfiltered recording of a run. */
export const runTracks = pgTable('run_tracks', {
  runId: uuid()
    .primaryKey()
    .references(() => runs.id, { onDelete: 'cascade' }),
  points: jsonb().$type<RunUpload['points']>().notNull(),
  pauses: jsonb().$type<RunUpload['pauses']>().notNull(),
});

/** The latest change of each run. A row whose run no longer exists is its tombstone. */
export const runRevisions = pgTable(
  'run_revisions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    runId: uuid().notNull(),
    revision: bigserial({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.runId] }),
    index().on(table.userId, table.revision),
  ],
);

export type RunRow = typeof runs.$inferSelect;
