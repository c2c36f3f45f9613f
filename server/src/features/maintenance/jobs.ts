import { lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { z } from 'zod';
import {
  authorizationRequests,
  exchangeCodes,
  sessions,
  signInCodes,
} from '../../db/schema/auth.js';
import { rateLimits } from '../../db/schema/rate-limits.js';
import type { Job } from '../../jobs/job.js';

const TEMPORARY_FILE_RETENTION = { hours: 1 };

export const deleteExpiredRowsJob: Job = {
  name: 'delete_expired_rows',
  payloadSchema: z.unknown(),
  schedule: '17 * * * *',
  async runJob({ database }) {
    const now = new Date();
    for (const table of [signInCodes, sessions, authorizationRequests, exchangeCodes]) {
      await database.delete(table).where(lt(table.expiresAt, now));
    }
    await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
};

export const deleteTemporaryFilesJob: Job = {
  name: 'delete_temporary_files',
  payloadSchema: z.unknown(),
  schedule: '19 * * * *',
  runJob: ({ mediaStore }) =>
    mediaStore.deleteTemporaryFiles(DateTime.utc().minus(TEMPORARY_FILE_RETENTION).toJSDate()),
};
