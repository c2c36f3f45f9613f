import { callApi } from '../support/api';
import { expect, test } from '../support/app';
import { createEvent, createPhotographerSession, LONG_EVENT_NAME } from '../support/events';
import { captureQueryStates } from '../support/query-states';
import {
  connectCamera,
  getShots,
  openTether,
  shootFrames,
  waitUntilOnSale,
} from '../support/tether';

async function captureWithText(app, text, name) {
  await expect(app.getByText(text).first()).toBeVisible();
  await app.captureScreen(`tether-${name}`);
}

test('tether: loading, error, offline and no event', async ({ app }) => {
  const session = await createPhotographerSession();
  await captureQueryStates(app, {
    name: 'tether',
    path: '/tether',
    requests: '/me/events?*',
    session,
  });

  await app.launchApp('/tether', { session });
  await captureWithText(app, 'No open event', 'no-event');
});

test('tether: set-up and refusals', async ({ app }) => {
  const session = await createPhotographerSession();
  await createEvent(session, { name: LONG_EVENT_NAME, date: '2019-05-03' });
  await openTether(app, { session, controls: { isCameraUnplugged: true } });
  await app.captureScreen('tether-setup');

  await app.pressButton(/^Riverside 10K/);
  await captureWithText(app, 'Which event?', 'events');
  await app.getByText(LONG_EVENT_NAME).click();

  await app.pressButton('Connect camera');
  await captureWithText(app, 'No camera found', 'searching');
  await app.setControls({ isCameraUnplugged: false, tetherFault: 'permissionDenied' });
  await captureWithText(app, 'Allow access to the camera', 'denied');
  await app.pressButton('Cancel');

  await app.getByRole('radio', 'Hotspot').click();
  await app.setControls({ isCameraUnplugged: true });
  await app.pressButton('Find my camera');
  await app.pressButton('Connect camera');
  await expect(app.getByText(/^No camera found/)).toBeVisible();
  await app.captureScreen('tether-setup-hotspot-empty');
  await app.setControls({ isCameraUnplugged: false });
  await app.pressButton('Find my camera');
  await captureWithText(app, /^Found a camera/, 'setup-hotspot');

  await app.getByRole('radio', 'Wi-Fi').click();
  await app.pressButton('Nikon');
  await app.fillField("Camera's network name", 'Camera-4F2A');
  await app.fillField('Password', '87654321');
  await app.pressButton('Connect camera');
  await expect(app.getByText(/^Couldn't join/)).toBeVisible();
  await app.captureScreen('tether-setup-wifi');
  await app.captureScreenEnd('tether-setup-end');

  await app.fillField('Password', '12345678');
  await app.setControls({ tetherFault: 'pairingPending' });
  await app.pressButton('Connect camera');
  await captureWithText(app, 'Confirm on the camera', 'pairing');
  await app.setControls({ tetherFault: 'transferRefused', tetherBrand: 'nikon' });
  await captureWithText(app, "The camera won't share its photos", 'refused');
  await app.setControls({ isCameraUnplugged: true });
  await captureWithText(app, 'Join Camera-4F2A again', 'network-lost');
});

test('tether: a session', async ({ app }) => {
  const { session, event } = await openTether(app);
  await shootFrames(app, 2);
  await connectCamera(app);
  await captureWithText(app, 'Ready for your first shot', 'ready');

  await shootFrames(app, 6);
  await waitUntilOnSale(app, 6);
  await app.stallRequests('/uploads/*');
  await app.setControls({ isUploadSlow: true });
  await shootFrames(app, 2);
  await expect(getShots(app, 'Uploading')).toHaveCount(2);
  await app.captureScreen('tether-live');

  await app.setControls({ isCameraUnplugged: true });
  await captureWithText(app, 'Uploads paused', 'paused');

  await app.setControls({ isCameraUnplugged: false, isAirplaneMode: true, isUploadSlow: false });
  await expect(app.getByText('Connected · Cable')).toBeVisible();
  await captureWithText(app, 'Waiting for a signal', 'no-signal');

  await app.restoreRequests();
  await callApi('PATCH', `/events/${event.id}`, { ...session, body: { status: 'closed' } });
  await app.setControls({ isAirplaneMode: false });
  await captureWithText(app, /^This event is closed/, 'event-closed');

  await app.captureScreenEnd('tether-options');
  await app.pressButton(/^2 photos already on the card/);
  await captureWithText(app, 'Add 2 photos?', 'add-existing');
  await app.pressButton('Cancel');
  await app.pressButton('End session');
  await captureWithText(app, 'End this session?', 'end');
  await app.pressButton('End session');
  await expect(app.getByText('No open event')).toBeVisible();
  await app.captureScreenEnd('tether-left-over');
});

test('tether: warnings', async ({ app }) => {
  const { session, event } = await openTether(app, {
    controls: { tetherBrand: 'sony', tetherQuality: 'RAW' },
  });
  await connectCamera(app);
  await shootFrames(app, 1);
  await captureWithText(app, 'Only RAW files are arriving', 'raw-only');

  await app.setControls({ tetherQuality: 'JPEG', isPhoneFull: true });
  await shootFrames(app, 1);
  await captureWithText(app, 'This phone is full', 'phone-full');

  await app.setControls({ isAppSuspended: true });
  await captureWithText(app, "This camera can't catch up", 'no-catch-up');

  await app.launchApp(`/photographer/events/${event.id}`, { session });
  await app.pressButton('Add photos');
  await captureWithText(app, 'Photo library', 'add-photos');
});
