import type { ParcelAction, ViewerRole } from '@api/types.gen';
import { getParcelAvailability, type ParcelAvailability } from './parcel-availability';

it.each<[ParcelAvailability, ViewerRole, ParcelAction[]]>([
  ['own', 'sender', ['edit', 'cancel']],
  ['booked', 'driver', ['message', 'pick_up']],
  ['open', 'visitor', ['offer', 'message']],
  ['offered', 'visitor', ['withdraw_offer', 'message']],
  ['reserved', 'visitor', ['message']],
  ['closed', 'visitor', []],
])('is %s for a %s who may %j', (expectedAvailability, viewerRole, allowedActions) => {
  expect(getParcelAvailability({ viewerRole, allowedActions })).toBe(expectedAvailability);
});
