import { and, sql, type Column, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isOlderThanCursor } from '../../db/newest-first.js';
import { clubMembers } from '../../db/schema/clubs.js';
import { follows } from '../../db/schema/people.js';
import { posts } from '../../db/schema/posts.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { listPosts } from './lists.js';
import type { Post } from './schemas.js';
import { isPostVisibleTo } from './visibility.js';

/**
 * Selects the ids of the next page of posts whose `sourceColumn` (author or club) is in `sourceIds`.
 *
 * The newest n posts come from the n sources whose own newest post is the most recent. So each
 * source costs one index lookup, and only n of them are read further, however deep the page is.
 */
function selectPagePostIds(
  viewer: UserRow,
  sourceColumn: Column,
  sourceIds: SQL,
  { cursor, limit }: PageQuery,
): SQL {
  const rowCount = limit + 1;
  const postsOfSource = sql`
    select ${posts.id}, ${posts.createdAt} from ${posts}
    where ${sourceColumn} = source.id and ${and(isOlderThanCursor(posts, cursor), isPostVisibleTo(viewer))}
    order by ${posts.createdAt} desc, ${posts.id} desc
  `;
  const mostRecentSourceIds = sql`
    select source.id from (${sourceIds}) source (id), lateral (${postsOfSource} limit 1) post
    order by post.created_at desc, post.id desc limit ${rowCount}
  `;
  return sql`(
    select post.id from (${mostRecentSourceIds}) source, lateral (${postsOfSource} limit ${rowCount}) post
    order by post.created_at desc, post.id desc limit ${rowCount}
  )`;
}

/** Lists the posts of `user`, of the people they follow and of the clubs they have joined. */
export function listFeed(
  context: AppContext,
  user: UserRow,
  query: PageQuery,
): Promise<Page<Post>> {
  const authorIds = sql`
    select ${follows.followeeId} from ${follows} where ${follows.followerId} = ${user.id}
    union all select ${user.id}::uuid
  `;
  const clubIds = sql`
    select ${clubMembers.clubId} from ${clubMembers} where ${clubMembers.userId} = ${user.id}
  `;
  const isInFeed = sql`${posts.id} in (
    ${selectPagePostIds(user, posts.authorId, authorIds, query)}
    union all ${selectPagePostIds(user, posts.clubId, clubIds, query)}
  )`;
  return listPosts(context, user, isInFeed, query);
}
