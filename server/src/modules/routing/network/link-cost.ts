import { sumBy } from '../../../common/arrays.js';
import type { RoadClass } from './road-table.js';

export interface Leg {
  distanceKm: number;
  durationMinutes: number;
}

export type LocalClass = 'local' | 'mountain_local';
type LinkClass = RoadClass | LocalClass;

interface LinkProfile {
  /** The length of the road divided by the straight line between its towns. */
  circuity: number;
  speedKmh: number;
  /** The share of driving time added where `urbanDensity` is 1. */
  urbanDelay: number;
}

const LINK_PROFILES: Record<LinkClass, LinkProfile> = {
  motorway: { circuity: 1.03, speedKmh: 102, urbanDelay: 0.15 },
  hill_motorway: { circuity: 1.07, speedKmh: 102, urbanDelay: 0.15 },
  expressway: { circuity: 1.04, speedKmh: 81, urbanDelay: 0.15 },
  national: { circuity: 1.06, speedKmh: 80, urbanDelay: 1 },
  regional: { circuity: 1.1, speedKmh: 62, urbanDelay: 1 },
  mountain: { circuity: 1.3, speedKmh: 56, urbanDelay: 1 },
  local: { circuity: 1.17, speedKmh: 56, urbanDelay: 1.2 },
  mountain_local: { circuity: 1.45, speedKmh: 48, urbanDelay: 1.2 },
  // The speed includes boarding.
  ferry: { circuity: 1.05, speedKmh: 33, urbanDelay: 0 },
};

/** From an interchange to the centre of its town. */
export const EXIT_COST: Leg = { distanceKm: 1.5, durationMinutes: 3 };

/** `urbanDensity` is 0 in open country, and 1 where a million people live within 5 km. */
export function computeLinkCost(
  linkClass: LinkClass,
  straightKm: number,
  urbanDensity: number,
): Leg {
  const { circuity, speedKmh, urbanDelay } = LINK_PROFILES[linkClass];
  const distanceKm = straightKm * circuity;
  return {
    distanceKm,
    durationMinutes: (distanceKm / speedKmh) * 60 * (1 + urbanDelay * urbanDensity),
  };
}

export function sumLegs(legs: Leg[]): Leg {
  return {
    distanceKm: sumBy(legs, (leg) => leg.distanceKm),
    durationMinutes: sumBy(legs, (leg) => leg.durationMinutes),
  };
}

/** Rounds to 100 m and to the minute, for a response. */
export function roundLeg({ distanceKm, durationMinutes }: Leg): Leg {
  return {
    distanceKm: Math.round(distanceKm * 10) / 10,
    durationMinutes: Math.round(durationMinutes),
  };
}
