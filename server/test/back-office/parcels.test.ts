import { describe, expect, it } from 'vitest';

import { getAsAgent, listIdsAsAgent } from '../support/back-office.js';
import {
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
} from '../support/parcels.js';
import { rescheduleBooking } from '../support/proposals.js';
import { server, useTestServer } from '../support/test-server.js';

useTestServer();

describe('the search', () => {
  it('matches part of a title, ignoring case', async () => {
    const { parcelId } = await createPublishedParcel({ form: { title: 'Walnut Harpsichord' } });

    expect(await listIdsAsAgent('parcels', { q: 'harpsi' })).toEqual([parcelId]);
  });

  it.each(['sender', 'driver'] as const)("matches the %s's e-mail", async (role) => {
    const parcel = await createBookedParcel();

    expect(await listIdsAsAgent('parcels', { q: parcel[role].email })).toEqual([parcel.parcelId]);
  });

  it('matches an id', async () => {
    const { parcelId } = await createPublishedParcel();

    expect(await listIdsAsAgent('parcels', { q: parcelId })).toEqual([parcelId]);
  });

  it('treats % as a plain character', async () => {
    await createPublishedParcel();
    const { parcelId } = await createPublishedParcel({ form: { title: '100% wool rug' } });

    expect(await listIdsAsAgent('parcels', { q: '%' })).toEqual([parcelId]);
  });

  it('combines with the status filter', async () => {
    const { sender, parcelId } = await createBookedParcel();
    await createPublishedParcel({ sender });

    const query = { q: sender.email, status: 'booked' };
    expect(await listIdsAsAgent('parcels', query)).toEqual([parcelId]);
  });

  it('continues from a cursor with the older parcels', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    await createPublishedParcel({ sender });

    const { nextCursor: cursor } = await getAsAgent('parcels', { q: sender.email, limit: 1 });

    expect(await listIdsAsAgent('parcels', { q: sender.email, cursor })).toEqual([parcelId]);
  });
});

describe('a pickup and a delivery agreed for 12 March', () => {
  it.each([
    { status: 'booked', time: '2027-03-12T23:59:00+01:00', overdueCount: 0 },
    { status: 'booked', time: '2027-03-13T00:00:00+01:00', overdueCount: 1 },
    { status: 'picked_up', time: '2027-03-12T23:59:00+01:00', overdueCount: 0 },
    { status: 'picked_up', time: '2027-03-13T00:00:00+01:00', overdueCount: 1 },
  ])(
    'gives $overdueCount overdue when $status at $time',
    async ({ status, time, overdueCount }) => {
      const { driver } = await (status === 'booked'
        ? createBookedParcel()
        : createPickedUpParcel());
      server.clock.setTime(new Date(time));

      const query = { status: 'overdue', userId: driver.id };
      expect(await listIdsAsAgent('parcels', query)).toHaveLength(overdueCount);
    },
  );
});

describe('the detail', () => {
  it('has the addresses, the parties and the money', async () => {
    const { parcelId, sender } = await createBookedParcel();

    expect(await getAsAgent(`parcels/${parcelId}`)).toMatchObject({
      pickup: { addressLine: '14 rue Carnot' },
      sender: { email: sender.email },
      driver: { displayName: 'Karim B.' },
      money: { escrowCents: 8600 },
    });
  });

  it('lists the offers and proposals of the booking', async () => {
    const booking = await createBookedParcel();
    await rescheduleBooking(booking, { pickupDate: '2027-03-20' });

    expect((await getAsAgent(`parcels/${booking.parcelId}`)).agreementEvents).toMatchObject([
      { event: 'offer_pending', priceCents: 6000 },
      { event: 'offer_accepted' },
      { event: 'schedule_proposal_open', proposerId: booking.driver.id },
      { event: 'schedule_proposal_accepted', schedule: { pickupDate: '2027-03-20' } },
    ]);
  });

  it("leaves out a proposal's note", async () => {
    const booking = await createBookedParcel();
    await rescheduleBooking(booking, { pickupDate: '2027-03-20', note: 'I am in hospital.' });

    expect(JSON.stringify(await getAsAgent(`parcels/${booking.parcelId}`))).not.toContain(
      'hospital',
    );
  });

  it('has neither handover code', async () => {
    const { parcelId, codes } = await createBookedParcel();

    const responseText = JSON.stringify(await getAsAgent(`parcels/${parcelId}`));

    expect(responseText).not.toMatch(new RegExp(`"(${codes.pickup}|${codes.delivery})"`));
  });
});
