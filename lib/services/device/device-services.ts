import Constants from 'expo-constants';
import { captureView } from '@/lib/images/capture-view';
import { reduceImage } from '@/lib/images/resize-image';
import type { AppServices } from '../app-services';
import { deviceBackground } from './background';
import { deviceCameraLink } from './camera-link';
import { deviceCamera } from './DeviceCamera';
import { deviceMaps } from './DeviceMaps';
import { deviceFaceDetector } from './face-detector';
import { deviceFiles } from './files';
import { deviceGallery } from './gallery';
import { deviceKeepAwake } from './keep-awake';
import { deviceLiveProgress } from './live-progress';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { devicePhotoLibrary } from './photo-library';
import { deviceSpeech } from './speech';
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
    background: deviceBackground,
    camera: deviceCamera,
    cameraLink: deviceCameraLink,
    clock: { getTimeMs: Date.now },
    deviceStorage,
    faceDetector: deviceFaceDetector,
    files: deviceFiles,
    gallery: deviceGallery,
    images: { captureView, reduceImage },
    keepAwake: deviceKeepAwake,
    liveProgress: deviceLiveProgress,
    location: deviceLocation,
    // Without a key, the Google Maps SDK crashes when its view is mounted.
    maps: Constants.expoConfig?.extra?.hasGoogleMapsKey ? deviceMaps : null,
    network: deviceNetwork,
    notifications: deviceNotifications,
    photoLibrary: devicePhotoLibrary,
    secureStorage,
    speech: deviceSpeech,
    sqlite: deviceSqlite,
    system: deviceSystem,
  };
}
