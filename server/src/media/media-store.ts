import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const TEMPORARY_DIRECTORY_KEY = 'temporary';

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
    const temporaryDirectory = await this.createDirectory(TEMPORARY_DIRECTORY_KEY);
    const temporaryPath = path.join(temporaryDirectory, `${Date.now()}-${randomUUID()}`);
    await writeFile(temporaryPath, contents, { flush: true });
    await this.createDirectory(path.dirname(key));
    await rename(temporaryPath, this.getPath(key));
  }

  /** Returns the directory's path. Does nothing else if it exists. */
  async createDirectory(key: string): Promise<string> {
    await mkdir(this.getPath(key), { recursive: true });
    return this.getPath(key);
  }

  /** Deletes a file, or a directory with its contents. Does nothing if it is missing. */
  async deleteEntry(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true, recursive: true });
  }

  /** Deletes what a failed or killed `writeFile` that started before `cutoff` has left. */
  async deleteTemporaryFiles(cutoff: Date): Promise<void> {
    for (const filename of await readdir(await this.createDirectory(TEMPORARY_DIRECTORY_KEY))) {
      if (parseInt(filename) < cutoff.getTime()) {
        await this.deleteEntry(`${TEMPORARY_DIRECTORY_KEY}/${filename}`);
      }
    }
  }
}
