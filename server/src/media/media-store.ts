import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files on the media volume. A key is a relative path that the server builds from ids alone. */
export class MediaStore {
  readonly directory: string;

  constructor(directory: string) {
    this.directory = path.resolve(directory);
  }

  getPath(key: string): string {
    return path.join(this.directory, key);
  }

  /** Writes atomically: a reader finds the previous file or the new one, never a part. */
  async writeFile(key: string, contents: Uint8Array): Promise<void> {
    const filePath = this.getPath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, contents, { flush: true });
    await rename(temporaryPath, filePath);
  }

  /** Does nothing if the file is missing. */
  async deleteFile(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  /** Deletes a file, or a directory with its contents. Does nothing if it is missing. */
  async deleteRecursively(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true, recursive: true });
  }
}
