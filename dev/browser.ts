/** The development entry in a browser: stand-ins for everything that a browser lacks. */
import { noop } from 'es-toolkit';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement, Fragment } from 'react';
import { reduceImage } from '@/lib/images/resize-image';
import { defineLocationTask } from '@/lib/recording/location-task';
import { createAppRuntime, type AppRuntime } from '@/lib/runtime';
import { devicePhotoLibrary } from '@/lib/services/device/photo-library';
import { deviceSqlite } from '@/lib/services/device/sqlite';
import { registerApp } from '@/register-app';
import { connectControlsToBrowser } from './controls';
import { DEFAULT_API_PORT } from './dev-api';
import { exposeQueueFiller } from './fill-upload-queue';
import { BrowserControls } from './panel/BrowserControls';
import { DevOverlay } from './panel/DevOverlay';
import { seedHistoryOnSignIn } from './sample-runs/seed-history';
import { browserBackground } from './stand-ins/browser-background';
import { captureViewInBrowser } from './stand-ins/browser-capture';
import { browserClock } from './stand-ins/browser-clock';
import { sendFileFromBrowser } from './stand-ins/browser-file-transfer';
import { browserFiles } from './stand-ins/browser-files';
import { browserGallery } from './stand-ins/browser-gallery';
import { browserNotifications } from './stand-ins/browser-notifications';
import { browserSpeech } from './stand-ins/browser-speech';
import { browserStorage } from './stand-ins/browser-storage';
import { browserSystem } from './stand-ins/browser-system';
import { browserCamera, browserFaceDetector } from './stand-ins/BrowserCamera';
import { createTestPaymentSheet, testSubscriptionStore } from './stand-ins/commerce';
import { drawnLiveProgress, LiveActivityPill } from './stand-ins/LiveActivityPill';
import { switchableNetwork } from './stand-ins/network';
import { ReplayLocation } from './stand-ins/replay-location';
import { connectSimulatedCamera } from './stand-ins/tethered-camera';

function startApp(): void {
  connectControlsToBrowser();
  const apiUrl =
    localStorage.getItem('api-url') ?? `http://${location.hostname}:${DEFAULT_API_PORT}`;
  const runtime: AppRuntime = createAppRuntime({
    apiUrl,
    background: browserBackground,
    camera: browserCamera,
    cameraLink: connectSimulatedCamera(apiUrl),
    clock: browserClock,
    deviceStorage: browserStorage,
    faceDetector: browserFaceDetector,
    files: browserFiles,
    gallery: browserGallery,
    images: { captureView: captureViewInBrowser, reduceImage },
    keepAwake: { keepScreenOn: () => noop },
    liveProgress: drawnLiveProgress,
    location: new ReplayLocation(() => runtime),
    maps: null,
    network: { ...switchableNetwork, sendFile: sendFileFromBrowser },
    notifications: browserNotifications,
    paymentSheet: createTestPaymentSheet(apiUrl),
    photoLibrary: devicePhotoLibrary,
    secureStorage: browserStorage,
    speech: browserSpeech,
    sqlite: deviceSqlite,
    subscriptionStore: testSubscriptionStore,
    system: browserSystem,
  });
  defineLocationTask(runtime);
  exposeQueueFiller(runtime);
  seedHistoryOnSignIn(runtime);
  registerApp(
    runtime,
    createElement(
      Fragment,
      null,
      createElement(LiveActivityPill),
      createElement(DevOverlay, null, createElement(BrowserControls)),
    ),
  );
}

// The social sign-in popup loads this page only to pass its result to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') startApp();
