import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '@/lib/api/types';
import type { BestEfforts, RecordDistance } from '@/lib/recording/best-efforts';
import type { Pause } from '@/lib/recording/track';
import type { WorkoutPlayback } from '@/lib/workouts/playback';

/** The raw data of a run, kept from Start until the server has it. */
export const recordings = sqliteTable('recordings', {
  /** Becomes the id of the run. */
  id: text().primaryKey(),
  source: text().$type<Schemas['Run']['source']>().notNull(),
  timeZone: text().notNull(),
  localDate: text().notNull(),
  localTime: text().notNull(),
  isAutopauseEnabled: integer({ mode: 'boolean' }).notNull(),
  /** In the future during the countdown. */
  startedAtMs: integer().notNull(),
  /** The pauses that have ended. */
  pauses: text({ mode: 'json' }).$type<Pause[]>().notNull(),
  pausedAtMs: integer(),
  finishedAtMs: integer(),
  /** Null for a free run. */
  workout: text({ mode: 'json' }).$type<WorkoutPlayback>(),
});

/** Every fix of a recording, unfiltered. */
export const trackPoints = sqliteTable(
  'track_points',
  {
    recordingId: text()
      .notNull()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    t: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    altM: real(),
    accM: real(),
    speedMps: real(),
  },
  (table) => [primaryKey({ columns: [table.recordingId, table.t] })],
);

/** Saved runs, in the shape of the API's `Run`. */
export const runs = sqliteTable(
  'runs',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    notes: text().notNull(),
    source: text().$type<Schemas['Run']['source']>().notNull(),
    startedAt: text().notNull(),
    timeZone: text().notNull(),
    localDate: text().notNull(),
    localTime: text().notNull(),
    distanceM: real().notNull(),
    durationS: real().notNull(),
    elapsedS: real().notNull(),
    elevGainM: real().notNull(),
    polylines: text({ mode: 'json' }).$type<string[]>().notNull(),
    splitTables: text({ mode: 'json' }).$type<Schemas['Run']['splitTables']>().notNull(),
    bestEffortsS: text({ mode: 'json' }).$type<BestEfforts>().notNull(),
    elevationProfileM: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [index('runs_history_index').on(table.localDate, table.startedAt, table.id)],
);

/** An index over `runs.bestEffortsS`. The record of a distance is its first row. */
export const bestEfforts = sqliteTable(
  'best_efforts',
  {
    runId: text()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    distance: text().$type<RecordDistance>().notNull(),
    /** Whole seconds, as displayed: an equal time does not take the record from an earlier run. */
    timeS: integer().notNull(),
    startedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.distance] }),
    index('best_efforts_rank_index').on(table.distance, table.timeS, table.startedAt),
  ],
);

/** The change of each run that the server does not have yet. */
export const runOutbox = sqliteTable('run_outbox', {
  /** A newer change replaces the row under a new id, so the older one's response cannot clear it. */
  id: integer().primaryKey({ autoIncrement: true }),
  runId: text().notNull().unique(),
  /** Why the server refused the change, in the user's words. */
  refusalMessage: text(),
});

/** One row: the position in the server's feed of run changes. */
export const runSyncCursors = sqliteTable('run_sync_cursors', { cursor: text().notNull() });

export type Recording = typeof recordings.$inferSelect;
