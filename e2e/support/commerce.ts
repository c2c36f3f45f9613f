import { callApi, createSession } from './api';
import { createEvent, createPhotographerSession, drawRacePhoto, publishPhoto } from './events';

/** Returns a new photographer's event with `photoCount` photos of one bib on sale. */
export async function createShop({ photoCount = 2, ...eventFields } = {}) {
  const photographer = await createPhotographerSession();
  const event = await createEvent(photographer, eventFields);
  const files = [];
  const photoIds = [];
  for (let seed = 1; seed <= photoCount; seed++) {
    files.push(await drawRacePhoto('5821', `IMG_000${seed}.jpg`, seed));
    photoIds.push(await publishPhoto(photographer, event, files.at(-1)));
  }
  return {
    photographer,
    event,
    files,
    photoIds,
    resultsPath: `/events/${event.id}/results?bib=5821`,
  };
}

/** Pays for photos as `session`, or as a new buyer, `daysAgo` days ago. */
export async function buyPhotos(photoIds, { session, daysAgo } = {}) {
  const { token } = session ?? (await createSession());
  await callApi('POST', '/dev/purchases', { token, body: { photoIds, daysAgo } });
}

/** Returns `session` with its user's subscription in `status`. */
export async function setSubscription({ token }, status = 'active') {
  await callApi('POST', '/dev/subscription', { token, body: { status } });
  return { token, user: await callApi('GET', '/me', { token }) };
}
