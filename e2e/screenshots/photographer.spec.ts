import { expect, test } from '../support/app';
import {
  addLibraryPhotos,
  createEvent,
  createPhotographerSession,
  drawRacePhoto,
  SEEDED_EVENT_NAME,
} from '../support/events';
import { captureQueryStates } from '../support/query-states';

test('photographer: seeded events', async ({ app }) => {
  await app.launchSignedIn('/my-events', { email: 'photographer@splitframe.test' });
  await expect(app.getByText('Open').first()).toBeVisible();
  await app.captureScreen('photographer-events');

  await app.getByText(SEEDED_EVENT_NAME).click();
  const firstPhoto = app.getByRole('button', /\.jpg, /i).first();
  await expect(firstPhoto).toBeVisible();
  await app.captureScreen('photographer-event');

  await firstPhoto.click();
  await expect(app.getByText('Hide from runners')).toBeVisible();
  await app.captureScreen('photographer-photo');
  await app.pressButton('Back');

  await app.pressButton('Edit event');
  await expect(app.getByText('Change cover')).toBeVisible();
  await app.captureScreen('photographer-editor');

  await app.pressButton(/^Time zone/);
  await app.captureScreen('photographer-editor-time-zone');
  await app.pressButton('Close');

  await app.pressButton('Close event');
  await app.captureScreen('photographer-close-event');
});

test('photographer: a first event and its uploads', async ({ app }) => {
  const session = await createPhotographerSession();
  await app.launchApp('/my-events', { session });
  await expect(app.getByText('Shoot your first race')).toBeVisible();
  await app.captureScreen('photographer-events-empty');

  await app.pressButton('Create an event');
  await app.pressButton('Create event');
  await app.captureScreen('photographer-editor-invalid');

  const event = await createEvent(session, { status: 'draft' });
  await app.launchApp(`/photographer/events/${event.id}`, { session });
  await expect(app.getByText(/^Open the event to add photos/)).toBeVisible();
  await app.captureScreen('photographer-event-draft');

  await app.pressButton('Open event');
  const [first, second, third, fourth] = await Promise.all(
    [1, 2, 3, 4].map((index) => drawRacePhoto(`${index}08`, `IMG_000${index}.jpg`, index)),
  );
  await addLibraryPhotos(app, [first, { ...second, buffer: second.buffer.subarray(0, 9000) }]);
  await expect(app.getByText('1 of 2 on sale')).toBeVisible();
  await app.failRequests('/events/*/photos', { status: 409, code: 'event_not_open' });
  await addLibraryPhotos(app, [third]);
  await expect(app.getByText('2 failed')).toBeVisible();
  await app.stallRequests('/events/*/photos');
  await addLibraryPhotos(app, [fourth]);
  await app.captureScreen('photographer-event-uploading');

  await app.getByText('1 of 4 on sale').click();
  await app.captureScreen('photographer-uploads');
});

test('photographer: loading, error and offline', async ({ app }) => {
  const session = await createPhotographerSession();
  await captureQueryStates(app, {
    name: 'photographer-events',
    path: '/my-events',
    requests: '/me/events',
    session,
  });
});
