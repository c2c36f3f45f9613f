import { expect, test } from '../support/app';
import { buyPhotos, createShop } from '../support/commerce';
import {
  addLibraryPhotos,
  createEvent,
  createPhotographerSession,
  drawRacePhoto,
  LONG_EVENT_NAME,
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
  await app.pressButton('Zoom in');
  await app.captureScreen('photographer-photo-zoom');
  await app.pressButton('Close photo');
  await app.pressButton('Delete photo');
  await app.captureScreen('photographer-photo-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Back');

  await app.pressButton('Edit event');
  await expect(app.getByText('Change cover')).toBeVisible();
  await app.captureScreen('photographer-editor');
  await app.captureScreenEnd('photographer-editor-end');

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
  await app.pressButton('Discard');
  await app.captureScreen('photographer-uploads-discard');
  await app.pressButton('Cancel');
  await app.pressButton('Queued');
  await expect(app.getByText('Nothing here')).toBeVisible();
  await app.captureScreen('photographer-uploads-empty');

  await app.pressButton('Back');
  await app.pressButton('IMG_0002.jpg, Failed');
  await expect(app.getByText("This photo isn't on sale")).toBeVisible();
  await app.captureScreen('photographer-photo-failed');
});

test('photographer: a closed event with a long name and a sale', async ({ app }) => {
  const { photographer, photoIds } = await createShop({
    name: LONG_EVENT_NAME,
    city: 'Vila Real de Santo António, Algarve',
    pricePerPhotoCents: 50_000,
    currency: 'BRL',
  });
  await buyPhotos(photoIds);
  await app.launchApp('/my-events', { session: photographer });
  await expect(app.getByText(/^2 sold/)).toBeVisible();
  await app.captureScreen('photographer-events-long-name');

  await app.launchApp('/my-events', { session: photographer, controls: { isAirplaneMode: true } });
  await expect(app.getByText('Shoot without a signal')).toBeVisible();
  await app.captureScreen('photographer-events-no-signal');
  await app.setControls({ isAirplaneMode: false });

  await app.getByText(LONG_EVENT_NAME).click();
  await app.pressButton('Edit event');
  await app.pressButton('Close event');
  await app.pressButton('Close for good');
  await expect(app.getByText('This event is closed')).toBeVisible();
  await app.captureScreen('photographer-editor-closed');
  await app.pressButton('Done');
  await app.captureScreen('photographer-event-closed');
});

test('photographer: loading, error and offline', async ({ app }) => {
  const session = await createPhotographerSession();
  const screens = [
    { name: 'photographer-events', path: '/my-events', requests: '/me/events' },
    { name: 'photographer-event', path: '/photographer/events/any', requests: '/events/*' },
    { name: 'photographer-editor', path: '/photographer/events/new', requests: '/currencies' },
    { name: 'photographer-photo', path: '/photographer/photos/any', requests: '/photos/*' },
  ];
  for (const screen of screens) await captureQueryStates(app, { ...screen, session });
});
