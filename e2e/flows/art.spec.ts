import { range } from 'es-toolkit';
import sharp from 'sharp';
import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import {
  chooseLibraryBackground,
  createRun,
  exportImage,
  openEditor,
  openPanel,
} from '../support/art';
import { buyPhotos, createShop } from '../support/commerce';
import { recordRun } from '../support/runs';

const RED = [200, 30, 30];
const BLUE = [30, 30, 200];
const ROUTE_GREEN = [46, 230, 143];
const COLOR_TOLERANCE = 12;

test.use({ deviceScaleFactor: 2.625 });

/** A landscape image whose left half is red and whose right half is blue. */
function createTwoColorImage() {
  const toColor = ([r, g, b]) => ({ r, g, b });
  return sharp({ create: { width: 2000, height: 3000, channels: 3, background: toColor(RED) } })
    .extend({ right: 2000, background: toColor(BLUE) })
    .jpeg();
}

function encodeDataUri(jpeg) {
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Returns the share of the image's pixels, from 0 to 1, that have `color`. */
async function measureColorShare(image, color) {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  const offsets = range(0, pixels.length, 3);
  const hasColor = (offset) =>
    color.every((level, channel) => Math.abs(pixels[offset + channel] - level) <= COLOR_TOLERANCE);
  return offsets.filter(hasColor).length / offsets.length;
}

/** Returns the colour at the middle of the image's upper half. */
async function readUpperColor(image) {
  const { width, height } = await sharp(image).metadata();
  const region = { left: Math.round(width / 2), top: Math.round(height / 4), width: 1, height: 1 };
  return [...(await sharp(image).extract(region).removeAlpha().raw().toBuffer())];
}

function measureColorDifference(first, second) {
  return Math.max(...first.map((level, channel) => Math.abs(level - second[channel])));
}

async function launchEditor(app) {
  const session = await createSession();
  const run = await createRun(session);
  await openEditor(app, session, run);
  return async () => (await callApi('GET', `/runs/${run.id}/art`, session)).items;
}

test('run art: an export is 1080 × 1920 and holds the route and the photo', async ({ app }) => {
  await launchEditor(app);
  await chooseLibraryBackground(app, await createTwoColorImage().toBuffer());

  const image = await exportImage(app);
  await openPanel(app, 'Details');
  await app.pressButton('Route');
  const imageWithoutRoute = await exportImage(app);

  expect(await sharp(image).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  });
  expect(await measureColorShare(image, RED)).toBeGreaterThan(0.05);
  expect(await measureColorShare(image, BLUE)).toBeGreaterThan(0.05);
  expect(await measureColorShare(image, ROUTE_GREEN)).toBeGreaterThan(0.0015);
  expect(await measureColorShare(imageWithoutRoute, ROUTE_GREEN)).toBeLessThan(0.0005);
});

test('run art: dragging the photo moves it in the export', async ({ app, page }) => {
  await launchEditor(app);
  await chooseLibraryBackground(app, await createTwoColorImage().toBuffer());

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(330, 300, { steps: 10 });
  await page.mouse.up();
  const image = await exportImage(app);

  expect(await measureColorShare(image, RED)).toBeGreaterThan(0.4);
  expect(await measureColorShare(image, BLUE)).toBe(0);
});

test('run art: art made offline shows on its run once and syncs later', async ({ app }) => {
  const listServerArt = await launchEditor(app);
  await app.setControls({ isAirplaneMode: true });

  await exportImage(app);
  await exportImage(app);
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'Open Minimal art')).toHaveCount(1);
  expect(await listServerArt()).toEqual([]);

  await app.setControls({ isAirplaneMode: false });
  await expect.poll(listServerArt).toMatchObject([{ template: 'minimal' }]);
});

