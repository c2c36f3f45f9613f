import { Mutex } from 'async-mutex';
import { copyExif } from '@/lib/images/copy-exif';
import type { AppServices } from '@/lib/services/app-services';
import type { FileService } from '@/lib/services/files';

const REDUCED_LONG_SIDE_PX = 4000;
/** EXIF data is at most 64 KiB, in one of the first segments. */
const METADATA_RANGE = { offset: 0, length: 256 * 1024 };
/** Left free, so that the database and the uploads that release space still work. */
const RESERVED_BYTES = 300_000_000;

/** A decoded 45 MP frame takes 180 MB, so only one is reduced at a time. */
const reductionMutex = new Mutex();

export async function hasSpaceFor(files: FileService, sizeBytes: number): Promise<boolean> {
  return (await files.getFreeBytes()) - sizeBytes >= RESERVED_BYTES;
}

export async function deleteStoredFile(files: FileService, fileKey: string): Promise<void> {
  await files.deleteFile(await files.getStoredFileUri(fileKey));
}

/** Stores a 4,000 px copy with the same EXIF data and returns its key, or null if there is no need. */
export function storeReducedCopy(
  { files, images }: Pick<AppServices, 'files' | 'images'>,
  fileKey: string,
): Promise<string | null> {
  return reductionMutex.runExclusive(async () => {
    const uri = await files.getStoredFileUri(fileKey);
    // A file that the phone cannot decode is sent as it is, and the server names the cause.
    const temporaryUri = await images.reduceImage(uri, REDUCED_LONG_SIDE_PX).catch(() => null);
    if (!temporaryUri) return null;
    const parts = copyExif(
      await files.readBytes(uri, METADATA_RANGE),
      await files.readBytes(temporaryUri),
    );
    await files.deleteFile(temporaryUri);

    const reducedKey = `reduced-${fileKey}`;
    await deleteStoredFile(files, reducedKey);
    for (const part of parts) await files.appendBytes(reducedKey, part);
    return reducedKey;
  });
}
