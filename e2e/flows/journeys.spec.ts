import { expect, test } from '../support/app';
import { createShop } from '../support/commerce';
import { createUniqueName } from '../support/community';
import { recordRun } from '../support/runs';
import { signUp } from '../support/sign-in';
import { connectCamera, shootFrames, waitUntilOnSale } from '../support/tether';

// Each journey launches the app once, so every step meets the caches and the navigation stack
// that the steps before it have left.
test.slow();

async function deleteAccount(app) {
  await app.openTab('Profile');
  await app.pressButton('Settings');
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
  await expect(app.getByText('Your account has been deleted')).toBeVisible();
}

async function pressBackUntilTabs(app) {
  await expect(async () => {
    await app.pressButton('Back');
    await expect(app.getByRole('tab', 'Profile')).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test('journey: a new runner, from Welcome to account deletion', async ({ app }) => {
  const { event } = await createShop({ name: createUniqueName('Canal 10K') });
  await app.launchApp('/');
  await signUp(app);

  await test.step('find and buy a race photo', async () => {
    await app.pressButton('Find your race photos');
    await app.fillField('Search by race or city', event.name);
    await app.getByText(event.name).click();
    await app.fillField('Bib number', '5821');
    await app.pressButton('Search by bib');
    await app.pressButton('Select all');
    await app.pressButton('View cart');
    await app.pressButton('Check out');
    await app.pressButton('Pay €18.00');
    await app.pressButton('View my photos');
    await pressBackUntilTabs(app);
  });

  await test.step('record a run and post its art', async () => {
    await app.openTab('Runs');
    await recordRun(app);
    await app.pressButton('Create art');
    await expect(app.getByRole('heading', 'Run art')).toBeVisible();
    await app.pressButton('Post');
    await app.fillField('Post text', 'First one done');
    await app.pressButton('Send post');
    await expect(app.getByText('Posted')).toBeVisible();
    await app.openTab('Community');
    await expect(app.getByText('First one done')).toBeVisible();
    await expect(app.getByRole('button', 'Photo 1 of 1')).toBeVisible();
  });

  await deleteAccount(app);
});

test('journey: a new photographer, from Welcome to account deletion', async ({ app }) => {
  await app.launchApp('/');
  await signUp(app, { displayName: 'Test Photographer', roleTitle: 'I take photos' });

  await test.step('create an event', async () => {
    await app.pressButton('Create an event');
    await app.fillField('Event name', createUniqueName('Bridge 5K'));
    await app.fillField('City', 'Porto');
    await app.fillField('Price per photo', '7.50');
    // The preview has no local currency, so the first attempt opens the list of currencies.
    await app.pressButton('Create event');
    await app.fillField('Search currencies', 'eur');
    await app.getByText('Euro').click();
    await app.pressButton('Create event');
    await expect(app.getByRole('button', 'Add photos').first()).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('sell shots off the camera', async () => {
    await app.openTab('Tether');
    await connectCamera(app);
    await shootFrames(app, 2);
    await waitUntilOnSale(app, 2);
    await app.openTab('My events');
    await expect(app.getByText(/2 photos/)).toBeVisible();
  });

  await deleteAccount(app);
});
