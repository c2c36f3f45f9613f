import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow } from '../../db/database.js';
import { eventPhotographers, events, type EventRow } from '../../db/schema/events.js';
import { photos } from '../../db/schema/photos.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { assertPhotographerRole, requireEventPhotographer } from '../events/access.js';
import type { RaceEvent } from '../events/schemas.js';
import { getEvent } from '../events/service.js';
import { isPhotoOnSale } from '../photos/visibility.js';
import { generateJoinCode } from './join-codes.js';
import type { Team } from './schemas.js';

const JOIN_LIMIT_PER_USER: RateLimit = {
  name: 'join-event',
  maxRequestCount: 20,
  windowS: 15 * 60,
};

async function findOrCreateJoinCode(context: AppContext, event: EventRow): Promise<string | null> {
  if (event.joinCode) return event.joinCode;
  const rows = await context.database
    .update(events)
    .set({ joinCode: sql`coalesce(${events.joinCode}, ${generateJoinCode()})` })
    .where(eq(events.id, event.id))
    .returning();
  return getSingleRow(rows).joinCode;
}

export async function getTeam(context: AppContext, user: UserRow, eventId: string): Promise<Team> {
  const { event, membership } = await requireEventPhotographer(context.database, user, eventId);
  const photoCount = context.database.$count(
    photos,
    and(eq(photos.eventId, eventId), eq(photos.photographerId, users.id), isPhotoOnSale()),
  );
  const members = await context.database
    .select({ userId: users.id, displayName: users.displayName, photoCount })
    .from(eventPhotographers)
    .innerJoin(users, eq(users.id, eventPhotographers.userId))
    .where(eq(eventPhotographers.eventId, eventId))
    .orderBy(eventPhotographers.joinedAt);
  const canInvite = membership === 'owner' && event.status !== 'closed';
  return {
    joinCode: canInvite ? await findOrCreateJoinCode(context, event) : null,
    members: members.map((member) => ({ ...member, isOwner: member.userId === event.ownerId })),
  };
}

export async function joinEvent(
  context: AppContext,
  user: UserRow,
  code: string,
): Promise<RaceEvent> {
  assertPhotographerRole(user);
  await enforceRateLimit(context, JOIN_LIMIT_PER_USER, user.id);
  const eventId = await context.database.transaction(async (transaction) => {
    // The lock makes this wait for a removal that is replacing the code.
    const [event] = await transaction
      .select()
      .from(events)
      .where(eq(events.joinCode, code))
      .for('share');
    if (!event) throw new ApiError('invalid_join_code', 'No event has this code');
    if (event.status === 'closed')
      throw new ApiError('event_closed', `Event ${event.id} is closed`);
    await transaction
      .insert(eventPhotographers)
      .values({ eventId: event.id, userId: user.id })
      .onConflictDoNothing();
    return event.id;
  });
  return getEvent(context, user, eventId);
}

/** The owner removes a photographer, or a photographer leaves. Their photos and earnings remain. */
export async function removeMember(
  context: AppContext,
  user: UserRow,
  eventId: string,
  memberId: string,
): Promise<void> {
  const { event, membership } = await requireEventPhotographer(context.database, user, eventId);
  const isOwner = membership === 'owner';
  if (memberId === event.ownerId || (!isOwner && memberId !== user.id)) {
    throw new ApiError(
      'forbidden',
      `The caller may not remove user ${memberId} from event ${eventId}`,
    );
  }
  await context.database.transaction(async (transaction) => {
    if (isOwner)
      await transaction
        .update(events)
        .set({ joinCode: generateJoinCode() })
        .where(eq(events.id, eventId));
    await transaction
      .delete(eventPhotographers)
      .where(and(eq(eventPhotographers.eventId, eventId), eq(eventPhotographers.userId, memberId)));
  });
}
