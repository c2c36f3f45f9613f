import type { FileService } from '@/lib/services/files';
import { getDevControls } from '../controls';
import { switchableNetwork } from './network';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** The object URL of each stored file that this page has opened, by key. */
const storedFileUris = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function openFileCache(): Promise<Cache> {
  return caches.open('files');
}

/** Temporary files are object URLs. Stored files are in Cache Storage and survive a reload. */
export const browserFiles: FileService = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,

  async readBytes(uri, range) {
    const blob = await readBlob(uri);
    const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await part.arrayBuffer());
  },

  async downloadFile(url, _filename, onProgress) {
    const response = await switchableNetwork.sendRequest(
      new Request(url),
      AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    );
    if (!response.ok) throw new Error(`The download responded with ${response.status}`);
    const uri = URL.createObjectURL(await response.blob());
    onProgress?.(1);
    return uri;
  },

  copyFile: async (uri) => URL.createObjectURL(await readBlob(uri)),

  async deleteFile(uri) {
    URL.revokeObjectURL(uri);
    const key = [...storedFileUris].find(([, storedUri]) => storedUri === uri)?.[0];
    if (!key) return;
    storedFileUris.delete(key);
    await (await openFileCache()).delete(`/${key}`);
  },

  async storeFile(temporaryUri, key) {
    await (await openFileCache()).put(`/${key}`, new Response(await readBlob(temporaryUri)));
    await browserFiles.deleteFile(temporaryUri);
    storedFileUris.delete(key);
  },

  async appendBytes(key, bytes) {
    const cache = await openFileCache();
    const storedBlob = (await (await cache.match(`/${key}`))?.blob()) ?? '';
    await cache.put(`/${key}`, new Response(new Blob([storedBlob, bytes.slice()])));
    storedFileUris.delete(key);
  },

  getFreeBytes: async () => (getDevControls().isPhoneFull ? 0 : Infinity),

  async listStoredKeys() {
    const requests = await (await openFileCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  // A page has no access to the browser's HTTP cache.
  clearImageCache: async () => {},

  async getStoredFileUri(key) {
    const response = !storedFileUris.has(key) && (await (await openFileCache()).match(`/${key}`));
    if (response) storedFileUris.set(key, URL.createObjectURL(await response.blob()));
    // As on a phone, a missing file has a URI, and reading it fails.
    return storedFileUris.get(key) ?? `blob:missing/${key}`;
  },
};
