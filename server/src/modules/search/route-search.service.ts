import { Injectable } from '@nestjs/common';

import { getItem } from '../../common/arrays.js';
import type { Coordinates } from '../../common/coordinates.js';
import type { SearchEntry } from '../../database/search-entry.js';
import { roundLeg } from '../routing/network/link-cost.js';
import type { Route } from '../routing/routing.schemas.js';
import { RoutingService } from '../routing/routing.service.js';
import { assertRouteLength, createCorridor } from './corridor.js';
import { type Corridor, isAlongCorridor } from './corridor-rule.js';
import { DetoursService } from './detours.service.js';
import { type Match, MAX_RESULT_COUNT } from './ranking.js';
import { SearchRepository } from './search.repository.js';
import type { SearchFilters } from './search-conditions.js';

/** On a busy route, this many candidates usually hold `MAX_RESULT_COUNT` matches. */
const COUNT_SAMPLE_SIZE = 1500;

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
    const entries = await this.listEntries(corridor, filters);
    const computeDetour = this.detours.createRouteCalculator(corridor);
    return {
      route,
      matches: entries.map((entry) => ({ entry, extraLeg: roundLeg(computeDetour(entry)) })),
    };
  }

  /** Returns, for each query, the number of parcels that its search would list. */
  async countMatches(queries: { corridor: Corridor; filters: SearchFilters }[]): Promise<number[]> {
    const samples = await this.repository.listCandidateSamples(queries, COUNT_SAMPLE_SIZE);
    const matchCounts: number[] = [];
    for (const [index, { corridor, filters }] of queries.entries()) {
      const sample = getItem(samples, index);
      let entries = sample.filter((candidate) => isAlongCorridor(corridor, candidate));
      if (entries.length < MAX_RESULT_COUNT && sample.length === COUNT_SAMPLE_SIZE) {
        entries = await this.listEntries(corridor, filters);
      }
      matchCounts.push(Math.min(entries.length, MAX_RESULT_COUNT));
    }
    return matchCounts;
  }

  private async listEntries(corridor: Corridor, filters: SearchFilters): Promise<SearchEntry[]> {
    const candidates = await this.repository.listCandidates({ corridor, filters });
    return candidates.filter((candidate) => isAlongCorridor(corridor, candidate));
  }
}
