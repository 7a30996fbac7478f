import { beforeAll, beforeEach, expect, it, vi } from 'vitest';

import * as pricing from '../../src/modules/parcels/rules/pricing.js';
import { createDisputedParcel, settleDispute } from '../support/disputes.js';
import { createBookedParcel, createReservedParcel } from '../support/parcels.js';
import { listGatewayAuthorizations } from '../support/payments.js';
import { runJobs, useTestServer } from '../support/test-server.js';

const PAID_QUOTE = {
  priceCents: 6000,
  serviceFeeCents: 900,
  coverFeeCents: 1700,
  coverLevelCents: 100_000,
  totalCents: 8600,
};

useTestServer();

let booked: Awaited<ReturnType<typeof createBookedParcel>>;
let disputed: Awaited<ReturnType<typeof createDisputedParcel>>;
let disputeToSettle: typeof disputed;

// The parcels are paid with a service fee of 15 %, which then rises to 25 %.
beforeAll(async () => {
  booked = await createBookedParcel();
  disputed = await createDisputedParcel();
  disputeToSettle = await createDisputedParcel();
});
beforeEach(() => {
  vi.spyOn(pricing, 'computeQuote').mockReturnValue({
    ...PAID_QUOTE,
    serviceFeeCents: 1500,
    totalCents: 9200,
  });
});

it('applies the new fee to a parcel that is not yet paid', async () => {
  const { sender, parcelId } = await createReservedParcel();
  const { body } = await sender.get(`/parcels/${parcelId}/checkout`);
  expect(body.quote.totalCents).toBe(9200);
});

it('keeps the paid quote on the shipment', async () => {
  const { body } = await booked.sender.get(`/shipments/${booked.parcelId}`);
  expect(body.booking.quote).toEqual(PAID_QUOTE);
});

it('keeps the paid quote on the booked offer', async () => {
  const { body } = await booked.sender.get(`/parcels/${booked.parcelId}/offers`);
  expect(body.items[0].quote).toEqual(PAID_QUOTE);
});

it('keeps the paid quote on the receipt', async () => {
  const { body } = await booked.sender.get(`/parcels/${booked.parcelId}/receipt`);
  expect(body.quote).toEqual(PAID_QUOTE);
});

it('previews a cancellation from the paid total', async () => {
  const { body } = await booked.sender.get(`/parcels/${booked.parcelId}/cancellation`);
  expect(body.refundCents).toBe(8600);
});

it.each(['parcels', 'disputes'])("keeps the paid quote in the agents' %s", async (page) => {
  const { body } = await disputed.agent.get(`/agent/${page}/${disputed.parcelId}`);
  expect(body.money.quote).toEqual(PAID_QUOTE);
});

it("keeps the paid total in the parcel's history", async () => {
  const { body } = await disputed.agent.get(`/agent/parcels/${disputed.parcelId}`);
  expect(body.history).toContainEqual(
    expect.objectContaining({ status: 'booked', amountCents: 8600 }),
  );
});

it("previews a dispute's full refund from the paid total", async () => {
  const path = `/agent/disputes/${disputed.parcelId}/settlement-preview?outcome=refund`;
  expect((await disputed.agent.get(path)).body.refundCents).toBe(8600);
});

it('settles a dispute with the refund that the gateway pays', async () => {
  const { body } = await settleDispute(disputeToSettle, { outcome: 'refund' });
  await runJobs();
  const [authorization] = await listGatewayAuthorizations(disputeToSettle.parcelId);
  expect(body.refundCents).toBe(authorization?.refundedCents);
});
