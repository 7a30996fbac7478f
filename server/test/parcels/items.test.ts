import { expect, it } from 'vitest';

import { createPublishedParcel, getShipment, postParcel } from '../support/parcels.js';
import { CAR } from '../support/routes.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const TABLE = {
  name: 'Table',
  preset: 'table',
  lengthCm: 140,
  widthCm: 70,
  heightCm: 75,
  weightKg: 30,
};
const CHAIRS = { name: 'Chair', lengthCm: 45, widthCm: 50, heightCm: 90, weightKg: 5, quantity: 4 };

it('reads a request without items as one item named after the title', async () => {
  expect((await getShipment(await createPublishedParcel())).items).toEqual([
    {
      name: 'Two-seat sofa',
      preset: null,
      lengthCm: 120,
      widthCm: 80,
      heightCm: 75,
      weightKg: 38,
      quantity: 1,
    },
  ]);
});

it('requires each dimension of a request without items', async () => {
  const { fieldErrors } = await postParcel({ widthCm: undefined });
  expect(fieldErrors).toEqual([{ field: 'widthCm', code: 'required' }]);
});

it('gives a parcel the dimensions of its longest item', async () => {
  const shipment = await postParcel({ items: [CHAIRS, TABLE] });
  expect(shipment).toMatchObject({ lengthCm: 140, widthCm: 70, heightCm: 75, sizeClass: 'L' });
});

it('sums the count, the weight and the volume of all units', async () => {
  const shipment = await postParcel({ items: [TABLE, CHAIRS] });
  expect(shipment).toMatchObject({ itemCount: 5, weightKg: 50, volumeM3: 1.545 });
});

it('takes its picture from the first item that has a preset', async () => {
  expect((await postParcel({ items: [CHAIRS, TABLE] })).preset).toBe('table');
});

it.each([
  [true, [TABLE]],
  [false, [TABLE, CHAIRS]],
])('decides vehicle fit (%s) by the total volume', async (expectedFit, items) => {
  const { parcelId } = await createPublishedParcel({ form: { items } });
  const driver = await createUser({ vehicle: CAR });
  expect((await driver.get(`/parcels/${parcelId}`)).body.fitsVehicle).toBe(expectedFit);
});

it.each([
  ['items', 'too_small', []],
  ['items', 'too_large', Array.from({ length: 11 }, () => TABLE)],
  ['items.0.quantity', 'too_large', [{ ...CHAIRS, quantity: 21 }]],
  ['items', 'load_too_heavy', [{ ...TABLE, quantity: 17 }]],
])('refuses %s as %s', async (field, code, items) => {
  expect((await postParcel({ items })).fieldErrors).toMatchObject([{ field, code }]);
});
