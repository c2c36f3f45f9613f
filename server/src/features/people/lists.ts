import { and, eq, exists, ne, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context.js';
import {
  getNameSortKey,
  isNameAfterCursor,
  orderByName,
  type NameSearchQuery,
} from '../../db/by-name.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import type { clubMembers } from '../../db/schema/clubs.js';
import { blocks, follows } from '../../db/schema/people.js';
import { posts } from '../../db/schema/posts.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { containsAllWords } from '../../text/search-text.js';
import { getPersonColumns, mapPerson } from './mapping.js';
import type { Person } from './schemas.js';
import { requirePerson } from './service.js';
import { hasNoBlockWith, hasPublicProfile } from './visibility.js';

/** The rows of `table` that match `filter`, each of which names a user in `userIdColumn`. */
interface Relation {
  table: typeof follows | typeof blocks | typeof clubMembers;
  userIdColumn: PgColumn;
  filter: SQL | undefined;
}

/** Lists the users of a relation, the most recently added first. */
export async function listRelatedPeople(
  context: AppContext,
  viewer: UserRow,
  { table, userIdColumn, filter }: Relation,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const sortColumns = { createdAt: table.createdAt, id: userIdColumn };
  const rows = await context.database
    .select({ ...getPersonColumns(viewer), createdAt: table.createdAt })
    .from(table)
    .innerJoin(users, eq(users.id, userIdColumn))
    .where(and(filter, isOlderThanCursor(sortColumns, cursor)))
    .orderBy(...orderNewestFirst(sortColumns))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: getCreationSortKey,
    mapRow: (row) => mapPerson(context.config, row),
  });
}

const FOLLOW_LISTS = {
  followers: { ownerColumn: follows.followeeId, userIdColumn: follows.followerId },
  following: { ownerColumn: follows.followerId, userIdColumn: follows.followeeId },
};

export async function listFollows(
  context: AppContext,
  viewer: UserRow,
  personId: string,
  listName: keyof typeof FOLLOW_LISTS,
  query: PageQuery,
): Promise<Page<Person>> {
  await requirePerson(context.database, viewer, personId);
  const { ownerColumn, userIdColumn } = FOLLOW_LISTS[listName];
  const filter = and(eq(ownerColumn, personId), hasNoBlockWith(viewer, userIdColumn));
  return listRelatedPeople(context, viewer, { table: follows, userIdColumn, filter }, query);
}

export function listBlockedPeople(
  context: AppContext,
  user: UserRow,
  query: PageQuery,
): Promise<Page<Person>> {
  const relation = {
    table: blocks,
    userIdColumn: blocks.blockedId,
    filter: eq(blocks.blockerId, user.id),
  };
  return listRelatedPeople(context, user, relation, query);
}

/** An empty `q` lists the people who have posted, as suggestions. */
export async function searchPeople(
  { database, config }: AppContext,
  viewer: UserRow,
  { q, cursor, limit }: NameSearchQuery,
): Promise<Page<Person>> {
  const hasPosted = exists(
    database.select({ id: posts.id }).from(posts).where(eq(posts.authorId, users.id)),
  );
  const rows = await database
    .select({ ...getPersonColumns(viewer), normalizedName: users.normalizedName })
    .from(users)
    .where(
      and(
        q ? containsAllWords(users.normalizedName, q) : hasPosted,
        ne(users.id, viewer.id),
        hasPublicProfile(),
        hasNoBlockWith(viewer, users.id),
        isNameAfterCursor(users, cursor),
      ),
    )
    .orderBy(...orderByName(users))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: getNameSortKey,
    mapRow: (row) => mapPerson(config, row),
  });
}
