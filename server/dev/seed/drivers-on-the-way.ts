import { addMinutes } from 'date-fns';

import type { UserRow } from '../../src/database/schema/users.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import type { SharingForm } from '../../src/modules/driver-positions/driver-positions.schemas.js';
import { SharingService } from '../../src/modules/driver-positions/sharing.service.js';
import { DEFAULT_VEHICLES } from '../../src/modules/users/vehicles.js';
import type { SeedUsers } from './seed-users.js';
import { type Listing, pickCyclically, type Seeder } from './seeder.js';

interface Approach {
  driverName: string;
  identity: { model: string; color: string; plate: string };
  listing: Listing;
  minutesAgo: number;
  form: Omit<SharingForm, 'stopName'>;
}

/** Gives the test sender a driver who gave a time, one whose position is stale, and a live one. */
export async function seedDriversOnTheWay(seeder: Seeder, { sender }: SeedUsers): Promise<void> {
  const approaches: Approach[] = [
    {
      driverName: 'Noémie F.',
      identity: { model: 'Peugeot Partner', color: 'Grey', plate: 'WW-208-NF' },
      listing: { title: 'Bedside lamp', towns: ['Dijon', 'Mâcon'], euros: 18 },
      minutesAgo: 30,
      form: { arrivalAt: addMinutes(new Date(), 90) },
    },
    {
      driverName: 'Bastien C.',
      identity: { model: 'Citroën Berlingo', color: 'Blue', plate: 'WW-531-BC' },
      listing: { title: 'Folk guitar', towns: ['Lyon', 'Beaune'], euros: 26 },
      minutesAgo: 25,
      form: { position: { latitude: 46.31, longitude: 4.83 } },
    },
    {
      driverName: 'Samir H.',
      identity: { model: 'Renault Kangoo', color: 'White', plate: 'WW-123-SH' },
      listing: { title: 'Reading chair', towns: ['Beaune', 'Auxerre'], euros: 42 },
      minutesAgo: 0,
      form: { position: { latitude: 47.49, longitude: 3.91 } },
    },
  ];
  for (const approach of approaches) {
    await seedApproach(seeder, sender, approach);
  }
}

async function seedApproach(seeder: Seeder, sender: UserRow, approach: Approach): Promise<void> {
  const { app } = seeder.server;
  seeder.setMinutesAgo(150);
  const vehicle = { ...pickCyclically(DEFAULT_VEHICLES, 2), ...approach.identity };
  const driver = await seeder.createUser(approach.driverName, { vehicle });
  const parcel = await seeder.publishParcel(sender, approach.listing);
  await seeder.advanceParcel(driver, parcel, 'picked_up');

  seeder.setMinutesAgo(approach.minutesAgo);
  const sessions = app.get(SessionsService);
  const { token } = await sessions.startSession(driver.email ?? '', 'en');
  const session = await sessions.authenticateToken(token);
  await app
    .get(SharingService)
    .startSharing(session, parcel.id, { stopName: 'drop', ...approach.form });
}
