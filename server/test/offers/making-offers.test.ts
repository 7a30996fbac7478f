import { expect, it } from 'vitest';

import { ParcelWritesRepository } from '../../src/modules/parcels/parcel-writes.repository.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createReservedParcel,
  sendOffer,
} from '../support/parcels.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { getOfferStatus } from './offer-state.js';

useTestServer();

it.each([500, 200_000])('accepts an offer of %i cents', async (priceCents) => {
  const { body } = await sendOffer(await createUser(), await createPublishedParcel(), {
    priceCents,
  });

  expect(body).toMatchObject({ status: 'pending', priceCents });
});

it.each([
  [499, 'too_small'],
  [200_001, 'too_large'],
])('refuses an offer of %i cents', async (priceCents, code) => {
  const { body } = await sendOffer(await createUser(), await createPublishedParcel(), {
    priceCents,
  });

  expect(body.fieldErrors).toMatchObject([{ field: 'priceCents', code }]);
});

it.each(['2027-03-11', '2027-03-16'])(
  'refuses a pickup on %s for 12–15 March',
  async (pickupDate) => {
    const { body } = await sendOffer(await createUser(), await createPublishedParcel(), {
      pickupDate,
    });

    expect(body.fieldErrors).toEqual([{ field: 'pickupDate', code: 'date_outside_window' }]);
  },
);

it('refuses a day of the window that has passed', async () => {
  const parcel = await createPublishedParcel();
  await advanceClockTo('2027-03-13T00:00:00+01:00');

  const { body } = await sendOffer(await createUser(), parcel, { pickupDate: '2027-03-12' });

  expect(body.fieldErrors).toEqual([{ field: 'pickupDate', code: 'date_in_past' }]);
});

it('tells the sender about a new offer', async () => {
  const { sender } = await createOfferedParcel();

  expect(await listPushTitles(sender)).toEqual([expect.stringMatching(/^New offer: 60/)]);
});

it("refuses an offer on the driver's own parcel", async () => {
  const parcel = await createPublishedParcel();

  expect((await sendOffer(parcel.sender, parcel)).body.code).toBe('own_parcel');
});

it('keeps one of two simultaneous offers from a driver', async () => {
  const [driver, parcel] = [await createUser(), await createPublishedParcel()];

  const responses = await Promise.all([
    sendOffer(driver, parcel),
    sendOffer(driver, parcel, { priceCents: 7000 }),
  ]);

  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'offer_already_pending',
    'pending',
  ]);
});

it.each([
  ['reserved', createReservedParcel, 'parcel_reserved'],
  ['booked', createBookedParcel, 'parcel_unavailable'],
])('refuses an offer on a %s parcel', async (_, createParcel, expectedCode) => {
  expect((await sendOffer(await createUser(), await createParcel())).body.code).toBe(expectedCode);
});

it.each([
  ['sender', 'driver'],
  ['driver', 'sender'],
] as const)('refuses an offer once the %s has blocked the %s', async (blocker, blocked) => {
  const parcel = { ...(await createPublishedParcel()), driver: await createUser() };
  await parcel[blocker].put(`/me/blocked-users/${parcel[blocked].id}`).expect(204);

  expect((await sendOffer(parcel.driver, parcel)).body.code).toBe('user_blocked');
});

it('refuses an offer from a suspended driver', async () => {
  const driver = await createUser({ suspendedAt: server.clock.now() });

  expect((await sendOffer(driver, await createPublishedParcel())).body.code).toBe(
    'account_suspended',
  );
});

it("refuses an offer on a suspended sender's parcel", async () => {
  const parcel = await createPublishedParcel();
  await server.app
    .get(ParcelWritesRepository)
    .updateParcel(parcel.parcelId, { isSenderSuspended: true });

  expect((await sendOffer(await createUser(), parcel)).body.code).toBe('parcel_unavailable');
});

it('refuses a 51st pending offer', async () => {
  const parcel = await createPublishedParcel();
  for (let index = 0; index < 50; index += 1) {
    await sendOffer(await createUser(), parcel).expect(200);
  }

  expect((await sendOffer(await createUser(), parcel)).body.code).toBe('offer_limit_reached');
});

it('lets a driver withdraw a pending offer', async () => {
  const parcel = await createOfferedParcel();

  await parcel.driver.post(`/offers/${parcel.offerId}/withdraw`);

  expect(await getOfferStatus(parcel)).toBe('withdrawn');
});

it('lets a driver offer again after withdrawing', async () => {
  const parcel = await createOfferedParcel();
  await parcel.driver.post(`/offers/${parcel.offerId}/withdraw`);

  expect((await sendOffer(parcel.driver, parcel)).body.status).toBe('pending');
});

it('lets nobody else withdraw an offer', async () => {
  const { sender, offerId } = await createOfferedParcel();

  expect((await sender.post(`/offers/${offerId}/withdraw`)).body.code).toBe('forbidden');
});

it('refuses a withdrawal once the sender has paid', async () => {
  const { driver, offerId } = await createBookedParcel();

  expect((await driver.post(`/offers/${offerId}/withdraw`)).body.code).toBe('offer_unavailable');
});

it("lists a driver's open offers and bookings as active, newest first", async () => {
  const { driver } = await createCompletedParcel();
  await createBookedParcel({ driver });
  await createOfferedParcel({ driver });

  expect((await driver.get('/deliveries?stage=active')).body.items).toMatchObject([
    { isBooked: false, offer: { status: 'pending' } },
    { isBooked: true, parcel: { status: 'booked' } },
  ]);
});

it('lists a completed delivery as finished and open to a review', async () => {
  const { driver } = await createCompletedParcel();

  expect((await driver.get('/deliveries?stage=finished')).body.items).toMatchObject([
    { canReview: true },
  ]);
});
