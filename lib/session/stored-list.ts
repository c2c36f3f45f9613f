import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '@/lib/services/storage';

const updateMutex = new Mutex();

export async function readStoredList(storage: KeyValueStorage, key: string): Promise<string[]> {
  return JSON.parse((await storage.getItem(key)) ?? '[]') as string[];
}

/** Updates run one at a time, so that none overwrites another. */
export function updateStoredList(
  storage: KeyValueStorage,
  key: string,
  updateItems: (items: string[]) => string[],
): Promise<void> {
  return updateMutex.runExclusive(async () => {
    await storage.setItem(key, JSON.stringify(updateItems(await readStoredList(storage, key))));
  });
}
