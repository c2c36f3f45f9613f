/** The development entry in a browser: stand-ins for everything that a browser lacks. */
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { createAppRuntime } from '@/lib/runtime';
import { devicePhotoLibrary } from '@/lib/services/device/photo-library';
import { deviceSqlite } from '@/lib/services/device/sqlite';
import { registerApp } from '@/register-app';
import { connectControlsToBrowser } from './controls';
import { DEFAULT_API_PORT } from './dev-api';
import { BrowserControls } from './panel/BrowserControls';
import { DevPanel } from './panel/DevPanel';
import { browserFiles } from './stand-ins/browser-files';
import { browserNotifications } from './stand-ins/browser-notifications';
import { browserStorage } from './stand-ins/browser-storage';
import { browserSystem } from './stand-ins/browser-system';
import { browserCamera, browserFaceDetector } from './stand-ins/BrowserCamera';
import { switchableNetwork } from './stand-ins/network';

function startApp(): void {
  connectControlsToBrowser();
  const apiUrl =
    localStorage.getItem('api-url') ?? `http://${location.hostname}:${DEFAULT_API_PORT}`;
  const runtime = createAppRuntime({
    apiUrl,
    camera: browserCamera,
    deviceStorage: browserStorage,
    faceDetector: browserFaceDetector,
    files: browserFiles,
    network: switchableNetwork,
    notifications: browserNotifications,
    photoLibrary: devicePhotoLibrary,
    secureStorage: browserStorage,
    sqlite: deviceSqlite,
    system: browserSystem,
  });
  registerApp(runtime, createElement(DevPanel, null, createElement(BrowserControls)));
}

// The social sign-in popup loads this page only to pass its result to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') startApp();
