import { callApi } from '../support/api';
import { expect, test } from '../support/app';
import {
  addLibraryPhotos,
  createEvent,
  createPhotographerSession,
  drawRacePhoto,
  pickFiles,
  publishPhoto,
} from '../support/events';

async function openNewEvent(app) {
  const session = await createPhotographerSession();
  const event = await createEvent(session);
  await app.launchApp(`/photographer/events/${event.id}`, { session });
  return { session, event };
}

/** Opens a photo of bib 5821, and returns a function that counts a bib's search results. */
async function openPublishedPhoto(app) {
  const session = await createPhotographerSession();
  const event = await createEvent(session);
  await publishPhoto(session, event, await drawRacePhoto('5821', 'IMG_0001.jpg', 1));
  await app.launchApp(`/photographer/events/${event.id}`, { session });
  await app.pressButton(/^IMG_0001.jpg/);
  return async (bib) =>
    (await callApi('GET', `/events/${event.id}/photos?bib=${bib}`, session)).items.length;
}

test('photographer: a truncated file fails with its reason beside a good one', async ({ app }) => {
  await openNewEvent(app);
  const photo = await drawRacePhoto('5821');
  const truncatedPhoto = {
    ...photo,
    name: 'IMG_0002.jpg',
    buffer: photo.buffer.subarray(0, 20_000),
  };

  await addLibraryPhotos(app, [photo, truncatedPhoto]);
  await app.getByText('1 of 2 on sale').click();

  await expect(app.getByText(/^The file is incomplete/)).toBeVisible();
});

test('photographer: a corrected bib is found by search', async ({ app }) => {
  const countMatches = await openPublishedPhoto(app);

  await app.fillField('Bibs in this photo', '31, A042');
  await app.pressButton('Save bibs');

  await expect.poll(() => countMatches('42')).toBe(1);
});

test('photographer: a hidden photo leaves search', async ({ app }) => {
  const countMatches = await openPublishedPhoto(app);
  expect(await countMatches('5821')).toBe(1);

  await app.getByRole('switch', 'Hide from runners').click();

  await expect.poll(() => countMatches('5821')).toBe(0);
});

test('photographer: a deleted photo leaves the gallery', async ({ app }) => {
  await openPublishedPhoto(app);

  await app.pressButton('Delete photo');
  await app.pressButton('Delete');

  await expect(app.getByText('No photos yet')).toBeVisible();
});

test('photographer: a new cover is saved with the event', async ({ app }) => {
  const { session, event } = await openNewEvent(app);
  await app.pressButton('Edit event');

  await pickFiles(app, 'Add a cover', [await drawRacePhoto('1')]);
  await expect(app.getByText('Change cover')).toBeVisible();
  await app.pressButton('Save changes');

  await expect(app.getByRole('button', 'Add photos')).toBeVisible();
  expect((await callApi('GET', `/events/${event.id}`, session)).coverUrl).not.toBeNull();
});

test('photographer: leaving the editor asks before it discards changes', async ({ app }) => {
  const { event } = await openNewEvent(app);
  await app.pressButton('Edit event');
  await app.fillField('Event name', 'Another name');

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect(app.getByRole('heading', event.name)).toBeVisible();
});

test('photographer: a closed event takes no more photos', async ({ app }) => {
  await openNewEvent(app);
  await app.pressButton('Edit event');

  await app.pressButton('Close event');
  await app.pressButton('Close for good');
  await app.pressButton('Done');

  await expect(app.getByText('Closed')).toBeVisible();
  await expect(app.getByRole('button', 'Add photos')).toHaveCount(0);
});
