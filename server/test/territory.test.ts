import { encode } from '@googlemaps/polyline-codec';
import { range } from 'es-toolkit';
import { DateTime } from 'luxon';
import { beforeEach, expect, it } from 'vitest';
import { MAX_SHAPE_COUNT } from '../src/features/territory/service.js';
import { createRunner } from './support/factories.js';
import { createRun, getStartFields } from './support/runs.js';
import { subscribeUser } from './support/subscriptions.js';
import { startTestServer } from './support/test-server.js';

const MONTH = DateTime.utc().toFormat('yyyy-MM');
const REGION = { south: 38.69, north: 38.72, west: -9.16, east: -9.11 };

const server = await startTestServer();
let runner;

beforeEach(async () => {
  runner = await createRunner(server);
});

function encodeStreet(lng, lengthDegrees = 0.01) {
  return encode([
    { lat: 38.7, lng },
    { lat: 38.7 + lengthDegrees, lng },
  ]);
}

function runStreets(lngs, daysAgo = 0) {
  return createRun(runner, {
    ...getStartFields(DateTime.utc().minus({ days: daysAgo })),
    polylines: lngs.map((lng) => encodeStreet(lng)),
  });
}

async function getTerritory(user = runner) {
  return (await user.api.get('/territory').query({ month: MONTH }).expect(200)).body;
}

async function listShapes(region = REGION) {
  const query = { month: MONTH, ...region };
  return (await runner.api.get('/territory/shapes').query(query).expect(200)).body.items;
}

it('shows none of another runner’s cells', async () => {
  await runStreets([-9.14]);

  expect(await getTerritory(await createRunner(server))).toEqual({
    windowDays: 30,
    cellCount: 0,
    areaM2: 0,
    newCellCount: 0,
    homeRegion: null,
  });
});

it('sends one hexagon for each cell of a small region', async () => {
  await runStreets([-9.14]);

  const { cellCount } = await getTerritory();

  expect(cellCount).toBeGreaterThan(8);
  expect((await listShapes()).map(({ boundary }) => boundary.length)).toEqual(
    Array(cellCount).fill(6),
  );
});

it('counts a repeated street once', async () => {
  await runStreets([-9.14]);
  const expected = await getTerritory();

  await runStreets([-9.14]);

  expect((await getTerritory()).cellCount).toBe(expected.cellCount);
});

it('hides cells older than 30 days from a free user', async () => {
  await runStreets([-9.14], 31);

  expect((await getTerritory()).cellCount).toBe(0);
  expect(await listShapes()).toEqual([]);
});

it('shows all time to a subscriber', async () => {
  await runStreets([-9.14], 400);
  await subscribeUser(server, runner);

  expect((await getTerritory()).windowDays).toBeNull();
  expect(await listShapes()).not.toEqual([]);
});

it('does not count a cell of an earlier month as new', async () => {
  await runStreets([-9.14]);
  await runStreets([-9.14], 60);

  expect((await getTerritory()).newCellCount).toBe(0);
});

it('removes only the cells that no other run covers', async () => {
  await runStreets([-9.14]);
  const expected = await getTerritory();
  const runId = await runStreets([-9.14, -9.12]);

  await runner.api.delete(`/runs/${runId}`).expect(204);

  expect(await getTerritory()).toEqual({ ...expected, areaM2: expect.closeTo(expected.areaM2) });
});

it('moves a cell out of the free window when its recent run is deleted', async () => {
  await runStreets([-9.14], 60);
  const runId = await runStreets([-9.14]);

  await runner.api.delete(`/runs/${runId}`).expect(204);

  expect((await getTerritory()).cellCount).toBe(0);
});

it('says that the shapes of a large region are merged', async () => {
  await runStreets([-9.14]);

  const { body } = await runner.api
    .get('/territory/shapes')
    .query({ month: MONTH, south: -90, north: 90, west: -180, east: 180 });

  expect(body).toMatchObject({ isMerged: true, items: [{ isNew: true }] });
});

it('leaves out cells beyond the region', async () => {
  await runStreets([-9.3]);

  expect(await listShapes()).toEqual([]);
});

it('finds cells in a region across the antimeridian', async () => {
  await runStreets([179.99, -179.99]);

  const shapes = await listShapes({ ...REGION, west: 179.98, east: -179.98 });

  expect(shapes).toHaveLength((await getTerritory()).cellCount);
});

it('merges cells into a bounded number of shapes', async () => {
  const polylines = range(40).map((index) => encodeStreet(-9.17 + index * 0.0015, 0.03));
  await createRun(runner, { ...getStartFields(DateTime.utc()), polylines, distanceM: 4000 });

  const shapes = await listShapes({ south: 38.69, north: 38.74, west: -9.18, east: -9.1 });

  expect((await getTerritory()).cellCount).toBeGreaterThan(MAX_SHAPE_COUNT);
  expect(shapes.length).toBeGreaterThan(MAX_SHAPE_COUNT / 7);
  expect(shapes.length).toBeLessThanOrEqual(MAX_SHAPE_COUNT);
});
