import { and, eq, notExists, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context.js';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { blocks, follows } from '../../db/schema/people.js';
import { posts } from '../../db/schema/posts.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { notifyUser } from '../notifications/service.js';
import { lockUser } from '../users/locks.js';
import { getPersonColumns, mapPerson } from './mapping.js';
import type { PublicProfile } from './schemas.js';
import { hasPublicProfile } from './visibility.js';

const FOLLOW_LIMIT_PER_USER: RateLimit = { name: 'follow', maxRequestCount: 300, windowS: 60 * 60 };

function isBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

/** True if the two columns hold the two user ids, in either order. */
function isBetweenUsers(columns: [PgColumn, PgColumn], userIds: [string, string]): SQL | undefined {
  return or(
    and(eq(columns[0], userIds[0]), eq(columns[1], userIds[1])),
    and(eq(columns[0], userIds[1]), eq(columns[1], userIds[0])),
  );
}

/** Throws `not_found` also for a person who has blocked `viewer`. */
export async function requirePerson(
  executor: QueryExecutor,
  viewer: UserRow,
  personId: string,
): Promise<void> {
  const hasNotBlockedViewer = notExists(
    executor.select().from(blocks).where(isBlock(personId, viewer.id)),
  );
  const personCount = await executor.$count(
    users,
    and(eq(users.id, personId), hasPublicProfile(), hasNotBlockedViewer),
  );
  if (personCount === 0) throw new ApiError('not_found', `Person ${personId} does not exist`);
}

/** Locks both users in a fixed order, so that a follow and a block between them cannot interleave. */
async function lockRelationship(
  transaction: QueryExecutor,
  user: UserRow,
  personId: string,
): Promise<void> {
  if (personId === user.id)
    throw new ApiError('invalid_request', 'path.id: Must not be the caller');
  for (const userId of [user.id, personId].sort()) await lockUser(transaction, userId);
  await requirePerson(transaction, user, personId);
}

export async function getPublicProfile(
  { database, config }: AppContext,
  viewer: UserRow,
  personId: string,
): Promise<PublicProfile> {
  await requirePerson(database, viewer, personId);
  const rows = await database
    .select({
      person: getPersonColumns(viewer),
      createdAt: users.createdAt,
      blockCount: database.$count(blocks, isBlock(viewer.id, personId)),
      followerCount: database.$count(follows, eq(follows.followeeId, personId)),
      followingCount: database.$count(follows, eq(follows.followerId, personId)),
      postCount: database.$count(posts, eq(posts.authorId, personId)),
    })
    .from(users)
    .where(eq(users.id, personId));
  const { person, createdAt, blockCount, ...counts } = getSingleRow(rows);
  return {
    ...mapPerson(config, person),
    ...counts,
    isBlocked: blockCount > 0,
    createdAt: createdAt.toISOString(),
  };
}

/** Following again after an unfollow sends no second notification. */
async function notifyFollowee(
  transaction: QueryExecutor,
  follower: UserRow,
  followeeId: string,
): Promise<void> {
  const earlierCount = await transaction.$count(
    notifications,
    and(
      eq(notifications.actorId, follower.id),
      eq(notifications.userId, followeeId),
      eq(notifications.type, 'follow'),
    ),
  );
  if (earlierCount > 0) return;
  await notifyUser(transaction, followeeId, {
    type: 'follow',
    title: 'New follower',
    body: `${follower.displayName} started following you.`,
    path: `/people/${follower.id}`,
    actorId: follower.id,
  });
}

export async function followPerson(
  context: AppContext,
  user: UserRow,
  personId: string,
): Promise<void> {
  await enforceRateLimit(context, FOLLOW_LIMIT_PER_USER, user.id);
  await context.database.transaction(async (transaction) => {
    await lockRelationship(transaction, user, personId);
    if ((await transaction.$count(blocks, isBlock(user.id, personId))) > 0) {
      throw new ApiError('forbidden', `The caller has blocked person ${personId}`);
    }
    const [follow] = await transaction
      .insert(follows)
      .values({ followerId: user.id, followeeId: personId })
      .onConflictDoNothing()
      .returning();
    if (follow) await notifyFollowee(transaction, user, personId);
  });
}

export async function unfollowPerson(
  context: AppContext,
  user: UserRow,
  personId: string,
): Promise<void> {
  await context.database
    .delete(follows)
    .where(and(eq(follows.followerId, user.id), eq(follows.followeeId, personId)));
}

/** Also deletes the follows and notifications between the two, in both directions. */
export function blockPerson(context: AppContext, user: UserRow, personId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockRelationship(transaction, user, personId);
    await transaction
      .insert(blocks)
      .values({ blockerId: user.id, blockedId: personId })
      .onConflictDoNothing();
    await transaction
      .delete(follows)
      .where(isBetweenUsers([follows.followerId, follows.followeeId], [user.id, personId]));
    await transaction
      .delete(notifications)
      .where(isBetweenUsers([notifications.userId, notifications.actorId], [user.id, personId]));
  });
}

export async function unblockPerson(
  context: AppContext,
  user: UserRow,
  personId: string,
): Promise<void> {
  await context.database.delete(blocks).where(isBlock(user.id, personId));
}
