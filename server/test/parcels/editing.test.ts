import { expect, it } from 'vitest';

import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createReservedParcel,
  editParcel,
  getOwnOffer,
  getShipment,
  PLACE_IDS,
} from '../support/parcels.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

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
  const parcel = await createOfferedParcel();
  await editParcel(parcel, changes).expect(200);
  expect((await getOwnOffer(parcel)).status).toBe('expired');
});

it('keeps pending offers when only the price and the cover change', async () => {
  const changes = { suggestedPriceCents: 7000, coverLevelCents: 15_000 };
  const { body: shipment } = await editParcel(await createOfferedParcel(), changes);
  expect(shipment).toMatchObject({ ...changes, pendingOfferCount: 1 });
});

it('derives the size class again', async () => {
  const { body: shipment } = await editParcel(await createPublishedParcel(), { lengthCm: 210 });
  expect(shipment.sizeClass).toBe('XL');
});

it('accepts the unchanged start of a window that has begun', async () => {
  const parcel = await createPublishedParcel();
  await advanceClockTo('2027-03-14T09:00:00+01:00');
  expect((await editParcel(parcel, { title: 'Green sofa' })).body.title).toBe('Green sofa');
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
  expect((await editParcel(await createReservedParcel(), { weightKg: 50 })).body.code).toBe(
    'parcel_reserved',
  );
});

it('refuses an edit after booking', async () => {
  expect((await editParcel(await createBookedParcel(), { weightKg: 50 })).body.code).toBe(
    'action_not_allowed',
  );
});
