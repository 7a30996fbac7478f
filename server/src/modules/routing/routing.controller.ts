import { Controller, Get, Query } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { Returns } from '../../common/route.decorators.js';
import { roundLeg } from './network/link-cost.js';
import {
  type Route,
  routeSchema,
  toWaypoints,
  type WaypointsQuery,
  waypointsQuerySchema,
} from './routing.schemas.js';
import { RoutingService } from './routing.service.js';

@Controller('route')
export class RoutingController {
  constructor(private readonly routing: RoutingService) {}

  @Get()
  @LimitedAs('computation')
  @Returns(routeSchema)
  getRoute(@Query({ schema: waypointsQuerySchema }) query: WaypointsQuery): Route {
    const route = this.routing.getRoute(toWaypoints(query));
    return { ...route, ...roundLeg(route) };
  }
}
