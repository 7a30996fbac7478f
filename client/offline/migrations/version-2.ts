import { hashKey, type InfiniteData } from '@tanstack/react-query';

import type { Search } from '@/domain/search';
import type { StoredQuery } from '../query-persister';
import { deleteUserValues, listUserKeys, readUserValue, writeUserValue } from '../user-storage';
import {
  upgradeAccount,
  upgradeDelivery,
  upgradeRouteSheet,
  upgradeShipment,
  upgradeShipmentSummary,
} from './version-2-responses';

/** Route sheets, the sender's codes, and what leads to them offline. */
const UPGRADES_BY_OPERATION: Record<string, (data: never) => unknown> = {
  getAccount: upgradeAccount,
  getRouteSheet: upgradeRouteSheet,
  getShipment: upgradeShipment,
  listDeliveries: (data) => upgradePages(data, upgradeDelivery),
  listShipments: (data) => upgradePages(data, upgradeShipmentSummary),
};

/** Drops every other cached response. Queues and message drafts have the same format in both versions. */
export async function migrateToVersion2(): Promise<void> {
  // They hold positions that the gazetteer has since corrected.
  await deleteUserValues(['recent-places']);
  await upgradeSearch();
  for (const key of await listUserKeys('query/')) {
    await upgradeQuery(key).catch(() => deleteUserValues([key]));
  }
}

/** Version 1 had no vehicle filter, and its routes had no stops. */
async function upgradeSearch(): Promise<void> {
  const search = await readUserValue<Search>('search');
  if (search) {
    const { area } = search;
    await writeUserValue('search', {
      ...search,
      area: area.kind === 'route' ? { ...area, route: { ...area.route, stops: [] } } : area,
      fitsVehicle: false,
    });
  }
}

async function upgradeQuery(key: string): Promise<void> {
  const stored = await readUserValue<
    StoredQuery & { queryKey: [{ _id: string; tags?: string[] }] }
  >(key);
  const upgradeData = stored && UPGRADES_BY_OPERATION[stored.queryKey[0]._id];
  if (!upgradeData) {
    return deleteUserValues([key]);
  }
  // The keys of version 1 held their controller's tags.
  const queryKey = [{ ...stored.queryKey[0], tags: undefined }];
  const newKey = `query/${hashKey(queryKey)}`;
  await writeUserValue(newKey, { ...stored, queryKey, data: upgradeData(stored.data as never) });
  if (newKey !== key) {
    await deleteUserValues([key]);
  }
}

function upgradePages<Item>(
  data: InfiniteData<{ items: Item[] }>,
  upgradeItem: (item: Item) => unknown,
): InfiniteData<unknown> {
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(upgradeItem) })),
  };
}
