import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import {
  createEvent,
  createPhotographerSession,
  findSeededEvent,
  LONG_EVENT_NAME,
  SEEDED_EVENT_NAME,
} from '../support/events';
import { captureQueryStates } from '../support/query-states';

async function openSeededEvent(app, subpath = '', controls = {}) {
  const session = await createSession();
  const event = await findSeededEvent(session);
  await app.launchApp(`/events/${event.id}${subpath}`, { session, controls });
}

test('photos: event search', async ({ app }) => {
  await app.launchSignedIn('/photos');
  await expect(app.getByText(SEEDED_EVENT_NAME)).toBeVisible();
  await app.captureScreen('photos-events');

  await app.pressButton('Date');
  await app.captureScreen('photos-events-calendar');
  await app.pressButton('Close');

  await app.fillField('Search by race or city', 'Atlantis');
  await expect(app.getByText('No races found')).toBeVisible();
  await app.captureScreen('photos-events-empty');
});

test('photos: loading, error and offline', async ({ app }) => {
  const session = await createSession();
  const { id } = await findSeededEvent(session);
  await captureQueryStates(app, {
    name: 'photos-events',
    path: '/photos',
    requests: '/events?*',
    session,
  });
  await captureQueryStates(app, {
    name: 'photos-event',
    path: `/events/${id}`,
    requests: '/events/*',
    session,
  });
  await captureQueryStates(app, {
    name: 'photos-results',
    path: `/events/${id}/results?bib=1234`,
    requests: '/events/*/photos?*',
    session,
  });
});

test('photos: bib search', async ({ app }) => {
  await openSeededEvent(app);
  await app.pressButton('Search by bib');
  await app.captureScreen('photos-event-invalid-bib');

  await app.fillField('Bib number', '1234');
  await app.captureScreen('photos-event');

  await app.pressButton('Search by bib');
  await expect(app.getByText(/photos found$/)).toBeVisible();
  await app.captureScreen('photos-results');

  await app
    .getByRole('button', /^Photo taken at/)
    .nth(1)
    .click();
  await app.captureScreen('photos-viewer');

  await app.pressButton('Ask to remove this photo');
  await expect(app.getByRole('button', 'Request removal')).toBeVisible();
  await app.captureScreen('photos-removal-request');
  await app.pressButton('Back');

  await app.captureScreenEnd('photos-results-suggested');

  await openSeededEvent(app, '/results?bib=9999');
  await expect(app.getByText(/^No photos yet —/)).toBeVisible();
  await app.captureScreen('photos-results-empty');
});

test('photos: selfie search', async ({ app }) => {
  await openSeededEvent(app, '/selfie');
  await expect(app.getByRole('button', 'Take selfie and search')).toBeEnabled();
  await app.captureScreen('photos-selfie');
  await app.pressButton('Take selfie and search');
  await expect(app.getByText(/photos found$/)).toBeVisible();
  await app.captureScreen('photos-selfie-results');

  await openSeededEvent(app, '/selfie', { cameraSource: 'two-faces' });
  await app.pressButton('Take selfie and search');
  await expect(app.getByText('Show one face clearly')).toBeVisible();
  await app.captureScreen('photos-selfie-two-faces');

  await app.setControls({ cameraSource: 'stranger' });
  await app.pressButton('Take selfie and search');
  await expect(app.getByText(/^No photos yet —/)).toBeVisible();
  await app.captureScreen('photos-selfie-empty');

  await app.pressButton('Try another selfie');
  await app.stallRequests('/events/*/search/selfie');
  await app.pressButton('Take selfie and search');
  await app.captureScreen('photos-selfie-searching');

  await openSeededEvent(app, '/selfie', { isAirplaneMode: true });
  await expect(app.getByText("You're offline")).toBeVisible();
  await app.captureScreen('photos-selfie-offline');

  await openSeededEvent(app, '/selfie', { isCameraDenied: true });
  await expect(app.getByText('Camera access is off')).toBeVisible();
  await app.captureScreen('photos-selfie-denied');
});

test('photos: an event with long names and no photos', async ({ app }) => {
  const event = await createEvent(await createPhotographerSession(), {
    name: LONG_EVENT_NAME,
    city: 'Vila Real de Santo António, Algarve',
    pricePerPhotoCents: 50_000,
    currency: 'BRL',
  });
  await app.launchSignedIn(`/events/${event.id}`);
  await expect(app.getByText(event.name)).toBeVisible();
  await app.captureScreen('photos-event-long-name');
  await app.captureScreenEnd('photos-event-long-name-end');
});

test('photos: a link to a draft event', async ({ app }) => {
  const event = await createEvent(await createPhotographerSession(), { status: 'draft' });
  await app.launchSignedIn(`/events/${event.id}`);
  await expect(app.getByText('Not available')).toBeVisible();
  await app.captureScreen('photos-event-not-found');
});
