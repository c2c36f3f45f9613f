import { and, eq, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { eventPhotographers, events, type EventRow } from '../../db/schema/events.js';
import { photos } from '../../db/schema/photos.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { getCoverDirectoryKey } from '../events/covers.js';
import { notifyUser } from '../notifications/service.js';

/** An event with photos is closed instead of deleted, because purchases and the ledger refer to it. */
async function closeOrDeleteEvent(transaction: QueryExecutor, event: EventRow): Promise<void> {
  await enqueueMediaDeletion(transaction, [getCoverDirectoryKey(event.id)]);
  const isEvent = eq(events.id, event.id);
  if ((await transaction.$count(photos, eq(photos.eventId, event.id))) === 0) {
    await transaction.delete(events).where(isEvent);
    return;
  }
  const status = event.status === 'draft' ? 'draft' : 'closed';
  await transaction.update(events).set({ status, coverId: null, joinCode: null }).where(isEvent);
}

/** Gives each event of `ownerId` to the photographer who joined it first, if there is one. */
export async function transferEvents(transaction: QueryExecutor, ownerId: string): Promise<void> {
  for (const event of await transaction.select().from(events).where(eq(events.ownerId, ownerId))) {
    const [successor] = await transaction
      .select()
      .from(eventPhotographers)
      .where(and(eq(eventPhotographers.eventId, event.id), ne(eventPhotographers.userId, ownerId)))
      .orderBy(eventPhotographers.joinedAt)
      .limit(1);
    if (!successor) {
      await closeOrDeleteEvent(transaction, event);
      continue;
    }
    await transaction
      .update(events)
      .set({ ownerId: successor.userId, joinCode: null })
      .where(eq(events.id, event.id));
    // Only the user who hid a photo may unhide it.
    await transaction
      .update(photos)
      .set({ hiddenById: successor.userId })
      .where(and(eq(photos.eventId, event.id), eq(photos.hiddenById, ownerId)));
    await notifyUser(transaction, successor.userId, {
      type: 'ownership',
      title: `You now own ${event.name}`,
      body: 'Its owner has left Splitframe. Your photos stay on sale.',
      path: `/photographer/events/${event.id}`,
    });
  }
}
