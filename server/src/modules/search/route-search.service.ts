import { Injectable } from '@nestjs/common';

import { getItem } from '../../common/arrays.js';
import type { Coordinates } from '../../common/coordinates.js';
import { getOnlyRow } from '../../database/database.js';
import { PARCEL_CELL_SIZE_KM } from '../../database/grid.js';
import type { SearchEntry } from '../../database/search-entry.js';
import type { Route } from '../routing/routing.schemas.js';
import { RoutingService } from '../routing/routing.service.js';
import { assertRouteLength, createCorridor, type RouteCorridor } from './corridor.js';
import { type CorridorIndex, createCorridorIndex } from './corridor-index.js';
import type { Corridor } from './corridor-rule.js';
import { MAX_RESULT_COUNT } from './ranking.js';
import { SearchRepository } from './search.repository.js';
import type { SearchFilters } from './search-conditions.js';

interface CountQuery {
  corridor: Corridor;
  filters: SearchFilters;
}

interface OpenQuery extends CorridorIndex {
  filters: SearchFilters;
  index: number;
  limit: number | null;
}

@Injectable()
export class RouteSearchService {
  constructor(
    private readonly repository: SearchRepository,
    private readonly routing: RoutingService,
  ) {}

  /** Returns the road through `waypoints`, and every parcel along it. */
  async findMatches(
    waypoints: Coordinates[],
    corridorKm: number,
    filters: SearchFilters,
  ): Promise<{ route: Route; corridor: RouteCorridor; entries: SearchEntry[] }> {
    assertRouteLength(waypoints);
    const route = this.routing.getRoute(waypoints);
    const corridor = createCorridor(waypoints, route, corridorKm);
    const { cellIds, isMatch } = createCorridorIndex(corridor);
    const candidates = await this.repository.listCandidates([{ cellIds, filters, limit: null }]);
    return { route, corridor, entries: getOnlyRow(candidates).filter(isMatch) };
  }

  /**
   * Returns, for each query, the number of parcels that its search would list. It reads a sample of
   * each query's candidates, then all of those whose sample holds too few matches.
   */
  async countMatches(queries: CountQuery[]): Promise<number[]> {
    const counts = queries.map(() => 0);
    let openQueries = queries.map(({ corridor, filters }, index): OpenQuery => ({
      ...createCorridorIndex(corridor),
      filters,
      index,
      limit: getSampleSize(corridor),
    }));
    while (openQueries.length > 0) {
      const samples = await this.repository.listCandidates(openQueries);
      openQueries = openQueries.flatMap((query, sampleIndex) => {
        const sample = getItem(samples, sampleIndex);
        const matchCount = sample.filter(query.isMatch, MAX_RESULT_COUNT).length;
        counts[query.index] = matchCount;
        const isIncomplete = matchCount < MAX_RESULT_COUNT && sample.length === query.limit;
        return isIncomplete ? { ...query, limit: null } : [];
      });
    }
    return counts;
  }
}

/**
 * This many candidates usually hold `MAX_RESULT_COUNT` matches: some go backwards, and each end
 * can be in a part of its cell that is outside the corridor.
 */
function getSampleSize({ corridorKm }: Corridor): number {
  return Math.round(1.5 * MAX_RESULT_COUNT * (1 + PARCEL_CELL_SIZE_KM / corridorKm) ** 2);
}
