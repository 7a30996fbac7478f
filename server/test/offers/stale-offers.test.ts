import { describe, expect, it } from 'vitest';

import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  editParcel,
  getOwnOffer,
  getShipment,
  sendOffer,
} from '../support/parcels.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';
import { blockUser, createUser } from '../support/users.js';

useTestServer();

it('refuses an offer on terms that have changed', async () => {
  const [parcel, driver] = [await createPublishedParcel(), await createUser()];
  const { version } = (await driver.get(`/parcels/${parcel.parcelId}`)).body;
  await editParcel(parcel, { weightKg: 300 });

  const { body } = await sendOffer(driver, parcel, { expectedVersion: version });

  expect(body.code).toBe('conflict');
});

it('expires an offer once its pickup day has passed', async () => {
  const parcel = await createOfferedParcel();

  await advanceClockTo('2027-03-13T00:00:00+01:00');

  expect((await getOwnOffer(parcel)).status).toBe('expired');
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

describe.each([
  ['sender', 'driver'],
  ['driver', 'sender'],
] as const)('once the %s has blocked the %s', (blocker, blocked) => {
  async function createBlockedParcel(createParcel = createOfferedParcel) {
    const parcel = await createParcel();
    await blockUser(parcel[blocker], parcel[blocked]);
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
