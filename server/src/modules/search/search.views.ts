import { roundCoordinates } from '../../common/coordinates.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { roundDistanceKm } from './corridor.js';
import type { SearchResults } from './search.schemas.js';
import type { Matches } from './search.service.js';

export function toSearchResults({ matches, isTruncated, corridor }: Matches): SearchResults {
  return {
    items: matches.map(({ parcel, extraDistanceKm }) => ({
      ...toParcelSummary(parcel),
      pickupPosition: roundCoordinates(parcel.pickup),
      dropPosition: roundCoordinates(parcel.drop),
      detourKm: corridor ? roundDistanceKm(extraDistanceKm) : null,
      pickupDistanceKm: corridor ? null : roundDistanceKm(extraDistanceKm),
    })),
    nextCursor: null,
    isTruncated,
    effectiveCorridorKm: corridor && roundDistanceKm(corridor.effectiveCorridorKm),
  };
}
