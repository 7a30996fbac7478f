import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Listeners } from '../../common/listeners.js';
import { Database } from '../../database/database.js';
import { insertRow, updateRow } from '../../database/row-writes.js';
import {
  type ActorRole,
  type ParcelEventRow,
  parcelEvents,
  type ParcelRow,
  parcels,
  type ParcelStatus,
} from '../../database/schema/parcels.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import type { ParcelColumns } from './parcel-writes.repository.js';
import { ParcelsRepository } from './parcels.repository.js';
import { canTransition } from './rules/transitions.js';

/** Who changes a status, and the evidence that goes into the parcel's history. */
export interface TransitionCause {
  actorRole: ActorRole;
  actorId?: string;
  reason?: string;
  reasonCode?: ParcelEventRow['reasonCode'];
  photoId?: string;
  deviceTime?: Date;
}

interface Transition extends TransitionCause {
  status: ParcelStatus;
  /** Other columns that change with the status. */
  changes?: Partial<ParcelColumns>;
}

interface RecordedTransition {
  parcel: ParcelRow;
  event: ParcelEventRow;
}

@Injectable()
export class ParcelStatusService {
  readonly transitionListeners = new Listeners<RecordedTransition>();

  constructor(
    private readonly repository: ParcelsRepository,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The only function that changes a parcel's status. */
  transitionParcel(parcelId: string, transition: Transition): Promise<ParcelRow> {
    const { status, actorRole } = transition;
    return this.database.runInTransaction(async () => {
      const { status: previousStatus } = await this.repository.lockParcel(parcelId);
      if (!canTransition(previousStatus, status, actorRole)) {
        throw new ApiError(
          'action_not_allowed',
          `Role ${actorRole} cannot move parcel ${parcelId} from ${previousStatus} to ${status}.`,
        );
      }
      const { parcel, event } = await this.writeTransition(parcelId, previousStatus, transition);
      await this.transitionListeners.emitEvent({ parcel, event });

      const partyIds = [parcel.senderId, parcel.driverId].filter((userId) => userId !== null);
      await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, partyIds);
      return parcel;
    });
  }

  /** Private, and not in a repository, so that no other class can write a status. */
  private async writeTransition(
    parcelId: string,
    previousStatus: ParcelStatus,
    { changes, ...transition }: Transition,
  ): Promise<RecordedTransition> {
    const { executor } = this.database;
    const event = { ...transition, parcelId, previousStatus, createdAt: this.clock.now() };
    return {
      parcel: await updateRow(executor, parcels, parcelId, { ...changes, status: event.status }),
      event: await insertRow(executor, parcelEvents, event),
    };
  }
}
