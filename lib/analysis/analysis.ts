import { between } from 'drizzle-orm';
import { compact, rangeRight, sumBy } from 'es-toolkit';
import type { LocalDatabase } from '@/lib/database/database';
import { runs } from '@/lib/database/schema/runs';
import { addLocalDays, getPeriodStart, type Period } from '@/lib/runs/calendar';
import { EMPTY_TOTALS, listPeriodTotals, type PeriodTotals } from '@/lib/runs/history';
import { listRecords } from '@/lib/runs/records';
import {
  estimateThresholdPaceS,
  findReferenceEffort,
  getZoneId,
  ZONE_IDS,
  type Effort,
  type ZoneId,
} from '@/lib/training/zones';

const PERIOD_COUNT = 12;

export interface ZoneAnalysis {
  referenceEffort: Effort;
  thresholdPaceS: number;
  times: { zoneId: ZoneId; durationS: number }[];
}

export interface Analysis {
  period: Period;
  /** The last `PERIOD_COUNT` weeks or months, oldest first, including those without a run. */
  totals: PeriodTotals[];
  /** Null until the runner has a best effort. */
  zones: ZoneAnalysis | null;
}

/** The phone keeps no track of a synced run, so each kilometre split counts in one zone. */
async function analyzeZones(
  database: LocalDatabase,
  fromDate: string,
  toDate: string,
): Promise<ZoneAnalysis | null> {
  const referenceEffort = findReferenceEffort(await listRecords(database));
  if (!referenceEffort) return null;
  const thresholdPaceS = estimateThresholdPaceS(referenceEffort);
  const rows = await database
    .select({ splitTables: runs.splitTables })
    .from(runs)
    .where(between(runs.localDate, fromDate, toDate));
  const splits = rows.flatMap(({ splitTables: { km } }) =>
    compact([...km.splits, km.partialSplit]),
  );
  const times = ZONE_IDS.map((zoneId) => ({
    zoneId,
    durationS: sumBy(
      splits.filter(({ paceS }) => getZoneId(paceS, thresholdPaceS) === zoneId),
      ({ paceS, distanceM }) => (paceS * distanceM) / 1000,
    ),
  }));
  return { referenceEffort, thresholdPaceS, times };
}

export async function analyzeRuns(
  database: LocalDatabase,
  period: Period,
  today: string,
): Promise<Analysis> {
  const fromDate = getPeriodStart(today, period, 1 - PERIOD_COUNT);
  const toDate = addLocalDays(getPeriodStart(today, period, 1), -1);
  const rows = await listPeriodTotals(database, period, fromDate);
  const totals = rangeRight(PERIOD_COUNT).map((periodsAgo) => {
    const startDate = getPeriodStart(today, period, -periodsAgo);
    return rows.find((row) => row.startDate === startDate) ?? { ...EMPTY_TOTALS, startDate };
  });
  return { period, totals, zones: await analyzeZones(database, fromDate, toDate) };
}
