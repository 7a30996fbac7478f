import { expect, it } from 'vitest';

import { ParcelWritesRepository } from '../../src/modules/parcels/parcel-writes.repository.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createReservedParcel,
  getOwnOffer,
  sendOffer,
} from '../support/parcels.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser } from '../support/users.js';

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
  await blockUser(parcel[blocker], parcel[blocked]);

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
  await server.database.pool.query(
    `with drivers as (
       insert into users (locale, created_at) select 'en', $2 from generate_series(1, 49) returning id)
     insert into offers (parcel_id, driver_id, price_cents, pickup_date, status, created_at)
     select $1, id, 6000, '2027-12-31', 'pending', $2 from drivers`,
    [parcel.parcelId, server.clock.now()],
  );
  await sendOffer(await createUser(), parcel).expect(200);

  expect((await sendOffer(await createUser(), parcel)).body.code).toBe('offer_limit_reached');
});

it('lets a driver withdraw a pending offer', async () => {
  const parcel = await createOfferedParcel();

  await parcel.driver.post(`/offers/${parcel.offerId}/withdraw`);

  expect((await getOwnOffer(parcel)).status).toBe('withdrawn');
});

it('lets a driver offer again after withdrawing', async () => {
  const parcel = await createOfferedParcel();
  await parcel.driver.post(`/offers/${parcel.offerId}/withdraw`);

  expect((await sendOffer(parcel.driver, parcel)).body.status).toBe('pending');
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

it('answers a repeated offer with the pending one', async () => {
  const parcel = await createOfferedParcel();

  expect((await sendOffer(parcel.driver, parcel)).body.id).toBe(parcel.offerId);
});

it('recognizes a repeated offer after its default slot has ended', async () => {
  const parcel = await createOfferedParcel();
  await advanceClockTo('2027-03-12T12:01:00+01:00');

  expect((await sendOffer(parcel.driver, parcel)).body.id).toBe(parcel.offerId);
});

it('answers a repeated offer with the one that was accepted meanwhile', async () => {
  const parcel = await createBookedParcel();

  expect((await sendOffer(parcel.driver, parcel)).body.id).toBe(parcel.offerId);
});

it('refuses a second offer at another price', async () => {
  const parcel = await createOfferedParcel();

  const { body } = await sendOffer(parcel.driver, parcel, { priceCents: 7000 });

  expect(body.code).toBe('offer_already_pending');
});
