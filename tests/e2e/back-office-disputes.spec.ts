import { expect } from '@playwright/test';

import { getAgentParcel, getWallet } from '@api/sdk.gen';
import type { TestUser } from '../support/api';
import { createAgent, createDisputedParcel, settleWithSplit } from '../support/support-api';
import { test } from './support/back-office';

interface SettlementCase {
  outcome: string;
  amounts: Record<string, string>;
  expectedCents: { driverWallet: number; senderWallet: number; cardRefund: number };
}

/** The parcel costs 86 €, of which 60 € is the driver's price. */
const SETTLEMENT_CASES: SettlementCase[] = [
  {
    outcome: 'Pay the driver',
    amounts: {},
    expectedCents: { driverWallet: 6000, senderWallet: 0, cardRefund: 0 },
  },
  {
    outcome: 'Split',
    amounts: { Refund: '19,99', 'Cover claim': '300' },
    expectedCents: { driverWallet: 4001, senderWallet: 30_000, cardRefund: 1999 },
  },
  {
    outcome: 'Refund the sender',
    amounts: {},
    expectedCents: { driverWallet: 0, senderWallet: 0, cardRefund: 8600 },
  },
];

async function getWalletBalance({ client }: TestUser) {
  return (await getWallet({ client })).data.balanceCents;
}

async function getPaidRefund({ client }: TestUser, parcelId: string) {
  const { money } = (await getAgentParcel({ client, path: { parcelId } })).data;
  return money.movements.find(({ kind }) => kind === 'refund_paid')?.amountCents ?? 0;
}

for (const { outcome, amounts, expectedCents } of SETTLEMENT_CASES) {
  test(`"${outcome}" reaches the balances`, async ({ office }) => {
    const { parcelId, sender, driver } = await createDisputedParcel();
    const agent = await createAgent();
    await office.openPage(`disputes/${parcelId}`, agent);

    await office.fillDecision(outcome, amounts);
    await office.confirmDecision();

    await expect
      .poll(async () => ({
        driverWallet: await getWalletBalance(driver),
        senderWallet: await getWalletBalance(sender),
        cardRefund: await getPaidRefund(agent, parcelId),
      }))
      .toEqual(expectedCents);
  });
}

test('shows what each party receives before the confirmation', async ({ office, page }) => {
  await office.openPage(`disputes/${(await createDisputedParcel()).parcelId}`);

  await office.fillDecision('Split', { Refund: '20', 'Cover claim': '300' });

  const amounts = page.getByRole('region', { name: 'Decision' }).getByRole('definition');
  await expect(amounts).toHaveText(['320.00 €', '40.00 €']);
});

test('keeps the outcome and the amounts across a reload', async ({ office, page }) => {
  await office.openPage(`disputes/${(await createDisputedParcel()).parcelId}`);
  await office.fillDecision('Split', { Refund: '20', 'Cover claim': '300' });

  await page.reload();

  const amounts = page.getByRole('region', { name: 'Decision' }).getByRole('definition');
  await expect(amounts).toHaveText(['320.00 €', '40.00 €']);
});

test('names the limit of a claim above the cover level', async ({ office, page }) => {
  await office.openPage(`disputes/${(await createDisputedParcel()).parcelId}`);

  await office.fillDecision('Pay the driver', { 'Cover claim': '1000.01' });

  await expect(page.getByRole('alert')).toHaveText('At most 1,000.00 €.');
});

test('says so when another agent has settled first', async ({ office, page }) => {
  const { parcelId } = await createDisputedParcel();
  await office.openPage(`disputes/${parcelId}`);
  await office.fillDecision('Refund the sender', {});
  await page.route('**/settlement', async (route) => {
    await settleWithSplit(parcelId);
    await route.continue();
  });

  await office.confirmDecision();

  await expect(page.getByRole('region', { name: 'Notifications' })).toContainText(
    'already been settled',
  );
});

test('loads a private photo', async ({ office, page }) => {
  await office.openPage(`disputes/${(await createDisputedParcel()).parcelId}`);

  await office.pressButton('Enlarge: Claim photo');

  await expect(page.getByRole('img', { name: 'Claim photo' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
