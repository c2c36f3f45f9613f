import { Buffer } from 'node:buffer';
import { randomInt } from 'node:crypto';
import { callApi, createSession } from './api';
import { expect } from './app';
import { API_URL } from './environment';

export const SEEDED_EVENT_NAME = 'Harbour Half Marathon';

export const LONG_EVENT_NAME =
  'The Forty-Second International Coastal Ultramarathon and Family Relay Festival';

export async function findSeededEvent({ token }) {
  const { items } = await callApi('GET', `/events?q=${SEEDED_EVENT_NAME}`, { token });
  return items[0];
}

export function createPhotographerSession() {
  return createSession({ displayName: 'Test Photographer', roles: ['photographer'] });
}

/** The early date keeps the event below the seeded ones in every list. */
export function createEvent({ token }, overrides = {}) {
  const body = {
    name: 'Riverside 10K',
    date: '2020-05-03',
    city: 'Porto',
    timeZone: 'Europe/Lisbon',
    pricePerPhotoCents: 900,
    currency: 'EUR',
    status: 'open',
    ...overrides,
  };
  return callApi('POST', '/events', { token, body });
}

/** Returns a new drawn race photo of `bib`, in the form that Playwright's file chooser takes. */
export async function drawRacePhoto(bib, name = 'IMG_0001.jpg', seed = randomInt(1_000_000)) {
  const response = await fetch(`${API_URL}/dev/scenes/${seed}.jpg?bib=${bib}`);
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(await response.arrayBuffer()) };
}

/** Uploads `file` through the API and returns the photo's id once it is on sale. */
export async function publishPhoto({ token }, event, { name, buffer }) {
  const headers = { Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0' };
  const creation = await fetch(`${API_URL}/events/${event.id}/photos`, {
    method: 'POST',
    headers: {
      ...headers,
      'Upload-Length': buffer.length,
      'Upload-Metadata': `filename ${btoa(name)}`,
    },
  });
  const photoId = creation.headers.get('Location').split('/').at(-1);
  await fetch(`${API_URL}/uploads/${photoId}`, {
    method: 'PATCH',
    headers: { ...headers, 'Upload-Offset': 0, 'Content-Type': 'application/offset+octet-stream' },
    body: buffer,
  });
  await expect
    .poll(() => callApi('GET', `/photos/${photoId}`, { token }), { timeout: 60_000 })
    .toMatchObject({ status: 'onSale' });
  return photoId;
}

/** Presses a button that opens the photo library, and picks `files` there. */
export async function pickFiles(app, buttonName, files) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(files);
}

export async function addLibraryPhotos(app, files) {
  await app.pressButton('Add photos');
  await pickFiles(app, /^Photo library/, files);
}
