import {
  bigint,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { runs } from './runs.js';
import { users } from './users.js';

export const trainingMetric = pgEnum('training_metric', ['distance', 'runs']);

/** A goal holds from `weekStart` until the week of the user's next row. */
export const weeklyGoals = pgTable(
  'weekly_goals',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    weekStart: date().notNull(),
    metric: trainingMetric().notNull(),
    /** Metres or runs. Null ends the previous goal. */
    target: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.weekStart] })],
);

/** Has no reference to a run: a start counts even if its run is discarded or deleted. */
export const workoutStarts = pgTable(
  'workout_starts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    localDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** `kind` names one of `CHALLENGE_DEFINITIONS`. Progress is derived from the runs of `month`. */
export const challengeEntries = pgTable(
  'challenge_entries',
  {
    month: text().notNull(),
    kind: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...createdAtColumn,
  },
  (table) => [
    primaryKey({ columns: [table.month, table.kind, table.userId] }),
    index().on(table.userId),
  ],
);

/** The H3 cells that each run passes through. */
export const runCells = pgTable(
  'run_cells',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cellId: bigint({ mode: 'bigint' }).notNull(),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.cellId, table.runId] }),
    index().on(table.runId),
  ],
);

/** `runCells` aggregated by user and cell. `lat` and `lng` are the centre of the cell. */
export const territoryCells = pgTable(
  'territory_cells',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cellId: bigint({ mode: 'bigint' }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    areaM2: doublePrecision().notNull(),
    /** The earliest `localDate` of a run through the cell. */
    firstRunDate: date().notNull(),
    lastRunAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.cellId] })],
);
