import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import { createRun, exportImage, openEditor, openPanel } from '../support/art';
import { buyPhotos, createShop } from '../support/commerce';
import { API_URL } from '../support/environment';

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
  await expect(app.getByText('Record a run in Runs, then turn it into art.')).toBeVisible();
  await app.captureScreen('art-no-runs');
});

test('preset camera', async ({ app }) => {
  const cameraSource = `${API_URL}/dev/scenes/7.jpg?bib=1234`;
  const session = await app.launchSignedIn('/camera', { controls: { cameraSource } });
  await app.pressButton('Flash off');
  await app.captureScreen('camera');

  await app.pressButton('Take photo');
  await app.pressButton('Sunrise');
  await app.captureScreen('camera-styles');

  await app.launchApp('/camera', { session, controls: { isCameraDenied: true } });
  await expect(app.getByText('Camera access is off')).toBeVisible();
  await app.captureScreen('camera-denied');
});
