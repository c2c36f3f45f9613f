import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileService } from '../files';

function getStorageDirectory(): Directory {
  return new Directory(Paths.document, 'files');
}

function getStoredFile(key: string): File {
  return new File(getStorageDirectory(), key);
}

export const deviceFiles: FileService = {
  getSizeBytes: async (uri) => new File(uri).size,

  async readBytes(uri, range) {
    if (!range) return new File(uri).bytes();
    // `File.slice` reads the whole file; a handle reads only the range.
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },

  async downloadFile(url, filename, onProgress) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, filename), {
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    return file.uri;
  },

  async copyFile(uri, filename) {
    const copy = new File(Paths.cache, filename);
    await new File(uri).copy(copy, { overwrite: true });
    return copy.uri;
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async storeFile(temporaryUri, key) {
    const destination = getStoredFile(key);
    destination.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
  },

  async appendBytes(key, bytes) {
    const file = getStoredFile(key);
    if (!file.exists) file.create({ intermediates: true });
    file.write(bytes, { append: true });
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  getStoredFileUri: async (key) => getStoredFile(key).uri,

  async listStoredKeys() {
    const directory = getStorageDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async clearImageCache() {
    await Image.clearDiskCache();
  },
};
