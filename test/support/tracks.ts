import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { buildRun } from '@/lib/recording/build-run';
import { unprojectPoint } from '@/lib/recording/geometry';
import { insertTrackPoints, writeRecording } from '@/lib/recording/recording-repository';
import { getLocalDateTime } from '@/lib/runs/calendar';
import { saveRun } from '@/lib/runs/run-repository';

export const START_MS = Date.parse('2026-03-09T07:00:00Z');
/** 5:00 per kilometre. */
export const BASE_SPEED_MPS = 1000 / 300;

const ORIGIN = { lat: 38.7, lng: -9.14 };

export function getTimeMs(second) {
  return START_MS + second * 1000;
}

/** A fix `second` seconds after `START_MS` and `northM` metres along a straight course. */
export function createFix(second, northM, { eastM = 0, ...fields } = {}) {
  const position = unprojectPoint(ORIGIN, { x: eastM, y: northM });
  return { t: getTimeMs(second), ...position, altM: 20, accM: 5, speedMps: null, ...fields };
}

/** One fix a second, both ends included, at a constant speed since second 0. */
export function createSteadyFixes(fromSecond, toSecond, speedMps = BASE_SPEED_MPS) {
  return range(fromSecond, toSecond + 1).map((second) => createFix(second, second * speedMps));
}

/** Stores a finished 5.2 km recording, `dayOffset` days after `START_MS`, and returns its unsaved run. */
export async function storeRecording(
  database,
  { id = randomUUID(), paceS = 300, dayOffset = 0 } = {},
) {
  const offsetMs = dayOffset * 86_400_000;
  const points = createSteadyFixes(0, Math.round(5.2 * paceS), 1000 / paceS).map((fix, index) => ({
    ...fix,
    t: fix.t + offsetMs,
    altM: 20 + index / 50,
  }));
  const recording = {
    id,
    source: 'free',
    timeZone: 'UTC',
    ...getLocalDateTime(START_MS + offsetMs, 0),
    isAutopauseEnabled: true,
    startedAtMs: START_MS + offsetMs,
    pauses: [],
    pausedAtMs: null,
    finishedAtMs: points.at(-1).t,
  };
  await writeRecording(database, recording);
  await insertTrackPoints(database, id, points);
  return buildRun(recording, recording.finishedAtMs, points);
}

export async function createSavedRun(database, options) {
  const run = await storeRecording(database, options);
  await saveRun(database, run);
  return run;
}
