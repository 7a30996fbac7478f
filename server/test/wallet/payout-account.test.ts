import { describe, expect, it } from 'vitest';

import { createGatewayToken } from '../support/fake-payment-gateway.js';
import { issueToken } from '../support/fake-token-endpoint.js';
import { createCompletedParcel } from '../support/parcels.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';
import {
  createPayableParcel,
  getWallet,
  listGatewayPayouts,
  listPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

function saveIban(user: TestUser, iban: string) {
  const { token, last4 } = issueToken({ type: 'bank_account', iban, holderName: 'Karim Benali' });
  return user.put('/wallet/payout-account', { accountToken: token, last4 });
}

describe('no payout account', () => {
  it('withholds earnings', async () => {
    const { driver } = await createCompletedParcel();

    await advanceClock({ hours: 100 });

    expect(await getWallet(driver)).toMatchObject({
      balanceCents: 6000,
      withholdingReason: 'no_payout_account',
    });
  });

  it('refuses Transfer now', async () => {
    const { driver } = await createCompletedParcel();

    expect((await driver.post('/wallet/payouts')).body.code).toBe('payout_account_missing');
  });
});

describe('first payout account', () => {
  it('receives the withheld earnings at once', async () => {
    const { driver } = await createCompletedParcel();
    await advanceClock({ hours: 100 });

    await setPayoutAccount(driver);
    await runJobs();

    expect(await listPayouts(driver)).toEqual([{ amountCents: 6000, status: 'paid' }]);
  });

  it('is not put on hold by a repeated request', async () => {
    const { driver, accountToken } = await createPayableParcel();

    await driver.put('/wallet/payout-account', { accountToken, last4: '0189' }).expect(204);

    expect((await getWallet(driver)).withholdingReason).toBeNull();
  });

  it('is not put on hold when the same IBAN is typed again', async () => {
    const user = await createUser();

    await saveIban(user, 'FR7630006000011234567890189');
    await saveIban(user, 'FR7630006000011234567890189');

    expect((await getWallet(user)).withholdingReason).toBeNull();
  });

  it('is refused when the gateway cannot pay into it', async () => {
    const { body } = await saveIban(await createUser(), 'AE070331234567890123456');

    expect(body.code).toBe('payout_account_refused');
  });

  it('refuses a whole IBAN as last4', async () => {
    const user = await createUser();

    const { body } = await user.put('/wallet/payout-account', {
      accountToken: createGatewayToken(),
      last4: 'FR7630006000011234567890189',
    });

    expect(body.fieldErrors).toEqual([{ field: 'last4', code: 'invalid' }]);
  });
});

it("pays a refused IBAN under its new token, which can correct the holder's name", async () => {
  const { driver } = await createCompletedParcel();
  const saveToken = (accountToken: string) =>
    driver.put('/wallet/payout-account', { accountToken, last4: '0189' }).expect(204);
  await saveToken(createGatewayToken('refuse', 'fingerprint'));
  await advanceClock({ hours: 24 });

  const correctedToken = createGatewayToken('approve', 'fingerprint');
  await saveToken(correctedToken);
  await runJobs();

  expect(listGatewayPayouts(correctedToken)).toEqual([6000]);
});

describe('replacement payout account', () => {
  it('receives nothing for 48 hours', async () => {
    const { driver } = await createPayableParcel();
    await setPayoutAccount(driver);

    await advanceClock({ hours: 47, minutes: 59 });

    expect(await getWallet(driver)).toMatchObject({
      balanceCents: 6000,
      withholdingReason: 'account_changed',
    });
  });

  it('refuses Transfer now during the hold', async () => {
    const { driver } = await createPayableParcel();
    await setPayoutAccount(driver);

    expect((await driver.post('/wallet/payouts')).body.code).toBe('payout_held');
  });

  it('receives the balance after 48 hours', async () => {
    const { driver } = await createPayableParcel();
    const accountToken = await setPayoutAccount(driver);

    await advanceClock({ hours: 48 });

    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('is announced by e-mail', async () => {
    const user = await createUser();
    await setPayoutAccount(user);
    await runJobs();

    await setPayoutAccount(user);
    await runJobs();

    expect(server.inbox.listMails(user.email)[0]).toMatchObject({
      subject: 'Your payout account has changed',
      text: expect.stringContaining('ending in 0189'),
    });
  });
});
