import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = process.env.PORT ?? '3090';
const WEB_PORT = process.env.WEB_PORT ?? '8090';
const ADMIN_PORT = process.env.ADMIN_PORT ?? '5190';
process.env.API_URL = `http://127.0.0.1:${PORT}`;
process.env.BACK_OFFICE_URL = `http://localhost:${ADMIN_PORT}/admin/`;

const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  // In a browser, Reanimated's exit animations can remove a node twice, which throws.
  contextOptions: { reducedMotion: 'reduce' },
} as const;
const SCREENSHOTS = { testMatch: 'screenshots/*.ts' };

export default defineConfig({
  testDir: 'tests/e2e',
  // Screenshots share one server, and some of them set its clock.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: PHONE },
    { name: 'light', ...SCREENSHOTS, use: { ...PHONE, deviceScaleFactor: 2 } },
    {
      name: 'dark',
      ...SCREENSHOTS,
      grep: /@main/,
      use: { ...PHONE, deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'french',
      ...SCREENSHOTS,
      grep: /@main/,
      use: {
        ...PHONE,
        deviceScaleFactor: 2,
        locale: 'fr-FR',
        viewport: { width: 320, height: 568 },
      },
    },
  ],
  webServer: [
    {
      command: `node dist-dev/dev/temporary-main.js --seed --port ${PORT}`,
      cwd: 'server',
      wait: { stdout: /Listening on/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      timeout: 240_000,
    },
    {
      command: `npm run build:admin && npx vite preview admin --port ${ADMIN_PORT} --strictPort`,
      url: process.env.BACK_OFFICE_URL,
      env: { PORT },
      timeout: 240_000,
    },
    {
      command: `npx expo start dev --localhost --port ${WEB_PORT}`,
      url: `http://localhost:${WEB_PORT}/status`,
      env: {
        EXPO_PUBLIC_API_PORT: PORT,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      reuseExistingServer: !process.env.CI,
      timeout: 240_000,
    },
  ],
});
