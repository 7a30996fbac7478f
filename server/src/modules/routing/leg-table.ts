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

const NO_LINK_INDEX = -1;
const UNREACHABLE: Leg = { distanceKm: Infinity, durationMinutes: Infinity };

/**
 * The fastest legs between one position and all others, in either direction. Building it runs
 * Dijkstra's algorithm once; each lookup then takes microseconds. Path-finding packages answer for
 * one pair at a time, which is too slow for the thousands of detours in a search.
 */
export class LegTable {
  private readonly durationsMinutes: Float64Array;
  private readonly distancesKm: Float64Array;
  private readonly incomingLinkIndexes: Int32Array;

  /** No leg passes through a node whose entry in `excludedNodes` is 1. */
  constructor(
    private readonly graph: RoadGraph,
    private readonly source: RoadAccess,
    excludedNodes: Uint8Array = new Uint8Array(graph.nodes.length),
  ) {
    this.durationsMinutes = new Float64Array(graph.nodes.length).fill(Infinity);
    this.distancesKm = new Float64Array(graph.nodes.length);
    this.incomingLinkIndexes = new Int32Array(graph.nodes.length).fill(NO_LINK_INDEX);
    this.visitNodes(excludedNodes.slice());
  }

  /** Joining a position takes most of the time: pass its `RoadAccess` to read several tables. */
  getLeg(target: Position | RoadAccess): Leg {
    const access = 'links' in target ? target : getRoadAccess(this.graph, target);
    const { distanceKm, durationMinutes } = this.findFastestLeg(access);
    return { distanceKm, durationMinutes };
  }

  traceLeg(position: Position): TracedLeg {
    const { lastNode, ...leg } = this.findFastestLeg(getRoadAccess(this.graph, position));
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
    return this.durationsMinutes[nodeIndex] ?? Infinity;
  }

  private findFastestLeg(target: RoadAccess): Leg & { lastNode?: RoadNode } {
    let fastestLeg: Leg & { lastNode?: RoadNode } =
      findDirectLeg(this.source, target) ?? UNREACHABLE;
    for (const link of target.links) {
      const durationMinutes = this.getDurationMinutes(link.node.index) + link.durationMinutes;
      if (durationMinutes < fastestLeg.durationMinutes) {
        const distanceKm = this.getDistanceKm(link.node.index) + link.distanceKm;
        fastestLeg = { distanceKm, durationMinutes, lastNode: link.node };
      }
    }
    return fastestLeg;
  }

  private visitNodes(isVisited: Uint8Array): void {
    const { durationsMinutes, distancesKm, incomingLinkIndexes } = this;
    const links = this.graph.linkArrays;
    const queue = new FlatQueue<number>();
    for (const { node, distanceKm, durationMinutes } of this.source.links) {
      durationsMinutes[node.index] = durationMinutes;
      distancesKm[node.index] = distanceKm;
      queue.push(node.index, durationMinutes);
    }
    for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
      if (isVisited[index]) {
        continue;
      }
      isVisited[index] = 1;
      const startMinutes = this.getDurationMinutes(index);
      const endOffset = links.offsets[index + 1] ?? 0;
      for (let linkIndex = links.offsets[index] ?? 0; linkIndex < endOffset; linkIndex += 1) {
        const endIndex = links.endIndexes[linkIndex] ?? 0;
        const endMinutes = startMinutes + (links.durationsMinutes[linkIndex] ?? 0);
        if (endMinutes < this.getDurationMinutes(endIndex)) {
          durationsMinutes[endIndex] = endMinutes;
          distancesKm[endIndex] = this.getDistanceKm(index) + (links.distancesKm[linkIndex] ?? 0);
          incomingLinkIndexes[endIndex] = linkIndex;
          queue.push(endIndex, endMinutes);
        }
      }
    }
  }

  private findIncomingLink(nodeIndex: number): RoadLink | undefined {
    return this.graph.linkArrays.links[this.incomingLinkIndexes[nodeIndex] ?? NO_LINK_INDEX];
  }

  private getDistanceKm(nodeIndex: number): number {
    return this.distancesKm[nodeIndex] ?? Infinity;
  }
}
