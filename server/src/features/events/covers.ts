import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { events } from '../../db/schema/events.js';
import type { UserRow } from '../../db/schema/users.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { normalizeUserImage } from '../../media/user-images.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { lockEditableEvent, requireEventPhotographer, requireVisibleEvent } from './access.js';
import type { RaceEvent } from './schemas.js';
import { getEvent } from './service.js';

const COVER_SIZE = { width: 1600, height: 900 };
const UPLOAD_LIMIT_PER_USER: RateLimit = { name: 'cover', maxRequestCount: 60, windowS: 60 * 60 };

export function getCoverDirectoryKey(eventId: string): string {
  return `covers/${eventId}`;
}

function getCoverKey(eventId: string, coverId: string): string {
  return `${getCoverDirectoryKey(eventId)}/${coverId}.jpg`;
}

export async function setEventCover(
  context: AppContext,
  user: UserRow,
  eventId: string,
  image: Buffer,
): Promise<RaceEvent> {
  await requireEventPhotographer(context.database, user, eventId);
  await enforceRateLimit(context, UPLOAD_LIMIT_PER_USER, user.id);
  const cover = await normalizeUserImage(image, { ...COVER_SIZE, fit: 'cover' });
  await context.database.transaction(async (transaction) => {
    const event = await lockEditableEvent(transaction, user, eventId);
    if (event.coverId)
      await enqueueMediaDeletion(transaction, [getCoverKey(eventId, event.coverId)]);
    const coverId = randomUUID();
    await context.mediaStore.writeFile(getCoverKey(eventId, coverId), cover);
    await transaction.update(events).set({ coverId }).where(eq(events.id, eventId));
  });
  return getEvent(context, user, eventId);
}

export async function getCoverPath(
  context: AppContext,
  user: UserRow | null,
  eventId: string,
  coverId: string,
): Promise<string> {
  if (user) await requireVisibleEvent(context.database, user, eventId);
  return context.mediaStore.getPath(getCoverKey(eventId, coverId));
}
