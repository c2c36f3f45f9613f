import { eq, sql } from 'drizzle-orm';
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
