import { eq } from 'drizzle-orm';

import { clearListings } from '../../dev/clear-listings.js';
import type { Coordinates } from '../../src/common/coordinates.js';
import { alerts } from '../../src/database/schema/alerts.js';
import { type ParcelRow, parcels } from '../../src/database/schema/parcels.js';
import { users } from '../../src/database/schema/users.js';
import { ParcelsRepository } from '../../src/modules/parcels/parcels.repository.js';
import { PlacesService } from '../../src/modules/places/places.service.js';
import { createPublishedParcel, PLACE_IDS } from './parcels.js';
import { server } from './test-server.js';
import { createEmail, createUser, type TestUser } from './users.js';

const TOWN_IDS = {
  ...PLACE_IDS,
  avignon: '84007',
  barcelonnette: '04019',
  bordeaux: '33063',
  bourges: '18033',
  carcassonne: '11069',
  clermont: '63113',
  dijon: '21231',
  nice: '06088',
  nimes: '30189',
  paris16: '75116',
  paris20: '75120',
  sens: '89387',
  toulouse: '31555',
};
export type TownName = keyof typeof TOWN_IDS;

/** Returns the town's position in the gazetteer, as one end of a route. */
export async function getTown(townName: TownName) {
  const { label, latitude, longitude } = (await server.app
    .get(PlacesService)
    .findPlace(TOWN_IDS[townName]))!;
  return { label, latitude, longitude };
}

export function buildStop(townName: TownName) {
  return { placeId: TOWN_IDS[townName], addressLine: '1 rue de la Gare' };
}

export function publishParcelBetween(pickup: TownName, drop: TownName, form: object = {}) {
  return createPublishedParcel({
    form: { pickup: buildStop(pickup), drop: buildStop(drop), ...form },
  });
}

/** Inserts one copy of a parcel for each entry of `changes`, which is faster than posting them. */
export async function insertParcelCopies(parcelId: string, changes: Partial<ParcelRow>[]) {
  const parcel = await server.app.get(ParcelsRepository).getParcel(parcelId);
  const copies = changes.map((change) => ({
    ...parcel,
    ...change,
    id: undefined,
    sequence: undefined,
  }));
  return server.database.executor.insert(parcels).values(copies).returning();
}

/** Gives `copyCount` new drivers a copy of the only alert of `driver`, which is faster than posting. */
export async function insertAlertCopies(driver: TestUser, copyCount: number) {
  const { executor } = server.database;
  const [alert] = await executor.select().from(alerts).where(eq(alerts.userId, driver.id));
  const newUsers = Array.from({ length: copyCount }, () => ({
    email: createEmail(),
    displayName: 'Bruno T.',
    locale: 'en' as const,
    vehicle: CAR,
    createdAt: server.clock.now(),
  }));
  const owners = await executor.insert(users).values(newUsers).returning({ userId: users.id });
  await executor
    .insert(alerts)
    .values(
      owners.map(({ userId }) => ({ ...alert!, userId, id: undefined, sequence: undefined })),
    );
}

export function clearParcelsAndAlerts() {
  return clearListings(server.database);
}

/** An active alert from Lyon to Paris with a 20 km corridor, for every day. */
export async function buildAlertForm(changes: object = {}) {
  return {
    origin: await getTown('lyon'),
    stops: [] as Coordinates[],
    destination: await getTown('paris'),
    corridorKm: 20,
    weekdays: [] as number[],
    active: true,
    ...changes,
  };
}

export async function createAlert(changes: object = {}, existingDriver?: TestUser) {
  const driver = existingDriver ?? (await createUser());
  const { body: alert } = await driver.post('/alerts', await buildAlertForm(changes)).expect(200);
  return { driver, alert };
}

export const CAR = { type: 'car', maxLengthCm: 150, maxVolumeM3: 0.8, maxLoadKg: 200 } as const;

export const SMALL_VAN = {
  type: 'small_van',
  maxLengthCm: 200,
  maxVolumeM3: 2.5,
  maxLoadKg: 500,
} as const;

/** A driver with a car, whom senders can find through an alert from Lyon to Paris. */
export async function createVisibleDriver(changes: object = {}) {
  const driver = await createUser({ displayName: 'Karim B.', vehicle: CAR });
  await createAlert({ isVisibleToSenders: true, ...changes }, driver);
  return driver;
}

export function toRouteQuery({
  origin,
  stops,
  destination,
  corridorKm,
  weekdays,
}: Awaited<ReturnType<typeof buildAlertForm>>) {
  return {
    originLatitude: origin.latitude,
    originLongitude: origin.longitude,
    destinationLatitude: destination.latitude,
    destinationLongitude: destination.longitude,
    stops: stops.map(({ latitude, longitude }) => `${latitude},${longitude}`),
    corridorKm,
    weekdays,
  };
}

export function listItemIds({ items }: { items: { id: string }[] }) {
  return items.map((item) => item.id);
}
