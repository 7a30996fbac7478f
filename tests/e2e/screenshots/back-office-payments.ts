import { createChargedBackParcel } from '../../support/cards';
import { setPayoutAccount } from '../../support/wallets';
import { test } from '../support/back-office';
import { createRefusedPayout } from '../support/back-office-data';

test('back office chargeback', async ({ office, page }) => {
  await createChargedBackParcel();
  await office.openPage('payments?tab=chargebacks');
  await office.captureScreen('chargebacks');

  await page.getByRole('button', { name: 'Take back' }).first().click();
  await office.captureScreen('chargeback-decision');
});

test('back office held payouts', async ({ office, page }) => {
  const { driver } = await createRefusedPayout();
  await setPayoutAccount(driver);
  await createRefusedPayout();
  await office.openPage('payments');
  await office.captureScreen('payments-held');

  await page.goto(`users/${driver.id}`);
  await office.captureScreen('user-wallet');
});
