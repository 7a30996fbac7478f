import { randomUUID } from 'node:crypto';

import { addCalendarDays, toCalendarDate } from '../../src/common/calendar.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { savedAddressFormSchema } from '../../src/modules/addresses/addresses.schemas.js';
import { AddressesService } from '../../src/modules/addresses/addresses.service.js';
import { parcelFormSchema } from '../../src/modules/parcels/parcel-form.schemas.js';
import { PostingService } from '../../src/modules/parcels/posting.service.js';
import type { Seeder } from './seeder.js';

const TABLE = { name: 'Table', preset: 'table', lengthCm: 160, widthCm: 90, heightCm: 75 };
const CHAIR = { name: 'Chair', preset: 'chair', lengthCm: 45, widthCm: 50, heightCm: 90 };
const HOME_HOURS = [
  ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, slots: ['evening'] })),
  { weekday: 6, slots: ['morning'] },
];

/** Gives the test sender two saved addresses, and a parcel of several items between them. */
export async function seedReturningSender(seeder: Seeder, sender: UserRow): Promise<void> {
  const { app, clock } = seeder.server;
  const home = {
    placeId: (await seeder.getTown('Mâcon')).id,
    addressLine: '3 rue Sigorgne',
    pin: { latitude: 46.3049, longitude: 4.8318 },
    floor: 1,
    hasCarryingHelp: true,
    instructions: 'Green door. You can stop in front of it.',
    hours: HOME_HOURS,
  };
  const workshop = {
    placeId: (await seeder.getTown('Sens')).id,
    addressLine: '12 rue Thénard',
    contactName: 'Odile',
    contactPhone: '06 39 98 44 55',
  };
  for (const [name, stop] of Object.entries({ Workshop: workshop, Home: home })) {
    const form = savedAddressFormSchema.parse({ name, stop });
    await app.get(AddressesService).saveAddress(sender.id, randomUUID(), form);
  }

  seeder.setMinutesAgo(700);
  const today = toCalendarDate(clock.now());
  await app.get(PostingService).publishParcel(
    sender.id,
    parcelFormSchema.parse({
      title: 'Table and 4 chairs',
      items: [
        { ...TABLE, weightKg: 30 },
        { ...CHAIR, weightKg: 5, quantity: 4 },
      ],
      pickup: home,
      drop: workshop,
      windowStart: addCalendarDays(today, 2),
      windowEnd: addCalendarDays(today, 9),
      suggestedPriceCents: 9500,
      coverLevelCents: 50_000,
    }),
  );
}
