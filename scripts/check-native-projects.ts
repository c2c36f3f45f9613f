/** Generates the iOS and Android projects on a copy, and asserts the permissions they declare. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './run-expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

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

/** Returns the first group of each match of `pattern` in a generated file, sorted. */
function findInFile(filePath: string, pattern: RegExp): string[] {
  const contents = readFileSync(path.join(projectDirectory, filePath), 'utf8');
  return [...contents.matchAll(pattern)].map((match) => match[1] ?? '').sort();
}

const androidPermissions = findInFile(
  'android/app/src/main/AndroidManifest.xml',
  /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
);
assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);

const iosUsageKeys = findInFile('ios/Splitframe/Info.plist', /<key>(\w+UsageDescription)<\/key>/g);
assert.deepEqual(iosUsageKeys, EXPECTED_IOS_USAGE_KEYS);

console.log(`Android: ${androidPermissions.join(', ')}\niOS: ${iosUsageKeys.join(', ')}`);
