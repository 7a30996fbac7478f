import { Injectable } from '@nestjs/common';

import { getItem } from '../../common/arrays.js';
import type { Coordinates } from '../../common/coordinates.js';
import { roundLeg } from '../routing/network/link-cost.js';
import type { Route } from '../routing/routing.schemas.js';
import { RoutingService } from '../routing/routing.service.js';
import { assertRouteLength, createCorridor } from './corridor.js';
import { isAlongCorridor } from './corridor-rule.js';
import { DetoursService } from './detours.service.js';
import { type Match, MAX_RESULT_COUNT } from './ranking.js';
import { type CandidateQuery, SearchRepository } from './search.repository.js';
import type { SearchFilters } from './search-conditions.js';

/** On a busy route, this many candidates usually hold `MAX_RESULT_COUNT` matches. */
const COUNT_SAMPLE_SIZE = 500;

@Injectable()
export class RouteSearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly routing: RoutingService,
    private readonly detours: DetoursService,
  ) {}

  /** Returns the road through `waypoints`, and every parcel along it with its detour. */
  async findMatches(
    waypoints: Coordinates[],
    corridorKm: number,
    filters: SearchFilters,
  ): Promise<{ route: Route; matches: Match[] }> {
    assertRouteLength(waypoints);
    const route = this.routing.getRoute(waypoints);
    const corridor = createCorridor(waypoints, route, corridorKm);
    const candidates = await this.repository.listCandidates({ corridor, filters });
    const entries = candidates.filter((candidate) => isAlongCorridor(corridor, candidate));
    const computeDetour = this.detours.createRouteCalculator(corridor);
    return {
      route,
      matches: entries.map((entry) => ({ entry, extraLeg: roundLeg(computeDetour(entry)) })),
    };
  }

  /** Returns, for each query, the number of parcels that its search would list. */
  async countMatches(queries: CandidateQuery[]): Promise<number[]> {
    const countsByQuery = new Map<CandidateQuery, number>();
    for (const limit of [COUNT_SAMPLE_SIZE, null]) {
      const openQueries = queries.filter((query) => !countsByQuery.has(query));
      if (openQueries.length === 0) {
        break;
      }
      const samples = await this.repository.listCandidateSamples(openQueries, limit);
      openQueries.forEach((query, index) => {
        const sample = getItem(samples, index);
        const matchCount = sample.filter((entry) => isAlongCorridor(query.corridor, entry)).length;
        if (matchCount >= MAX_RESULT_COUNT || sample.length !== limit) {
          countsByQuery.set(query, Math.min(matchCount, MAX_RESULT_COUNT));
        }
      });
    }
    return queries.map((query) => countsByQuery.get(query) ?? 0);
  }
}
