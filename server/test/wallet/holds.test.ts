import { describe, expect, it } from 'vitest';

import {
  createRefusedPayout,
  getAsAgent,
  getRefusalPath,
  listIdsAsAgent,
  postAsAgent,
} from '../support/back-office.js';
import { getWalletBalance } from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import {
  createPayableParcel,
  getWallet,
  listGatewayPayouts,
  setPayoutAccount,
} from '../support/wallets.js';

useTestServer();

describe('a suspension', () => {
  async function createSuspendedDriver() {
    const parcel = await createPayableParcel();
    await postAsAgent(`users/${parcel.driver.id}/suspend`);
    return parcel;
  }

  it('refuses Transfer now', async () => {
    const { driver } = await createSuspendedDriver();
    expect((await driver.post('/wallet/payouts')).body.code).toBe('payout_held');
  });

  it('stops automatic payouts', async () => {
    const { accountToken } = await createSuspendedDriver();
    await advanceClock({ hours: 100 });
    expect(listGatewayPayouts(accountToken)).toEqual([]);
  });

  it('still holds the payout after the account is deleted', async () => {
    const { driver, accountToken } = await createSuspendedDriver();
    await driver.delete('/me').expect(204);
    await advanceClock({ hours: 100 });
    expect(listGatewayPayouts(accountToken)).toEqual([]);
  });

  it.each(['wallet/release', 'reinstate'])("holds nothing after an agent's %s", async (action) => {
    const { driver, accountToken } = await createSuspendedDriver();
    await postAsAgent(`users/${driver.id}/${action}`);
    await advanceClock({ hours: 24 });
    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('holds payouts that were released during an earlier one', async () => {
    const { driver } = await createSuspendedDriver();
    for (const action of ['wallet/release', 'reinstate', 'suspend']) {
      await postAsAgent(`users/${driver.id}/${action}`);
    }
    expect((await getWallet(driver)).withholdingReason).toBe('account_suspended');
  });
});

describe('an account that an agent removes', () => {
  async function createDriverWithRemovedAccount() {
    const parcel = await createPayableParcel();
    await runJobs();
    await postAsAgent(`users/${parcel.driver.id}/wallet/remove-account`);
    return parcel;
  }

  it('receives nothing', async () => {
    const { accountToken } = await createDriverWithRemovedAccount();
    await advanceClock({ hours: 100 });
    expect(listGatewayPayouts(accountToken)).toEqual([]);
  });

  it('is announced by e-mail', async () => {
    const { driver } = await createDriverWithRemovedAccount();
    await runJobs();
    expect(server.inbox.listMails(driver.email)[0]?.subject).toBe(
      'Your payout account was removed',
    );
  });

  it('puts the next account on hold', async () => {
    const { driver } = await createDriverWithRemovedAccount();
    await setPayoutAccount(driver);
    expect((await getWallet(driver)).withholdingReason).toBe('account_changed');
  });

  it('must be the one that the agent saw', async () => {
    const { driver } = await createPayableParcel();
    const path = `users/${driver.id}/wallet/remove-account`;
    expect((await postAsAgent(path, { expectedLast4: '9999' })).body.code).toBe('conflict');
  });
});

describe('a refused payout whose account has just been replaced', () => {
  it('is listed with the hold and its end', async () => {
    const { driver } = await createRefusedPayout();
    await setPayoutAccount(driver);
    expect((await getAsAgent('refused-operations', { userId: driver.id })).items).toMatchObject([
      { payoutHold: 'account_changed', accountUsableFrom: '2027-03-10T08:00:00.000Z' },
    ]);
  });

  it('answers a retry with the hold', async () => {
    const { driver } = await createRefusedPayout();
    await setPayoutAccount(driver);
    const { body } = await postAsAgent(`${await getRefusalPath({ userId: driver.id })}/retry`);
    expect(body.code).toBe('payout_held');
  });
});

describe('writing off a refused payout', () => {
  async function writeOffDeletedDriver() {
    const { driver } = await createPayableParcel('refuse');
    await driver.delete('/me').expect(204);
    await advanceClock({ hours: 24 });
    await postAsAgent(`${await getRefusalPath({ userId: driver.id })}/write-off`);
    return driver;
  }

  it("takes a deleted user's off the list", async () => {
    const { id: userId } = await writeOffDeletedDriver();
    expect(await listIdsAsAgent('refused-operations', { userId })).toEqual([]);
  });

  it('empties the wallet', async () => {
    expect(await getWalletBalance(await writeOffDeletedDriver())).toBe(0);
  });

  it('is audited with its amount', async () => {
    const { id: userId } = await writeOffDeletedDriver();
    expect((await getAsAgent('audit-entries', { userId })).items).toMatchObject([
      { action: 'write_off_payout', details: { amountCents: 6000 } },
    ]);
  });

  it('is refused for a user who can still name another account', async () => {
    const { driver } = await createRefusedPayout();
    const { body } = await postAsAgent(`${await getRefusalPath({ userId: driver.id })}/write-off`);
    expect(body.code).toBe('action_not_allowed');
  });
});
