import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json';

// Expo loads the env files of this directory, but `expo run` compiles with the root's.
const ENV_FILE = resolve(__dirname, '../.env.local');
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const config: ExpoConfig = {
  name: 'Hayon',
  slug: 'hayon',
  scheme: 'hayon',
  version: packageJson.version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png' },
  experiments: { reactCompiler: true },
  // A development build reads this manifest, not the one that it was compiled with.
  extra: {
    hasMapsKey: {
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
    },
  },
};

export default config;
