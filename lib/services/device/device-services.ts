import Constants from 'expo-constants';
import type { AppServices } from '../app-services';
import { deviceCamera } from './DeviceCamera';
import { deviceFaceDetector } from './face-detector';
import { deviceFiles } from './files';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { devicePhotoLibrary } from './photo-library';
import { deviceSqlite } from './sqlite';
import { deviceStorage, secureStorage } from './storage';
import { deviceSystem } from './system';

function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('SPLITFRAME_API_URL was not set at build time');
  return apiUrl.replace(/\/+$/, '');
}

export function createDeviceServices(apiUrl = getConfiguredApiUrl()): AppServices {
  return {
    apiUrl,
    camera: deviceCamera,
    deviceStorage,
    faceDetector: deviceFaceDetector,
    files: deviceFiles,
    network: deviceNetwork,
    notifications: deviceNotifications,
    photoLibrary: devicePhotoLibrary,
    secureStorage,
    sqlite: deviceSqlite,
    system: deviceSystem,
  };
}
