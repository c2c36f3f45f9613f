import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { beforeEach, describe, expect, it } from 'vitest';
import { challengeEntries } from '../src/db/schema/training.js';
import { createRunner } from './support/factories.js';
import { createRun, getStartFields } from './support/runs.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const stranger = await createRunner(server);
let runner;

beforeEach(async () => {
  runner = await createRunner(server);
});

async function listItems(user, path) {
  return (await user.api.get(path).expect(200)).body.items;
}

describe('weekly goals', () => {
  const GOAL = { metric: 'runs', target: 3 };

  it('keeps the last goal saved for a week', async () => {
    await runner.api
      .put('/goals/2026-03-09')
      .send({ metric: 'distance', target: 20_000 })
      .expect(204);
    await runner.api.put('/goals/2026-03-09').send(GOAL).expect(204);

    expect(await listItems(runner, '/goals')).toEqual([{ weekStart: '2026-03-09', ...GOAL }]);
  });

  it('lists no goal of another user', async () => {
    await runner.api.put('/goals/2026-03-09').send(GOAL).expect(204);

    expect(await listItems(stranger, '/goals')).toEqual([]);
  });

  it('rejects a week that does not start on a Monday', async () => {
    const response = await runner.api.put('/goals/2026-03-10').send(GOAL);

    expect(response.body.message).toContain('Must be a Monday');
  });
});

describe('workout starts', () => {
  const LIST_PATH = '/workout-starts?fromDate=2026-03-09';

  function saveStart(localDate, id = randomUUID()) {
    return runner.api.put(`/workout-starts/${id}`).send({ localDate }).expect(204);
  }

  it('keeps the first date of a repeated start', async () => {
    const id = randomUUID();
    await saveStart('2026-03-09', id);
    await saveStart('2026-03-01', id);

    expect(await listItems(runner, LIST_PATH)).toEqual([{ id, localDate: '2026-03-09' }]);
  });

  it('leaves out starts before the date', async () => {
    await saveStart('2026-03-08');

    expect(await listItems(runner, LIST_PATH)).toEqual([]);
  });

  it('lists no start of another user', async () => {
    await saveStart('2026-03-09');

    expect(await listItems(stranger, LIST_PATH)).toEqual([]);
  });
});

describe('challenges', () => {
  const MONTH = DateTime.utc().toFormat('yyyy-MM');
  const ENTRY_PATH = `/challenges/${MONTH}/50k/entry`;

  async function get50k(month = MONTH) {
    return (await listItems(runner, `/challenges?month=${month}`)).find(
      ({ kind }) => kind === '50k',
    );
  }

  function run50k(start = DateTime.utc()) {
    return createRun(runner, {
      ...getStartFields(start),
      distanceM: 50_000,
      durationS: 18_000,
      elapsedS: 18_000,
    });
  }

  it('has challenges in any month', async () => {
    expect(await listItems(runner, '/challenges?month=2090-07')).toHaveLength(4);
  });

  it('counts a participant who joins twice once', async () => {
    const { participantCount } = await get50k();

    await runner.api.put(ENTRY_PATH).expect(204);
    await runner.api.put(ENTRY_PATH).expect(204);

    expect(await get50k()).toMatchObject({
      isJoined: true,
      participantCount: participantCount + 1,
    });
  });

  it('undoes a join on leaving', async () => {
    const expected = await get50k();
    await runner.api.put(ENTRY_PATH).expect(204);

    await runner.api.delete(ENTRY_PATH).expect(204);

    expect(await get50k()).toEqual(expected);
  });

  it('counts the runs of the month before joining', async () => {
    await run50k();
    await runner.api.put(ENTRY_PATH).expect(204);

    expect(await get50k()).toMatchObject({ progress: 50_000, isCompleted: true });
  });

  it('takes back the progress of a deleted run', async () => {
    await runner.api.put(ENTRY_PATH).expect(204);

    await runner.api.delete(`/runs/${await run50k()}`).expect(204);

    expect(await get50k()).toMatchObject({ progress: 0, isCompleted: false });
  });

  it('counts a run in the month of its own time zone', async () => {
    await run50k(DateTime.fromISO('2026-01-01T00:00', { zone: 'Europe/Paris' }));

    expect((await get50k('2026-01')).progress).toBe(50_000);
  });

  it('keeps the badge of a past month', async () => {
    await run50k(DateTime.utc(2025, 6, 1));
    await server.database
      .insert(challengeEntries)
      .values({ month: '2025-06', kind: '50k', userId: runner.id });

    const { body } = await runner.api.get(`/challenges?month=${MONTH}`);

    expect(body.badges).toMatchObject([{ month: '2025-06', kind: '50k' }]);
  });

  it('refuses to join a past month', async () => {
    const response = await runner.api.put('/challenges/2025-06/50k/entry');

    expect(response.body.code).toBe('challenge_not_open');
  });
});
