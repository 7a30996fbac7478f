import { getItem } from '../../common/arrays.js';
import type { Leg } from '../routing/network/link-cost.js';

/** Returns the leg between an end of the parcel and the route's waypoint at `index`. */
type GetWaypointLeg = (index: number) => Leg;

interface DetourLegs {
  /** From each waypoint of the route to the next. */
  routeLegs: Leg[];
  /** From the pickup to the drop-off. */
  parcelLeg: Leg;
  getPickupLeg: GetWaypointLeg;
  getDropLeg: GetWaypointLeg;
}

/** What a parcel adds to a route, when its ends are inserted where they cost the least time. */
export function computeDetour({ routeLegs, parcelLeg, getPickupLeg, getDropLeg }: DetourLegs): Leg {
  let fastest: Leg = { distanceKm: Infinity, durationMinutes: Infinity };
  for (let pickupIndex = 0; pickupIndex < routeLegs.length; pickupIndex += 1) {
    const toPickup = getPickupLeg(pickupIndex);
    const pickupRouteLeg = getItem(routeLegs, pickupIndex);
    for (let dropIndex = pickupIndex; dropIndex < routeLegs.length; dropIndex += 1) {
      const fromDrop = getDropLeg(dropIndex + 1);
      const detour =
        dropIndex === pickupIndex
          ? subtractLegs([toPickup, parcelLeg, fromDrop], [pickupRouteLeg])
          : subtractLegs(
              [toPickup, getPickupLeg(pickupIndex + 1), getDropLeg(dropIndex), fromDrop],
              [pickupRouteLeg, getItem(routeLegs, dropIndex)],
            );
      if (detour.durationMinutes < fastest.durationMinutes) {
        fastest = detour;
      }
    }
  }
  // A slower road can be a shorter one.
  return {
    distanceKm: Math.max(0, fastest.distanceKm),
    durationMinutes: Math.max(0, fastest.durationMinutes),
  };
}

function subtractLegs(addedLegs: Leg[], removedLegs: Leg[]): Leg {
  let distanceKm = 0;
  let durationMinutes = 0;
  for (const leg of addedLegs) {
    distanceKm += leg.distanceKm;
    durationMinutes += leg.durationMinutes;
  }
  for (const leg of removedLegs) {
    distanceKm -= leg.distanceKm;
    durationMinutes -= leg.durationMinutes;
  }
  return { distanceKm, durationMinutes };
}
