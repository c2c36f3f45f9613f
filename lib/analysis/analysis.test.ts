import { openAccountDatabase } from '@/lib/database/database';
import { estimateThresholdPaceS, findReferenceEffort } from '@/lib/training/zones';
import { createMemorySqlite } from '@/test/support/sqlite';
import { createSavedRun } from '@/test/support/tracks';
import { analyzeRuns } from './analysis';

/** A Monday, and the date of a run with a `dayOffset` of zero. */
const TODAY = '2026-03-09';

let database;

async function listRunCounts(period) {
  const { totals } = await analyzeRuns(database, period, TODAY);
  return totals.map(({ startDate, runCount }) => [startDate, runCount]);
}

beforeEach(async () => {
  database = await openAccountDatabase(createMemorySqlite(), 'runner');
});

it('totals weeks from Monday, including those without a run', async () => {
  for (const dayOffset of [0, -8, -14]) await createSavedRun(database, { dayOffset });

  expect((await listRunCounts('week')).slice(-3)).toEqual([
    ['2026-02-23', 2],
    ['2026-03-02', 0],
    ['2026-03-09', 1],
  ]);
});

it('totals calendar months', async () => {
  for (const dayOffset of [0, -8, -9]) await createSavedRun(database, { dayOffset });

  expect((await listRunCounts('month')).slice(-2)).toEqual([
    ['2026-02-01', 1],
    ['2026-03-01', 2],
  ]);
});

it('has no zones without a best effort', async () => {
  expect((await analyzeRuns(database, 'week', TODAY)).zones).toBeNull();
});

it('counts the time of each run in the zone of its pace', async () => {
  await createSavedRun(database, { paceS: 300 });
  await createSavedRun(database, { paceS: 380, dayOffset: -1 });

  const { zones } = await analyzeRuns(database, 'week', TODAY);

  expect(zones.times.map(({ durationS }) => Math.round(durationS))).toEqual([0, 1976, 0, 0, 1560]);
});

it('takes the pace of a one-hour record as the threshold', () => {
  expect(estimateThresholdPaceS({ distance: '10k', timeS: 3600 })).toBe(360);
});

it('bases the zones on the strongest record of 5K or more', () => {
  const efforts = [
    { distance: '1k', timeS: 180 },
    { distance: '5k', timeS: 1490 },
    { distance: '10k', timeS: 3000 },
  ];

  expect(findReferenceEffort(efforts).distance).toBe('10k');
});
