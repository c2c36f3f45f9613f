import { chunk, range } from 'es-toolkit';
import { uploads } from '@/lib/database/schema/uploads';
import type { AppRuntime } from '@/lib/runtime';

const INSERT_BATCH_SIZE = 200;

/** Lets the strip's benchmark lengthen the queue with rows that share the first upload's file. */
export function exposeQueueFiller(runtime: AppRuntime): void {
  async function fillUploadQueue(userId: string, totalCount: number): Promise<void> {
    const { database } = await runtime.getAccount(userId);
    const [upload] = await database.select().from(uploads).limit(1);
    if (!upload) throw new Error('The queue has no upload to repeat');
    const rows = range(await database.$count(uploads), totalCount).map((index) => ({
      ...upload,
      id: undefined,
      filename: `COPY_${index}.JPG`,
    }));
    for (const batch of chunk(rows, INSERT_BATCH_SIZE))
      await database.insert(uploads).values(batch);
  }

  Object.assign(window, { fillUploadQueue });
}
