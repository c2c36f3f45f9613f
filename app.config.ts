import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.splitframe';
const ICON_BACKGROUND = '#06140C';

const CAMERA_PERMISSION =
  'Splitframe uses the camera for selfie search and for photos you choose to take.';
const PHOTOS_PERMISSION = 'Splitframe opens only the photos you pick.';

const config: ExpoConfig = {
  name: 'Splitframe',
  slug: 'splitframe',
  scheme: 'splitframe',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ICON_BACKGROUND },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#00A85E', defaultChannel: 'default' },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Splitframe saves photos to your library when you ask it to.',
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.SPLITFRAME_API_URL },
};

export default config;
