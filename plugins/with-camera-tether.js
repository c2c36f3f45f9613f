const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const USB_ATTACHED_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const SERVICE_NAME = 'app.splitframe.tether.ProgressService';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  // A `connectedDevice` service needs this while no USB camera has been granted.
  'CHANGE_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

function addManifestEntries(config) {
  const { manifest } = config.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  // `expo prebuild` without `--clean` passes a manifest that already has the entries.
  if (application.service?.some(({ $ }) => $['android:name'] === SERVICE_NAME)) return config;

  (manifest['uses-feature'] ??= []).push({
    $: { 'android:name': 'android.hardware.usb.host', 'android:required': 'false' },
  });
  (application.service ??= []).push({
    $: {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'connectedDevice|dataSync',
    },
  });
  // With this filter, the user can grant a camera once instead of at every reconnection.
  (activity['intent-filter'] ??= []).push({
    action: [{ $: { 'android:name': USB_ATTACHED_ACTION } }],
  });
  (activity['meta-data'] ??= []).push({
    $: { 'android:name': USB_ATTACHED_ACTION, 'android:resource': '@xml/tether_usb_devices' },
  });
  return config;
}

function addInfoPlistEntries(config) {
  config.modResults.NSSupportsLiveActivities = true;
  config.modResults.NSLocalNetworkUsageDescription =
    'Splitframe connects to your camera over Wi-Fi to copy each new shot.';
  return config;
}

function addEntitlements(config) {
  config.modResults['com.apple.developer.networking.HotspotConfiguration'] = true;
  return config;
}

/** Declares what modules/camera-tether needs from the native projects. */
module.exports = function withCameraTether(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    [withAndroidManifest, addManifestEntries],
    [withInfoPlist, addInfoPlistEntries],
    [withEntitlementsPlist, addEntitlements],
  ]);
};
