import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns';

import { Clock } from '../../common/clock.js';
import type { Coordinates } from '../../common/coordinates.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { Session } from '../../common/route.decorators.js';
import { ArrivalNoticesService } from './arrival-notices.service.js';
import { ArrivalsService } from './arrivals.service.js';
import { DriverPositionsRepository } from './driver-positions.repository.js';

/** Within this time, the same position is a repeated request and not a driver who is standing still. */
const REPEAT_SECONDS = 5;

@Injectable()
export class PositionReportsService {
  constructor(
    private readonly repository: DriverPositionsRepository,
    private readonly arrivals: ArrivalsService,
    private readonly notices: ArrivalNoticesService,
    private readonly clock: Clock,
  ) {}

  /** Takes no lock on the parcel: it only updates a row, and so cannot revive a sharing that has ended. */
  async recordPosition(session: Session, parcelId: string, position: Coordinates): Promise<void> {
    const now = this.clock.now();
    const sharing = await this.repository.findParcelSharing(parcelId, now);
    if (sharing?.row.sessionId !== session.id || !sharing.row.position) {
      throw new ApiError(
        'sharing_ended',
        `This session shares no position for parcel ${parcelId}.`,
      );
    }
    const { parcel, row: previous } = sharing;
    if (
      isDeepStrictEqual(previous.position, position) &&
      differenceInSeconds(now, previous.updatedAt) < REPEAT_SECONDS
    ) {
      return;
    }

    const arrivalAt = this.arrivals.estimateArrivalTime(position, parcel[previous.stopName]);
    const row = { ...previous, position, arrivalAt, updatedAt: now };
    if (await this.repository.updatePosition(row)) {
      await this.arrivals.publishArrivalState(parcel);
      await this.notices.sendNoticeIfNear({ row, parcel });
    }
  }
}
