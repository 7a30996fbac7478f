import { expect, it } from 'vitest';

import { createBookedParcel, createOfferedParcel, sendOffer } from '../support/parcels.js';
import { listPushes } from '../support/pushes.js';
import { advanceClockTo, useTestServer } from '../support/test-server.js';

useTestServer();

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

it.each([
  ['accept', 'sender', 'driver'],
  ['decline', 'sender', 'driver'],
  ['withdraw', 'driver', 'sender'],
] as const)('applies a repeated %s once', async (action, actor, recipient) => {
  const parcel = await createOfferedParcel();
  await parcel[actor].post(`/offers/${parcel.offerId}/${action}`).expect(200);
  const pushes = await listPushes(parcel[recipient]);

  await parcel[actor].post(`/offers/${parcel.offerId}/${action}`).expect(200);

  expect(await listPushes(parcel[recipient])).toEqual(pushes);
});
