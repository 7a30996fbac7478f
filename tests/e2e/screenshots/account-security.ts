import { updateProfile } from '@api/sdk.gen';

import {
  createEmail,
  createUser,
  createUserWithOldSession,
  devApi,
  readSignInCode,
} from '../../support/api';
import { setPayoutAccount } from '../../support/wallets';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { test } from '../support/preview';

test('deletion on hold and devices', async ({ app }) => {
  const user = await createUser();
  await devApi.post('/sessions', { email: user.email, deviceName: 'Pixel 8' });
  await setPayoutAccount(user);
  await setPayoutAccount(user, 'DE89370400440532013000');
  await openAccountTab(app, user);
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.blocked', 'deletion-on-hold');

  await pressRow(app, 'account.deletion.checkDevices');
  await captureWithText(app, 'account.devices.current', 'account-devices');
});

test('change of e-mail and profile conflict', async ({ app }) => {
  const user = await createUserWithOldSession();
  await openAccountTab(app, user);
  await pressRow(app, 'account.menu.profile');
  await app.pressControl('account.profile.changeEmail');
  await app.typeText('account.email.newEmail', createEmail());
  await app.captureScreen('account-email');

  await app.pressControl('account.email.requestCode');
  await captureWithText(app, 'signIn.spamHint', 'account-fresh-code');

  await app.typeText('account.freshCode.code', await readSignInCode(user.email));
  await captureWithText(app, 'signIn.codeTitle', 'account-email-code');

  await app.pressControl('common.back');
  await app.typeText('account.profile.displayName', 'Alexandra P.');
  await updateProfile({
    client: user.client,
    body: { displayName: 'Alex Petit', accountType: 'individual', phone: '06 39 98 77 77' },
  });
  await app.pressControl('common.save');
  await captureWithText(app, 'account.profile.conflict', 'account-profile-conflict');
});

test('my data', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'account.menu.data');
  await captureWithText(app, 'account.data.heading', 'account-data');
});
