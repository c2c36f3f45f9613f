import { useEffect, useImperativeHandle } from 'react';
import { concatBytes } from '@/lib/ptp/bytes';
import { createFakeNetwork } from './fake-api';
import { createRecordingServices } from './recording-services';
import { createMemorySqlite } from './sqlite';
import { createTetherServices } from './tether-services';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A `FileService` over `contents`, a map from URI to bytes. */
function createMemoryFiles() {
  const contents = new Map();
  return {
    contents,
    getSizeBytes: async (uri) => contents.get(uri).length,
    readBytes: async (uri, { offset, length } = { offset: 0, length: Infinity }) =>
      contents.get(uri).slice(offset, offset + length),
    async downloadFile(_url, filename) {
      contents.set(`temporary:${filename}`, Uint8Array.of(1));
      return `temporary:${filename}`;
    },
    async copyFile(uri, filename) {
      contents.set(`temporary:${filename}`, contents.get(uri));
      return `temporary:${filename}`;
    },
    deleteFile: async (uri) => void contents.delete(uri),
    async storeFile(temporaryUri, key) {
      contents.set(`stored:${key}`, contents.get(temporaryUri));
      contents.delete(temporaryUri);
    },
    async appendBytes(key, bytes) {
      const uri = `stored:${key}`;
      contents.set(uri, concatBytes([contents.get(uri) ?? [], bytes]));
    },
    listStoredKeys: async () =>
      [...contents.keys()].flatMap((uri) => uri.match(/^stored:(.*)/)?.[1] ?? []),
    clearImageCache: async () => {},
    getFreeBytes: async () => 10e9,
    getStoredFileUri: async (key) => `stored:${key}`,
  };
}

function createFakeCamera(files) {
  function Preview({ ref, onReady }) {
    useEffect(() => void onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        files.contents.set('temporary:capture.jpg', Uint8Array.of(1, 2, 3));
        return { uri: 'temporary:capture.jpg', width: 3000, height: 4000 };
      },
    }));
    return null;
  }
  return { hasPermission: async () => true, requestPermission: async () => true, Preview };
}

/** `listeners` lets a test deliver or tap a push. */
function createFakeNotifications() {
  const service = {
    permission: 'undetermined',
    getPermission: async () => service.permission,
    requestPermission: async () => (service.permission = 'granted'),
    getPushDevice: async () => ({ token: 'device-token', platform: 'ios' }),
    watchNotifications(listeners) {
      service.listeners = listeners;
      return () => {};
    },
  };
  return service;
}

/** `AppServices` in memory. */
export function createTestServices(overrides = {}) {
  const files = createMemoryFiles();
  const services = {
    apiUrl: 'http://api.test',
    camera: createFakeCamera(files),
    deviceStorage: createMemoryStorage(),
    faceDetector: { detectFaceWidths: async () => [400] },
    files,
    gallery: { requestPermission: async () => true, saveImage: async () => {} },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    photoLibrary: { pickPhotos: async () => [] },
    secureStorage: createMemoryStorage(),
    sqlite: createMemorySqlite(),
    subscriptionStore: { presentPurchase: async () => 'receipt' },
    system: { openSettings: async () => {}, shareText: async () => {}, shareFile: async () => {} },
    ...createRecordingServices(),
    ...createTetherServices(),
    ...overrides,
  };
  services.network.sendFile ??= (request, { uri, offset }, signal) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      const body = files.contents.get(uri).slice(offset);
      services.network.sendRequest(new Request(request, { body })).then(resolve, reject);
    });
  return services;
}
