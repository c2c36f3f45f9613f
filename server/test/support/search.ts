import { compact, uniq } from 'es-toolkit';
import { createEvent, createPhotographer, createRunner } from './factories.js';
import { createEmbedding } from './fake-vision.js';
import { createNoiseImage, publishPhoto } from './photos.js';

/** Reduces a search response to `[id, matchType]` pairs. */
export function getMatches(response) {
  return response.body.items.map(({ id, matchType }) => [id, matchType]);
}

/** Creates an event with a photographer who publishes photos and a runner who searches them. */
export async function createSearchFixture(server, eventOverrides = {}) {
  const photographer = await createPhotographer(server);
  const runner = await createRunner(server);
  const event = await createEvent(photographer, eventOverrides);
  const requestBibSearch = (query) => runner.api.get(`/events/${event.id}/photos`).query(query);
  const sendSelfie = (file) =>
    runner.api.post(`/events/${event.id}/search/selfie`).type('image/jpeg').send(file);

  /** Publishes a photo of `faces` and the bibs that they wear, and returns its id. */
  async function publishFaces(...faces) {
    const bibs = uniq(compact(faces.map(({ bib }) => bib)));
    return (await publishPhoto(server, photographer, event, { faces, bibs })).id;
  }

  async function searchBib(bib) {
    return getMatches(await requestBibSearch({ bib }).expect(200));
  }

  /** Sends `file`, in which the fake matcher finds the face of `personName`. */
  async function searchSelfie(personName, file) {
    const embedding = createEmbedding(personName);
    server.context.vision.queueSelfieAnalysis({ outcome: 'one_face', embedding });
    const selfie = file ?? (await createNoiseImage().jpeg().toBuffer());
    return getMatches(await sendSelfie(selfie).expect(200));
  }

  return {
    event,
    photographer,
    runner,
    publishFaces,
    requestBibSearch,
    searchBib,
    sendSelfie,
    searchSelfie,
  };
}
