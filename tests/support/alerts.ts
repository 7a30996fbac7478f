import * as api from '@api/sdk.gen';
import type { AlertForm, ParcelForm } from '@api/types.gen';
import { createPublishedParcel, createUser, devApi, type TestUser } from './api';

/** The gazetteer's first result, with its real coordinates. */
export async function findTown({ client }: TestUser, name: string) {
  return (await api.searchPlaces({ client, query: { q: name, townsOnly: true } })).data.items[0]!;
}

export async function createAlert(
  driver: TestUser,
  [originName, destinationName]: [string, string],
  changes: Partial<AlertForm> = {},
) {
  async function findRouteEnd(name: string) {
    const { townName, latitude, longitude } = await findTown(driver, name);
    return { label: townName, latitude, longitude };
  }
  const body: AlertForm = {
    origin: await findRouteEnd(originName),
    destination: await findRouteEnd(destinationName),
    corridorKm: 20,
    weekdays: [],
    active: true,
    ...changes,
  };
  return (await api.createAlert({ client: driver.client, body })).data;
}

export function createCarDriver(displayName = 'Karim B.') {
  const vehicle = { type: 'estate', maxLengthCm: 190, maxVolumeM3: 1.5, maxLoadKg: 350 } as const;
  return createUser({ displayName, vehicle });
}

/** A driver whom the senders of parcels between `towns` can find and invite. */
export async function createVisibleDriver(
  displayName: string,
  towns: [string, string],
  changes: Partial<AlertForm> = {},
) {
  const driver = await createCarDriver(displayName);
  await createAlert(driver, towns, { isVisibleToSenders: true, ...changes });
  return driver;
}

export async function createMaximumAlerts(driver: TestUser) {
  for (let corridorKm = 1; corridorKm <= 20; corridorKm++) {
    await createAlert(driver, ['Lyon', corridorKm % 2 ? 'Grenoble' : 'Paris'], { corridorKm });
  }
}

export async function createParcelBetween(
  [pickupName, dropName]: [string, string],
  form: Partial<ParcelForm> = {},
) {
  const sender = await createUser();
  async function createStop(townName: string) {
    return { placeId: (await findTown(sender, townName)).id, addressLine: '3 place de la Gare' };
  }
  const stops = { pickup: await createStop(pickupName), drop: await createStop(dropName) };
  return createPublishedParcel({ sender, form: { ...stops, ...form } });
}

export async function listPushUrls(user: TestUser) {
  const { data: pushes } = await devApi.get<{ data: { url: string } }[]>('/pushes', {
    params: { userId: user.id },
  });
  return pushes.map((push) => push.data.url);
}
