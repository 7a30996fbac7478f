import { createHash } from 'node:crypto';

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { listAdjacentPairs } from '../../common/arrays.js';
import type { Coordinates } from '../../common/coordinates.js';
import { ApiError } from '../../common/errors/api-error.js';
import { RoadLegMatrix } from './leg-matrix.js';
import { LegTable } from './leg-table.js';
import { type Border, readBorder } from './network/border.js';
import { type Leg, sumLegs } from './network/link-cost.js';
import { buildRoadGraph, type RoadGraph } from './network/road-graph.js';
import { readRoads, type Road } from './network/road-table.js';
import {
  type AccessErrorCode,
  findAccessError,
  getRoadAccess,
  type Position,
  type RoadAccess,
  toPlanePoint,
} from './road-access.js';
import { buildPath, listFerryNames, listMainRoadNames } from './route-description.js';
import { RoutingRepository } from './routing.repository.js';
import type { Route } from './routing.schemas.js';

interface Network {
  graph: RoadGraph;
  border: Border;
}

/** It depends on bundled data alone, so all applications in a process share one. */
let sharedNetwork: Network | undefined;

/** Routes, distances and driving times on the bundled road network. Results are not rounded. */
@Injectable()
export class RoutingService implements OnModuleInit {
  /** A search reads the same tables for its route, its detours and each filter. Each takes 150 kB. */
  private readonly recentTables = new LRUCache<string, LegTable>({ max: 128 });

  constructor(private readonly repository: RoutingRepository) {}

  async onModuleInit(): Promise<void> {
    if (!sharedNetwork) {
      const [towns, border] = await Promise.all([this.repository.listTowns(), readBorder()]);
      sharedNetwork = { graph: buildRoadGraph(towns, await readRoads(towns)), border };
    }
  }

  /** The fastest route through `waypoints`, in order. Throws `outside_france` or `no_road`. */
  getRoute(waypoints: Coordinates[]): Route & { legs: Leg[] } {
    this.assertReachable(waypoints);
    const legs = listAdjacentPairs(waypoints).map(([start, end]) =>
      this.getLegTable(start).traceLeg(end),
    );
    const links = legs.flatMap((leg) => leg.links);
    return {
      ...sumLegs(legs),
      legs: legs.map(({ distanceKm, durationMinutes }) => ({ distanceKm, durationMinutes })),
      path: buildPath(waypoints, legs),
      roadNames: listMainRoadNames(links),
      ferryNames: listFerryNames(links),
    };
  }

  /** Never throws: a stored position that has no road is joined to the nearest one. */
  getLeg(from: Position, to: Position): Leg {
    return this.getLegTable(from).getLeg(to);
  }

  /** For many legs that share one end. It costs as much as the longest `getLeg`. */
  getLegTable(position: Position): LegTable {
    const point = toPlanePoint(position);
    const key = `${point.xKm} ${point.yKm}`;
    const table = this.recentTables.get(key) ?? new LegTable(this.graph, this.getAccess(point));
    this.recentTables.set(key, table);
    return table;
  }

  /** For the legs between many positions, of which only some will be visited. */
  createLegMatrix(): RoadLegMatrix {
    return new RoadLegMatrix(this.graph, (position) => this.getLegTable(position));
  }

  getAccess(position: Position): RoadAccess {
    return getRoadAccess(this.graph, position);
  }

  /** A hash that changes whenever a route can: with the table, a town's position or a speed. */
  computeNetworkVersion(): string {
    const { durationsMinutes } = this.graph.linkArrays;
    return createHash('sha256').update(Float32Array.from(durationsMinutes)).digest('hex');
  }

  findAccessError(coordinates: Coordinates): AccessErrorCode | undefined {
    const { graph, border } = getNetwork();
    return findAccessError(graph, border, coordinates);
  }

  listRoads(): Road[] {
    return this.graph.roads;
  }

  assertReachable(waypoints: Coordinates[]): void {
    waypoints.forEach((waypoint, index) => {
      const errorCode = this.findAccessError(waypoint);
      if (errorCode) {
        throw new ApiError(errorCode, `The waypoint at index ${index} is off the road network.`);
      }
    });
  }

  private get graph(): RoadGraph {
    return getNetwork().graph;
  }
}

function getNetwork(): Network {
  if (!sharedNetwork) {
    throw new Error('RoutingService was used before onModuleInit built the graph.');
  }
  return sharedNetwork;
}
