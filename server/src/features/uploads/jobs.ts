import { and, eq, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { photos } from '../../db/schema/photos.js';
import type { Job } from '../../jobs/job.js';
import { enqueueFileDeletion } from '../photos/files.js';

const UPLOAD_TIMEOUT = { hours: 48 };

export const deleteAbandonedUploadsJob: Job = {
  name: 'delete_abandoned_uploads',
  payloadSchema: z.unknown(),
  schedule: '43 * * * *',
  runJob: ({ database }) =>
    database.transaction(async (transaction) => {
      const createdBefore = DateTime.utc().minus(UPLOAD_TIMEOUT).toJSDate();
      const abandonedPhotos = await transaction
        .delete(photos)
        .where(and(eq(photos.status, 'uploading'), lt(photos.createdAt, createdBefore)))
        .returning();
      for (const photo of abandonedPhotos) await enqueueFileDeletion(transaction, photo);
    }),
};
