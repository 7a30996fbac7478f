import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { type Corridor, createCorridor, projectSearchPosition } from './corridor.js';
import {
  type ParcelMatch,
  type SearchOptions,
  SearchRepository,
  type WeeklyRoute,
} from './search.repository.js';
import type { NearbyQuery, RouteQuery } from './search.schemas.js';

export interface Matches {
  matches: ParcelMatch[];
  isTruncated: boolean;
  /** Null in a radius search. */
  corridor: Corridor | null;
}

const MAX_RESULT_COUNT = 200;
/** When the nearest pickups fill the results, the rest of a larger radius need not be read. */
const INNER_RADII_KM = [50, 250];

@Injectable()
export class SearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly clock: Clock,
  ) {}

  async findParcelsAlongRoute(viewerId: string, query: RouteQuery): Promise<Matches> {
    const corridor = createCorridor(
      { latitude: query.originLatitude, longitude: query.originLongitude },
      { latitude: query.destinationLatitude, longitude: query.destinationLongitude },
      query.corridorKm,
    );
    const matches = await this.repository.findAlongRoute(
      corridor,
      this.createOptions(viewerId, query),
    );
    return truncateMatches(matches, corridor);
  }

  async findParcelsNearby(viewerId: string, query: NearbyQuery): Promise<Matches> {
    const center = projectSearchPosition(query);
    const options = this.createOptions(viewerId, query);
    const innerRadiiKm = query.sort === 'detour' ? INNER_RADII_KM : [];
    for (const innerRadiusKm of innerRadiiKm.filter((radiusKm) => radiusKm < query.radiusKm)) {
      const nearestMatches = await this.repository.findWithinRadius(center, innerRadiusKm, options);
      if (nearestMatches.length > MAX_RESULT_COUNT) {
        return truncateMatches(nearestMatches, null);
      }
    }
    return truncateMatches(
      await this.repository.findWithinRadius(center, query.radiusKm, options),
      null,
    );
  }

  /** Returns, for each route, the number of parcels that its search would list. */
  countParcelsAlongRoutes(viewerId: string, routes: WeeklyRoute[]): Promise<number[]> {
    const today = toCalendarDate(this.clock.now());
    return this.repository.countAlongRoutes(routes, { viewerId, today }, MAX_RESULT_COUNT);
  }

  private createOptions(viewerId: string, query: RouteQuery | NearbyQuery): SearchOptions {
    return {
      ...query,
      viewerId,
      today: toCalendarDate(this.clock.now()),
      limit: MAX_RESULT_COUNT + 1,
    };
  }
}

function truncateMatches(matches: ParcelMatch[], corridor: Corridor | null): Matches {
  return {
    matches: matches.slice(0, MAX_RESULT_COUNT),
    isTruncated: matches.length > MAX_RESULT_COUNT,
    corridor,
  };
}
