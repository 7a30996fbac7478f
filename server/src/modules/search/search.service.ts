import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { Coordinates } from '../../common/coordinates.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import { roundLeg } from '../routing/network/link-cost.js';
import { toWaypoints } from '../routing/routing.schemas.js';
import { RoutingService } from '../routing/routing.service.js';
import { assertRouteLength, projectSearchPosition } from './corridor.js';
import { createCorridorOutline } from './corridor-outline.js';
import { type Match, MAX_RESULT_COUNT, rankMatches } from './ranking.js';
import { RouteSearchService } from './route-search.service.js';
import { type NearbyEntry, type RadiusQuery, SearchRepository } from './search.repository.js';
import type {
  CorridorOutline,
  CorridorQuery,
  NearbyQuery,
  RouteQuery,
  SearchResults,
} from './search.schemas.js';
import { type ResultPage, toNearbyResults, toRouteResults } from './search.views.js';
import type { ParcelFilters, SearchFilters } from './search-conditions.js';

interface TripQuery extends ParcelFilters {
  waypoints: Coordinates[];
  corridorKm: number;
  maxDetourMinutes: number;
}

/** When the nearest pickups fill the results, the rest of a larger radius need not be read. */
const INNER_RADII_KM = [3, 20, 100];

@Injectable()
export class SearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly routeSearch: RouteSearchService,
    private readonly routing: RoutingService,
    private readonly clock: Clock,
  ) {}

  async searchAlongRoute(viewer: UserRow, query: RouteQuery): Promise<SearchResults> {
    const { route, matches } = await this.routeSearch.findMatches(
      toWaypoints(query),
      query.corridorKm,
      this.createFilters(viewer, query),
    );
    const bestMatches = rankMatches(matches, query.sort, 'durationMinutes');
    const page = await this.loadPage(bestMatches, matches.length);
    return toRouteResults(page, route, query.corridorKm);
  }

  getCorridor(query: CorridorQuery): CorridorOutline {
    const waypoints = toWaypoints(query);
    assertRouteLength(waypoints);
    return {
      outline: createCorridorOutline(this.routing.getRoute(waypoints).path, query.corridorKm),
    };
  }

  /** The radius is a straight line, as the map draws it. Each result's distance is by road. */
  async searchNearby(viewer: UserRow, query: NearbyQuery): Promise<SearchResults> {
    const center = projectSearchPosition(query);
    const entries = await this.listNearbyEntries({
      ...query,
      center,
      filters: this.createFilters(viewer, query),
      limit: MAX_RESULT_COUNT + 1,
    });
    const table = this.routing.getLegTable(center);
    const matches = entries.map((entry) => ({
      entry,
      extraLeg: roundLeg(table.getLeg(entry)),
    }));
    const bestMatches = rankMatches(matches, query.sort, 'distanceKm');
    return toNearbyResults(await this.loadPage(bestMatches, matches.length));
  }

  /** Lists a trip's candidates: the parcels with the shortest detours, and the best paid. */
  async listParcelsAlongRoute(viewerId: string, query: TripQuery): Promise<ParcelRow[]> {
    const { waypoints, corridorKm, maxDetourMinutes, ...filters } = query;
    const { matches } = await this.routeSearch.findMatches(waypoints, corridorKm, {
      ...filters,
      viewerId,
      today: toCalendarDate(this.clock.now()),
    });
    const reachableMatches = matches.filter(
      ({ extraLeg }) => extraLeg.durationMinutes <= maxDetourMinutes,
    );
    const bestMatches = [
      ...rankMatches(reachableMatches, 'detour', 'durationMinutes'),
      ...rankMatches(reachableMatches, 'price', 'durationMinutes'),
    ];
    return this.repository.listParcels(bestMatches.map(({ entry }) => entry.sequence));
  }

  private async listNearbyEntries(query: RadiusQuery): Promise<NearbyEntry[]> {
    const innerRadiiKm = query.sort === 'detour' ? INNER_RADII_KM : [];
    for (const radiusKm of innerRadiiKm.filter((radiusKm) => radiusKm < query.radiusKm)) {
      const nearestEntries = await this.repository.listWithinRadius({ ...query, radiusKm });
      if (nearestEntries.length === query.limit) {
        return nearestEntries;
      }
    }
    return this.repository.listWithinRadius(query);
  }

  private async loadPage(bestMatches: Match[], matchCount: number): Promise<ResultPage> {
    const sequences = bestMatches.map(({ entry }) => entry.sequence);
    const rows = await this.repository.listResultRows(sequences);
    const rowsBySequence = new Map(rows.map((row) => [row.sequence, row]));
    return {
      results: bestMatches.flatMap(({ entry, extraLeg }) => {
        const row = rowsBySequence.get(entry.sequence);
        return row ? { row, extraLeg } : [];
      }),
      isTruncated: matchCount > bestMatches.length,
    };
  }

  private createFilters(viewer: UserRow, query: RouteQuery | NearbyQuery): SearchFilters {
    return {
      ...query,
      viewerId: viewer.id,
      today: toCalendarDate(this.clock.now()),
      vehicle: query.fitsVehicle ? viewer.vehicle : null,
    };
  }
}
