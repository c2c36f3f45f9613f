import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { photos, type PhotoRow } from '../../db/schema/photos.js';
import { users } from '../../db/schema/users.js';
import { signMediaUrl } from '../../media/signed-urls.js';

export const photoPreviewSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    takenAt: z.iso.datetime(),
    width: z.int().describe('Of the upright original, in pixels'),
    height: z.int(),
    thumbnailUrl: z.string(),
    previewUrl: z.string(),
    thumbhash: z.string().describe('A ThumbHash placeholder in base64'),
    photographerName: z.string(),
  })
  .meta({ id: 'PhotoPreview' });

export type PhotoPreview = z.output<typeof photoPreviewSchema>;

/** The selection for `mapPhotoPreview`, from `photos` joined with `users` on `photographerId`. */
export const photoPreviewColumns = {
  id: photos.id,
  eventId: photos.eventId,
  takenAt: photos.takenAt,
  width: photos.width,
  height: photos.height,
  thumbhash: photos.thumbhash,
  photographerName: users.displayName,
};

export type PhotoPreviewRow = Pick<
  PhotoRow & { photographerName: string },
  keyof typeof photoPreviewColumns
>;

/** The URLs are signed, so call this only for a photo that the caller may see. */
export function mapPhotoPreview(context: AppContext, photo: PhotoPreviewRow): PhotoPreview {
  return {
    id: photo.id,
    eventId: photo.eventId,
    takenAt: photo.takenAt.toISOString(),
    width: photo.width,
    height: photo.height,
    thumbnailUrl: signMediaUrl(context.config, `/photos/${photo.id}/thumbnail`),
    previewUrl: signMediaUrl(context.config, `/photos/${photo.id}/preview`),
    thumbhash: photo.thumbhash,
    photographerName: photo.photographerName,
  };
}

/** For the event's photographers: these URLs also work while the photo is hidden. */
export function mapGalleryPreview(context: AppContext, photo: PhotoPreviewRow): PhotoPreview {
  return {
    ...mapPhotoPreview(context, photo),
    thumbnailUrl: signMediaUrl(context.config, `/photos/${photo.id}/gallery/thumbnail`),
    previewUrl: signMediaUrl(context.config, `/photos/${photo.id}/gallery/preview`),
  };
}
