import sharp from 'sharp';
import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import { setSubscription } from '../support/commerce';
import { API_URL } from '../support/environment';
import {
  createEvent,
  createPhotographerSession,
  drawRacePhoto,
  pickFiles,
} from '../support/events';
import { buildTemplateFile } from '../support/presets';
import {
  connectCamera,
  getShots,
  openTether,
  shootFrames,
  waitUntilOnSale,
} from '../support/tether';

/** Delays the bytes of every upload until the returned function is called. */
async function holdTransfers(app) {
  let releaseTransfers;
  const release = new Promise((resolve) => (releaseTransfers = resolve));
  await app.page.route(`${API_URL}/uploads/*`, (route) => release.then(() => route.continue()));
  return releaseTransfers;
}

/** Leaves five copied frames in a paused queue. */
async function unplugDuringUploads(app) {
  const tether = await openTether(app);
  const releaseTransfers = await holdTransfers(app);
  await connectCamera(app);
  await shootFrames(app, 5);
  await expect(getShots(app, 'Uploading')).toHaveCount(3);
  await expect(getShots(app, 'Queued')).toHaveCount(2);
  await app.setControls({ isCameraUnplugged: true });
  await expect(app.getByText('Uploads paused')).toBeVisible();
  releaseTransfers();
  return tether;
}

test('acceptance check 9: five tethered frames move from queued to on sale, and the live activity shows 5/5', async ({
  app,
}) => {
  const { listPhotos } = await openTether(app, { controls: { isDevUiHidden: false } });
  const releaseTransfers = await holdTransfers(app);
  await connectCamera(app);

  await app.pressButton('Dev panel');
  await app.pressButton('Shoot 5');
  await app.pressButton('Close');

  await expect(getShots(app, 'Queued')).toHaveCount(2);
  await expect(app.getByRole('button', 'Live activity')).toContainText('0/5');
  releaseTransfers();
  await waitUntilOnSale(app, 5);
  await expect(getShots(app, 'On sale')).toHaveCount(5);
  await expect(app.getByRole('button', 'Live activity')).toContainText('5/5');
  expect((await listPhotos()).map((photo) => photo.status)).toEqual(Array(5).fill('onSale'));
});

test('acceptance check 10: unplugging pauses the queue, and reconnecting completes it', async ({
  app,
}) => {
  const { listPhotos } = await unplugDuringUploads(app);
  await shootFrames(app, 1);
  // Longer than the queue's poll interval, after which a running queue would have started again.
  await app.page.waitForTimeout(3000);
  await expect(getShots(app, 'Queued')).toHaveCount(5);

  await app.setControls({ isCameraUnplugged: false });

  await waitUntilOnSale(app, 6);
  expect((await listPhotos()).map((photo) => photo.status)).toEqual(Array(6).fill('onSale'));
});

test('tether: the frames on the phone upload on request while the camera is unplugged', async ({
  app,
}) => {
  await unplugDuringUploads(app);

  await app.pressButton('Upload the 5 already on this phone');

  await waitUntilOnSale(app, 5);
});

test('tether: frames queue on a camera network without internet, and upload afterwards', async ({
  app,
}) => {
  await openTether(app, { controls: { tetherBrand: 'nikon' } });
  await app.getByRole('radio', 'Wi-Fi').click();
  await app.setControls({ isRouteLost: true });
  await connectCamera(app);

  await shootFrames(app, 1);
  await expect(app.getByText("No internet on the camera's Wi-Fi")).toBeVisible();
  await app.setControls({ isRouteLost: false });

  await waitUntilOnSale(app, 1);
});

test('tether: the session and its queue survive a restart without a signal', async ({ app }) => {
  await openTether(app);
  await connectCamera(app);
  await app.setControls({ isAirplaneMode: true });
  await shootFrames(app, 2);
  await expect(getShots(app, 'Queued')).toHaveCount(2);

  await app.page.reload();
  await expect(app.getByText('Connected · Cable')).toBeVisible();
  await app.setControls({ isAirplaneMode: false });

  await waitUntilOnSale(app, 2);
});

test('tether: after a restart without a signal, a first session starts in any open event', async ({
  app,
}) => {
  const session = await createPhotographerSession();
  const event = await createEvent(session, { name: 'Remote Trail Race', date: '2019-01-01' });
  await openTether(app, { session });
  await app.launchApp('/tether', { session, controls: { isAirplaneMode: true } });

  await app.pressButton(/^Riverside 10K/);
  await app.getByText(event.name).click();
  await connectCamera(app);
  await shootFrames(app, 2);
  await expect(getShots(app, 'Queued')).toHaveCount(2);
  await app.setControls({ isAirplaneMode: false });

  await waitUntilOnSale(app, 2);
  expect((await callApi('GET', `/events/${event.id}/gallery`, session)).items).toHaveLength(2);
});

test('tether: the app finds a camera on the hotspot and connects to it', async ({ app }) => {
  await openTether(app);
  await app.getByRole('radio', 'Hotspot').click();

  await app.pressButton('Find my camera');
  await expect(app.getByText(/^Found a camera/)).toBeVisible();
  await app.pressButton('Connect camera');

  await expect(app.getByText('Connected · Hotspot')).toBeVisible();
});

test('tether: a file at the reduced size arrives upright, with its capture time', async ({
  app,
}) => {
  const { listPhotos } = await openTether(app);
  const photo = await drawRacePhoto('77');
  const buffer = await sharp(photo.buffer)
    .resize(4500, 3000)
    .withMetadata({ orientation: 6 })
    .withExif({ IFD2: { DateTimeOriginal: '2020:05:03 09:30:00' } })
    .toBuffer();
  await connectCamera(app);

  await app.getByRole('radio', '4,000 px').click();
  await pickFiles(app, /^Add from files/, [{ ...photo, buffer }]);

  await waitUntilOnSale(app, 1);
  expect((await listPhotos())[0].preview).toMatchObject({
    height: 4000,
    takenAt: '2020-05-03T08:30:00.000Z',
  });
});

test('tether: an event’s own page leads to the set-up for that event', async ({ app }) => {
  const { session } = await openTether(app);
  const event = await createEvent(session, { name: 'Older Trail Race', date: '2019-01-01' });
  await app.launchApp('/my-events', { session });
  await app.getByText(event.name).click();

  await app.pressButton('Add photos');
  await app.pressButton(/^Camera/);
  await connectCamera(app);

  await expect(app.page.getByRole('heading', { name: 'Tether' }).locator('..')).toContainText(
    event.name,
  );
});

test('tether: an event that a notification opened in runner mode leads to the set-up', async ({
  app,
}) => {
  const session = await createSession({ roles: ['runner', 'photographer'] });
  await app.launchApp(`/photographer/events/${(await createEvent(session)).id}`, { session });

  await app.pressButton('Add photos');
  await app.pressButton(/^Camera/);

  await expect(app.getByRole('button', 'Connect camera')).toBeVisible();
});

test('tether: a frame shot with Style on goes on sale with its preset', async ({ app }) => {
  await openTether(app, { session: await setSubscription(await createPhotographerSession()) });
  await connectCamera(app);
  await app.getByRole('switch', 'Style').click();
  await pickFiles(app, 'Import a preset', [buildTemplateFile('Vivid')]);
  await app.pressButton('Use on camera photos');
  const creation = app.page.waitForRequest(`${API_URL}/events/*/photos`);

  await shootFrames(app, 1);

  expect((await creation).headers()['upload-metadata']).toContain(',presetId ');
  await waitUntilOnSale(app, 1);
});
