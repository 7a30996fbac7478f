import { beforeEach, expect, it } from 'vitest';

import { createPublishedParcel, createReservedParcel } from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

let driver: TestUser;

beforeEach(async () => {
  driver = await createUser();
});

function increaseWeight({
  sender,
  parcelId,
  form,
}: Awaited<ReturnType<typeof createPublishedParcel>>) {
  return sender.put(`/parcels/${parcelId}`, { ...form, weightKg: 95 }).expect(200);
}

async function sendOffers(parcels: { parcelId: string }[]) {
  const offers = parcels.map(({ parcelId }) => ({
    parcelId,
    priceCents: 6000,
    pickupDate: '2027-03-12',
    expectedVersion: 1,
  }));
  return (await driver.post('/trips/offers', { offers })).body;
}

it('reports an outcome for each', async () => {
  const [reserved, open] = [await createReservedParcel(), await createPublishedParcel()];

  expect((await sendOffers([reserved, open])).outcomes).toMatchObject([
    { parcelId: reserved.parcelId, refusal: { code: 'parcel_reserved' } },
    { parcelId: open.parcelId, refusal: null },
  ]);
});

it('keeps an offer that precedes a refused one', async () => {
  const open = await createPublishedParcel();

  await sendOffers([open, await createReservedParcel()]);

  expect((await driver.get('/deliveries')).body.items).toMatchObject([
    { offer: { parcelId: open.parcelId, status: 'pending' } },
  ]);
});

it('reports success again when the request is repeated', async () => {
  const parcel = await createPublishedParcel();
  await sendOffers([parcel]);

  expect((await sendOffers([parcel])).outcomes).toMatchObject([{ refusal: null }]);
});

it('sends none when one parcel of the plan has changed', async () => {
  const [unchanged, changed] = [await createPublishedParcel(), await createPublishedParcel()];
  await increaseWeight(changed);

  expect((await sendOffers([unchanged, changed])).code).toBe('conflict');
  expect((await driver.get('/deliveries')).body.items).toEqual([]);
});

it('reports the offers that stand when a parcel changes before a repeat', async () => {
  const [unchanged, changed] = [await createPublishedParcel(), await createPublishedParcel()];
  await sendOffers([unchanged, changed]);
  await increaseWeight(changed);

  expect((await sendOffers([unchanged, changed])).outcomes).toMatchObject([
    { refusal: null },
    { refusal: { code: 'conflict' } },
  ]);
});

it('refuses more than 12', async () => {
  const parcel = await createPublishedParcel();

  expect((await sendOffers(Array(13).fill(parcel))).fieldErrors).toEqual([
    { field: 'offers', code: 'too_large', limit: 12 },
  ]);
});
