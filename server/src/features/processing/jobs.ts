import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { UnusablePhotoError } from './decoding.js';
import { markPhotoFailed, processPhoto } from './service.js';

const JOB_KEY_PREFIX = 'process_photo:';

const isProcessing = and(eq(photos.status, 'processing'), isNull(photos.deletedAt));

export const processPhotoJob: Job<{ photoId: string }> = {
  name: 'process_photo',
  payloadSchema: z.object({ photoId: z.uuid() }),
  maxAttempts: 5,
  async runJob(context, { photoId }, { isLastAttempt }) {
    const [photo] = await context.database
      .select()
      .from(photos)
      .where(and(eq(photos.id, photoId), isProcessing));
    if (!photo) return;
    try {
      await processPhoto(context, photo);
    } catch (error) {
      if (error instanceof UnusablePhotoError) return markPhotoFailed(context, photo, error.reason);
      if (isLastAttempt) await markPhotoFailed(context, photo, 'processingError');
      throw error;
    }
  },
};

/** Fails each photo whose last attempt ended without a result, as when its worker was killed. */
export const failStalledPhotosJob: Job = {
  name: 'fail_stalled_photos',
  payloadSchema: z.unknown(),
  schedule: '*/5 * * * *',
  async runJob(context) {
    const hasNoAttemptLeft = sql`not exists (
      select from graphile_worker.jobs
      where key = ${JOB_KEY_PREFIX} || ${photos.id}
        and (attempts < max_attempts or locked_at is not null)
    )`;
    const stalledPhotos = await context.database
      .select()
      .from(photos)
      .where(and(isProcessing, hasNoAttemptLeft));
    for (const photo of stalledPhotos) await markPhotoFailed(context, photo, 'processingError');
  },
};

export function enqueueProcessing(transaction: QueryExecutor, photoId: string): Promise<void> {
  return enqueueJob(
    transaction,
    processPhotoJob,
    { photoId },
    { jobKey: JOB_KEY_PREFIX + photoId },
  );
}
