import { mkdtemp, readdir } from 'node:fs/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createFace } from './support/fake-vision.js';
import { createSearchFixture } from './support/search.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const { mediaStore, vision } = server.context;
const raceA = await createSearchFixture(server);
const raceB = await createSearchFixture(server);
const photoIdInA = await raceA.publishFaces(createFace('runner', '77'));
await raceB.publishFaces(createFace('runner', '77'));

/** The rows of every table, the job queue's included, except the rate limits' request counts. */
async function dumpTables() {
  const { rows } = await server.database.execute(sql`
    select tablename, table_to_xml(format('%I.%I', schemaname, tablename), true, false, '')
    from pg_tables
    where schemaname in ('public', 'graphile_worker') and tablename <> 'rate_limits'
    order by schemaname, tablename
  `);
  return rows;
}

it('acceptance check 3: a selfie search in event A returns only the photos of A', async () => {
  expect(await raceA.searchSelfie('runner')).toEqual([[photoIdInA, 'face']]);
});

it('acceptance check 3: the selfie leaves nothing in the database or the job queue', async () => {
  const tablesBefore = await dumpTables();

  await raceA.searchSelfie('runner');

  expect(await dumpTables()).toEqual(tablesBefore);
});

it('acceptance check 3: the selfie leaves no media file and no temporary file', async () => {
  vi.stubEnv('TMPDIR', await mkdtemp(mediaStore.getPath('temporary-')));
  const filesBefore = await readdir(mediaStore.directory, { recursive: true });

  await raceA.searchSelfie('runner');

  expect(await readdir(mediaStore.directory, { recursive: true })).toEqual(filesBefore);
});

it('acceptance check 3: the log holds only the method, path and status of the search', async () => {
  server.logLines.length = 0;

  await raceA.searchSelfie('runner');

  const path = `/events/${raceA.event.id}/search/selfie`;
  expect(server.logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: expect.any(Number),
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      req: { id: expect.any(String), method: 'POST', path },
      res: { statusCode: 200 },
      responseTime: expect.any(Number),
      msg: 'request completed',
    },
  ]);
});

it('acceptance check 3: nothing in memory refers to the selfie or its embedding', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  vision.selfieReferences = [];

  await raceA.searchSelfie('runner');
  collectGarbage();

  expect(vision.selfieReferences.map((reference) => reference.deref())).toEqual([
    undefined,
    undefined,
  ]);
});
