import { and, eq, lt } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/database/database';
import { bestEfforts, runs } from '@/lib/database/schema/runs';
import { RECORD_DISTANCES, type RecordDistance } from '@/lib/recording/best-efforts';
import type { Run } from './run-repository';

export interface PersonalRecord extends Pick<Run, 'title' | 'localDate'> {
  distance: RecordDistance;
  timeS: number;
  runId: string;
}

export interface NewRecord {
  distance: RecordDistance;
  timeS: number;
  /** Seconds gained on the previous record, or null for the first run of this distance. */
  marginS: number | null;
}

function findRecord(
  database: LocalDatabase,
  distance: RecordDistance,
  startedBefore?: string,
): Promise<PersonalRecord | undefined> {
  return database
    .select({
      distance: bestEfforts.distance,
      timeS: bestEfforts.timeS,
      runId: bestEfforts.runId,
      title: runs.title,
      localDate: runs.localDate,
    })
    .from(bestEfforts)
    .innerJoin(runs, eq(runs.id, bestEfforts.runId))
    .where(
      and(
        eq(bestEfforts.distance, distance),
        startedBefore ? lt(bestEfforts.startedAt, startedBefore) : undefined,
      ),
    )
    .orderBy(bestEfforts.timeS, bestEfforts.startedAt)
    .limit(1)
    .get();
}

/** Returns the current record of each distance that has one, shortest distance first. */
export async function listRecords(database: LocalDatabase): Promise<PersonalRecord[]> {
  const records = await Promise.all(
    RECORD_DISTANCES.map((distance) => findRecord(database, distance)),
  );
  return records.filter((record) => record !== undefined);
}

/** Returns the distances at which `run`, saved or not, beat every run that started before it. */
export async function listNewRecords(database: LocalDatabase, run: Run): Promise<NewRecord[]> {
  const newRecords: NewRecord[] = [];
  for (const distance of RECORD_DISTANCES) {
    const effortS = run.bestEffortsS[distance];
    if (effortS === undefined) continue;
    const timeS = Math.round(effortS);
    const previousRecord = await findRecord(database, distance, run.startedAt);
    const marginS = previousRecord ? previousRecord.timeS - timeS : null;
    if (marginS === null || marginS > 0) newRecords.push({ distance, timeS, marginS });
  }
  return newRecords;
}
