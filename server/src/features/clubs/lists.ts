import { and, eq, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { AppContext } from '../../context.js';
import {
  getNameSortKey,
  isNameAfterCursor,
  orderByName,
  type NameSearchQuery,
} from '../../db/by-name.js';
import { clubMembers, clubs } from '../../db/schema/clubs.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { containsAllWords } from '../../text/search-text.js';
import { listRelatedPeople } from '../people/lists.js';
import type { Person } from '../people/schemas.js';
import { hasNoBlockWith } from '../people/visibility.js';
import type { Club } from './schemas.js';

/** True if `user` is a member of the `clubs` row of the enclosing query. */
function hasMember(user: UserRow): SQL<boolean> {
  const isMembership = and(eq(clubMembers.clubId, clubs.id), eq(clubMembers.userId, user.id));
  return sql`exists (select from ${clubMembers} where ${isMembership})`;
}

async function listClubs(
  { database }: AppContext,
  viewer: UserRow,
  filter: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Club>> {
  const rows = await database
    .select({
      id: clubs.id,
      name: clubs.name,
      normalizedName: clubs.normalizedName,
      description: clubs.description,
      ownerId: clubs.ownerId,
      memberCount: database.$count(clubMembers, eq(clubMembers.clubId, clubs.id)),
      isMember: hasMember(viewer),
    })
    .from(clubs)
    .where(and(filter, isNameAfterCursor(clubs, cursor)))
    .orderBy(...orderByName(clubs))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: getNameSortKey,
    mapRow: (row) => omit(row, ['normalizedName']),
  });
}

export function searchClubs(
  context: AppContext,
  viewer: UserRow,
  query: NameSearchQuery,
): Promise<Page<Club>> {
  return listClubs(context, viewer, containsAllWords(clubs.normalizedName, query.q), query);
}

export function listJoinedClubs(
  context: AppContext,
  user: UserRow,
  query: PageQuery,
): Promise<Page<Club>> {
  return listClubs(context, user, hasMember(user), query);
}

export async function getClub(context: AppContext, viewer: UserRow, clubId: string): Promise<Club> {
  const [club] = (await listClubs(context, viewer, eq(clubs.id, clubId), { limit: 1 })).items;
  if (!club) throw new ApiError('not_found', `Club ${clubId} does not exist`);
  return club;
}

export async function listClubMembers(
  context: AppContext,
  viewer: UserRow,
  clubId: string,
  query: PageQuery,
): Promise<Page<Person>> {
  await getClub(context, viewer, clubId);
  const filter = and(eq(clubMembers.clubId, clubId), hasNoBlockWith(viewer, clubMembers.userId));
  return listRelatedPeople(
    context,
    viewer,
    { table: clubMembers, userIdColumn: clubMembers.userId, filter },
    query,
  );
}
