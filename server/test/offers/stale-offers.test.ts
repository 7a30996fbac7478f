import { describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  getShipment,
  payForParcel,
  sendOffer,
} from '../support/parcels.js';
import { advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { getOfferStatus } from './offer-state.js';

useTestServer();

it('refuses an offer on terms that have changed', async () => {
  const [parcel, driver] = [await createPublishedParcel(), await createUser()];
  const { version } = (await driver.get(`/parcels/${parcel.parcelId}`)).body;
  await parcel.sender.put(`/parcels/${parcel.parcelId}`, { ...parcel.form, weightKg: 300 });

  const { body } = await sendOffer(driver, parcel, { expectedVersion: version });

  expect(body.code).toBe('conflict');
});

it('expires an offer once its pickup day has passed', async () => {
  const parcel = await createOfferedParcel();

  await advanceClockTo('2027-03-13T00:00:00+01:00');

  expect(await getOfferStatus(parcel)).toBe('expired');
});

it('records each expiry of a batch in its own conversation', async () => {
  const [first, second] = [
    await createOfferedParcel(),
    await createOfferedParcel({ form: { suggestedPriceCents: 7000 } }),
  ];
  await sendOffer(first.driver, second, { priceCents: 8000 }).expect(200);

  await advanceClockTo('2027-03-13T00:00:00+01:00');

  const { items } = (await first.driver.get('/conversations')).body;
  expect(items).toContainEqual(
    expect.objectContaining({
      parcel: expect.objectContaining({ id: second.parcelId }),
      lastMessage: expect.objectContaining({ event: 'offer_expired', priceCents: 8000 }),
    }),
  );
});

it('refuses a payment at 00:05 for a pickup on the day before', async () => {
  const parcel = await createOfferedParcel();
  await advanceClockTo('2027-03-12T23:55:00+01:00');
  await parcel.sender.post(`/offers/${parcel.offerId}/accept`).expect(200);
  server.clock.setTime(new Date('2027-03-13T00:05:00+01:00'));

  expect((await payForParcel(parcel)).status).toBe(409);
});

describe.each([
  ['sender', 'driver'],
  ['driver', 'sender'],
] as const)('once the %s has blocked the %s', (blocker, blocked) => {
  async function createBlockedParcel(createParcel = createOfferedParcel) {
    const parcel = await createParcel();
    await parcel[blocker].put(`/me/blocked-users/${parcel[blocked].id}`).expect(204);
    return parcel;
  }

  it('hides the offer from the sender', async () => {
    const { sender, parcelId } = await createBlockedParcel();

    expect((await sender.get(`/parcels/${parcelId}/offers`)).body.items).toEqual([]);
  });

  it('leaves the offer out of the count', async () => {
    expect((await getShipment(await createBlockedParcel())).pendingOfferCount).toBe(0);
  });

  it("hides the offer from the driver's deliveries", async () => {
    const { driver } = await createBlockedParcel();

    expect((await driver.get('/deliveries')).body.items).toEqual([]);
  });

  it("keeps a booking in the driver's deliveries", async () => {
    const { driver } = await createBlockedParcel(createBookedParcel);

    expect((await driver.get('/deliveries')).body.items).toHaveLength(1);
  });

  it('shows the offer again after unblocking', async () => {
    const parcel = await createBlockedParcel();

    await parcel[blocker].delete(`/me/blocked-users/${parcel[blocked].id}`).expect(204);

    expect((await getShipment(parcel)).pendingOfferCount).toBe(1);
  });
});
