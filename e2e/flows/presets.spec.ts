import { expect, test } from '../support/app';
import { setSubscription } from '../support/commerce';
import { createPhotographerSession, pickFiles } from '../support/events';
import { buildTemplateFile } from '../support/presets';

async function openPresets(app) {
  await app.launchApp('/photographer/presets', {
    session: await setSubscription(await createPhotographerSession()),
  });
}

test('presets: the paywall unlocks them', async ({ app }) => {
  await app.launchApp('/photographer/presets', { session: await createPhotographerSession() });

  await app.pressButton('Unlock Style');
  await app.pressButton('Start free trial');

  await expect(app.getByText('No presets yet')).toBeVisible();
});

test('presets: one is imported, renamed and deleted', async ({ app }) => {
  await openPresets(app);
  await pickFiles(app, 'Import a preset', [buildTemplateFile('Vivid')]);
  await expect(app.getByText('Grain')).toBeVisible();

  await app.getByText('Rename').click();
  await app.fillField('Name', 'Race day');
  await app.pressButton('Save');
  await expect(app.getByText('Race day')).toBeVisible();

  await app.pressButton('Delete preset');
  await app.pressButton('Delete');
  await expect(app.getByText('No presets yet')).toBeVisible();
});

test('presets: an export preset is refused with the cause', async ({ app }) => {
  await openPresets(app);

  await pickFiles(app, 'Import a preset', [buildTemplateFile('JPEG 92', 'Export')]);

  await expect(app.getByText(/^This isn't a develop preset/)).toBeVisible();
});
