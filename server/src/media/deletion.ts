import { z } from 'zod';
import type { QueryExecutor } from '../db/database.js';
import { enqueueJob, type Job } from '../jobs/job.js';

export const deleteMediaJob: Job<{ keys: string[] }> = {
  name: 'delete_media',
  payloadSchema: z.object({ keys: z.array(z.string().min(1)) }),
  async runJob({ mediaStore }, { keys }) {
    for (const key of keys) await mediaStore.deleteEntry(key);
  },
};

/** Deletes the files and directories at `keys`, if and when `transaction` commits. */
export async function enqueueMediaDeletion(
  transaction: QueryExecutor,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) await enqueueJob(transaction, deleteMediaJob, { keys });
}
