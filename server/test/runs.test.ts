import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { runTracks } from '../src/db/schema/runs.js';
import { createRunner } from './support/factories.js';
import { createRun, putRun, RUN_FIELDS, RUN_TRACK } from './support/runs.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const stranger = await createRunner(server);
let runner;

beforeEach(async () => {
  runner = await createRunner(server);
});

async function listChanges(user, query = {}) {
  return (await user.api.get('/runs/changes').query(query).expect(200)).body;
}

function selectTracks(runId) {
  return server.database.select().from(runTracks).where(eq(runTracks.runId, runId));
}

describe('saving', () => {
  it('returns the summary unchanged', async () => {
    const id = await createRun(runner);

    expect((await listChanges(runner)).items).toEqual([{ id, run: { id, ...RUN_FIELDS } }]);
  });

  it('stores the track and its pauses', async () => {
    const runId = await createRun(runner);

    expect(await selectTracks(runId)).toEqual([{ runId, ...RUN_TRACK }]);
  });

  it('stores one run for concurrent repeats', async () => {
    const runId = randomUUID();

    await Promise.all([putRun(runner, runId).expect(204), putRun(runner, runId).expect(204)]);

    expect((await listChanges(runner)).items).toHaveLength(1);
  });

  it('accepts the track of a five-hour run', async () => {
    const runId = await createRun(runner, { points: Array(18_000).fill(RUN_TRACK.points[0]) });

    expect((await selectTracks(runId))[0].points).toHaveLength(18_000);
  });

  it.each([
    ['distanceM', { distanceM: 42_195 }],
    ['durationS', { durationS: 500 }],
    ['elevGainM', { elevGainM: 9000 }],
    ['bestEffortsS.5k', { bestEffortsS: { '5k': 390 } }],
    ['bestEffortsS.1k', { bestEffortsS: { '1k': 30 } }],
    ['splitTables.km', { distanceM: 500, bestEffortsS: {} }],
    ['startedAt', { startedAt: '2150-01-01T00:00:00.000Z' }],
    ['localDate', { localDate: '2026-04-01' }],
    ['polylines', { polylines: ['?'.repeat(600_000)] }],
  ])('refuses an impossible %s', async (field, overrides) => {
    const response = await putRun(runner, randomUUID(), overrides).expect(422);

    expect(response.body).toEqual({
      code: 'impossible_run',
      message: expect.stringContaining(field),
    });
  });
});

describe('changes', () => {
  it('pages in the order of change', async () => {
    const runIds = [await createRun(runner), await createRun(runner), await createRun(runner)];

    const firstPage = await listChanges(runner, { limit: 2 });
    const secondPage = await listChanges(runner, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(runIds);
  });

  it('lists only the edit made after syncCursor', async () => {
    const runId = await createRun(runner);
    await createRun(runner);
    const { syncCursor } = await listChanges(runner);

    await runner.api.patch(`/runs/${runId}`).send({ title: ' Hill  reps ', notes: 'Windy' });

    expect((await listChanges(runner, { cursor: syncCursor })).items).toMatchObject([
      { id: runId, run: { title: 'Hill reps', notes: 'Windy' } },
    ]);
  });
});

describe('deleting', () => {
  it('leaves a tombstone and no track', async () => {
    const id = await createRun(runner);

    await runner.api.delete(`/runs/${id}`).expect(204);

    expect((await listChanges(runner)).items).toEqual([{ id, run: null }]);
    expect(await selectTracks(id)).toEqual([]);
  });

  it('wins over an upload that arrives later', async () => {
    const runId = randomUUID();
    await runner.api.delete(`/runs/${runId}`).expect(204);

    expect((await putRun(runner, runId)).body.code).toBe('run_deleted');
  });
});

describe('another user', () => {
  it('cannot overwrite, edit or delete the run', async () => {
    const id = await createRun(runner);

    await putRun(stranger, id, { title: 'Replaced' }).expect(403);
    await stranger.api.patch(`/runs/${id}`).send({ title: 'Edited', notes: '' }).expect(404);
    await stranger.api.delete(`/runs/${id}`);

    expect((await listChanges(runner)).items).toEqual([{ id, run: { id, ...RUN_FIELDS } }]);
  });

  it('cannot read the run through a tombstone of the same id', async () => {
    const id = await createRun(stranger);

    await runner.api.delete(`/runs/${id}`);

    expect((await listChanges(runner)).items).toEqual([{ id, run: null }]);
  });
});
