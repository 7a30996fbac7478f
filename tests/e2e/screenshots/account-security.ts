import { endSession, updateProfile, updateVehicle } from '@api/sdk.gen';
import {
  createEmail,
  createUser,
  createUserWithOldSession,
  devApi,
  LARGE_VAN,
  readSignInCode,
} from '../../support/api';
import { setPayoutAccount, TEST_IBANS } from '../../support/wallets';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { test } from '../support/preview';

test('deletion on hold and devices @main', async ({ app }) => {
  const user = await createUser();
  await devApi.post('/sessions', { email: user.email, deviceName: 'Pixel 8' });
  const { data: session } = await devApi.post('/sessions', {
    email: user.email,
    deviceName: 'iPhone 15',
  });
  await setPayoutAccount(user);
  await setPayoutAccount(user, 'DE89370400440532013000');
  await endSession({ client: user.client });
  await openAccountTab(app, session);
  await app.pressControl('account.menu.deleteAccount');
  await captureWithText(app, 'account.deletion.blocked', 'deletion-on-hold');

  await pressRow(app, 'account.deletion.checkDevices');
  await captureWithText(app, 'account.devices.current', 'account-devices');

  await app.pressControl('account.devices.signOutOthers');
  await captureWithText(app, 'account.devices.consequence', 'account-devices-confirmation');
});

test('change of e-mail and profile conflict @main', async ({ app }) => {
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

test('my data @main', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'account.menu.data');
  await captureWithText(app, 'account.data.heading', 'account-data');
});

test('fresh code for a payout account', async ({ app }) => {
  const user = await createUserWithOldSession();
  await app.openApp(user, 'wallet');
  await app.pressControl('wallet.setUpAccount');
  await app.typeText('wallet.account.holderName', 'Karim Benali');
  await app.typeText('wallet.account.iban', TEST_IBANS.approved);
  await app.pressControl('wallet.account.save');
  await app.typeText('account.freshCode.code', '000000');
  await captureWithText(app, 'errors.wrong_sign_in_code', 'wallet-fresh-code-wrong');

  await app.typeText('account.freshCode.code', await readSignInCode(user.email));
  await app.getText(app.t('wallet.account.saved')).waitFor();
});

test('vehicle conflict @main', async ({ app }) => {
  const user = await createUser({ vehicle: LARGE_VAN });
  await openAccountTab(app, user);
  await pressRow(app, 'account.menu.vehicle');
  await app.typeText('account.vehicle.plate', 'AB-123-CD');
  const vehicle = { ...LARGE_VAN, maxLoadKg: 800, model: 'Renault Master' };
  await updateVehicle({ client: user.client, body: { vehicle } });
  await app.pressControl('common.save');
  await captureWithText(app, 'account.vehicle.conflict', 'account-vehicle-conflict');
});
