import { randomUUID } from 'node:crypto';

const STARTED_AT_MS = Date.parse('2026-03-08T20:00:00.000Z');

export const RUN_FIELDS = {
  title: 'Morning run',
  notes: '',
  source: 'free',
  startedAt: new Date(STARTED_AT_MS).toISOString(),
  timeZone: 'Australia/Brisbane',
  localDate: '2026-03-09',
  localTime: '06:00',
  distanceM: 1200,
  durationS: 360,
  elapsedS: 400,
  elevGainM: 12.5,
  polylines: ['n~sfD_ejd\\nbA?'],
  splitTables: {
    km: {
      splits: [{ distanceM: 1000, paceS: 300, elevDeltaM: 10 }],
      partialSplit: { distanceM: 200, paceS: 300, elevDeltaM: 2.5 },
    },
    mi: { splits: [], partialSplit: { distanceM: 1200, paceS: 482.8, elevDeltaM: 12.5 } },
  },
  bestEffortsS: { '1k': 300 },
  elevationProfileM: [10, 15, 22.5],
};

export const RUN_TRACK = {
  points: [
    { t: STARTED_AT_MS, lat: -27.47, lng: 153.02, altM: 10, accM: 5, speedMps: null },
    { t: STARTED_AT_MS + 360_000, lat: -27.4808, lng: 153.02, altM: 22.5, accM: 5, speedMps: 3.3 },
  ],
  pauses: [[STARTED_AT_MS + 360_000, STARTED_AT_MS + 400_000]],
};

export function putRun(runner, runId, overrides = {}) {
  return runner.api.put(`/runs/${runId}`).send({ ...RUN_FIELDS, ...RUN_TRACK, ...overrides });
}

/** Uploads a run and returns its id. */
export async function createRun(runner, overrides = {}) {
  const runId = randomUUID();
  await putRun(runner, runId, overrides).expect(204);
  return runId;
}

/** The fields of a run that starts at the Luxon `dateTime`, in that value's time zone. */
export function getStartFields(dateTime) {
  return {
    startedAt: dateTime.toUTC().toISO(),
    timeZone: dateTime.zoneName,
    localDate: dateTime.toISODate(),
    localTime: dateTime.toFormat('HH:mm'),
  };
}
