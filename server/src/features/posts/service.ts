import { and, eq } from 'drizzle-orm';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import {
  postImages,
  postLikes,
  postRuns,
  posts,
  reports,
  type PostRow,
} from '../../db/schema/posts.js';
import { runs } from '../../db/schema/runs.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { requireClubMember } from '../clubs/service.js';
import { deletePostImages, replacePostImages } from './images.js';
import { getPost } from './lists.js';
import { trimRoute } from './route-trimming.js';
import type { Post, PostFields } from './schemas.js';
import { isUnreported, requireVisiblePost } from './visibility.js';

const POST_LIMIT_PER_USER: RateLimit = { name: 'post', maxRequestCount: 60, windowS: 60 * 60 };

async function replacePostRun(
  transaction: QueryExecutor,
  config: Config,
  post: PostRow,
  runId: string | null,
): Promise<void> {
  await transaction.delete(postRuns).where(eq(postRuns.postId, post.id));
  if (!runId) return;
  const [run] = await transaction
    .select({ polylines: runs.polylines })
    .from(runs)
    .where(and(eq(runs.id, runId), eq(runs.userId, post.authorId)))
    .for('key share');
  if (!run) throw new ApiError('post_run_not_found', `The caller has no run ${runId}`);
  const trimmedPolylines = trimRoute(config, post.authorId, run.polylines);
  await transaction.insert(postRuns).values({ postId: post.id, runId, trimmedPolylines });
}

/** A repeat replaces the content, so a draft that is sent again after a lost response posts once. */
export async function savePost(
  context: AppContext,
  user: UserRow,
  postId: string,
  { text, imageIds, runId, clubId }: PostFields,
): Promise<Post> {
  await enforceRateLimit(context, POST_LIMIT_PER_USER, user.id);
  await context.database.transaction(async (transaction) => {
    if (clubId) await requireClubMember(transaction, user, clubId);
    const [post] = await transaction
      .insert(posts)
      .values({ id: postId, authorId: user.id, text, clubId })
      .onConflictDoUpdate({
        target: posts.id,
        set: { text, clubId },
        setWhere: and(eq(posts.authorId, user.id), isUnreported(reports.postId, postId)),
      })
      .returning();
    if (!post) throw new ApiError('forbidden', `Post ${postId} is reported or is another user’s`);
    await replacePostImages(transaction, post, imageIds);
    await replacePostRun(transaction, context.config, post, runId);
  });
  return getPost(context, user, postId);
}

/** Deletes a post with its images, likes, comments and reports. */
export async function removePost(transaction: QueryExecutor, postId: string): Promise<void> {
  await deletePostImages(transaction, eq(postImages.postId, postId));
  await transaction.delete(posts).where(eq(posts.id, postId));
}

export async function deletePost(
  context: AppContext,
  user: UserRow,
  postId: string,
): Promise<void> {
  const post = await requireVisiblePost(context.database, user, postId);
  if (post.authorId !== user.id)
    throw new ApiError('forbidden', `Post ${postId} belongs to another user`);
  await context.database.transaction((transaction) => removePost(transaction, postId));
}

export function likePost(context: AppContext, user: UserRow, postId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await requireVisiblePost(transaction, user, postId);
    await transaction.insert(postLikes).values({ postId, userId: user.id }).onConflictDoNothing();
  });
}

export async function unlikePost(
  context: AppContext,
  user: UserRow,
  postId: string,
): Promise<void> {
  await context.database
    .delete(postLikes)
    .where(and(eq(postLikes.postId, postId), eq(postLikes.userId, user.id)));
}
