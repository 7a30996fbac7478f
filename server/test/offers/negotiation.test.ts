import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { runOverlapping } from '../money/overlap.js';
import { listMessages, openConversation } from '../support/chat.js';
import {
  createOfferedParcel,
  createReservedParcel,
  getOwnOffer,
  getShipment,
  payForParcel,
} from '../support/parcels.js';
import { answerPriceProposal, createPriceProposal } from '../support/proposals.js';
import { listPushTitles } from '../support/pushes.js';
import { useTestServer } from '../support/test-server.js';
import { blockUser } from '../support/users.js';

useTestServer();

type OfferedParcel = Awaited<ReturnType<typeof createOfferedParcel>>;

function updateOffer({ driver, offerId }: OfferedParcel, changes: object) {
  return driver.put(`/offers/${offerId}`, {
    priceCents: 6000,
    pickupDate: '2027-03-12',
    ...changes,
  });
}

function proposePrice({ sender, offerId }: OfferedParcel, form: object) {
  return sender.post(`/offers/${offerId}/price-proposals`, form);
}

function acceptOffer({ sender, offerId }: OfferedParcel, expectedVersion: number) {
  return sender.post(`/offers/${offerId}/accept`, { expectedVersion });
}

describe('updateOffer', () => {
  it('changes the price and the schedule', async () => {
    const changes = { priceCents: 7000, pickupDate: '2027-03-13', pickupSlot: 'afternoon' };

    const { body } = await updateOffer(await createOfferedParcel(), changes);

    expect(body).toMatchObject({ ...changes, deliveryDate: '2027-03-13', version: 2 });
  });

  it('notifies the sender', async () => {
    const parcel = await createOfferedParcel();

    await updateOffer(parcel, { priceCents: 7000 });

    expect(await listPushTitles(parcel.sender)).toContain('Offer changed: 70\u00A0€');
  });

  it('refuses a day outside the window', async () => {
    const { body } = await updateOffer(await createOfferedParcel(), { pickupDate: '2027-03-16' });

    expect(body.fieldErrors).toEqual([{ field: 'pickupDate', code: 'date_outside_window' }]);
  });

  it('refuses an offer that has changed on another device', async () => {
    const parcel = await createOfferedParcel();
    await updateOffer(parcel, { priceCents: 7000 }).expect(200);

    const { body } = await updateOffer(parcel, { priceCents: 8000, expectedVersion: 1 });

    expect(body.code).toBe('conflict');
  });

  it.each([
    [5000, 'accepted'],
    [5500, 'declined'],
  ])('at %i cents leaves a proposal of 5000 %s', async (priceCents, expectedStatus) => {
    const parcel = await createOfferedParcel();
    await createPriceProposal(parcel, 5000);

    expect((await updateOffer(parcel, { priceCents })).body.priceProposal.status).toBe(
      expectedStatus,
    );
  });
});

describe('proposePrice', () => {
  it('notifies the driver', async () => {
    const parcel = await createOfferedParcel();

    await createPriceProposal(parcel);

    expect(await listPushTitles(parcel.driver)).toEqual(['The sender proposes 50\u00A0€']);
  });

  it("leaves the driver's own price acceptable", async () => {
    const parcel = await createOfferedParcel();
    await createPriceProposal(parcel);

    expect((await acceptOffer(parcel, 1)).body).toMatchObject({
      status: 'accepted',
      priceCents: 6000,
      priceProposal: { status: 'lapsed' },
    });
  });

  it('refuses a fourth proposal', async () => {
    const parcel = await createOfferedParcel();
    for (const priceCents of [4000, 4500, 5000]) {
      await createPriceProposal(parcel, priceCents);
    }

    expect((await proposePrice(parcel, { priceCents: 5500 })).body.code).toBe(
      'proposal_limit_reached',
    );
  });

  it("refuses the offer's own price", async () => {
    const { body } = await proposePrice(await createOfferedParcel(), { priceCents: 6000 });

    expect(body.fieldErrors).toEqual([{ field: 'priceCents', code: 'price_unchanged' }]);
  });

  it('refuses an accepted offer', async () => {
    const { body } = await proposePrice(await createReservedParcel(), { priceCents: 5000 });

    expect(body.code).toBe('offer_unavailable');
  });

  it('is refused across a block', async () => {
    const parcel = await createOfferedParcel();
    await blockUser(parcel.driver, parcel.sender);

    expect((await proposePrice(parcel, { priceCents: 5000 })).body.code).toBe('user_blocked');
  });

  it('does not reopen a proposal that is repeated after its answer', async () => {
    const parcel = await createOfferedParcel();
    const form = { priceCents: 5000, clientId: randomUUID() };
    const { body } = await proposePrice(parcel, form).expect(200);
    await answerPriceProposal(parcel, body.priceProposal.id, 'declined').expect(200);

    expect((await proposePrice(parcel, form)).body.priceProposal.status).toBe('declined');
  });
});

describe('answerPriceProposal', () => {
  it.each([
    ['accepted', 5000],
    ['declined', 6000],
  ] as const)('once %s leaves the offer pending at %i cents', async (answer, priceCents) => {
    const parcel = await createOfferedParcel();

    await answerPriceProposal(parcel, await createPriceProposal(parcel), answer);

    expect(await getOwnOffer(parcel)).toMatchObject({ status: 'pending', priceCents });
  });

  it('makes the agreed price the one that is paid', async () => {
    const parcel = await createOfferedParcel();
    await answerPriceProposal(parcel, await createPriceProposal(parcel), 'accepted');
    await acceptOffer(parcel, 2).expect(200);

    await payForParcel(parcel).expect(200);

    expect((await getShipment(parcel)).booking.quote).toMatchObject({
      priceCents: 5000,
      totalCents: 7450,
    });
  });

  it('refuses a proposal that the sender has replaced', async () => {
    const parcel = await createOfferedParcel();
    const proposalId = await createPriceProposal(parcel, 5000);
    await createPriceProposal(parcel, 3000);

    expect((await answerPriceProposal(parcel, proposalId, 'accepted')).body.code).toBe(
      'proposal_closed',
    );
  });

  it('records the proposal and its answer in the conversation', async () => {
    const parcel = await createOfferedParcel();
    await answerPriceProposal(parcel, await createPriceProposal(parcel), 'accepted');

    const conversationId = await openConversation(parcel.driver, parcel.parcelId);

    expect(await listMessages(parcel.driver, conversationId)).toMatchObject([
      { event: 'offer_pending', priceCents: 6000 },
      { event: 'price_proposal_open', details: { priceProposal: { previousPriceCents: 6000 } } },
      { event: 'price_proposal_accepted', priceCents: 5000 },
    ]);
  });
});

describe('an acceptance that overlaps a price change', () => {
  it('is refused when the change commits first', async () => {
    const parcel = await createOfferedParcel();

    const [, acceptance] = await runOverlapping(
      () => updateOffer(parcel, { priceCents: 9000 }).expect(200),
      () => acceptOffer(parcel, 1),
    );

    expect(acceptance.body.code).toBe('conflict');
  });

  it('refuses the change when it commits first', async () => {
    const parcel = await createOfferedParcel();

    const [, update] = await runOverlapping(
      () => acceptOffer(parcel, 1).expect(200),
      () => updateOffer(parcel, { priceCents: 9000 }),
    );

    expect(update.body.code).toBe('offer_unavailable');
  });
});
