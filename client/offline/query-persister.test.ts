import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient } from '@/api/query-client';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { QueryPersister } from './query-persister';

const DAY_MS = 24 * 60 * 60 * 1000;
const ROUTE_SHEET_KEY = [{ _id: 'getRouteSheet' }];

beforeEach(() => AsyncStorage.clear());

async function startQueryClient() {
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient);
  await persister.restoreQueries();
  persister.startPersisting();
  return queryClient;
}

function createSearchKey(index: number) {
  return [{ _id: 'searchParcelsNearby', index }];
}

/** Caches a route sheet from yesterday, then 3 MB of search results, the newest at index 5. */
async function overfillCache() {
  const queryClient = await startQueryClient();
  queryClient.setQueryData(ROUTE_SHEET_KEY, 'sheet', { updatedAt: Date.now() - DAY_MS });
  for (let index = 0; index < 6; index += 1) {
    queryClient.setQueryData(createSearchKey(index), 'a'.repeat(500_000), {
      updatedAt: Date.now() + index,
    });
  }
}

it('restores a query as invalidated', async () => {
  (await startQueryClient()).setQueryData(ROUTE_SHEET_KEY, 'sheet');
  expect((await startQueryClient()).getQueryState(ROUTE_SHEET_KEY)).toMatchObject({
    data: 'sheet',
    isInvalidated: true,
  });
});

it('does not store a query whose meta.isPersisted is false', async () => {
  await (
    await startQueryClient()
  ).query({ queryKey: ['quote'], queryFn: () => 86, ...UNCACHED_QUERY });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('does not store a value that Android could not read back', async () => {
  (await startQueryClient()).setQueryData(createSearchKey(0), 'a'.repeat(700_000));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('deletes a query older than 30 days', async () => {
  (await startQueryClient()).setQueryData(ROUTE_SHEET_KEY, 'sheet', {
    updatedAt: Date.now() - 31 * DAY_MS,
  });
  await startQueryClient();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('deletes an entry that it cannot parse', async () => {
  await AsyncStorage.setItem('user/query/truncated', '{"queryKey":');
  await startQueryClient();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('evicts the oldest results past the size limit', async () => {
  await overfillCache();
  const queries = (await startQueryClient()).getQueriesData({
    queryKey: [{ _id: 'searchParcelsNearby' }],
  });
  expect(queries.map(([queryKey]) => queryKey)).toEqual([3, 4, 5].map(createSearchKey));
});

it('keeps a route sheet that is older than the evicted results', async () => {
  await overfillCache();
  expect((await startQueryClient()).getQueryData(ROUTE_SHEET_KEY)).toBe('sheet');
});
