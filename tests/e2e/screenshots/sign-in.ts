import { expect } from '@playwright/test';

import { createEmail } from '../../support/api';
import { captureWithText } from '../support/account';
import { test } from '../support/preview';

test('sign-in @main', async ({ app }) => {
  await app.openApp();
  await expect(app.page.getByRole('link').last()).toBeInViewport({ ratio: 1 });
  await app.captureScreen('sign-in');

  await app.typeText('signIn.email', createEmail());
  await app.pressControl('signIn.requestCode');
  await app.typeText('signIn.code', '481');
  await app.captureScreen('sign-in-code');

  await app.typeText('signIn.code', '000000');
  await captureWithText(app, 'errors.wrong_sign_in_code', 'sign-in-wrong-code');

  await app.pressControl('common.back');
  await app.pressControl('signIn.requestCode');
  await captureWithText(app, 'signIn.haveCode', 'sign-in-wait-time');
});

test('sign-in offline', async ({ app, context }) => {
  await app.openApp();
  await context.setOffline(true);
  await app.typeText('signIn.email', 'camille@example.com');
  await app.pressControl('signIn.requestCode');
  await captureWithText(app, 'common.offline.title', 'sign-in-offline');
});

test('session ended', async ({ app }) => {
  await app.openApp({ token: 'expired' });
  await captureWithText(app, 'errors.unauthenticated', 'session-ended');
});
