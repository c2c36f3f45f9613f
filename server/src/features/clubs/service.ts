import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { clubMembers, clubs, type ClubRow } from '../../db/schema/clubs.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { normalizeSearchText } from '../../text/search-text.js';
import { getClub } from './lists.js';
import type { Club, ClubFields } from './schemas.js';

const CREATION_LIMIT_PER_USER: RateLimit = {
  name: 'create-club',
  maxRequestCount: 10,
  windowS: 60 * 60,
};

function isMembership(clubId: string, user: UserRow): SQL | undefined {
  return and(eq(clubMembers.clubId, clubId), eq(clubMembers.userId, user.id));
}

async function lockClub(transaction: QueryExecutor, clubId: string): Promise<ClubRow> {
  const [club] = await transaction
    .select()
    .from(clubs)
    .where(eq(clubs.id, clubId))
    .for('no key update');
  if (!club) throw new ApiError('not_found', `Club ${clubId} does not exist`);
  return club;
}

async function lockOwnedClub(
  transaction: QueryExecutor,
  user: UserRow,
  clubId: string,
): Promise<void> {
  const club = await lockClub(transaction, clubId);
  if (club.ownerId !== user.id)
    throw new ApiError('forbidden', `The caller does not own club ${clubId}`);
}

export async function requireClubMember(
  executor: QueryExecutor,
  user: UserRow,
  clubId: string,
): Promise<void> {
  if ((await executor.$count(clubMembers, isMembership(clubId, user))) > 0) return;
  throw new ApiError('club_membership_required', `The caller is not a member of club ${clubId}`);
}

export async function createClub(
  context: AppContext,
  user: UserRow,
  fields: ClubFields,
): Promise<Club> {
  await enforceRateLimit(context, CREATION_LIMIT_PER_USER, user.id);
  const clubId = await context.database.transaction(async (transaction) => {
    const values = {
      ...fields,
      ownerId: user.id,
      normalizedName: normalizeSearchText(fields.name),
    };
    const club = getSingleRow(await transaction.insert(clubs).values(values).returning());
    await transaction.insert(clubMembers).values({ clubId: club.id, userId: user.id });
    return club.id;
  });
  return getClub(context, user, clubId);
}

export async function updateClub(
  context: AppContext,
  user: UserRow,
  clubId: string,
  fields: ClubFields,
): Promise<Club> {
  await context.database.transaction(async (transaction) => {
    await lockOwnedClub(transaction, user, clubId);
    await transaction
      .update(clubs)
      .set({ ...fields, normalizedName: normalizeSearchText(fields.name) })
      .where(eq(clubs.id, clubId));
  });
  return getClub(context, user, clubId);
}

export function deleteClub(context: AppContext, user: UserRow, clubId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockOwnedClub(transaction, user, clubId);
    await transaction.delete(clubs).where(eq(clubs.id, clubId));
  });
}

export function joinClub(context: AppContext, user: UserRow, clubId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockClub(transaction, clubId);
    await transaction.insert(clubMembers).values({ clubId, userId: user.id }).onConflictDoNothing();
  });
}

export function leaveClub(context: AppContext, user: UserRow, clubId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const club = await lockClub(transaction, clubId);
    if (club.ownerId === user.id)
      throw new ApiError('forbidden', `The owner cannot leave club ${clubId}`);
    await transaction.delete(clubMembers).where(isMembership(clubId, user));
  });
}
