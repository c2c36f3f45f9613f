import { Mutex } from 'async-mutex';
import { deleteAccountDatabase } from '@/lib/database/database';
import type { AppServices } from '@/lib/services/app-services';
import { PARTIAL_FILE_KEY } from '@/lib/tether/frame-copier';
import { deleteStoredFile } from '@/lib/uploads/local-copies';

/** Far below the server's idle timeout, so a session that ends this soon has been deleted. */
const REQUEST_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const deletionMutex = new Mutex();

function getRequestKey(userId: string): string {
  return `deletion-requested-at-${userId}`;
}

/** Call before the request is sent, so that a lost response or a crash leaves no data behind. */
export function recordDeletionRequest(
  { deviceStorage }: AppServices,
  userId: string,
): Promise<void> {
  return deviceStorage.setItem(getRequestKey(userId), String(Date.now()));
}

/** Deletes what this phone stores for a signed-out account, if its deletion was requested here. */
export function deleteLocalDataIfRequested(
  { deviceStorage, files, sqlite }: AppServices,
  userId: string,
): Promise<void> {
  return deletionMutex.runExclusive(async () => {
    const requestedAtMs = Number(await deviceStorage.getItem(getRequestKey(userId)));
    if (!requestedAtMs || Date.now() - requestedAtMs > REQUEST_LIFETIME_MS) return;

    const accountKeys = (await files.listStoredKeys()).filter((key) => key.includes(userId));
    for (const key of [...accountKeys, PARTIAL_FILE_KEY]) await deleteStoredFile(files, key);
    await files.clearImageCache();
    await deleteAccountDatabase(sqlite, userId);
    await deviceStorage.removeItem(getRequestKey(userId));
  });
}
