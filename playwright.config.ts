import { execSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

/** Some screenshots set the server's clock, so each of their workers has its own servers. */
const WORKER_COUNT = Number(process.env.SCREENSHOT_WORKER_COUNT ?? 1);

function getPorts(workerIndex: number) {
  const offset = 100 * (workerIndex % WORKER_COUNT);
  return {
    apiPort: Number(process.env.PORT ?? 3090) + offset,
    webPort: Number(process.env.WEB_PORT ?? 8090) + offset,
  };
}

function listWebServers(workerIndex: number) {
  const { apiPort, webPort } = getPorts(workerIndex);
  const serverCommand = `node dist-dev/dev/temporary-main.js --seed --port ${apiPort}`;
  const webServers: Extract<PlaywrightTestConfig['webServer'], unknown[]> = [
    {
      command:
        workerIndex === 0 ? `npm run build:admin --prefix .. && ${serverCommand}` : serverCommand,
      cwd: 'server',
      wait: { stdout: /Listening on/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `npx expo start dev --localhost --port ${webPort}`,
      url: `http://localhost:${webPort}/status`,
      env: {
        EXPO_PUBLIC_API_PORT: String(apiPort),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      reuseExistingServer: !process.env.CI,
    },
  ];
  return webServers.map((webServer) => ({ ...webServer, timeout: 240_000 }));
}

// Each worker loads this file again.
const ports = getPorts(Number(process.env.TEST_PARALLEL_INDEX ?? 0));
process.env.API_URL = `http://127.0.0.1:${ports.apiPort}`;
process.env.BACK_OFFICE_URL = `${process.env.API_URL}/admin/`;

const DISABLED_CHROMIUM_FEATURES = [
  // Each test opens a window, whose unseen toolbar and address bar would cost a second of CPU time.
  'InitialWebUI,PreloadTopChromeWebUI,SpareRendererForSitePerProcess,WebUIReloadButton',
  'WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,WebUIOmniboxPopup',
  // From Playwright's own list, which this switch replaces.
  'AimEnabled,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades',
  'LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
].join();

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
  workers: WORKER_COUNT,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${ports.webPort}`,
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-gpu',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES}`,
      ],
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
  webServer: Array.from({ length: WORKER_COUNT }, (_, index) => listWebServers(index)).flat(),
});
