import { Mutex } from 'async-mutex';
import { union, without } from 'es-toolkit';
import { readData } from '@/lib/api/client';
import { deleteAccountDatabase } from '@/lib/database/database';
import type { AppRuntime } from '@/lib/runtime';
import type { AppServices } from '@/lib/services/app-services';
import { deleteStoredFile } from '@/lib/uploads/local-copies';
import { readStoredList, updateStoredList } from './stored-list';

/** The ids of the users whose data this phone stores, whether or not they are signed in. */
const USER_IDS_KEY = 'stored-account-ids';

const erasureMutex = new Mutex();

export function registerStoredAccount(
  { deviceStorage }: AppServices,
  userId: string,
): Promise<void> {
  return updateStoredList(deviceStorage, USER_IDS_KEY, (userIds) => union(userIds, [userId]));
}

/** Deletes the files and the database of `userId`, who must be signed out. */
export function eraseStoredAccount(
  { deviceStorage, files, sqlite }: AppServices,
  userId: string,
): Promise<void> {
  return erasureMutex.runExclusive(async () => {
    if (!(await readStoredList(deviceStorage, USER_IDS_KEY)).includes(userId)) return;
    const accountKeys = (await files.listStoredKeys()).filter((key) => key.includes(userId));
    for (const key of accountKeys) await deleteStoredFile(files, key);
    await files.clearImageCache();
    await deleteAccountDatabase(sqlite, userId);
    await updateStoredList(deviceStorage, USER_IDS_KEY, (userIds) => without(userIds, userId));
  });
}

/**
 * Erases each signed-out account that the server reports as deleted: on another phone, or here
 * with a lost response. After a failed request the account stays until the next call.
 */
export async function eraseDeletedAccounts({
  services,
  publicApi,
  session,
}: AppRuntime): Promise<void> {
  for (const id of await readStoredList(services.deviceStorage, USER_IDS_KEY)) {
    if (id === session.getCredentials()?.user.id) continue;
    const request = publicApi.GET('/people/{id}/deletion', { params: { path: { id } } });
    const status = await readData(request).catch(() => null);
    if (status?.isDeleted) await eraseStoredAccount(services, id);
  }
}
