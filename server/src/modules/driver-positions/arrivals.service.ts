import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';

import { Clock } from '../../common/clock.js';
import type { Coordinates } from '../../common/coordinates.js';
import type { StopName } from '../../database/schema/tracking.js';
import { assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { RealtimeService, type SocketEvent } from '../realtime/realtime.service.js';
import { RoutingService } from '../routing/routing.service.js';
import { DriverPositionsRepository } from './driver-positions.repository.js';
import {
  type Approach,
  type ArrivalState,
  arrivalStateSchema,
} from './driver-positions.schemas.js';
import { getStaleTime } from './sharing-rules.js';

export interface ArrivalTimes {
  arrivalAt: Date;
  updatedAt: Date;
  isStale: boolean;
}

/** A driver's approach, as the sender sees it. */
@Injectable()
export class ArrivalsService {
  private readonly positionEvent: SocketEvent<{ parcelId: string }>;

  constructor(
    private readonly repository: DriverPositionsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly routing: RoutingService,
    private readonly clock: Clock,
    realtime: RealtimeService,
  ) {
    this.positionEvent = realtime.createEvent('driver.position', async ({ parcelId }) =>
      arrivalStateSchema.parse(await this.getArrivalState(parcelId)),
    );
  }

  async getSenderArrivalState(senderId: string, parcelId: string): Promise<ArrivalState> {
    assertRole(await this.parcels.getParcel(parcelId), senderId, 'sender');
    return this.getArrivalState(parcelId);
  }

  /** Checks no access. */
  async getArrivalState(parcelId: string): Promise<ArrivalState> {
    const sharing = await this.repository.findParcelSharing(parcelId, this.clock.now());
    if (!sharing) {
      return { parcelId, arrival: null };
    }
    const { stopName, position, arrivalAt, updatedAt } = sharing.row;
    const approach = position && this.getApproach(position, sharing.parcel[stopName]);
    return {
      parcelId,
      arrival: { stopName, approach, arrivalAt, updatedAt, staleAt: getStaleTime(sharing.row) },
    };
  }

  /** Unlike `getArrivalState`, this computes no route and returns no position. */
  async findArrivalTimes(parcelId: string, stopName: StopName): Promise<ArrivalTimes | undefined> {
    const now = this.clock.now();
    const row = (await this.repository.findParcelSharing(parcelId, now))?.row;
    if (row?.stopName !== stopName) {
      return undefined;
    }
    const { arrivalAt, updatedAt } = row;
    return { arrivalAt, updatedAt, isStale: getStaleTime(row) <= now };
  }

  estimateArrivalTime(position: Coordinates, door: Coordinates): Date {
    return addMinutes(
      this.clock.now(),
      Math.ceil(this.routing.getLeg(position, door).durationMinutes),
    );
  }

  /** The frame holds the whole state, so the sender's app fetches nothing. */
  publishArrivalState(parcel: { id: string; senderId: string }): Promise<void> {
    return this.positionEvent.publishTo([
      { userId: parcel.senderId, reference: { parcelId: parcel.id } },
    ]);
  }

  private getApproach(position: Coordinates, door: Coordinates): Approach {
    // A driver can be on a ferry or across a border.
    const isOffNetwork = [position, door].some((end) => this.routing.findAccessError(end));
    const { path, distanceKm } = isOffNetwork
      ? { ...this.routing.getLeg(position, door), path: [] }
      : this.routing.getRoute([position, door]);
    return { position, path, distanceKm: Math.round(distanceKm) };
  }
}
