import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import { createRun, exportImage, openEditor, openPanel } from '../support/art';
import { buyPhotos, createShop } from '../support/commerce';
import { API_URL } from '../support/environment';

const CAMERA_SOURCE = `${API_URL}/dev/scenes/7.jpg?bib=1234`;

test('art: editor and saved art', async ({ app }) => {
  const session = await createSession();
  await buyPhotos((await createShop()).photoIds, { session });
  await openEditor(app, session, await createRun(session, { title: 'Sunday river loop' }));
  await app.captureScreen('art-editor');

  await openPanel(app, 'Background');
  await app.pressButton('Race photo');
  await expect(app.getByRole('button', 'Use photo 1')).toBeVisible();
  await app.captureScreen('art-race-photos');

  await app.pressButton('Use photo 1');
  await expect(app.getByText('Drag or pinch')).toBeVisible();
  await app.captureScreen('art-background');

  await openPanel(app, 'Template');
  await app.pressButton('Race bib, Pro');
  await app.captureScreen('art-locked');

  await app.pressButton('Bold');
  await app.getByRole('radio', 'Lime').click();
  await openPanel(app, 'Details');
  await app.captureScreen('art-details');

  await app.setControls({ isGalleryDenied: true });
  await app.pressButton('Save to gallery');
  await expect(app.getByText('Photo access is off')).toBeVisible();
  await app.captureScreen('art-gallery-denied');

  await app.pressButton('Close');
  await exportImage(app);
  await app.pressButton('Back');
  await app.getByRole('button', 'Open Bold art').scrollIntoViewIfNeeded();
  await app.captureScreen('art-on-run');

  await app.pressButton('Open Bold art');
  await app.captureScreen('art-saved');

  await app.pressButton('Delete art');
  await app.captureScreen('art-delete');
});

test('art: race photos loading, failed and offline', async ({ app }) => {
  const session = await createSession();
  await openEditor(app, session, await createRun(session));
  await openPanel(app, 'Background');
  await app.failRequests('/purchased-events');
  await app.setControls({ isAirplaneMode: true });
  await app.pressButton('Race photo');
  await expect(app.getByRole('heading', "You're offline")).toBeVisible();
  await app.captureScreen('art-race-photos-offline');

  await app.setControls({ isAirplaneMode: false });
  await expect(app.getByText("Couldn't load this")).toBeVisible();
  await app.captureScreen('art-race-photos-error');

  await app.stallRequests('/purchased-events');
  await app.pressButton('Retry');
  await app.captureScreen('art-race-photos-loading');
});

test('art: a choice of run, the camera, the paywall and refused art', async ({ app }) => {
  const session = await createSession();
  const title = 'Harbour Marathon with the Wednesday Morning Club, what a day';
  const run = await createRun(session, { title, distanceM: 42_600 });
  await createRun(session, { localDate: '2026-03-05' });
  await app.failRequests('/run-art/*', { status: 403, code: 'pro_required' });
  await app.launchApp('/art/new', { session, controls: { cameraSource: CAMERA_SOURCE } });
  await expect(app.getByText(title)).toBeVisible();
  await app.captureScreen('art-choose-run');

  await app.getByText(title).click();
  await openPanel(app, 'Background');
  await app.pressButton('Camera');
  await app.pressButton('Take photo');
  await app.pressButton('Film');
  await app.captureScreen('art-camera');

  await app.pressButton('Use photo');
  await expect(app.getByText('Drag or pinch')).toBeVisible();
  await openPanel(app, 'Template');
  await app.pressButton('Poster, Pro');
  await app.pressButton('Unlock Poster with Pro');
  await expect(app.getByText('Start free trial')).toBeVisible();
  await app.captureScreen('art-paywall');

  await app.pressButton('Close');
  await app.pressButton('Full route');
  await exportImage(app, 'Save to gallery');
  await app.captureScreen('art-exported');

  await app.launchApp(`/runs/${run.id}`, { session });
  await app.getByText('Not synced').click();
  await app.captureScreen('art-refused');
});

test('art: no race photos, and art in a post', async ({ app }) => {
  const session = await createSession();
  await openEditor(app, session, await createRun(session));
  await openPanel(app, 'Background');
  await app.pressButton('Race photo');
  await expect(app.getByText('No race photos yet')).toBeVisible();
  await app.captureScreen('art-race-photos-empty');

  await app.pressButton('Close');
  await app.pressButton('Post');
  await expect(app.getByRole('button', 'Remove photo 1')).toBeVisible();
  await app.captureScreen('art-in-composer');
});

test('art: no runs', async ({ app }) => {
  await app.launchSignedIn('/art/new');
  await expect(app.getByText('Record a run, then turn it into art.')).toBeVisible();
  await app.captureScreen('art-no-runs');
});

test('preset camera', async ({ app }) => {
  const session = await app.launchSignedIn('/camera', {
    controls: { cameraSource: CAMERA_SOURCE },
  });
  await app.pressButton('Flash off');
  await app.captureScreen('camera');

  await app.pressButton('Take photo');
  await app.pressButton('Sunrise');
  await app.captureScreen('camera-styles');

  await app.launchApp('/camera', { session, controls: { isCameraDenied: true } });
  await expect(app.getByText('Camera access is off')).toBeVisible();
  await app.captureScreen('camera-denied');
});
