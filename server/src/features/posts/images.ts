import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { z } from 'zod';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { getSingleRow, type QueryExecutor } from '../../db/database.js';
import { postImages, type PostImageRow, type PostRow } from '../../db/schema/posts.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import type { Job } from '../../jobs/job.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { getUserDirectoryKey, normalizeUserImage } from '../../media/user-images.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import type { PostImage } from './schemas.js';
import { requireVisiblePost } from './visibility.js';

const MAX_IMAGE_SIZE = { width: 1440, height: 1920 };
const UNATTACHED_RETENTION = { days: 1 };
const UPLOAD_LIMIT_PER_USER: RateLimit = {
  name: 'post-image',
  maxRequestCount: 200,
  windowS: 60 * 60,
};

export function getPostImageKey({ id, ownerId }: PostImageRow): string {
  return `${getUserDirectoryKey(ownerId)}/posts/${id}.jpg`;
}

export function mapPostImage(config: Config, { id, width, height }: PostImageRow): PostImage {
  return { id, width, height, url: signMediaUrl(config, `/post-images/${id}`) };
}

export async function uploadPostImage(
  context: AppContext,
  user: UserRow,
  upload: Buffer,
): Promise<PostImage> {
  await enforceRateLimit(context, UPLOAD_LIMIT_PER_USER, user.id);
  const jpeg = await normalizeUserImage(upload, {
    ...MAX_IMAGE_SIZE,
    fit: 'inside',
    withoutEnlargement: true,
  });
  const { width, height } = await sharp(jpeg).metadata();
  return context.database.transaction(async (transaction) => {
    const image = getSingleRow(
      await transaction.insert(postImages).values({ ownerId: user.id, width, height }).returning(),
    );
    await context.mediaStore.writeFile(getPostImageKey(image), jpeg);
    return mapPostImage(context.config, image);
  });
}

export async function getPostImagePath(
  context: AppContext,
  viewer: UserRow | null,
  imageId: string,
): Promise<string> {
  const [image] = await context.database
    .select()
    .from(postImages)
    .where(eq(postImages.id, imageId));
  if (!image) throw new ApiError('not_found', `Image ${imageId} does not exist`);
  if (viewer && viewer.id !== image.ownerId) {
    if (!image.postId) throw new ApiError('not_found', `Image ${imageId} is not in a post`);
    await requireVisiblePost(context.database, viewer, image.postId);
  }
  return context.mediaStore.getPath(getPostImageKey(image));
}

/** Makes `imageIds` the post's only images, in that order. */
export async function replacePostImages(
  transaction: QueryExecutor,
  post: PostRow,
  imageIds: string[],
): Promise<void> {
  await transaction.update(postImages).set({ postId: null }).where(eq(postImages.postId, post.id));
  for (const [position, imageId] of imageIds.entries()) {
    const [image] = await transaction
      .update(postImages)
      .set({ postId: post.id, position })
      .where(
        and(
          eq(postImages.id, imageId),
          eq(postImages.ownerId, post.authorId),
          isNull(postImages.postId),
        ),
      )
      .returning();
    if (!image)
      throw new ApiError(
        'post_image_not_found',
        `Image ${imageId} is not an unused upload of the caller`,
      );
  }
}

export async function deletePostImages(
  transaction: QueryExecutor,
  ...filters: [SQL, ...SQL[]]
): Promise<void> {
  const images = await transaction
    .delete(postImages)
    .where(and(...filters))
    .returning();
  await enqueueMediaDeletion(transaction, images.map(getPostImageKey));
}

export const deleteUnattachedImagesJob: Job = {
  name: 'delete_unattached_images',
  payloadSchema: z.unknown(),
  schedule: '41 * * * *',
  runJob({ database }) {
    const cutoff = DateTime.utc().minus(UNATTACHED_RETENTION).toJSDate();
    return database.transaction((transaction) =>
      deletePostImages(transaction, isNull(postImages.postId), lt(postImages.createdAt, cutoff)),
    );
  },
};
