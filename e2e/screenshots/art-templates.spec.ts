import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createSession } from '../support/api';
import { test } from '../support/app';
import { chooseLibraryBackground, createRun, generateOutAndBack, openEditor } from '../support/art';
import { setSubscription } from '../support/commerce';
import { drawRacePhoto } from '../support/events';

const OUTPUT_DIRECTORY = 'screenshots/art';
const TEMPLATE_NAMES = [
  'Minimal',
  'Bold',
  'Full route',
  'Poster',
  'Race bib',
  'Record',
  'Splits',
  'Elevation',
];
const RUNS = {
  '10k': { title: 'Sunday river loop' },
  '400m': { title: 'One lap', distanceM: 400, paceS: 210 },
  'marathon-long-title': {
    title: 'Harbour Marathon with the Wednesday Morning Club, what a day',
    distanceM: 42_600,
    paceS: 330,
  },
  'out-and-back': { title: 'To the lighthouse and back', fixes: generateOutAndBack() },
};

async function captureTemplates(app) {
  const images = [];
  for (const name of TEMPLATE_NAMES) {
    await app.pressButton(name);
    images.push(await app.getByRole('img', new RegExp(`^${name} art`)).screenshot());
  }
  return images;
}

for (const [name, runFields] of Object.entries(RUNS)) {
  test(`art templates: ${name} on no photo, a bright one and a dark one`, async ({ app }) => {
    const session = await setSubscription(await createSession());
    await openEditor(app, session, await createRun(session, runFields));
    const { buffer } = await drawRacePhoto('1234', 'photo.jpg', 7);

    const images = await captureTemplates(app);
    for (const [gain, offset] of [
      [0.6, 130],
      [0.35, 0],
    ]) {
      await chooseLibraryBackground(app, await sharp(buffer).linear(gain, offset).toBuffer());
      images.push(...(await captureTemplates(app)));
    }

    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await sharp(images, { join: { across: TEMPLATE_NAMES.length, shim: 12 } }).toFile(
      `${OUTPUT_DIRECTORY}/${name}.jpg`,
    );
  });
}
