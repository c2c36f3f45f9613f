import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { generateTrack } from '../../dev/sample-runs/generate-track';
import { buildRun } from '../../lib/recording/build-run';
import { unprojectPoint } from '../../lib/recording/geometry';
import { callApi } from './api';
import { expect } from './app';
import { pickFiles } from './events';

/** Returns the fixes of 3 km due north over a hill, and back along the same line. */
export function generateOutAndBack() {
  return range(0, 1801, 2).map((second) => {
    const northM = 3000 - Math.abs(3000 - second / 0.3);
    const position = unprojectPoint({ lat: 38.7, lng: -9.14 }, { x: 0, y: northM });
    return { t: second * 1000, ...position, altM: 20 + northM / 40, accM: 5, speedMps: null };
  });
}

/** Stores a run on the server, a street loop unless `fixes` is given, and returns it. */
export async function createRun(
  { token },
  { title = 'Morning run', localDate = '2026-03-08', distanceM = 10_200, paceS = 290, fixes } = {},
) {
  const startedAtMs = Date.parse(`${localDate}T07:00:00Z`);
  const points = (fixes ?? generateTrack({ seed: title, distanceM, paceS })).map((fix) => ({
    ...fix,
    t: Math.round(fix.t + startedAtMs),
  }));
  const recording = {
    id: randomUUID(),
    source: 'free',
    timeZone: 'UTC',
    localDate,
    localTime: '07:00',
    isAutopauseEnabled: true,
    startedAtMs,
    pauses: [],
  };
  const run = { ...buildRun(recording, points.at(-1).t, points), title };
  await callApi('PUT', `/runs/${run.id}`, { token, body: { ...run, points, pauses: [] } });
  return run;
}

export async function openEditor(app, session, run) {
  await app.launchApp(`/runs/${run.id}`, { session });
  await app.pressButton('Create art');
  await expect(app.getByRole('img', /^Minimal art/)).toBeVisible();
}

export function openPanel(app, name) {
  return app.getByRole('radio', name).click();
}

export async function chooseLibraryBackground(app, buffer) {
  await openPanel(app, 'Background');
  await app.pressButton('Forest');
  await pickFiles(app, 'Library', [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }]);
  await expect(app.getByText('Drag or pinch')).toBeVisible();
  await openPanel(app, 'Template');
}

/** The browser's gallery and share sheet download the file. Returns its bytes. */
export async function exportImage(app, buttonName = 'Share') {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
}
