import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import {
  addLibraryPhotos,
  drawRacePhoto,
  findSeededEvent,
  SEEDED_EVENT_NAME,
} from '../support/events';
import { signOut, signUp } from '../support/sign-in';

async function openSeededEvent(app, controls) {
  await app.launchSignedIn('/photos', { controls });
  await app.fillField('Search by race or city', 'HARBOUR half');
  await app.getByText(SEEDED_EVENT_NAME).click();
}

async function searchByBib(app, bib) {
  await app.fillField('Bib number', bib);
  await app.pressButton('Search by bib');
}

async function searchBySelfie(app) {
  await app.pressButton('Search by selfie');
  await app.pressButton('Take selfie and search');
}

function getMatchTiles(app) {
  return app.getByRole('button', /^Photo taken at/);
}

test('photo search: from sign-in through upload to a runner’s search', async ({ app }) => {
  const eventName = `São João Run ${Date.now()}`;
  await app.launchApp('/');
  await signUp(app, { displayName: 'Test Photographer', roleTitle: 'I take photos' });
  await app.pressButton('Create an event');
  await app.fillField('Event name', eventName);
  await app.fillField('City', 'Porto');
  await app.fillField('Price per photo', '7,50');
  await app.pressButton(/^Currency/);
  await app.fillField('Search currencies', 'eur');
  await app.getByText('Euro').click();
  await app.pressButton('Create event');
  await addLibraryPhotos(app, [await drawRacePhoto('5821', 'IMG_0001.jpg', 1)]);
  await expect(app.getByText('1 of 1 on sale')).toBeVisible();
  await app.pressButton('Back');
  await signOut(app);

  await signUp(app);
  await app.openTab('Photos');
  await app.fillField('Search by race or city', 'sao joao');
  await app.getByText(eventName).click();
  await searchByBib(app, '005821');

  await expect(getMatchTiles(app)).toHaveCount(1);
});

test('acceptance check 2: bib 1234 finds its photos, and 9999 offers an alert', async ({ app }) => {
  await openSeededEvent(app);
  await searchByBib(app, '1234');
  await expect(getMatchTiles(app).first()).toBeVisible();

  await app.pressButton('Back');
  await searchByBib(app, '9999');

  await expect(app.getByText('No photos yet — turn on alerts')).toBeVisible();
  await expect(app.getByRole('switch', 'Alert me')).toBeVisible();
});

test('acceptance check 3: a selfie finds only the chosen event’s photos', async ({ app }) => {
  await openSeededEvent(app);
  const searchResponse = app.page.waitForResponse(
    (response) =>
      response.url().endsWith('/search/selfie') && response.request().method() === 'POST',
  );

  await searchBySelfie(app);

  // The seed has the same runner in a second event.
  const { items } = await (await searchResponse).json();
  const event = await findSeededEvent(await createSession());
  expect(new Set(items.map(({ eventId }) => eventId))).toEqual(new Set([event.id]));
  await expect(getMatchTiles(app).first()).toBeVisible();
  await expect(app.getByText('Your selfie has been discarded.')).toBeVisible();
});

test('photo search: a selfie with two faces is refused', async ({ app }) => {
  await openSeededEvent(app, { cameraSource: 'two-faces' });

  await searchBySelfie(app);

  await expect(app.getByText('Show one face clearly')).toBeVisible();
});

test('photo search: the viewer swipes to the next photo', async ({ app, page }) => {
  await openSeededEvent(app);
  await searchByBib(app, '1234');
  await getMatchTiles(app).first().click();
  await expect(app.getByText(/^1 of \d+$/)).toBeVisible();

  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 12 });
  await page.mouse.up();

  await expect(app.getByText(/^2 of \d+$/)).toBeVisible();
});

test('photo search: a removal request hides the photo for that runner', async ({ app }) => {
  await openSeededEvent(app);
  await searchByBib(app, '1234');
  const matchCount = parseInt(await app.getByText(/photos found$/).textContent());

  await getMatchTiles(app).first().click();
  await app.pressButton('Ask to remove this photo');
  await app.pressButton('Request removal');

  await expect(app.getByText(`${matchCount - 1} photos found`)).toBeVisible();
});

test('photo search: a shared link opens its event after sign-in', async ({ app }) => {
  const event = await findSeededEvent(await createSession());
  await app.launchApp(`/events/${event.id}`);

  await signUp(app);

  await expect(app.getByRole('heading', SEEDED_EVENT_NAME)).toBeVisible();
});

test('photo search: an event search without a signal does not show the previous results', async ({
  app,
}) => {
  await app.launchSignedIn('/photos');
  await expect(app.getByText(SEEDED_EVENT_NAME)).toBeVisible();
  await app.setControls({ isAirplaneMode: true });

  await app.fillField('Search by race or city', 'Chicago');

  await expect(app.getByRole('heading', "You're offline")).toBeVisible();
});
