import { expect, it } from 'vitest';

import { addCalendarDays, getHourStart } from '../../src/common/calendar.js';
import { getShipment } from '../support/parcels.js';
import { server } from '../support/test-server.js';
import { getRecordedUser, manifest, useUpgradedServer } from './upgraded-server.js';

const { parcelIds } = manifest;
const PARCEL_IDS = {
  upcomingPickup: parcelIds.booked,
  missedPickup: parcelIds.capturePending,
  newListing: parcelIds.acrossParis,
  newListingWithOffer: parcelIds.published,
  lapsedListing: parcelIds.toIsland,
};

// The migration reads PostgreSQL's clock, so these rows get dates that are relative to it.
useUpgradedServer(`
  update public.parcels set pickup_date = current_date + 5
    where id = '${PARCEL_IDS.upcomingPickup}';
  update public.parcels set pickup_date = current_date - 20
    where id = '${PARCEL_IDS.missedPickup}';
  update public.parcels
    set created_at = now(), window_start = current_date, window_end = current_date + 7
    where id in ('${PARCEL_IDS.newListing}', '${PARCEL_IDS.newListingWithOffer}');
  update public.parcels
    set created_at = current_date - 30, window_start = current_date - 30, window_end = current_date - 20
    where id = '${PARCEL_IDS.lapsedListing}';
`);

async function listReminders(parcelId: string) {
  const { rows } = await server.database.pool.query(
    'select kind, due_at as "dueAt" from reminders where parcel_id = $1 order by due_at',
    [parcelId],
  );
  return rows;
}

it.each([
  ['missedPickup', []],
  ['lapsedListing', []],
  ['newListing', ['no_offer', 'listing_lapsed']],
  ['newListingWithOffer', ['listing_lapsed']],
] as const)('plans for a %s the reminders %j', async (parcelName, expectedKinds) => {
  const reminders = await listReminders(PARCEL_IDS[parcelName]);

  expect(reminders.map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('plans the reminders of an upcoming pickup in Paris time', async () => {
  const parcelId = PARCEL_IDS.upcomingPickup;
  const { pickupDate } = await getShipment({ sender: getRecordedUser('sender'), parcelId });

  expect(await listReminders(parcelId)).toEqual([
    { kind: 'pickup_eve', dueAt: getHourStart(addCalendarDays(pickupDate, -1), 18) },
    { kind: 'missed_pickup', dueAt: getHourStart(addCalendarDays(pickupDate, 1), 8) },
  ]);
});
