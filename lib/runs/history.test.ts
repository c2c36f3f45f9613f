import { range } from 'es-toolkit';
import { openAccountDatabase } from '@/lib/database/database';
import { createMemorySqlite } from '@/test/support/sqlite';
import { createSavedRun, storeRecording } from '@/test/support/tracks';
import { getMonthTotals, listHistoryPage, listWeekTotals } from './history';
import { saveRun } from './run-repository';

let database;

beforeEach(async () => {
  database = await openAccountDatabase(createMemorySqlite(), 'runner');
});

async function createRunsOnDays(dayOffsets) {
  for (const dayOffset of dayOffsets) await createSavedRun(database, { dayOffset });
}

it('lists the newest run first', async () => {
  await createRunsOnDays([1, 2, 0]);

  const { items } = await listHistoryPage(database);

  expect(items.map(({ localDate }) => localDate)).toEqual([
    '2026-03-11',
    '2026-03-10',
    '2026-03-09',
  ]);
});

it('pages through runs with the same start without a gap or a repeat', async () => {
  const run = await storeRecording(database);
  const runIds = range(25).map((index) => `run-${99 - index}`);
  for (const id of runIds) await saveRun(database, { ...run, id });

  const firstPage = await listHistoryPage(database);
  const secondPage = await listHistoryPage(database, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(runIds);
  expect(secondPage.nextCursor).toBeNull();
});

it('totals each day from Monday to Sunday', async () => {
  await createRunsOnDays([-1, 0, 0, 6, 7]);

  const days = await listWeekTotals(database, '2026-03-09');

  expect(days.map(({ distanceM }) => distanceM)).toEqual([10_400, 0, 0, 0, 0, 0, 5200]);
});

it('totals a month from its first day to its last', async () => {
  await createRunsOnDays([-9, -8, 22, 23]);

  expect(await getMonthTotals(database, '2026-03')).toEqual({
    runCount: 2,
    distanceM: 10_400,
    durationS: 3120,
  });
});
