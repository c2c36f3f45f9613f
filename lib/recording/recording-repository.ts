import { eq, getTableColumns, isNull } from 'drizzle-orm';
import { chunk, omit } from 'es-toolkit';
import type { LocalDatabase } from '@/lib/database/database';
import { recordings, runs, trackPoints, type Recording } from '@/lib/database/schema/runs';
import type { TrackPoint } from './track';

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const POINTS_PER_INSERT = 1000;

export async function writeRecording(database: LocalDatabase, recording: Recording): Promise<void> {
  await database
    .insert(recordings)
    .values(recording)
    .onConflictDoUpdate({ target: recordings.id, set: recording });
}

export function findRecording(database: LocalDatabase, id: string): Promise<Recording | undefined> {
  return database.select().from(recordings).where(eq(recordings.id, id)).get();
}

/** Returns the recording that is in progress, or finished and not yet saved as a run. */
export function findUnsavedRecording(database: LocalDatabase): Promise<Recording | undefined> {
  return database
    .select(getTableColumns(recordings))
    .from(recordings)
    .leftJoin(runs, eq(runs.id, recordings.id))
    .where(isNull(runs.id))
    .get();
}

export async function deleteRecording(database: LocalDatabase, id: string): Promise<void> {
  await database.delete(recordings).where(eq(recordings.id, id));
}

/** Ignores a point whose timestamp the recording already has. */
export async function insertTrackPoints(
  database: LocalDatabase,
  recordingId: string,
  points: TrackPoint[],
): Promise<void> {
  for (const batch of chunk(points, POINTS_PER_INSERT)) {
    await database
      .insert(trackPoints)
      .values(batch.map((point) => ({ ...point, recordingId })))
      .onConflictDoNothing();
  }
}

export function listTrackPoints(
  database: LocalDatabase,
  recordingId: string,
): Promise<TrackPoint[]> {
  return database
    .select(omit(getTableColumns(trackPoints), ['recordingId']))
    .from(trackPoints)
    .where(eq(trackPoints.recordingId, recordingId))
    .orderBy(trackPoints.t);
}
