import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import appConfig from '../../../app.config';
import { createPublishedParcel, createUser } from '../../support/api';
import { captureWithText } from '../support/account';
import { type Preview, test } from '../support/preview';

const SHIPMENTS_URL = /\/shipments\?/;

async function openShipments(app: Preview) {
  await app.pressControl('common.tabs.Parcels');
  await app.pressControl('common.parcelViews.shipments');
}

// The system draws the splash screen, so this lays out its configuration in the same way.
test('splash', async ({ app, page }) => {
  const { image, imageWidth, backgroundColor } = appConfig.plugins!.find(
    (plugin) => plugin[0] === 'expo-splash-screen',
  )![1];
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <body style="margin:0;height:100vh;display:grid;place-items:center;background:${backgroundColor}">
    <img width="${imageWidth}" src="data:image/png;base64,${await readFile(image, 'base64')}">`);
  await app.captureScreen('app-splash');
});

test('loading', async ({ app, page }) => {
  await page.route(SHIPMENTS_URL, () => undefined);
  await app.openApp(await createUser());
  await openShipments(app);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('app-loading', { isLoading: true });
});

test('load failure', async ({ app, page }) => {
  await page.route(SHIPMENTS_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await app.openApp(await createUser());
  await openShipments(app);
  await captureWithText(app, 'common.loadFailed', 'app-load-failed');
});

test('offline with nothing cached', async ({ app, context }) => {
  await app.openApp(await createUser());
  await app.pressControl('common.tabs.Account');
  await context.setOffline(true);
  await app.getText(app.t('account.menu.blockedUsers')).click();
  await captureWithText(app, 'common.offline.unavailable', 'app-offline');
});

test('checking a write that got no answer @main', async ({ app, page }) => {
  const { parcelId } = await createPublishedParcel();
  await page.route(/\/offers$/, (route) => route.abort());
  await app.openApp(await createUser(), `parcels/${parcelId}`);
  await app.pressControl('parcelDetail.offer.open');
  await app.pressControl('parcelDetail.offer.send');
  await expect(app.getText(app.t('common.checking.title'))).toBeVisible();
  await app.captureScreen('app-checking', { isLoading: true });
});

test('crash', async ({ app, page, consoleProblems }) => {
  await page.route(/\/me$/, (route) =>
    route.fulfill({ json: { isProfileComplete: true, displayName: 1 } }),
  );
  await app.openApp(await createUser());
  await app.pressControl('common.tabs.Account');
  await expect(app.getText(app.t('common.crash.title'))).toBeVisible();
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  await app.captureScreen('app-crash');
  // React logs the error that this test causes.
  consoleProblems.length = 0;
});

test('update required @main', async ({ app, page }) => {
  await page.route(/\/me$/, (route) =>
    route.fulfill({ status: 426, json: { code: 'update_required' } }),
  );
  await app.openApp(await createUser());
  await captureWithText(app, 'common.update.title', 'app-update-required');
});
