import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.hayon';
const BRAND_BLUE = '#1E40AF';
const CAMERA_PERMISSION = 'Hayon uses the camera to photograph items and handovers.';

const config: ExpoConfig = {
  name: 'Hayon',
  slug: 'hayon',
  scheme: 'hayon',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_BLUE,
  icon: './assets/icon.png',
  locales: { fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appStoreUrl: process.env.APP_STORE_URL ?? 'https://apps.apple.com',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    allowBackup: false,
    // expo-task-manager delivers each position as a persisted job, which throws without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  extra: {
    hasMapsKey: {
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_BLUE },
    ],
    // An app built with Xcode 27 asserts at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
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
        photosPermission: 'Hayon uses the photos that you choose to show your items.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hayon uses your location to show parcels near you and, when you choose, to tell a sender that you are on your way.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
        // App Store Connect requires the key, because expo-location links Core Motion.
        motionUsagePermission:
          'Hayon uses motion data only to locate you while you share your position.',
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
};

export default config;
