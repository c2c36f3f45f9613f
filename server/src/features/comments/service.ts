import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { comments, posts, reports } from '../../db/schema/posts.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { notifyUser } from '../notifications/service.js';
import { authorColumns, mapAuthor } from '../people/mapping.js';
import { isCommentVisibleTo, isUnreported, requireVisiblePost } from '../posts/visibility.js';
import type { CommentFields, PostComment } from './schemas.js';

const COMMENT_LIMIT_PER_USER: RateLimit = {
  name: 'comment',
  maxRequestCount: 200,
  windowS: 60 * 60,
};

export async function listComments(
  { database, config }: AppContext,
  viewer: UserRow,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PostComment>> {
  await requireVisiblePost(database, viewer, postId);
  const rows = await database
    .select({
      id: comments.id,
      text: comments.text,
      createdAt: comments.createdAt,
      author: authorColumns,
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.postId, postId),
        isCommentVisibleTo(viewer),
        isOlderThanCursor(comments, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(comments))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: getCreationSortKey,
    mapRow: (row) => ({
      ...row,
      author: mapAuthor(config, row.author),
      createdAt: row.createdAt.toISOString(),
    }),
  });
}

async function updateCommentText(
  transaction: QueryExecutor,
  user: UserRow,
  commentId: string,
  text: string,
): Promise<void> {
  const [comment] = await transaction
    .update(comments)
    .set({ text })
    .where(
      and(
        eq(comments.id, commentId),
        eq(comments.authorId, user.id),
        isUnreported(reports.commentId, commentId),
      ),
    )
    .returning();
  if (!comment)
    throw new ApiError('forbidden', `Comment ${commentId} is reported or is another user’s`);
}

/** A repeat replaces the text and notifies nobody. */
export async function saveComment(
  context: AppContext,
  user: UserRow,
  commentId: string,
  { postId, text }: CommentFields,
): Promise<void> {
  await enforceRateLimit(context, COMMENT_LIMIT_PER_USER, user.id);
  await context.database.transaction(async (transaction) => {
    const post = await requireVisiblePost(transaction, user, postId);
    const [newComment] = await transaction
      .insert(comments)
      .values({ id: commentId, postId, authorId: user.id, text })
      .onConflictDoNothing()
      .returning();
    if (!newComment) {
      await updateCommentText(transaction, user, commentId, text);
    } else if (post.authorId !== user.id) {
      await notifyUser(transaction, post.authorId, {
        type: 'comment',
        title: `${user.displayName} commented on your post`,
        body: text,
        path: `/posts/${postId}`,
        actorId: user.id,
        commentId,
      });
    }
  });
}

/** The comment's author and the post's author may delete it. */
export async function deleteComment(
  context: AppContext,
  user: UserRow,
  commentId: string,
): Promise<void> {
  const [comment] = await context.database
    .select({ authorId: comments.authorId, postAuthorId: posts.authorId })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(eq(comments.id, commentId));
  if (!comment) throw new ApiError('not_found', `Comment ${commentId} does not exist`);
  if (user.id !== comment.authorId && user.id !== comment.postAuthorId) {
    throw new ApiError('forbidden', `The caller wrote neither comment ${commentId} nor its post`);
  }
  await context.database.delete(comments).where(eq(comments.id, commentId));
}
