import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { photos } from '../../db/schema/photos.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { getRenditionKey, type Rendition } from './files.js';
import {
  isPhotoEventPublished,
  isPhotoInGalleryOf,
  isPhotoOnSale,
  isPhotoVisibleTo,
} from './visibility.js';

/** `accessFilter` is checked on each request, so a signed URL ends with its photo's removal. */
async function getRenditionPath(
  context: AppContext,
  photoId: string,
  rendition: Rendition,
  accessFilter: SQL | undefined,
): Promise<string> {
  const [photo] = await context.database
    .select({ id: photos.id, eventId: photos.eventId })
    .from(photos)
    .where(and(eq(photos.id, photoId), accessFilter));
  if (!photo) throw new ApiError('not_found', `Photo ${photoId} has no ${rendition}`);
  return context.mediaStore.getPath(getRenditionKey(photo, rendition));
}

export function getPublicRenditionPath(
  context: AppContext,
  user: UserRow | null,
  photoId: string,
  rendition: Rendition,
): Promise<string> {
  const isVisible = user ? isPhotoVisibleTo(user) : isPhotoOnSale();
  return getRenditionPath(context, photoId, rendition, and(isVisible, isPhotoEventPublished()));
}

export function getGalleryRenditionPath(
  context: AppContext,
  user: UserRow | null,
  photoId: string,
  rendition: Rendition,
): Promise<string> {
  const isInGallery = user ? isPhotoInGalleryOf(user) : undefined;
  return getRenditionPath(context, photoId, rendition, and(isInGallery, isNull(photos.deletedAt)));
}
