import { expect, it } from 'vitest';

import {
  bookOffer,
  createBookedParcel,
  createOfferedParcel,
  getShipment,
  sendOffer,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { listPushes, listPushTitles } from '../support/pushes.js';
import { server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';

useTestServer();

/** `bidder` was declined for `driver`, who was booked and then cancelled. */
async function createCancelledBooking() {
  const [parcel, bidder] = [await createOfferedParcel(), await createUser()];
  await sendOffer(bidder, parcel).expect(200);
  await bookOffer(parcel, parcel.offerId);
  await cancelParcel(parcel.driver, parcel.parcelId);
  return { ...parcel, bidder };
}

function republishParcel({ sender, parcelId }: { sender: TestUser; parcelId: string }) {
  return sender.post(`/parcels/${parcelId}/republish`);
}

it('publishes a copy with the same terms', async () => {
  expect((await republishParcel(await createCancelledBooking())).body).toMatchObject({
    status: 'published',
    title: 'Two-seat sofa',
    windowStart: '2027-03-12',
    coverLevelCents: 100_000,
    booking: null,
  });
});

it('links the copy from the original', async () => {
  const parcel = await createCancelledBooking();

  const { body: copy } = await republishParcel(parcel).expect(200);

  expect((await getShipment(parcel)).copyParcelId).toBe(copy.id);
});

it('publishes one copy for two simultaneous requests', async () => {
  const parcel = await createCancelledBooking();

  await Promise.all([republishParcel(parcel).expect(200), republishParcel(parcel).expect(200)]);

  expect((await parcel.sender.get('/shipments')).body.items).toHaveLength(1);
});

it('keeps the remaining days of a window that has started', async () => {
  const parcel = await createCancelledBooking();
  server.clock.setTime(new Date('2027-03-14T09:00:00+01:00'));

  expect((await republishParcel(parcel)).body).toMatchObject({
    windowStart: '2027-03-14',
    windowEnd: '2027-03-15',
  });
});

it('refuses a window that has ended', async () => {
  const parcel = await createCancelledBooking();
  server.clock.setTime(new Date('2027-03-16T09:00:00+01:00'));

  expect((await republishParcel(parcel)).body.fieldErrors).toMatchObject([{ field: 'windowEnd' }]);
});

it('sends earlier bidders a link to the copy', async () => {
  const parcel = await createCancelledBooking();

  const { body: copy } = await republishParcel(parcel);

  expect(await listPushes(parcel.bidder)).toContainEqual(
    expect.objectContaining({
      title: 'Available again',
      data: { url: `hayon://parcels/${copy.id}` },
    }),
  );
});

it('does not notify the driver who cancelled', async () => {
  const parcel = await createCancelledBooking();

  await republishParcel(parcel).expect(200);

  expect(await listPushTitles(parcel.driver)).not.toContain('Available again');
});

it('does not notify a bidder across a block', async () => {
  const parcel = await createCancelledBooking();
  await blockUser(parcel.bidder, parcel.sender);

  await republishParcel(parcel).expect(200);

  expect(await listPushTitles(parcel.bidder)).not.toContain('Available again');
});

it('refuses a parcel that is still booked', async () => {
  expect((await republishParcel(await createBookedParcel())).body.code).toBe('action_not_allowed');
});
