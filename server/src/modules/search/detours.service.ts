import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { getItem } from '../../common/arrays.js';
import type { PlanePoint } from '../../common/coordinates.js';
import type { Leg } from '../routing/network/link-cost.js';
import type { RoadAccess } from '../routing/road-access.js';
import { RoutingService } from '../routing/routing.service.js';
import type { RouteCorridor } from './corridor.js';
import type { ParcelEnds } from './corridor-rule.js';
import { computeDetour } from './detour.js';

type RouteLegs = Pick<RouteCorridor, 'straightLine' | 'legs'>;

const MAX_CACHED_ACCESS_COUNT = 40_000;

/** Detours by road: of many parcels from one route, or of one parcel from many routes. */
@Injectable()
export class DetoursService {
  /** Joining a position to the graph is most of a detour's cost, and public positions recur. */
  private readonly accessesByPoint = new LRUCache<number, RoadAccess>({
    max: MAX_CACHED_ACCESS_COUNT,
  });

  constructor(private readonly routing: RoutingService) {}

  createRouteCalculator({ straightLine, legs }: RouteLegs): (parcel: ParcelEnds & Leg) => Leg {
    const tables = straightLine.map((waypoint) => this.routing.getLegTable(waypoint));
    return (parcel) => {
      const pickup = this.getPublicAccess(parcel.pickup);
      const drop = this.getPublicAccess(parcel.drop);
      return computeDetour({
        routeLegs: legs,
        parcelLeg: parcel,
        getPickupLeg: (index) => getItem(tables, index).getLeg(pickup),
        getDropLeg: (index) => getItem(tables, index).getLeg(drop),
      });
    };
  }

  createParcelCalculator({ pickup, drop }: ParcelEnds): (route: RouteLegs) => Leg {
    const pickupTable = this.routing.getLegTable(pickup);
    const dropTable = this.routing.getLegTable(drop);
    const parcelLeg = pickupTable.getLeg(drop);
    return ({ straightLine, legs }) => {
      const waypoints = straightLine.map((waypoint) => this.routing.getAccess(waypoint));
      return computeDetour({
        routeLegs: legs,
        parcelLeg,
        getPickupLeg: (index) => pickupTable.getLeg(getItem(waypoints, index)),
        getDropLeg: (index) => dropTable.getLeg(getItem(waypoints, index)),
      });
    };
  }

  createPickupCalculator(origin: PlanePoint): (pickup: PlanePoint) => Leg {
    const table = this.routing.getLegTable(origin);
    return (pickup) => table.getLeg(this.getPublicAccess(pickup));
  }

  /** Public positions are at least 700 m apart, so a square of 100 m identifies one. */
  private getPublicAccess(point: PlanePoint): RoadAccess {
    const key = Math.round(point.yKm * 10) * 15_000 + Math.round(point.xKm * 10);
    let access = this.accessesByPoint.get(key);
    if (!access) {
      access = this.routing.getAccess(point);
      this.accessesByPoint.set(key, access);
    }
    return access;
  }
}
