import { between, count, desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { pick, range, sumBy } from 'es-toolkit';
import type { Page } from '@/lib/api/types';
import type { LocalDatabase } from '@/lib/database/database';
import { runOutbox, runs } from '@/lib/database/schema/runs';
import { addLocalDays, type Period } from './calendar';
import type { Run } from './run-repository';

const PAGE_SIZE = 20;
const HISTORY_FIELDS = [
  'id',
  'title',
  'startedAt',
  'localDate',
  'localTime',
  'distanceM',
  'durationS',
  'polylines',
] as const;

export type HistoryRun = Pick<Run, (typeof HISTORY_FIELDS)[number]>;

export interface RunTotals {
  runCount: number;
  distanceM: number;
  durationS: number;
}

export interface DayTotals extends RunTotals {
  localDate: string;
}

export interface PeriodTotals extends RunTotals {
  startDate: string;
}

export interface UnsyncedRun {
  runId: string;
  /** Null while the run only waits for a connection. */
  refusalMessage: string | null;
}

export const EMPTY_TOTALS: RunTotals = { runCount: 0, distanceM: 0, durationS: 0 };

const totalsSelection = {
  runCount: count(),
  distanceM: sql<number>`total(${runs.distanceM})`,
  durationS: sql<number>`total(${runs.durationS})`,
};

const PERIOD_STARTS = {
  week: sql<string>`date(${runs.localDate}, 'weekday 0', '-6 days')`,
  month: sql<string>`date(${runs.localDate}, 'start of month')`,
};

export function sumTotals(totals: RunTotals[]): RunTotals {
  return {
    runCount: sumBy(totals, ({ runCount }) => runCount),
    distanceM: sumBy(totals, ({ distanceM }) => distanceM),
    durationS: sumBy(totals, ({ durationS }) => durationS),
  };
}

/** Lists runs newest first. `cursor` is the sort key of the previous page's last run. */
export async function listHistoryPage(
  database: LocalDatabase,
  cursor?: string,
): Promise<Page<HistoryRun>> {
  const sortColumns = [runs.localDate, runs.startedAt, runs.id];
  const rows = await database
    .select(pick(getTableColumns(runs), HISTORY_FIELDS))
    .from(runs)
    .where(cursor ? sql`${sortColumns} < ${cursor.split(' ')}` : undefined)
    .orderBy(...sortColumns.map(desc))
    .limit(PAGE_SIZE + 1);
  const lastRun = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRun ? `${lastRun.localDate} ${lastRun.startedAt} ${lastRun.id}` : null,
  };
}

export async function getLifetimeTotals(database: LocalDatabase): Promise<RunTotals> {
  const [totals = EMPTY_TOTALS] = await database.select(totalsSelection).from(runs);
  return totals;
}

export async function getMonthTotals(database: LocalDatabase, month: string): Promise<RunTotals> {
  const [totals = EMPTY_TOTALS] = await database
    .select(totalsSelection)
    .from(runs)
    .where(between(runs.localDate, `${month}-01`, `${month}-31`));
  return totals;
}

/** Returns the totals of each of the seven days from `weekStart`. */
export async function listWeekTotals(
  database: LocalDatabase,
  weekStart: string,
): Promise<DayTotals[]> {
  const rows = await database
    .select({ localDate: runs.localDate, ...totalsSelection })
    .from(runs)
    .where(between(runs.localDate, weekStart, addLocalDays(weekStart, 6)))
    .groupBy(runs.localDate);
  return range(7).map((dayIndex) => {
    const localDate = addLocalDays(weekStart, dayIndex);
    return rows.find((row) => row.localDate === localDate) ?? { ...EMPTY_TOTALS, localDate };
  });
}

/** Returns the totals of each week or month that has a run on or after `fromDate`. */
export function listPeriodTotals(
  database: LocalDatabase,
  period: Period,
  fromDate: string,
): Promise<PeriodTotals[]> {
  return database
    .select({ startDate: PERIOD_STARTS[period], ...totalsSelection })
    .from(runs)
    .where(gte(runs.localDate, fromDate))
    .groupBy(PERIOD_STARTS[period]);
}

export function listUnsyncedRuns(database: LocalDatabase): Promise<UnsyncedRun[]> {
  return database
    .select({ runId: runOutbox.runId, refusalMessage: runOutbox.refusalMessage })
    .from(runOutbox)
    .innerJoin(runs, eq(runs.id, runOutbox.runId));
}
