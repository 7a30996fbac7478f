import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { PLACE_IDS } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

const STOP = {
  placeId: PLACE_IDS.macon,
  addressLine: '14 rue Carnot',
  pin: { latitude: 46.305, longitude: 4.833 },
  floor: 2,
  contactName: 'Odile',
  contactPhone: '+33612345678',
  instructions: 'Ring twice',
  hours: [{ weekday: 6, slots: ['morning'] }],
};
const FORM = { name: 'Shop', stop: STOP };

async function createAddress() {
  const user = await createUser();
  const path = `/saved-addresses/${randomUUID()}`;
  await user.put(path, FORM).expect(200);
  return { user, path };
}

function saveNewAddress(user: TestUser, addressLine: string) {
  return user.put(`/saved-addresses/${randomUUID()}`, { stop: { ...STOP, addressLine } });
}

async function listAddresses(user: TestUser) {
  return (await user.get('/saved-addresses').expect(200)).body.items;
}

it('keeps the pin, floor, contact, instructions and hours', async () => {
  const { user } = await createAddress();
  expect(await listAddresses(user)).toMatchObject([FORM]);
});

it('replaces an address that is saved under the same id', async () => {
  const { user, path } = await createAddress();
  await user.put(path, { ...FORM, name: 'Workshop' }).expect(200);
  expect(await listAddresses(user)).toMatchObject([{ name: 'Workshop' }]);
});

it('is a conflict when the address was read before another save', async () => {
  const { user, path } = await createAddress();
  await user.put(path, { ...FORM, name: 'Workshop' }).expect(200);
  expect((await user.put(path, { ...FORM, expectedVersion: 1 })).body.code).toBe('conflict');
});

it('refuses a second entry for one address', async () => {
  const { user } = await createAddress();
  expect((await saveNewAddress(user, '14, Rue Carnot')).body.fieldErrors).toEqual([
    { field: 'stop.addressLine', code: 'address_already_saved' },
  ]);
});

it('refuses a 51st address', async () => {
  const { user } = await createAddress();
  await server.database.pool.query(
    `insert into saved_addresses (user_id, version, stop)
     select user_id, version, stop from saved_addresses, generate_series(2, 49) where user_id = $1`,
    [user.id],
  );
  await saveNewAddress(user, '50 rue Carnot').expect(200);
  expect((await saveNewAddress(user, '51 rue Carnot')).body.code).toBe('address_limit_reached');
});

it('deletes an address', async () => {
  const { user, path } = await createAddress();
  await user.delete(path).expect(204);
  expect(await listAddresses(user)).toEqual([]);
});

it("lists no other user's address", async () => {
  await createAddress();
  expect(await listAddresses(await createUser())).toEqual([]);
});

it('keeps an address that another user asks to delete', async () => {
  const { user, path } = await createAddress();
  await (await createUser()).delete(path);
  expect(await listAddresses(user)).toHaveLength(1);
});
