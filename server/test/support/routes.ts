import { eq } from 'drizzle-orm';

import { alerts } from '../../src/database/schema/alerts.js';
import { type ParcelRow, parcels } from '../../src/database/schema/parcels.js';
import { ParcelsRepository } from '../../src/modules/parcels/parcels.repository.js';
import { PlacesService } from '../../src/modules/places/places.service.js';
import { createPublishedParcel, PLACE_IDS } from './parcels.js';
import { server } from './test-server.js';
import { createUser, type TestUser } from './users.js';

const TOWN_IDS = { ...PLACE_IDS, bordeaux: '33063', dijon: '21231', sens: '89387' };
type TownName = keyof typeof TOWN_IDS;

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

/** A search sees every parcel and a parcel every alert, so a test starts by removing earlier ones. */
export async function clearParcelsAndAlerts() {
  await server.database.executor
    .update(parcels)
    .set({ status: 'cancelled' })
    .where(eq(parcels.status, 'published'));
  await server.database.executor.delete(alerts);
}

/** An active alert from Lyon to Paris with a 20 km corridor, for every day. */
export async function buildAlertForm(changes: object = {}) {
  return {
    origin: await getTown('lyon'),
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

export function toRouteQuery({
  origin,
  destination,
  corridorKm,
  weekdays,
}: Awaited<ReturnType<typeof buildAlertForm>>) {
  return {
    originLatitude: origin.latitude,
    originLongitude: origin.longitude,
    destinationLatitude: destination.latitude,
    destinationLongitude: destination.longitude,
    corridorKm,
    weekdays,
  };
}

export function listItemIds({ items }: { items: { id: string }[] }) {
  return items.map((item) => item.id);
}
