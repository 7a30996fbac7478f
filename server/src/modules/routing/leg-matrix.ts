import { getItem, listAdjacentPairs } from '../../common/arrays.js';
import type { Coordinates } from '../../common/coordinates.js';
import { LegTable } from './leg-table.js';
import type { Leg } from './network/link-cost.js';
import type { RoadGraph } from './network/road-graph.js';
import { getRoadAccess, type RoadAccess } from './road-access.js';
import { buildPath } from './route-description.js';

export interface LegMatrix {
  /** Returns the index of `position`, which is the same for equal positions. */
  addPoint(position: Coordinates): number;
  /** Symmetric. It is fastest when `firstIndex` takes few distinct values. */
  getLeg(firstIndex: number, secondIndex: number): Leg;
}

interface MatrixPoint {
  position: Coordinates;
  access: RoadAccess;
  table: LegTable | undefined;
  /** By the index of the other end. */
  legs: Map<number, Leg>;
}

/** Searches the graph from a point only when a leg is read that no earlier search gives. */
export class RoadLegMatrix implements LegMatrix {
  private readonly points: MatrixPoint[] = [];
  private readonly indexesByPosition = new Map<string, number>();
  private excludedNodes: Uint8Array | undefined;

  constructor(
    private readonly graph: RoadGraph,
    private readonly getFullTable: (position: Coordinates) => LegTable,
  ) {}

  addPoint(position: Coordinates): number {
    const key = `${position.latitude} ${position.longitude}`;
    const index = this.indexesByPosition.get(key) ?? this.points.length;
    this.indexesByPosition.set(key, index);
    this.points[index] ??= {
      position,
      access: getRoadAccess(this.graph, position),
      table: undefined,
      legs: new Map(),
    };
    return index;
  }

  getLeg(firstIndex: number, secondIndex: number): Leg {
    const first = getItem(this.points, firstIndex);
    let leg = first.legs.get(secondIndex);
    if (!leg) {
      const second = getItem(this.points, secondIndex);
      leg = second.table?.getLeg(first.access) ?? this.getTable(first).getLeg(second.access);
      this.setLeg(firstIndex, secondIndex, leg);
    }
    return leg;
  }

  /** Avoids a graph search for a leg that the caller already knows. */
  setLeg(firstIndex: number, secondIndex: number, leg: Leg): void {
    getItem(this.points, firstIndex).legs.set(secondIndex, leg);
    getItem(this.points, secondIndex).legs.set(firstIndex, leg);
  }

  /**
   * Makes later searches skip the nodes that no detour of `maxDetourMinutes` from the route through
   * `pointIndexes` can reach. Legs that such a detour can use stay exact; others may be longer.
   */
  restrictToDetours(pointIndexes: number[], maxDetourMinutes: number): void {
    const excludedNodes = new Uint8Array(this.graph.nodes.length).fill(1);
    for (const [start, end] of listAdjacentPairs(this.listPoints(pointIndexes))) {
      const [startTable, endTable] = [this.getTable(start), this.getTable(end)];
      const maxMinutes = startTable.getLeg(end.access).durationMinutes + maxDetourMinutes;
      for (const { index } of this.graph.nodes) {
        if (
          startTable.getDurationMinutes(index) + endTable.getDurationMinutes(index) <=
          maxMinutes
        ) {
          excludedNodes[index] = 0;
        }
      }
    }
    this.excludedNodes = excludedNodes;
  }

  tracePath(pointIndexes: number[]): Coordinates[] {
    const points = this.listPoints(pointIndexes);
    return buildPath(
      points.map((point) => point.position),
      listAdjacentPairs(points).map(([start, end]) => this.getTable(start).traceLeg(end.access)),
    );
  }

  private listPoints(pointIndexes: number[]): MatrixPoint[] {
    return pointIndexes.map((index) => getItem(this.points, index));
  }

  private getTable(point: MatrixPoint): LegTable {
    point.table ??= this.excludedNodes
      ? new LegTable(this.graph, point.access, this.excludedNodes)
      : this.getFullTable(point.position);
    return point.table;
  }
}
