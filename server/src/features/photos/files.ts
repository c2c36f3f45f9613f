import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.js';
import { purchases } from '../../db/schema/orders.js';
import type { PhotoRow } from '../../db/schema/photos.js';
import { enqueueJob, type Job } from '../../jobs/job.js';

export type PhotoReference = Pick<PhotoRow, 'id' | 'eventId'>;

/** The watermarked, reduced copies of a photo. */
export const RENDITIONS = ['preview', 'thumbnail'] as const;

export type Rendition = (typeof RENDITIONS)[number];

export function getOriginalsDirectoryKey(eventId: string): string {
  return `photos/${eventId}/originals`;
}

/** The untouched upload, a JPEG or PNG file. */
export function getOriginalKey(photo: PhotoReference): string {
  return `${getOriginalsDirectoryKey(photo.eventId)}/${photo.id}`;
}

/** The tus file store keeps an upload's length and metadata beside it. */
export function getUploadInfoKey(photo: PhotoReference): string {
  return `${getOriginalKey(photo)}.json`;
}

/** The full-size JPEG with the photographer's preset applied. */
export function getStyledKey(photo: PhotoReference): string {
  return `photos/${photo.eventId}/styled/${photo.id}.jpg`;
}

export function getRenditionKey(photo: PhotoReference, rendition: Rendition): string {
  return `photos/${photo.eventId}/${rendition}s/${photo.id}.jpg`;
}

/** A reduced copy for the photo's buyers. */
export function getUnwatermarkedKey(photo: PhotoReference, rendition: Rendition): string {
  return `photos/${photo.eventId}/unwatermarked-${rendition}s/${photo.id}.jpg`;
}

/** The full-size file without private metadata, for the photo's buyers. */
export function getDownloadKey(photo: PhotoReference): string {
  return `photos/${photo.eventId}/downloads/${photo.id}`;
}

/** The files of a purchased photo stay for its buyers. */
export const deletePhotoFilesJob: Job<PhotoReference> = {
  name: 'delete_photo_files',
  payloadSchema: z.object({ id: z.uuid(), eventId: z.uuid() }),
  async runJob({ database, mediaStore }, photo) {
    if ((await database.$count(purchases, eq(purchases.photoId, photo.id))) > 0) return;
    const keys = [
      getUploadInfoKey(photo),
      getOriginalKey(photo),
      getStyledKey(photo),
      getDownloadKey(photo),
      ...RENDITIONS.map((rendition) => getRenditionKey(photo, rendition)),
      ...RENDITIONS.map((rendition) => getUnwatermarkedKey(photo, rendition)),
    ];
    for (const key of keys) await mediaStore.deleteEntry(key);
  },
};

export function enqueueFileDeletion(
  transaction: QueryExecutor,
  { id, eventId }: PhotoReference,
  runAt?: Date,
): Promise<void> {
  return enqueueJob(transaction, deletePhotoFilesJob, { id, eventId }, { runAt });
}
