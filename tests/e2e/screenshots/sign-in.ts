import { expect } from '@playwright/test';

import { createEmail } from '../../support/api';
import { test } from '../support/preview';

test('sign-in @main', async ({ app }) => {
  await app.openApp();
  await app.captureScreen('sign-in');

  await app.typeText('signIn.email', createEmail());
  await app.pressControl('signIn.requestCode');
  await app.typeText('signIn.code', '481');
  await app.captureScreen('sign-in-code');

  await app.typeText('signIn.code', '000000');
  await expect(app.getText(app.t('errors.wrong_sign_in_code'))).toBeVisible();
  await app.captureScreen('sign-in-wrong-code');

  await app.pressControl('common.back');
  await app.pressControl('signIn.requestCode');
  await expect(app.getText(app.t('signIn.haveCode'))).toBeVisible();
  await app.captureScreen('sign-in-wait-time');
});

test('sign-in offline', async ({ app, context }) => {
  await app.openApp();
  await context.setOffline(true);
  await app.typeText('signIn.email', 'camille@example.com');
  await app.pressControl('signIn.requestCode');
  await expect(app.getText(app.t('common.offline.title'))).toBeVisible();
  await app.captureScreen('sign-in-offline');
});

test('session ended', async ({ app }) => {
  await app.openApp({ token: 'expired' });
  await expect(app.getText(app.t('errors.unauthenticated'))).toBeVisible();
  await app.captureScreen('session-ended');
});
