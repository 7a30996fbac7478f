import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  buildParcelForm,
  createPublishedParcel,
  getShipment,
  PLACE_IDS,
  postParcel,
} from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, uploadPhoto } from '../support/users.js';

useTestServer();

const STOP = { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot' };

it('publishes a 120 cm sofa with size class L', async () => {
  const shipment = await getShipment(await createPublishedParcel());
  expect(shipment).toMatchObject({ status: 'published', sizeClass: 'L', pickupTown: 'Mâcon' });
});

it('publishes once when the same request arrives twice', async () => {
  const sender = await createUser();
  const form = buildParcelForm({ id: randomUUID() });
  await Promise.all([
    sender.post('/parcels', form).expect(200),
    sender.post('/parcels', form).expect(200),
  ]);
  expect((await sender.get('/shipments')).body.items).toHaveLength(1);
});

it("refuses the id of another user's parcel", async () => {
  const { parcelId } = await createPublishedParcel();
  expect((await postParcel({ id: parcelId })).code).toBe('forbidden');
});

it.each([
  ['title', 'too_short', { title: ' ab ' }],
  ['title', 'too_long', { title: 'a'.repeat(81) }],
  ['lengthCm', 'too_large', { lengthCm: 301 }],
  ['weightKg', 'too_small', { weightKg: 0.05 }],
  ['suggestedPriceCents', 'too_small', { suggestedPriceCents: 499 }],
  ['coverLevelCents', 'invalid', { coverLevelCents: 20_000 }],
  ['photoIds', 'too_large', { photoIds: Array.from({ length: 6 }, () => randomUUID()) }],
  ['pickup.placeId', 'unknown_place', { pickup: { ...STOP, placeId: '00000' } }],
  ['drop.contactPhone', 'invalid_phone', { drop: { ...STOP, contactPhone: '06 39' } }],
  ['windowStart', 'date_in_past', { windowStart: '2027-03-07' }],
  ['windowEnd', 'window_reversed', { windowEnd: '2027-03-11' }],
  ['windowEnd', 'urgent_window_too_long', { urgent: true, windowEnd: '2027-03-14' }],
])('refuses %s as %s', async (field, code, changes) => {
  expect((await postParcel(changes)).fieldErrors).toMatchObject([{ field, code }]);
});

it('counts a day as past from midnight in Paris', async () => {
  server.clock.setTime(new Date('2027-07-14T00:30:00+02:00'));
  const { fieldErrors } = await postParcel({ windowStart: '2027-07-13' });
  expect(fieldErrors).toEqual([{ field: 'windowStart', code: 'date_in_past' }]);
});

it("stores a contact's phone number as E.164", async () => {
  const shipment = await postParcel({ pickup: { ...STOP, contactPhone: '06.39.98.12.34' } });
  expect(shipment.pickup.contactPhone).toBe('+33639981234');
});

it('keeps markup, SQL and emoji in a title as text, without the NUL', async () => {
  expect((await postParcel({ title: "<b>'; -- 100% 🛋️\0" })).title).toBe("<b>'; -- 100% 🛋️");
});

it("refuses another user's photo", async () => {
  const photoIds = [await uploadPhoto(await createUser(), 'parcel')];
  expect((await postParcel({ photoIds })).code).toBe('photo_not_found');
});

it.each([
  ['account_suspended', { suspendedAt: new Date(0) }],
  ['profile_incomplete', { phone: null }],
])('refuses a sender with %s', async (expectedCode, columns) => {
  const sender = await createUser(columns);
  expect((await sender.post('/parcels', buildParcelForm())).body.code).toBe(expectedCode);
});

it('shows the department of a town whose name is shared', async () => {
  const pickup = { placeId: '82186', addressLine: '1 place Nationale' };
  const { body } = await (await createUser()).post('/parcels', buildParcelForm({ pickup }));

  expect(body.pickupTown).toBe('Valence (82)');
});
