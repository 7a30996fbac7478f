import type { RouteEnd } from '../../src/database/schema/alerts.js';
import type { UserRow } from '../../src/database/schema/users.js';
import type { AlertForm } from '../../src/modules/alerts/alerts.schemas.js';
import { AlertsService } from '../../src/modules/alerts/alerts.service.js';
import { InvitationsService } from '../../src/modules/invitations/invitations.service.js';
import { DEFAULT_VEHICLES } from '../../src/modules/users/vehicles.js';
import type { SeedUsers } from './seed-users.js';
import { pickCyclically, type Seeder } from './seeder.js';

/** Gives the test driver alerts and an invitation, and the test sender drivers to invite. */
export async function seedAlerts(
  seeder: Seeder,
  { driver, otherDriver, otherSenders }: SeedUsers,
): Promise<void> {
  const { app } = seeder.server;

  async function locateTown(label: string): Promise<RouteEnd> {
    const { latitude, longitude } = await seeder.getTown(label);
    return { label, latitude, longitude };
  }

  async function createAlert(
    user: UserRow,
    [origin, destination]: [string, string],
    settings: Partial<AlertForm>,
  ): Promise<void> {
    await app.get(AlertsService).createAlert(user, {
      origin: await locateTown(origin),
      destination: await locateTown(destination),
      corridorKm: 20,
      weekdays: [],
      active: true,
      ...settings,
    });
  }

  const commuter = await seeder.createUser('Bruno T.', { vehicle: DEFAULT_VEHICLES.at(-1) });
  const isVisibleToSenders = true;
  await createAlert(commuter, ['Besançon', 'Paris'], {
    weekdays: [1, 2, 3, 4, 5],
    corridorKm: 40,
    isVisibleToSenders,
  });
  await createAlert(otherDriver, ['Dijon', 'Paris'], { weekdays: [5], isVisibleToSenders });
  await createAlert(driver, ['Lyon', 'Grenoble'], {
    corridorKm: 10,
    weekdays: [6, 7],
    active: false,
  });
  await createAlert(driver, ['Paris', 'Lyon'], {
    weekdays: [1, 3, 6],
    stops: [await locateTown('Dijon')],
    fitsVehicle: true,
  });
  await createAlert(driver, ['Lyon', 'Paris'], { isVisibleToSenders });

  const parcel = await seeder.publishParcel(pickCyclically(otherSenders, 0), {
    title: 'Walnut coffee table',
    towns: ['Chalon-sur-Saône', 'Nemours'],
    euros: 45,
    dayOffsets: [2, 9],
  });
  await app.get(InvitationsService).inviteDriver(parcel.senderId, parcel.id, driver.id);
}
