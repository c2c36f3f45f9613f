/** Generates the iOS and Android projects on a copy, and asserts what they declare. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './run-expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_TETHER_ENTRIES = {
  'android/app/src/main/AndroidManifest.xml': [
    /<uses-feature android:name="android.hardware.usb.host" android:required="false"/,
    /<action android:name="android.hardware.usb.action.USB_DEVICE_ATTACHED"/,
    /<meta-data [^>]*USB_DEVICE_ATTACHED" android:resource="@xml\/tether_usb_devices"/,
    /<service [^>]*tether.ProgressService" android:exported="false" [^>]*"connectedDevice\|dataSync"/,
  ],
  'ios/Splitframe/Info.plist': [
    /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
    /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>[^<]*your camera/,
  ],
  'ios/Splitframe/Splitframe.entitlements': [
    /<key>com.apple.developer.networking.HotspotConfiguration<\/key>\s*<true\/>/,
  ],
  'ios/Splitframe.xcodeproj/project.pbxproj': [
    /productType = "com.apple.product-type.app-extension"/,
    /PRODUCT_BUNDLE_IDENTIFIER = "app.splitframe.upload-activity"/,
    /UploadActivity.appex in Embed Foundation Extensions/,
    /path = "..\/modules\/camera-tether\/targets"/,
  ],
};

/** `expo prebuild` rewrites package.json, so it runs on a copy of the tracked files. */
function copyProject(): string {
  const directory = createTemporaryDirectory();
  const filePaths = execFileSync('git', ['ls-files', '-z', ':!server'], { encoding: 'utf8' })
    .split('\0')
    .filter(Boolean);
  for (const filePath of filePaths) cpSync(filePath, path.join(directory, filePath));
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

const projectDirectory = copyProject();
runExpo(['prebuild', '--no-install'], projectDirectory);

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** Returns the first group of each match of `pattern` in a generated file, sorted. */
function findInFile(filePath: string, pattern: RegExp): string[] {
  return [...readGeneratedFile(filePath).matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

const androidPermissions = findInFile(
  'android/app/src/main/AndroidManifest.xml',
  /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
);
assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);

const iosUsageKeys = findInFile('ios/Splitframe/Info.plist', /<key>(\w+UsageDescription)<\/key>/g);
assert.deepEqual(iosUsageKeys, EXPECTED_IOS_USAGE_KEYS);

for (const [filePath, patterns] of Object.entries(EXPECTED_TETHER_ENTRIES)) {
  for (const pattern of patterns)
    assert.ok(pattern.test(readGeneratedFile(filePath)), `${filePath} lacks ${pattern}`);
}

for (const platform of ['android', 'apple']) {
  const linkedModules = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--json', '--platform', platform],
    { encoding: 'utf8' },
  );
  assert.ok(
    linkedModules.includes('CameraTetherModule'),
    `Autolinking for ${platform} lacks CameraTetherModule`,
  );
}

console.log(`Android: ${androidPermissions.join(', ')}\niOS: ${iosUsageKeys.join(', ')}`);
