import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { uploadPhoto } from '../../dev/upload-client.js';
import { events } from '../../src/db/schema/events.js';
import { photoBibs, photos } from '../../src/db/schema/photos.js';

/** Inserts an on-sale photo by the owner of `event`, without files, and returns its row. */
export async function createPhoto(server, event, { bibs = [], ...overrides } = {}) {
  const [{ ownerId }] = await server.database
    .update(events)
    .set({ photoCount: sql`${events.photoCount} + 1` })
    .where(eq(events.id, event.id))
    .returning();
  const [photo] = await server.database
    .insert(photos)
    .values({
      eventId: event.id,
      photographerId: ownerId,
      filename: 'IMG_0001.JPG',
      status: 'onSale',
      width: 6000,
      height: 4000,
      ...overrides,
    })
    .returning();
  for (const bib of bibs) {
    await server.database
      .insert(photoBibs)
      .values({ eventId: event.id, photoId: photo.id, bib, source: 'read' });
  }
  return photo;
}

/** Returns a sharp pipeline over random pixels, so that no two files have the same bytes. */
export function createNoiseImage({ width = 120, height = 80 } = {}) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

/** Uploads `file` through tus and returns the photo id, without running the processing job. */
export async function uploadFile(server, photographer, event, file) {
  const session = { apiUrl: server.url, token: photographer.token };
  return uploadPhoto(session, event.id, file ?? (await createNoiseImage().jpeg().toBuffer()));
}

/** Uploads and processes `file`, in which the fake matcher finds `analysis`, and returns the photo. */
export async function publishPhoto(server, photographer, event, { file, ...analysis } = {}) {
  if (Object.keys(analysis).length > 0) server.context.vision.queuePhotoAnalysis(analysis);
  const photoId = await uploadFile(server, photographer, event, file);
  await server.runDueJobs();
  return (await photographer.api.get(`/photos/${photoId}`).expect(200)).body;
}
