// Generates the iOS and Android projects in a copy, which needs no SDK, and checks what would ship.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import plist from '@expo/plist';

const MAPS_KEYS = {
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hayon-prebuild-'));
after(() => rmSync(projectDirectory, { recursive: true }));
for (const name of ['app.config.ts', 'assets', 'package.json']) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
execSync('expo prebuild --no-install', {
  cwd: projectDirectory,
  env: { ...process.env, ...MAPS_KEYS },
});

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** As Gradle merges them: the app's and its libraries' permissions, less those that the app removes. */
function listAndroidPermissions() {
  const libraryManifests = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readProjectFile);
  const tags = [androidManifest, ...libraryManifests].join('').match(/<uses-permission[^>]*>/g);
  const getName = (tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

const infoPlist = plist.default.parse(readProjectFile('ios/Hayon/Info.plist'));
const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
// expo-dev-launcher removes this one from release builds.
const shippedUsageKeys = usageKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort();

test('iOS adopts the scene life cycle', () => {
  assert.ok(infoPlist.UIApplicationSceneManifest?.UISceneConfigurations);
});

test('iOS explains exactly the permissions that its code links', () => {
  assert.deepEqual(shippedUsageKeys, [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS explains each permission in French too', () => {
  const frenchStrings = readProjectFile('ios/Hayon/Supporting/fr.lproj/InfoPlist.strings');
  assert.deepEqual(frenchStrings.match(/NS\w+UsageDescription/g).sort(), shippedUsageKeys);
});

test('iOS refuses plain HTTP', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS has only the expected background modes', () => {
  // expo-task-manager adds `fetch`.
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['fetch', 'location']);
});

test('iOS passes the Maps key to the SDK', () => {
  assert.match(readProjectFile('ios/Hayon/AppDelegate.swift'), /provideAPIKey\("ios-maps-key"\)/);
});

test('Android requests exactly the expected permissions', () => {
  assert.deepEqual(listAndroidPermissions(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android has the Maps key', () => {
  assert.match(androidManifest, /geo\.API_KEY" android:value="android-maps-key"/);
});

test('Android backs up no app data', () => {
  assert.match(androidManifest, /android:allowBackup="false"/);
});