test('run art: a Pro template is previewed, and exports after subscribing', async ({ app }) => {
  const listServerArt = await launchEditor(app);

  await app.pressButton('Poster, Pro');
  await expect(app.getByRole('img', /^Poster art/)).toBeVisible();
  await expect(app.getByRole('button', 'Share')).toBeHidden();
  await app.pressButton('Unlock Poster with Pro');
  await app.pressButton('Start free trial');
  await exportImage(app);

  await expect.poll(listServerArt).toMatchObject([{ template: 'poster' }]);
});

test('run art: the summary saves the run and opens the editor', async ({ app }) => {
  await app.launchSignedIn('/');
  await recordRun(app);

  await app.pressButton('Create art');

  await expect(app.getByRole('img', /^Minimal art, .*Distance 5\.20 km/)).toBeVisible();
});

test('run art: art made from the composer returns to the same draft', async ({ app, page }) => {
  const session = await createSession();
  await createRun(session);
  await app.launchApp('/posts/new', { session });
  await app.fillField('Post text', 'Sunday miles');

  await app.pressButton('Create art');
  await app.getByText('Morning run').click();
  await app.pressButton('Post');
  await expect(app.getByRole('button', 'Remove photo 1')).toBeVisible();
  await app.pressButton('Send post');

  await expect(page.getByLabel('Post text')).toHaveCount(0);
  expect((await callApi('GET', '/feed', session)).items).toMatchObject([
    { text: 'Sunday miles', images: [{ width: 1080, height: 1920 }] },
  ]);
});

test('run art: a purchased photo becomes the background', async ({ app }) => {
  const session = await createSession();
  const { event, photoIds } = await createShop({ photoCount: 1 });
  await buyPhotos(photoIds, { session });
  await createRun(session);
  await app.launchApp(`/purchases/${event.id}`, { session });

  await app.pressButton(/^Photo/);
  await app.pressButton('Create art');
  await app.getByText('Morning run').click();

  await expect(app.getByText('Drag or pinch')).toBeVisible();
});

test('run art: a new shot becomes the background', async ({ app }) => {
  await launchEditor(app);
  await app.setControls({ cameraSource: encodeDataUri(await createTwoColorImage().toBuffer()) });

  await openPanel(app, 'Background');
  await app.pressButton('Camera');
  await app.pressButton('Take photo');
  await app.pressButton('Use photo');
  await expect(app.getByText('Drag or pinch')).toBeVisible();

  expect(await measureColorShare(await exportImage(app), BLUE)).toBeGreaterThan(0.1);
});

test('run art: deleting saved art removes it from the server', async ({ app }) => {
  const listServerArt = await launchEditor(app);
  await exportImage(app);
  await expect.poll(listServerArt).toHaveLength(1);

  await app.pressButton('Back');
  await app.pressButton('Open Minimal art');
  await app.pressButton('Delete art');
  await expect(app.getByText('Delete this art?')).toBeVisible();
  await app.pressButton('Delete art');

  await expect(app.getByRole('button', 'Create art')).toBeVisible();
  await expect.poll(listServerArt).toEqual([]);
});

test('preset camera: the saved file matches the preview, upright and without location', async ({
  app,
}) => {
  const sidewaysShot = await createTwoColorImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const cameraSource = encodeDataUri(sidewaysShot);
  await app.launchSignedIn('/community', { controls: { cameraSource } });
  await app.pressButton('Camera');
  await app.pressButton('Take photo');
  await app.pressButton('Film');

  const previewColor = await readUpperColor(
    await app.getByRole('img', 'Your photo in Film').screenshot(),
  );
  const image = await exportImage(app, 'Save to gallery');

  const { width, height, exif } = await sharp(image).metadata();
  const savedColor = await readUpperColor(image);
  expect({ width, height, exif }).toEqual({ width: 1920, height: 2560, exif: undefined });
  expect(measureColorDifference(savedColor, previewColor)).toBeLessThanOrEqual(3);
  expect(measureColorDifference(savedColor, RED)).toBeGreaterThan(COLOR_TOLERANCE);
  expect(measureColorDifference(savedColor, RED)).toBeLessThan(
    measureColorDifference(savedColor, BLUE),
  );
});
