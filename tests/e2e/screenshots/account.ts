import { expect } from '@playwright/test';

import { suspendUser } from '@api/sdk.gen';
import {
  createCompletedParcel,
  createEmail,
  createPickedUpParcel,
  createPublishedParcel,
  createUser,
  signInUser,
} from '../../support/api';
import { createAgent } from '../../support/support-api';
import { createReviewedParcel, setPayoutAccount } from '../../support/wallets';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { test } from '../support/preview';

test('profile setup @main', async ({ app }) => {
  await app.openApp(await signInUser(createEmail()));
  await captureWithText(app, 'account.setup.vehicle', 'profile-setup');

  await app.pressControl('common.continue');
  await captureWithText(app, 'fieldErrors.required', 'profile-setup-errors');

  await app.typeText('account.profile.displayName', 'Meubles Benali');
  await app.typeText('account.profile.phone', '06 39 98 56 78');
  await app.pressControl('common.photos.add');
  await app.chooseGalleryPhoto();
  await app.pressControl('account.profile.accountTypes.professional');
  await app.typeText('account.profile.companyId', '123 456 782');
  await captureWithText(app, 'account.profile.changePhoto', 'profile-setup-professional');

  await app.pressControl('common.vehicles.small_van');
  await app.getText(app.t('account.signOut.action')).scrollIntoViewIfNeeded();
  await app.captureScreen('profile-setup-vehicle');
});

test('account @main', async ({ app }) => {
  const driver = await createUser({
    displayName: 'Karim B.',
    accountType: 'professional',
    companyId: '123 456 782',
    vehicle: { type: 'small_van', maxLengthCm: 200, maxVolumeM3: 2.5, maxLoadKg: 500 },
  });
  await createReviewedParcel({ stars: 5 }, { driver });
  await openAccountTab(app, driver);
  await expect(app.getText(/60[.,]00/)).toBeVisible();
  await app.captureScreen('account');

  for (const [row, screenshotName] of [
    ['profile', 'account-profile'],
    ['vehicle', 'account-vehicle'],
    ['preferences', 'account-preferences'],
    ['blockedUsers', 'account-blocked-users-empty'],
    ['credits', 'account-credits'],
  ] as const) {
    await pressRow(app, `account.menu.${row}`);
    await app.captureScreen(screenshotName);
    await app.pressControl('common.back');
  }
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, 2000);
  await app.captureScreen('account-end');
});

test('suspended account @main', async ({ app }) => {
  const { driver: user } = await createCompletedParcel();
  await setPayoutAccount(user);
  const { client } = await createAgent();
  await suspendUser({
    client,
    path: { userId: user.id },
    body: { reason: 'Asked for payment outside the app.' },
  });
  await openAccountTab(app, user);
  await captureWithText(app, 'account.suspension.title', 'account-suspended');

  await pressRow(app, 'account.suspension.contest');
  await captureWithText(app, 'support.thread.contestTitle', 'account-suspension-thread');

  await app.pressControl('common.back');
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.owedWhileSuspended', 'deletion-money-held');
});

test('deletion allowed', async ({ app }) => {
  await openAccountTab(app, (await createPublishedParcel()).sender);
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.heading', 'deletion-allowed');

  await app.pressControl('account.deletion.action');
  await captureWithText(app, 'account.deletion.question', 'deletion-confirmation');

  await app.pressControl('account.deletion.confirm');
  await captureWithText(app, 'account.deletion.done', 'deletion-done');
});

test('deletion blocked', async ({ app }) => {
  await openAccountTab(app, (await createPickedUpParcel()).driver);
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.blocked', 'deletion-blocked');
});

test('deletion with money owed', async ({ app }) => {
  const { driver } = await createCompletedParcel();
  await openAccountTab(app, driver);
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.addAccount', 'deletion-money-forfeited');

  await setPayoutAccount(driver);
  await openAccountTab(app, driver);
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.action', 'deletion-money-paid');
});
