import FlatQueue from 'flatqueue';

import { getItem } from '../../common/arrays.js';
import type { RoadLink } from './network/link-arrays.js';
import type { Leg } from './network/link-cost.js';
import type { RoadGraph, RoadNode } from './network/road-graph.js';
import { findDirectLeg, getRoadAccess, type Position, type RoadAccess } from './road-access.js';

/** A leg with the nodes and links that it follows, in order. A direct leg has neither. */
export interface TracedLeg extends Leg {
  nodes: RoadNode[];
  links: RoadLink[];
}

const UNREACHABLE: Leg = { distanceKm: Infinity, durationMinutes: Infinity };
const NO_INDEX = -1;

/**
 * The fastest legs between one position and all others, in either direction. It runs Dijkstra's
 * algorithm once, and only as far as its lookups need. Path-finding packages answer for one pair at
 * a time, which is too slow for the thousands of detours in a search.
 */
export class LegTable {
  private readonly durationsMinutes: Float64Array;
  private readonly distancesKm: Float64Array;
  private readonly incomingLinkIndexes: Int32Array;
  private readonly isVisited: Uint8Array;
  private readonly queue = new FlatQueue<number>();

  /** No leg passes through a node whose entry in `excludedNodes` is 1. */
  constructor(
    private readonly graph: RoadGraph,
    private readonly source: RoadAccess,
    excludedNodes?: Uint8Array,
  ) {
    const nodeCount = graph.nodes.length;
    this.durationsMinutes = new Float64Array(nodeCount).fill(Infinity);
    this.distancesKm = new Float64Array(nodeCount);
    this.incomingLinkIndexes = new Int32Array(nodeCount).fill(NO_INDEX);
    this.isVisited = excludedNodes?.slice() ?? new Uint8Array(nodeCount);
    source.nodeIndexes.forEach((nodeIndex, index) => {
      const durationMinutes = getItem(source.durationsMinutes, index);
      this.durationsMinutes[nodeIndex] = durationMinutes;
      this.distancesKm[nodeIndex] = getItem(source.distancesKm, index);
      this.queue.push(nodeIndex, durationMinutes);
    });
  }

  /** Joining a position takes most of the time: pass its `RoadAccess` to read several tables. */
  getLeg(target: Position | RoadAccess): Leg {
    const { distanceKm, durationMinutes } = this.findFastestLeg(target);
    return { distanceKm, durationMinutes };
  }

  traceLeg(target: Position | RoadAccess): TracedLeg {
    const { lastNodeIndex, ...leg } = this.findFastestLeg(target);
    const lastNode = this.graph.nodes[lastNodeIndex];
    if (!lastNode) {
      return { ...leg, nodes: [], links: [] };
    }
    const links: RoadLink[] = [];
    let link = this.findIncomingLink(lastNode.index);
    while (link) {
      links.unshift(link);
      link = this.findIncomingLink(link.startIndex);
    }
    const nodes = links.map(({ startIndex }) => getItem(this.graph.nodes, startIndex));
    return { ...leg, nodes: [...nodes, lastNode], links };
  }

  getDurationMinutes(nodeIndex: number): number {
    // A duration is final once no queued node is nearer.
    while ((this.queue.peekValue() ?? Infinity) < (this.durationsMinutes[nodeIndex] as number)) {
      this.visitNode(this.queue.pop() as number);
    }
    return this.durationsMinutes[nodeIndex] as number;
  }

  private findFastestLeg(target: Position | RoadAccess): Leg & { lastNodeIndex: number } {
    const access = 'nodeIndexes' in target ? target : getRoadAccess(this.graph, target);
    let { distanceKm, durationMinutes } =
      findDirectLeg(this.graph, this.source, access) ?? UNREACHABLE;
    let lastNodeIndex = NO_INDEX;
    for (let index = 0; index < access.nodeIndexes.length; index += 1) {
      const nodeIndex = access.nodeIndexes[index] as number;
      const minutes =
        this.getDurationMinutes(nodeIndex) + (access.durationsMinutes[index] as number);
      if (minutes < durationMinutes) {
        durationMinutes = minutes;
        distanceKm = this.getDistanceKm(nodeIndex) + (access.distancesKm[index] as number);
        lastNodeIndex = nodeIndex;
      }
    }
    return { distanceKm, durationMinutes, lastNodeIndex };
  }

  private visitNode(nodeIndex: number): void {
    if (this.isVisited[nodeIndex]) {
      return;
    }
    this.isVisited[nodeIndex] = 1;
    const { offsets, endIndexes, durationsMinutes, distancesKm } = this.graph.linkArrays;
    const startMinutes = this.durationsMinutes[nodeIndex] as number;
    const startKm = this.getDistanceKm(nodeIndex);
    const endOffset = offsets[nodeIndex + 1] as number;
    for (let index = offsets[nodeIndex] as number; index < endOffset; index += 1) {
      const endIndex = endIndexes[index] as number;
      const durationMinutes = startMinutes + (durationsMinutes[index] as number);
      if (durationMinutes < (this.durationsMinutes[endIndex] as number)) {
        this.durationsMinutes[endIndex] = durationMinutes;
        this.distancesKm[endIndex] = startKm + (distancesKm[index] as number);
        this.incomingLinkIndexes[endIndex] = index;
        this.queue.push(endIndex, durationMinutes);
      }
    }
  }

  private findIncomingLink(nodeIndex: number): RoadLink | undefined {
    return this.graph.linkArrays.links[getItem(this.incomingLinkIndexes, nodeIndex)];
  }

  private getDistanceKm(nodeIndex: number): number {
    return this.distancesKm[nodeIndex] ?? Infinity;
  }
}
