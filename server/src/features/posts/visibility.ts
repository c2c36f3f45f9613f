import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { comments, posts, reports, type PostRow } from '../../db/schema/posts.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { hasNoBlockWith } from '../people/visibility.js';

function isContentVisibleTo(
  viewer: UserRow,
  table: typeof posts | typeof comments,
  reportedIdColumn: Column,
): SQL {
  return sql`(
    ${hasNoBlockWith(viewer, table.authorId)} and ${table.id} not in (
      select ${reportedIdColumn} from ${reports}
      where ${reports.reporterId} = ${viewer.id} and ${reportedIdColumn} is not null
    )
  )`;
}

/** True unless a block or a report hides the enclosing query's `posts` row from `viewer`. */
export function isPostVisibleTo(viewer: UserRow): SQL {
  return isContentVisibleTo(viewer, posts, reports.postId);
}

/** True unless a block or a report hides the enclosing query's `comments` row from `viewer`. */
export function isCommentVisibleTo(viewer: UserRow): SQL {
  return isContentVisibleTo(viewer, comments, reports.commentId);
}

/** Reported content cannot be replaced, so that the operator reviews what the reporter saw. */
export function isUnreported(reportedIdColumn: Column, contentId: string): SQL {
  return sql`not exists (select from ${reports} where ${reportedIdColumn} = ${contentId})`;
}

/** Inside a transaction, the post cannot be deleted until the transaction ends. */
export async function requireVisiblePost(
  executor: QueryExecutor,
  viewer: UserRow,
  postId: string,
): Promise<PostRow> {
  const [post] = await executor
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), isPostVisibleTo(viewer)))
    .for('key share');
  if (!post) throw new ApiError('not_found', `Post ${postId} does not exist`);
  return post;
}
