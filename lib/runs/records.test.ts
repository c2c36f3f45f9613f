import { openAccountDatabase } from '@/lib/database/database';
import { createMemorySqlite } from '@/test/support/sqlite';
import { createSavedRun, storeRecording } from '@/test/support/tracks';
import { listNewRecords, listRecords } from './records';
import { deleteRun } from './run-repository';

let database;

beforeEach(async () => {
  database = await openAccountDatabase(createMemorySqlite(), 'runner');
});

async function find5kRecord() {
  return (await listRecords(database)).find(({ distance }) => distance === '5k');
}

it('brings back the 25:00 record when the 24:00 run is deleted', async () => {
  const slowerRun = await createSavedRun(database);
  const fasterRun = await createSavedRun(database, { paceS: 288, dayOffset: 1 });
  expect(await find5kRecord()).toMatchObject({ timeS: 1440, runId: fasterRun.id });

  await deleteRun(database, fasterRun.id);

  expect(await find5kRecord()).toMatchObject({ timeS: 1500, runId: slowerRun.id });
});

it('has no record after every run is deleted', async () => {
  const runs = [await createSavedRun(database), await createSavedRun(database, { paceS: 288 })];

  for (const { id } of runs) await deleteRun(database, id);

  expect(await listRecords(database)).toEqual([]);
});

it('reports the first run of a distance as a record without a margin', async () => {
  expect(await listNewRecords(database, await createSavedRun(database))).toEqual([
    { distance: '1k', timeS: 300, marginS: null },
    { distance: '5k', timeS: 1500, marginS: null },
  ]);
});

it('reports the margin that an unsaved run gained', async () => {
  await createSavedRun(database);

  const run = await storeRecording(database, { paceS: 288, dayOffset: 1 });

  expect(await listNewRecords(database, run)).toContainEqual({
    distance: '5k',
    timeS: 1440,
    marginS: 60,
  });
});

it('leaves the record with the earlier of two equal runs', async () => {
  const laterRun = await createSavedRun(database, { dayOffset: 1 });
  const earlierRun = await createSavedRun(database);

  expect(await listNewRecords(database, laterRun)).toEqual([]);
  expect((await find5kRecord()).runId).toBe(earlierRun.id);
});
