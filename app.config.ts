import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.splitframe';
const ICON_BACKGROUND = '#06140C';

const CAMERA_PERMISSION =
  'Splitframe uses the camera for selfie search and for photos you choose to take, and copies new shots from a camera you connect.';
const PHOTOS_PERMISSION = 'Splitframe opens only the photos you pick.';
const LOCATION_PERMISSION =
  'Splitframe uses your location only while you record a run, to measure its distance, pace and route.';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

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
    // Signs the widget extension.
    appleTeamId: process.env.APPLE_TEAM_ID,
    // Voice cues play while the screen is locked. The expo-location plugin adds `location`.
    infoPlist: { UIBackgroundModes: ['audio'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    // expo-task-manager delivers fixes through persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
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
    './plugins/with-camera-tether',
    ['@bacons/apple-targets', { root: './modules/camera-tether/targets' }],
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
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: googleMapsApiKey, androidGoogleMapsApiKey: googleMapsApiKey },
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
  extra: { apiUrl: process.env.SPLITFRAME_API_URL, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
