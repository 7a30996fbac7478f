import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addHours } from 'date-fns';

import { Clock } from '../../common/clock.js';
import type { Session } from '../../common/route.decorators.js';
import { Database } from '../../database/database.js';
import type { DriverPositionRow } from '../../database/schema/driver-positions.js';
import { SessionsService } from '../auth/sessions.service.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { assertRole, assertStatus } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { ArrivalNoticesService } from './arrival-notices.service.js';
import { ArrivalsService } from './arrivals.service.js';
import { DriverPositionsRepository } from './driver-positions.repository.js';
import type { SharingForm, SharingState } from './driver-positions.schemas.js';
import {
  getStatedArrivalTime,
  matchesForm,
  MAX_SHARING_HOURS,
  STATUSES_BY_STOP,
} from './sharing-rules.js';

/** Starts and ends a driver's "I'm on my way". */
@Injectable()
export class SharingService implements OnModuleInit {
  constructor(
    private readonly repository: DriverPositionsRepository,
    private readonly arrivals: ArrivalsService,
    private readonly notices: ArrivalNoticesService,
    private readonly parcels: ParcelsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly sessions: SessionsService,
    private readonly realtime: RealtimeService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    // Every transition of a booking is a handover, a cancellation or a dispute.
    this.parcelStatus.transitionListeners.addListener(async ({ parcel, event }) => {
      if (event.previousStatus === 'booked' || event.previousStatus === 'picked_up') {
        await this.endSharing(parcel.id);
      }
    });
    this.sessions.endListeners.addListener(async ({ id, userId }) => {
      const sharing = await this.repository.findDriverSharing(userId, this.clock.now());
      if (sharing?.row.sessionId === id) {
        await this.endSharing(sharing.parcel.id);
      }
    });
    this.deadlines.registerDeadline({
      name: 'end_expired_position_sharing',
      findOverdueIds: (now) => this.repository.findExpiredParcelIds(now),
      processOverdue: (parcelId) => this.endSharing(parcelId, this.clock.now()),
    });
  }

  async getSharingState(session: Session): Promise<SharingState> {
    const sharing = await this.repository.findDriverSharing(session.user.id, this.clock.now());
    if (!sharing) {
      return { sharing: null };
    }
    const { position, sessionId, ...row } = sharing.row;
    const { townName } = sharing.parcel[row.stopName];
    return {
      sharing: {
        ...row,
        townName,
        isPositionShared: position !== null,
        isThisDevice: sessionId === session.id,
      },
    };
  }

  /** Ends the driver's sharing for any other stop. */
  startSharing(session: Session, parcelId: string, form: SharingForm): Promise<void> {
    const driverId = session.user.id;
    const { stopName, position = null } = form;
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, driverId, 'driver');
      assertStatus(parcel, [STATUSES_BY_STOP[stopName]]);
      const now = this.clock.now();
      const previous = (await this.repository.findDriverSharing(driverId, now))?.row;
      if (previous && previous.parcelId !== parcelId) {
        await this.endSharing(previous.parcelId);
      } else if (previous?.sessionId === session.id && matchesForm(previous, form)) {
        return;
      }

      const row = {
        driverId,
        parcelId,
        stopName,
        position,
        sessionId: session.id,
        arrivalAt: position
          ? this.arrivals.estimateArrivalTime(position, parcel[stopName])
          : getStatedArrivalTime(form, now),
        updatedAt: now,
        expiresAt: addHours(now, MAX_SHARING_HOURS),
      };
      await this.repository.saveSharing(row);
      await this.notices.sendNoticeIfNear({ row, parcel });
      await this.publishSharingChange(row);
    });
  }

  async stopSharing(driverId: string, parcelId: string): Promise<void> {
    assertRole(await this.parcels.getParcel(parcelId), driverId, 'driver');
    await this.endSharing(parcelId);
  }

  private endSharing(parcelId: string, expiredBy?: Date): Promise<void> {
    return this.database.runInTransaction(async () => {
      const row = await this.repository.deleteSharing(parcelId, expiredBy);
      if (row) {
        await this.publishSharingChange(row);
      }
    });
  }

  private async publishSharingChange({ parcelId, driverId }: DriverPositionRow): Promise<void> {
    await this.arrivals.publishArrivalState(await this.parcels.getParcel(parcelId));
    await this.realtime.publishChange({ resource: 'sharing', id: parcelId }, [driverId]);
  }
}
