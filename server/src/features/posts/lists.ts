import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getCreationSortKey, isOlderThanCursor, orderNewestFirst } from '../../db/newest-first.js';
import { clubs } from '../../db/schema/clubs.js';
import { comments, postImages, postLikes, postRuns, posts } from '../../db/schema/posts.js';
import { runs } from '../../db/schema/runs.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { authorColumns, mapAuthor } from '../people/mapping.js';
import { mapPostImage } from './images.js';
import type { Post } from './schemas.js';
import { isCommentVisibleTo, isPostVisibleTo } from './visibility.js';

/** The columns of a run that a post makes public. */
const runStatColumns = {
  id: runs.id,
  title: runs.title,
  localDate: runs.localDate,
  distanceM: runs.distanceM,
  durationS: runs.durationS,
  elevGainM: runs.elevGainM,
};

/** Lists the posts that match `filter` and that `viewer` may see, newest first, in two queries. */
export async function listPosts(
  { database, config }: AppContext,
  viewer: UserRow,
  filter: SQL,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  const isLikeOfPost = eq(postLikes.postId, posts.id);
  const rows = await database
    .select({
      id: posts.id,
      text: posts.text,
      createdAt: posts.createdAt,
      author: authorColumns,
      club: { id: clubs.id, name: clubs.name },
      runStats: runStatColumns,
      polylines: postRuns.trimmedPolylines,
      likeCount: database.$count(postLikes, isLikeOfPost),
      viewerLikeCount: database.$count(
        postLikes,
        and(isLikeOfPost, eq(postLikes.userId, viewer.id)),
      ),
      commentCount: database.$count(
        comments,
        and(eq(comments.postId, posts.id), isCommentVisibleTo(viewer)),
      ),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(clubs, eq(clubs.id, posts.clubId))
    .leftJoin(postRuns, eq(postRuns.postId, posts.id))
    .leftJoin(runs, eq(runs.id, postRuns.runId))
    .where(and(filter, isPostVisibleTo(viewer), isOlderThanCursor(posts, cursor)))
    .orderBy(...orderNewestFirst(posts))
    .limit(limit + 1);
  const postIds = rows.map(({ id }) => id);
  const images = await database
    .select()
    .from(postImages)
    .where(inArray(postImages.postId, postIds))
    .orderBy(postImages.position);

  return buildPage(rows, {
    limit,
    getSortKey: getCreationSortKey,
    mapRow: ({ runStats, polylines, viewerLikeCount, ...post }) => ({
      ...post,
      author: mapAuthor(config, post.author),
      images: images
        .filter((image) => image.postId === post.id)
        .map((image) => mapPostImage(config, image)),
      run: runStats && polylines && { ...runStats, polylines },
      isLiked: viewerLikeCount > 0,
      createdAt: post.createdAt.toISOString(),
    }),
  });
}

export function listPersonPosts(
  context: AppContext,
  viewer: UserRow,
  personId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  return listPosts(context, viewer, eq(posts.authorId, personId), query);
}

export function listClubPosts(
  context: AppContext,
  viewer: UserRow,
  clubId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  return listPosts(context, viewer, eq(posts.clubId, clubId), query);
}

export async function getPost(context: AppContext, viewer: UserRow, postId: string): Promise<Post> {
  const [post] = (await listPosts(context, viewer, eq(posts.id, postId), { limit: 1 })).items;
  if (!post) throw new ApiError('not_found', `Post ${postId} does not exist`);
  return post;
}
