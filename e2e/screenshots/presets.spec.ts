import { expect, test } from '../support/app';
import { setSubscription } from '../support/commerce';
import { createPhotographerSession, pickFiles } from '../support/events';
import { buildTemplateFile } from '../support/presets';
import { captureQueryStates } from '../support/query-states';

test('presets: locked, empty and refused', async ({ app }) => {
  const session = await createPhotographerSession();
  await app.launchApp('/photographer/presets', { session });
  await expect(app.getByText('Your look on every frame')).toBeVisible();
  await app.captureScreen('presets-locked');

  await app.pressButton('Unlock Style');
  await expect(app.getByText('Start free trial')).toBeVisible();
  await app.captureScreen('subscription-paywall');
  await app.captureScreenEnd('subscription-paywall-end');

  await app.pressButton('Start free trial');
  await pickFiles(app, 'Import a preset', [buildTemplateFile('JPEG 92', 'Export')]);
  await expect(app.getByText(/^This isn't a develop preset/)).toBeVisible();
  await app.captureScreen('presets-empty-refused');

  await captureQueryStates(app, {
    name: 'presets',
    path: '/photographer/presets',
    requests: '/presets',
    session: await setSubscription(session),
  });
});

test('presets: list and preview', async ({ app }) => {
  await app.launchSignedIn('/photographer/presets', { email: 'photographer@splitframe.test' });
  await expect(app.getByText('Golden hour')).toBeVisible();
  await app.captureScreen('presets');

  await app.getByText('Finish line mono').click();
  await app.captureScreen('presets-preview');
  await app.captureScreenEnd('presets-preview-end');
  await app.getByText('Rename').click();
  await app.captureScreen('presets-rename');
});
