import AsyncStorage from '@react-native-async-storage/async-storage';

import { listUserKeys, readUserValue, writeUserValue } from '../user-storage';
import { migrateStorage } from './migrate-storage';

beforeEach(() => AsyncStorage.clear());

function storeResponse(operationId: string, data: unknown) {
  return writeUserValue(`query/${operationId}`, {
    queryKey: [{ _id: operationId, tags: ['Handover'] }],
    data,
    updatedAt: 1,
  });
}

it('drops a response that version 1 cached', async () => {
  await storeResponse('getWallet', { balanceCents: 6000 });
  await migrateStorage();
  expect(await listUserKeys()).toEqual([]);
});

it('keeps the code of a route sheet that version 1 cached', async () => {
  const access = { pickupCode: '4821', pickup: {}, drop: {} };
  await storeResponse('getRouteSheet', { access, sender: {}, events: [] });
  await migrateStorage();
  expect(await readUserValue('query/[{"_id":"getRouteSheet"}]')).toMatchObject({
    data: { access },
  });
});

it('drops a response that it cannot upgrade', async () => {
  await storeResponse('getRouteSheet', null);
  await migrateStorage();
  expect(await listUserKeys()).toEqual([]);
});

it('keeps the queues and drafts of version 1', async () => {
  await writeUserValue('queue/messages', { version: 1, items: [] });
  await writeUserValue('message-draft/1', 'Hello');
  await migrateStorage();
  expect(await listUserKeys()).toEqual(['queue/messages', 'message-draft/1']);
});

it('keeps a response that the current version cached', async () => {
  await migrateStorage();
  await storeResponse('getWallet', { balanceCents: 6000 });
  await migrateStorage();
  expect(await listUserKeys()).toEqual(['query/getWallet']);
});
