import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import {
  createEvent,
  createPhotographerSession,
  drawRacePhoto,
  LONG_EVENT_NAME,
  publishPhoto,
} from '../support/events';
import { captureQueryStates } from '../support/query-states';

test('alerts: list and inbox', async ({ app }) => {
  const session = await app.launchSignedIn('/notifications');
  await expect(app.getByText('Nothing new')).toBeVisible();
  await app.captureScreen('alerts-inbox-empty');
  await app.pressButton('Manage bib alerts');
  await expect(app.getByText('No alerts yet')).toBeVisible();
  await app.captureScreen('alerts-list-empty');

  const photographer = await createPhotographerSession();
  const event = await createEvent(photographer, { name: LONG_EVENT_NAME });
  const options = { session, controls: { isNotificationsDenied: true } };
  await app.launchApp(`/events/${event.id}`, options);
  await app.getByRole('switch', 'Alert me').click();
  await expect(app.getByText('Which bib is yours?')).toBeVisible();
  await app.fillField('Bib number', '77');
  await app.captureScreen('alerts-new');
  await app.pressButton('Turn on alerts');
  await expect(app.getByText('Notifications are off')).toBeVisible();
  await app.captureScreenEnd('alerts-denied');

  await publishPhoto(photographer, event, await drawRacePhoto('77', 'IMG_0001.jpg', 1));
  await app.launchApp('/alerts', options);
  await expect(app.getByText('Bib 77')).toBeVisible();
  await app.captureScreen('alerts-list');
  await app.pressButton('Delete the alert for bib 77');
  await app.captureScreen('alerts-delete');

  await app.launchApp('/notifications', options);
  await expect(app.getByText('1 new photo of bib 77')).toBeVisible();
  await app.captureScreen('alerts-inbox');
});

test('alerts: loading, error and offline', async ({ app }) => {
  const session = await createSession();
  await captureQueryStates(app, {
    name: 'alerts-list',
    path: '/alerts',
    requests: '/alerts',
    session,
  });
  await captureQueryStates(app, {
    name: 'alerts-inbox',
    path: '/notifications',
    requests: '/notifications',
    session,
  });
});
