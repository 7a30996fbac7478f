import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';

import { splitIntoBatches } from '../../common/arrays.js';
import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { Coordinates } from '../../common/coordinates.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import type { SearchEntry } from '../../database/search-entry.js';
import { roundLeg } from '../routing/network/link-cost.js';
import { toWaypoints } from '../routing/routing.schemas.js';
import { RoutingService } from '../routing/routing.service.js';
import { assertRouteLength, projectSearchPosition, type RouteCorridor } from './corridor.js';
import { createCorridorOutline } from './corridor-outline.js';
import { DetoursService } from './detours.service.js';
import { type Match, rankMatches, selectBestPaid } from './ranking.js';
import type { ResultRow } from './result-rows.js';
import { RouteSearchService } from './route-search.service.js';
import { SearchRepository } from './search.repository.js';
import type {
  CorridorOutline,
  CorridorQuery,
  NearbyQuery,
  RouteQuery,
  SearchResults,
} from './search.schemas.js';
import { toNearbyResults, toRouteResults } from './search.views.js';
import type { ParcelFilters, SearchFilters } from './search-conditions.js';

interface TripQuery extends ParcelFilters {
  waypoints: Coordinates[];
  corridorKm: number;
  maxDetourMinutes: number;
}

/** About 2 ms of work. */
const DETOUR_BATCH_SIZE = 2000;

@Injectable()
export class SearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly routeSearch: RouteSearchService,
    private readonly routing: RoutingService,
    private readonly detours: DetoursService,
    private readonly clock: Clock,
  ) {}

  async searchAlongRoute(viewer: UserRow, query: RouteQuery): Promise<SearchResults> {
    const { route, corridor, entries } = await this.routeSearch.findMatches(
      toWaypoints(query),
      query.corridorKm,
      this.createFilters(viewer, query),
    );
    const rankedEntries = query.sort === 'price' ? selectBestPaid(entries) : entries;
    const matches = await this.addDetours(corridor, rankedEntries);
    const bestMatches = rankMatches(matches, query.sort, 'durationMinutes');
    const results = await this.loadRows(bestMatches);
    const isTruncated = entries.length > bestMatches.length;
    return toRouteResults({ results, isTruncated }, route, query.corridorKm);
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
    const filters = this.createFilters(viewer, query);
    const radiusQuery = { center, radiusKm: query.radiusKm, filters };
    const rows = await (query.sort === 'price'
      ? this.repository.listBestPaidRows(radiusQuery)
      : this.repository.listNearestRows(radiusQuery));
    const computeLeg = this.detours.createPickupCalculator(center);
    const matches = rows.map((row) => ({
      entry: row,
      extraLeg: roundLeg(computeLeg(row.pickupPoint)),
    }));
    const results = rankMatches(matches, query.sort, 'distanceKm');
    return toNearbyResults({ results, isTruncated: rows.length > results.length });
  }

  /** Lists a trip's candidates: the parcels with the shortest detours, and the best paid. */
  async listParcelsAlongRoute(viewerId: string, query: TripQuery): Promise<ParcelRow[]> {
    const { waypoints, corridorKm, maxDetourMinutes, ...filters } = query;
    const { corridor, entries } = await this.routeSearch.findMatches(waypoints, corridorKm, {
      ...filters,
      viewerId,
      today: toCalendarDate(this.clock.now()),
    });
    const matches = await this.addDetours(corridor, entries);
    const reachableMatches = matches.filter(
      ({ extraLeg }) => extraLeg.durationMinutes <= maxDetourMinutes,
    );
    const bestMatches = [
      ...rankMatches(reachableMatches, 'detour', 'durationMinutes'),
      ...rankMatches(reachableMatches, 'price', 'durationMinutes'),
    ];
    return this.repository.listParcels(bestMatches.map(({ entry }) => entry.sequence));
  }

  private async addDetours(corridor: RouteCorridor, entries: SearchEntry[]): Promise<Match[]> {
    const computeDetour = this.detours.createRouteCalculator(corridor);
    const matches: Match[] = [];
    for (const batch of splitIntoBatches(entries, DETOUR_BATCH_SIZE)) {
      // Other requests run between the batches of a long route.
      if (batch.length < entries.length) {
        await setImmediate();
      }
      matches.push(...batch.map((entry) => ({ entry, extraLeg: roundLeg(computeDetour(entry)) })));
    }
    return matches;
  }

  private async loadRows(matches: Match[]): Promise<Match<ResultRow>[]> {
    const rows = await this.repository.listResultRows(matches.map(({ entry }) => entry.sequence));
    const rowsBySequence = new Map(rows.map((row) => [row.sequence, row]));
    return matches.flatMap(({ entry, extraLeg }) => {
      const row = rowsBySequence.get(entry.sequence);
      return row ? { entry: row, extraLeg } : [];
    });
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
