import { describe, expect, it } from 'vitest';

import { postAsAgent } from '../support/back-office.js';
import {
  createDisputedParcel,
  getAgentDispute,
  getDispute,
  settleDispute,
} from '../support/disputes.js';
import { createPickedUpParcel, type TestBooking } from '../support/parcels.js';
import { listPushes } from '../support/pushes.js';
import { runJobs, useTestServer } from '../support/test-server.js';
import { createAgent, listTicketMessages } from '../support/tickets.js';

useTestServer();

function addClaim({ sender, parcelId }: TestBooking, claimCents: number) {
  return sender.put(`/parcels/${parcelId}/dispute/claim`, { claimCents });
}

describe('a dispute that support has opened', () => {
  async function createAgentDispute() {
    const parcel = await createPickedUpParcel();
    await postAsAgent(`disputes/${parcel.parcelId}`, { disputeReason: 'lost' });
    return { ...parcel, agent: await createAgent() };
  }

  it("takes the sender's claim", async () => {
    const parcel = await createAgentDispute();
    await addClaim(parcel, 45_000).expect(200);
    expect((await getAgentDispute(parcel)).claimCents).toBe(45_000);
  });

  it('refuses a claim above the cover', async () => {
    expect((await addClaim(await createAgentDispute(), 100_001)).body.fieldErrors).toEqual([
      { field: 'claimCents', code: 'too_large', limit: 100_000 },
    ]);
  });

  it('refuses a claim once it is settled', async () => {
    const parcel = await createAgentDispute();
    await settleDispute(parcel, { outcome: 'refund' }).expect(200);
    expect((await addClaim(parcel, 45_000)).body.code).toBe('action_not_allowed');
  });

  it('hides the cover level from the driver', async () => {
    const { driver, parcelId } = await createAgentDispute();
    expect((await getDispute(driver, parcelId)).claimableCents).toBe(0);
  });
});

it.each([
  [0, /claim for 300\s€ is refused/],
  [10_000, /claim for 300\s€ is accepted in part/],
])('states what became of a claim that is granted %i cents', async (coverClaimCents, sentence) => {
  const parcel = await createDisputedParcel();
  await runJobs();

  await settleDispute(parcel, { outcome: 'pay', coverClaimCents }).expect(200);

  expect(await listPushes(parcel.sender)).toContainEqual(
    expect.objectContaining({ body: expect.stringMatching(sentence) }),
  );
});

it('marks the report and the decision in a thread by their kind', async () => {
  const parcel = await createDisputedParcel();
  await settleDispute(parcel, { outcome: 'pay' }).expect(200);

  const { ticketId } = await getDispute(parcel.sender, parcel.parcelId);

  expect(await listTicketMessages({ user: parcel.sender, ticketId })).toMatchObject([
    { kind: 'dispute_decision' },
    { kind: 'dispute_report' },
  ]);
});

it("lists the driver's share of a split as the delivery's earning", async () => {
  const parcel = await createDisputedParcel();
  await settleDispute(parcel, { outcome: 'split', refundCents: 2000 }).expect(200);

  const { body } = await parcel.driver.get('/deliveries?stage=finished');

  expect(body.items).toMatchObject([{ earningCents: 4000 }]);
});
