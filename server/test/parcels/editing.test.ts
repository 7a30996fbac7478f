import { expect, it } from 'vitest';

import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createReservedParcel,
  getShipment,
  PLACE_IDS,
} from '../support/parcels.js';
import { listPushes } from '../support/pushes.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

type TestParcel = Awaited<ReturnType<typeof createPublishedParcel>>;

async function editParcel({ sender, parcelId, form }: TestParcel, changes: object) {
  return (await sender.put(`/parcels/${parcelId}`, { ...form, ...changes })).body;
}

it('gives the sender the content of the form to edit', async () => {
  const { sender, parcelId } = await createPublishedParcel({ form: { suggestedPriceCents: 1250 } });
  expect((await sender.get(`/parcels/${parcelId}/content`)).body).toMatchObject({
    lengthCm: '120',
    drop: { placeId: PLACE_IDS.auxerre, contactName: '' },
    suggestedPrice: '12.5',
  });
});

it.each([
  ['item', { lengthCm: 210 }],
  ['address', { drop: { placeId: PLACE_IDS.paris, addressLine: '1 rue de Rivoli' } }],
  ['window', { windowEnd: '2027-03-20' }],
])('expires pending offers when the %s changes', async (_, changes) => {
  const shipment = await editParcel(await createOfferedParcel(), changes);
  expect(shipment.pendingOfferCount).toBe(0);
});

it('keeps pending offers when only the price and the cover change', async () => {
  const changes = { suggestedPriceCents: 7000, coverLevelCents: 15_000 };
  const shipment = await editParcel(await createOfferedParcel(), changes);
  expect(shipment).toMatchObject({ ...changes, pendingOfferCount: 1 });
});

it('notifies a driver whose offer an edit expired', async () => {
  const parcel = await createOfferedParcel();
  await editParcel(parcel, { lengthCm: 210 });
  expect(await listPushes(parcel.driver)).toHaveLength(1);
});

it('derives the size class again', async () => {
  const shipment = await editParcel(await createPublishedParcel(), { lengthCm: 210 });
  expect(shipment.sizeClass).toBe('XL');
});

it('accepts the unchanged start of a window that has begun', async () => {
  const parcel = await createPublishedParcel();
  await advanceClockTo('2027-03-14T09:00:00+01:00');
  expect((await editParcel(parcel, { title: 'Green sofa' })).title).toBe('Green sofa');
});

it('offers new dates once the window has ended', async () => {
  const parcel = await createPublishedParcel();
  await advanceClockTo('2027-03-16T00:00:00+01:00');
  expect((await getShipment(parcel)).allowedActions).toContain('choose_new_dates');
});

it('reopens a parcel to offers with new dates', async () => {
  const parcel = await createPublishedParcel();
  await advanceClockTo('2027-03-16T00:00:00+01:00');
  await editParcel(parcel, { windowStart: '2027-03-18', windowEnd: '2027-03-21' });
  const driver = await createUser();
  expect((await driver.get(`/parcels/${parcel.parcelId}`)).body.allowedActions).toContain('offer');
});

it('refuses an edit while an offer is accepted', async () => {
  expect((await editParcel(await createReservedParcel(), { weightKg: 50 })).code).toBe(
    'parcel_reserved',
  );
});

it('refuses an edit after booking', async () => {
  expect((await editParcel(await createBookedParcel(), { weightKg: 50 })).code).toBe(
    'action_not_allowed',
  );
});

it('refuses an edit by another user', async () => {
  const parcel = { ...(await createPublishedParcel()), sender: await createUser() };
  expect((await editParcel(parcel, {})).code).toBe('forbidden');
});
