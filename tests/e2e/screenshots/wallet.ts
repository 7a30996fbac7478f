import { createPayout } from '@api/sdk.gen';
import {
  createBookedParcel,
  createCompletedParcel,
  createUser,
  PLACE_IDS,
} from '../../support/api';
import { createChargedBackParcel } from '../../support/cards';
import { setClockOffset, setPayoutAccount, TEST_IBANS } from '../../support/wallets';
import { captureWithText, pressRow } from '../support/account';
import { buildItemOptions } from '../support/driver-data';
import { test } from '../support/preview';

/** A driver who has earned 75 € and asked for it to be paid to `iban`. */
async function createDriverWithPayout(iban: string) {
  const { driver } = await createCompletedParcel({
    form: {
      suggestedPriceCents: 7500,
      pickup: { placeId: PLACE_IDS.paris, addressLine: '8 rue de Rivoli' },
      drop: { placeId: PLACE_IDS.lyon, addressLine: '3 rue Victor Hugo' },
    },
  });
  await setPayoutAccount(driver, iban);
  // Runs the capture job: an uncaptured payment cannot be paid out.
  await setClockOffset(0);
  await createPayout({ client: driver.client });
  return driver;
}

test('wallet @main', async ({ app, page }) => {
  const driver = await createDriverWithPayout(TEST_IBANS.approved);
  await createCompletedParcel(await buildItemOptions(page, 'bike', { driver }));
  await createCompletedParcel(await buildItemOptions(page, 'armchair', { driver }));
  await createBookedParcel({ driver, form: { suggestedPriceCents: 2800 } });
  await app.openApp(driver, 'wallet');
  await captureWithText(app, 'wallet.transferNow', 'wallet');

  await app.getText('Two-seat sofa').scrollIntoViewIfNeeded();
  await app.captureScreen('wallet-history');
});

test('wallet without a payout account @main', async ({ app }) => {
  await app.openApp((await createCompletedParcel()).driver, 'wallet');
  await captureWithText(app, 'wallet.captions.held', 'wallet-held');

  await app.pressControl('wallet.setUpAccount');
  await app.typeText('wallet.account.holderName', 'Karim Benali');
  await app.typeText('wallet.account.iban', TEST_IBANS.approved);
  await app.captureScreen('wallet-account-form');

  await app.typeText('wallet.account.iban', TEST_IBANS.approved.slice(0, -1));
  await app.pressControl('wallet.account.save');
  await captureWithText(app, 'wallet.account.ibanInvalid', 'wallet-account-invalid');
});

test('empty wallet', async ({ app }) => {
  await app.openApp(await createUser(), 'wallet');
  await captureWithText(app, 'wallet.history.empty', 'wallet-empty');
});

test('pending payout', async ({ app }) => {
  const { driver } = await createCompletedParcel();
  await setPayoutAccount(driver, TEST_IBANS.timedOut);
  await app.openApp(driver, 'wallet');
  await app.pressControl('wallet.transferNow');
  await captureWithText(app, 'wallet.history.payoutStatuses.pending', 'wallet-payout-pending');
});

test('failed payout and change of account', async ({ app }) => {
  await app.openApp(await createDriverWithPayout(TEST_IBANS.refused), 'wallet');
  await captureWithText(app, 'wallet.notices.payout_refused.title', 'wallet-payout-failed');

  await pressRow(app, 'wallet.changeAccount');
  await app.captureScreen('wallet-account-replacement');

  await app.typeText('wallet.account.holderName', 'Karim Benali');
  await app.typeText('wallet.account.iban', TEST_IBANS.approved);
  await app.pressControl('wallet.account.save');
  await app.getText(/payouts resume on/).waitFor();
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.captureScreen('wallet-account-changed');
});

for (const [status, iban] of [
  ['required', TEST_IBANS.unverified],
  ['pending', TEST_IBANS.inReview],
  ['refused', TEST_IBANS.rejected],
] as const) {
  test(`verification ${status} @main`, async ({ app }) => {
    const { driver } = await createCompletedParcel();
    await setPayoutAccount(driver, iban);
    await app.openApp(driver, 'wallet');
    await captureWithText(
      app,
      `wallet.notices.verification_${status}.title`,
      `wallet-verification-${status}`,
    );
  });
}

test('paid payout @main', async ({ app }) => {
  await app.openApp(await createDriverWithPayout(TEST_IBANS.approved), 'wallet');
  await captureWithText(app, 'wallet.paid.message', 'wallet-paid');
});

test('returned payout', async ({ app }) => {
  const driver = await createDriverWithPayout(TEST_IBANS.returning);
  await setClockOffset(0);
  await app.openApp(driver, 'wallet');
  await captureWithText(app, 'wallet.notices.payout_returned.title', 'wallet-payout-returned');
});

test('earning held by a chargeback', async ({ app }) => {
  const { driver } = await createChargedBackParcel();
  await setPayoutAccount(driver);
  await app.openApp(driver, 'wallet');
  await captureWithText(app, 'wallet.notices.chargeback_open.title', 'wallet-chargeback');
});

test('wallet whose history fails to load', async ({ app, page }) => {
  await page.route('**/wallet/entries*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await app.openApp((await createCompletedParcel()).driver, 'wallet');
  await app.getText(app.t('common.retry')).scrollIntoViewIfNeeded();
  await app.captureScreen('wallet-history-failed');
});
