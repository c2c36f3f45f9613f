import { and, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.js';
import { runArt } from '../../db/schema/run-art.js';
import { enqueueMediaDeletion } from '../../media/deletion.js';
import { getUserDirectoryKey } from '../../media/user-images.js';

export function buildArtImageKey(userId: string, artId: string): string {
  return `${getUserDirectoryKey(userId)}/art/${artId}.jpg`;
}

/** Deletes the matching rows, and their files when `transaction` commits. */
export async function deleteArtWithFiles(
  transaction: QueryExecutor,
  ...filters: [SQL, ...SQL[]]
): Promise<void> {
  const rows = await transaction
    .delete(runArt)
    .where(and(...filters))
    .returning();
  await enqueueMediaDeletion(
    transaction,
    rows.map(({ imageKey }) => imageKey),
  );
}
