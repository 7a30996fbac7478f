import { describe, expect, it } from 'vitest';

import {
  createDisputedParcel,
  DECISION_REASON,
  getAgentDispute,
  getDispute,
  settleDispute,
} from '../support/disputes.js';
import { createDeliveredParcel, type TestBooking } from '../support/parcels.js';
import { getWalletBalance, listGatewayAuthorizations } from '../support/payments.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';

useTestServer();

const SPLIT_WITH_CLAIM = { outcome: 'split', refundCents: 2000, coverClaimCents: 30_000 };

/** What has reached each party, with the card's refund as the gateway recorded it. */
async function getReceivedCents({ sender, driver, parcelId }: TestBooking) {
  await runJobs();
  const [authorization] = await listGatewayAuthorizations(parcelId);
  return {
    senderCard: authorization?.refundedCents,
    senderWallet: await getWalletBalance(sender),
    driverWallet: await getWalletBalance(driver),
  };
}

describe.each([
  {
    terms: { outcome: 'pay' },
    status: 'completed',
    expectedCents: { senderCard: 0, senderWallet: 0, driverWallet: 6000 },
  },
  {
    terms: SPLIT_WITH_CLAIM,
    status: 'completed',
    expectedCents: { senderCard: 2000, senderWallet: 30_000, driverWallet: 4000 },
  },
  {
    terms: { outcome: 'refund', coverClaimCents: 100_000 },
    status: 'cancelled',
    expectedCents: { senderCard: 8600, senderWallet: 100_000, driverWallet: 0 },
  },
])('the outcome $terms.outcome', ({ terms, status, expectedCents }) => {
  it('is previewed with what each party receives', async () => {
    const { agent, parcelId } = await createDisputedParcel();
    const response = await agent.get(`/agent/disputes/${parcelId}/settlement-preview`).query(terms);
    expect(response.body).toMatchObject({
      senderCents: expectedCents.senderCard + expectedCents.senderWallet,
      driverCents: expectedCents.driverWallet,
    });
  });

  it('pays each party once when it is sent twice', async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, terms).expect(200);
    await settleDispute(parcel, terms).expect(200);
    expect(await getReceivedCents(parcel)).toEqual(expectedCents);
  });

  it(`leaves the parcel ${status} with nothing in escrow`, async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, terms);
    expect(await getAgentDispute(parcel)).toMatchObject({
      parcel: { status },
      money: { escrowCents: 0 },
    });
  });
});

it('pays once when copies of a settlement arrive together', async () => {
  const parcel = await createDisputedParcel();
  await Promise.all(Array.from({ length: 4 }, () => settleDispute(parcel, SPLIT_WITH_CLAIM)));
  expect(await getReceivedCents(parcel)).toEqual({
    senderCard: 2000,
    senderWallet: 30_000,
    driverWallet: 4000,
  });
});

it('refuses one of two simultaneous, different decisions', async () => {
  const parcel = await createDisputedParcel();
  const otherAgent = await createAgent();
  const responses = await Promise.all([
    settleDispute(parcel, { outcome: 'pay' }),
    settleDispute({ ...parcel, agent: otherAgent }, { outcome: 'refund' }),
  ]);
  const errorCodes = responses.filter((response) => !response.ok).map(({ body }) => body.code);
  expect(errorCodes).toEqual(['dispute_already_settled']);
});

describe.each([
  {
    role: 'sender',
    expectedAmounts:
      '20\u00A0€ goes back to your card. Your cover pays 300\u00A0€ into your wallet.',
  },
  { role: 'driver', expectedAmounts: '40\u00A0€ goes into your wallet.' },
] as const)('the $role', ({ role, expectedAmounts }) => {
  it('sees the decision with its reason', async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, SPLIT_WITH_CLAIM);
    expect(await getDispute(parcel[role], parcel.parcelId)).toMatchObject({
      status: 'settled',
      settlement: { outcome: 'split', refundCents: 2000, reason: DECISION_REASON },
    });
  });

  it('is e-mailed their amounts and the reason', async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, SPLIT_WITH_CLAIM);
    await runJobs();
    const texts = server.inbox.listMails(parcel[role].email).map((mail) => mail.text);
    expect(texts).toContainEqual(
      expect.stringContaining(`${expectedAmounts}\n\n${DECISION_REASON}`),
    );
  });

  it('has their thread closed with the reason', async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, { outcome: 'pay' });
    expect((await parcel[role].get('/tickets')).body.items).toMatchObject([
      { status: 'closed', lastMessageBody: DECISION_REASON, unreadCount: 1 },
    ]);
  });

  it('cannot settle, even as an agent', async () => {
    const agent = await createAgent();
    const { parcelId } = await createDisputedParcel({ [role]: agent });
    const response = await settleDispute({ agent, parcelId }, { outcome: 'pay' });
    expect(response.body.code).toBe('agent_is_party');
  });
});

it('refuses a parcel that is not disputed', async () => {
  const { parcelId } = await createDeliveredParcel();
  const agent = await createAgent();
  expect((await settleDispute({ agent, parcelId }, { outcome: 'refund' })).status).toBe(404);
});

it('hides an approved cover claim from the driver', async () => {
  const parcel = await createDisputedParcel();
  await settleDispute(parcel, { outcome: 'pay', coverClaimCents: 20_000 }).expect(200);
  expect((await getDispute(parcel.driver, parcel.parcelId)).settlement.coverClaimCents).toBe(0);
});
