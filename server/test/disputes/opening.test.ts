import { describe, expect, it } from 'vitest';

import { createDisputedParcel, getDispute, reportProblem } from '../support/disputes.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  createPickedUpParcel,
  getShipment,
} from '../support/parcels.js';
import { getWalletBalance } from '../support/payments.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClock, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

describe("a sender's report", () => {
  it('makes the parcel disputed', async () => {
    expect((await getShipment(await createDisputedParcel())).status).toBe('disputed');
  });

  it('does not credit the driver past the 48 hours', async () => {
    const { driver } = await createDisputedParcel();
    await advanceClock({ hours: 49 });
    expect(await getWalletBalance(driver)).toBe(0);
  });

  it.each(['sender', 'driver'] as const)('opens a thread with the %s', async (role) => {
    const parcel = await createDisputedParcel();
    const { ticketId } = await getDispute(parcel[role], parcel.parcelId);
    expect((await parcel[role].get('/tickets')).body.items).toMatchObject([
      { id: ticketId, kind: 'dispute', hasAgentReply: false },
    ]);
  });

  it('is shown to the driver', async () => {
    const { driver, parcelId } = await createDisputedParcel();
    expect(await getDispute(driver, parcelId)).toMatchObject({
      status: 'open',
      reason: 'damaged',
      description: 'The left armrest is torn.',
      settlement: null,
    });
  });

  it.each([
    ['sender', 30_000],
    ['driver', 0],
  ] as const)('shows the %s a claim of %i cents', async (role, expectedCents) => {
    const parcel = await createDisputedParcel();
    expect((await getDispute(parcel[role], parcel.parcelId)).claimCents).toBe(expectedCents);
  });

  it('is pushed to the driver', async () => {
    const { driver } = await createDisputedParcel();
    expect(await listPushTitles(driver)).toContain('A problem was reported');
  });

  it('shares its photos with the driver alone', async () => {
    const parcel = await createDeliveredParcel();
    const photoId = await uploadPhoto(parcel.sender, 'claim');
    await reportProblem(parcel, { photoIds: [photoId] });
    expect((await parcel.driver.get(`/photos/${photoId}`)).status).toBe(200);
    expect((await (await createUser()).get(`/photos/${photoId}`)).status).toBe(404);
  });

  it('cannot claim more than the cover', async () => {
    const response = await reportProblem(await createDeliveredParcel(), { claimCents: 100_001 });
    expect(response.body.fieldErrors).toEqual([
      { field: 'claimCents', code: 'too_large', limit: 100_000 },
    ]);
  });

  it('is accepted while the parcel is in transit', async () => {
    const response = await reportProblem(await createPickedUpParcel(), { reason: 'lost' });
    expect(response.body.status).toBe('open');
  });

  it('changes nothing when its reason does not fit the status', async () => {
    const parcel = await createDeliveredParcel();
    await reportProblem(parcel, { reason: 'not_collected' }).expect(400);
    expect((await getShipment(parcel)).status).toBe('delivered');
  });

  it.each([
    ['booked', createBookedParcel],
    ['completed', createCompletedParcel],
    ['already disputed', createDisputedParcel],
  ])('is refused for a parcel that is %s', async (_, createParcel) => {
    const { body } = await reportProblem(await createParcel(), { description: 'A leg is broken.' });
    expect(body.code).toBe('action_not_allowed');
  });

  it('has its reasons and its largest claim stated beforehand', async () => {
    const { sender, parcelId } = await createDeliveredParcel();
    expect((await sender.get(`/parcels/${parcelId}/dispute-terms`)).body).toMatchObject({
      reasons: ['damaged', 'incomplete', 'not_delivered', 'other'],
      maxClaimCents: 100_000,
    });
  });
});

describe('a dispute that an agent opens', () => {
  function openDispute(agent: TestUser, parcelId: string) {
    return agent.post(`/agent/disputes/${parcelId}`, { reason: 'No news for a week.' });
  }

  it.each(['sender', 'driver'] as const)('gives the %s its reason as a message', async (role) => {
    const parcel = await createPickedUpParcel();
    await openDispute(await createAgent(), parcel.parcelId);
    expect((await parcel[role].get('/tickets')).body.items).toMatchObject([
      { lastMessageBody: 'No news for a week.', unreadCount: 1, parcel: { status: 'disputed' } },
    ]);
  });

  it('is refused before pickup', async () => {
    const { parcelId } = await createBookedParcel();
    expect((await openDispute(await createAgent(), parcelId)).body.code).toBe('action_not_allowed');
  });

  it('is refused from an agent who is a party', async () => {
    const agent = await createAgent();
    const { parcelId } = await createPickedUpParcel({ driver: agent });
    expect((await openDispute(agent, parcelId)).body.code).toBe('agent_is_party');
  });
});
