import { describe, expect, it } from 'vitest';

import { ACCOUNTS_BY_KIND } from '../../src/modules/ledger/ledger.service.js';
import { KINDS_BY_CATEGORY } from '../../src/modules/statements/statement.js';
import { createDisputedParcel, settleDispute } from '../support/disputes.js';
import { downloadPdfText, readPdfText } from '../support/documents.js';
import { createCompletedParcel } from '../support/parcels.js';
import { advanceClockTo, runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';
import { createPayableParcel, getWallet } from '../support/wallets.js';

useTestServer();

/** Completes a delivery at `instant`, for a new driver unless `driver` is given. */
async function completeDeliveryAt(instant: string, suggestedPriceCents: number, driver?: TestUser) {
  server.clock.setTime(new Date(instant));
  return (await createCompletedParcel({ driver, form: { suggestedPriceCents } })).driver;
}

async function downloadCsvLines(user: TestUser, period = '2027') {
  const { text } = await user.get(`/statements/${period}?format=csv`).expect(200);
  return text.trimEnd().split('\r\n').slice(1);
}

it('has a category for each kind of ledger entry that changes a wallet', () => {
  const walletKinds = Object.entries(ACCOUNTS_BY_KIND).flatMap(([kind, accounts]) =>
    accounts.includes('wallet') ? kind : [],
  );
  expect(new Set(Object.values(KINDS_BY_CATEGORY).flat())).toEqual(new Set(walletKinds));
});

describe("a year's earnings", () => {
  it('are divided into the months of Paris time', async () => {
    const driver = await completeDeliveryAt('2027-03-31T23:30:00+02:00', 6000);
    await completeDeliveryAt('2027-04-01T00:30:00+02:00', 4550, driver);

    expect((await driver.get('/statements')).body).toEqual({
      year: 2027,
      years: [2027],
      earnedCents: 10_550,
      deliveryCount: 2,
      averagePriceCents: 5275,
      co2SavedKg: 50,
      months: [
        { period: '2027-04', earnedCents: 4550 },
        { period: '2027-03', earnedCents: 6000 },
      ],
    });
  });

  it.each([
    ['driver', 4000],
    ['sender', 0],
  ] as const)(
    "equal the %s's wallet after a split with a cover claim",
    async (role, expectedCents) => {
      const parcel = await createDisputedParcel();
      await settleDispute(parcel, { outcome: 'split', refundCents: 2000, coverClaimCents: 5000 });

      const { earnedCents } = (await parcel[role].get('/statements')).body;
      const { totalEarnedCents } = await getWallet(parcel[role]);
      expect([earnedCents, totalEarnedCents]).toEqual([expectedCents, expectedCents]);
    },
  );
});

describe('a PDF statement', () => {
  it("goes from last month's balance to the wallet's", async () => {
    const driver = await completeDeliveryAt('2027-03-20T12:00:00+01:00', 6000);
    await completeDeliveryAt('2027-04-10T12:00:00+02:00', 4550, driver);

    expect(await downloadPdfText(driver, '/statements/2027-04')).toMatch(
      /Opening balance 60\.00 € Earned 45\.50 €.*Closing balance 105\.50 €/,
    );
  });

  it('says so when the period is empty', async () => {
    expect(await downloadPdfText(await createUser(), '/statements/2026')).toContain(
      'did not change in this period',
    );
  });
});

describe('a CSV statement', () => {
  it('has French separators, and transfers as negative numbers', async () => {
    const { driver } = await createPayableParcel();
    await runJobs();
    await driver.post('/wallet/payouts').expect(200);

    expect(await downloadCsvLines(driver)).toEqual([
      expect.stringMatching(
        /^08\/03\/2027;Delivery;HY-\d+;Two-seat sofa;Mâcon;Auxerre;60,00;60,00$/,
      ),
      '08/03/2027;Transfer;;;;;-60,00;',
    ]);
  });

  it('keeps a title from becoming a formula', async () => {
    const { driver } = await createCompletedParcel({ form: { title: '=1+1' } });
    expect((await downloadCsvLines(driver))[0]).toContain(";'=1+1;");
  });
});

it('names an invalid period in its error', async () => {
  const user = await createUser();
  const { text } = await user.get('/statements/2027-13');
  expect(text).toContain('Invalid request: period invalid.');
});

describe('the January e-mail', () => {
  function listStatementMails({ email }: TestUser) {
    return server.inbox.listMails(email).filter(({ subject }) => subject.includes('statement'));
  }

  it("has last year's statement attached", async () => {
    const driver = await completeDeliveryAt('2027-12-31T23:00:00+01:00', 6000);
    await advanceClockTo('2028-01-01T08:00:00+01:00');

    const [mail] = listStatementMails(driver);
    expect(await readPdfText(mail!.attachments![0]!.content)).toContain('Earned 60.00 €');
  });

  it('is sent once', async () => {
    const driver = await completeDeliveryAt('2028-06-01T12:00:00+02:00', 6000);
    await advanceClockTo('2029-01-10T09:00:00+01:00');
    await advanceClockTo('2029-01-11T09:00:00+01:00');

    expect(listStatementMails(driver)).toHaveLength(1);
  });

  it('is not sent for a year without earnings', async () => {
    const driver = await completeDeliveryAt('2029-06-01T12:00:00+02:00', 6000);
    await advanceClockTo('2031-01-10T09:00:00+01:00');

    expect(listStatementMails(driver)).toEqual([]);
  });
});
