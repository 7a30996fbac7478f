import { Controller, Get, Query } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { CurrentUser, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type CorridorOutline,
  type CorridorQuery,
  corridorQuerySchema,
  corridorSchema,
  type NearbyQuery,
  nearbyQuerySchema,
  type RouteQuery,
  routeQuerySchema,
  type SearchResults,
  searchResultsSchema,
} from './search.schemas.js';
import { SearchService } from './search.service.js';

@Controller('search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get('route')
  @LimitedAs('computation')
  @Returns(searchResultsSchema)
  searchParcelsAlongRoute(
    @CurrentUser() user: UserRow,
    @Query({ schema: routeQuerySchema }) query: RouteQuery,
  ): Promise<SearchResults> {
    return this.search.searchAlongRoute(user, query);
  }

  /** Apart from the results, because it is slow to compute and no filter changes it. */
  @Get('corridor')
  @LimitedAs('computation')
  @Returns(corridorSchema)
  getCorridor(@Query({ schema: corridorQuerySchema }) query: CorridorQuery): CorridorOutline {
    return this.search.getCorridor(query);
  }

  @Get('nearby')
  @LimitedAs('computation')
  @Returns(searchResultsSchema)
  searchParcelsNearby(
    @CurrentUser() user: UserRow,
    @Query({ schema: nearbyQuerySchema }) query: NearbyQuery,
  ): Promise<SearchResults> {
    return this.search.searchNearby(user, query);
  }
}
