import { and, between, gte, lte, type SQL } from 'drizzle-orm';

import { alerts, selectAlertBounds } from '../../database/schema/alerts.js';
import { computeEffectiveCorridorKm } from '../search/corridor.js';
import type { ParcelEnds } from '../search/corridor-rule.js';
import { MAX_CORRIDOR_KM } from '../search/search.schemas.js';

const MAX_CORRIDOR_WIDTH_KM = 2 * computeEffectiveCorridorKm(MAX_CORRIDOR_KM, Infinity);

/** The bounds that `alerts_matching_index` applies before the corridor rule. */
export function isCandidateAlert({
  pickupXKm,
  pickupYKm,
  dropXKm,
  dropYKm,
}: ParcelEnds): SQL | undefined {
  const heading = Math.atan2(dropYKm - pickupYKm, dropXKm - pickupXKm);
  const lengthKm = Math.hypot(dropYKm - pickupYKm, dropXKm - pickupXKm);
  // The longer the parcel's trip, the smaller the angle at which both ends fit in one corridor.
  const maxAngle = Math.asin(Math.min(1, MAX_CORRIDOR_WIDTH_KM / lengthKm));
  const bounds = selectAlertBounds(alerts);
  return and(
    // Each component of two unit vectors differs by at most the angle between them, in radians.
    between(alerts.directionX, Math.cos(heading) - maxAngle, Math.cos(heading) + maxAngle),
    between(alerts.directionY, Math.sin(heading) - maxAngle, Math.sin(heading) + maxAngle),
    lte(bounds.minXKm, Math.min(pickupXKm, dropXKm)),
    gte(bounds.maxXKm, Math.max(pickupXKm, dropXKm)),
    lte(bounds.minYKm, Math.min(pickupYKm, dropYKm)),
    gte(bounds.maxYKm, Math.max(pickupYKm, dropYKm)),
  );
}
