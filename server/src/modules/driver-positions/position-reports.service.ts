import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';
import { addMilliseconds, differenceInMilliseconds } from 'date-fns';

import { Clock } from '../../common/clock.js';
import type { Coordinates } from '../../common/coordinates.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { Session } from '../../common/route.decorators.js';
import { ArrivalNoticesService } from './arrival-notices.service.js';
import { ArrivalsService } from './arrivals.service.js';
import { DriverPositionsRepository } from './driver-positions.repository.js';
import { isArrivalNear } from './sharing-rules.js';

/** Within this time, the same position is a repeated request and not a driver who is standing still. */
const REPEAT_PERIOD_MS = 5000;

@Injectable()
export class PositionReportsService {
  constructor(
    private readonly repository: DriverPositionsRepository,
    private readonly arrivals: ArrivalsService,
    private readonly notices: ArrivalNoticesService,
    private readonly clock: Clock,
  ) {}

  /** Takes no lock on the parcel: it only updates a row, so it cannot restart a sharing that has ended. */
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
    const hasMoved = !isDeepStrictEqual(previous.position, position);
    const elapsedMs = differenceInMilliseconds(now, previous.updatedAt);
    if (!hasMoved && elapsedMs < REPEAT_PERIOD_MS) {
      return;
    }

    // Most reports round to the previous position, and so need no routing.
    const arrivalAt = hasMoved
      ? this.arrivals.estimateArrivalTime(position, parcel[previous.stopName])
      : addMilliseconds(previous.arrivalAt, elapsedMs);
    const row = { ...previous, position, arrivalAt, updatedAt: now };
    // The notice precedes the update, so a stored row that is near has had its notice.
    if (!isArrivalNear(previous, previous.updatedAt)) {
      await this.notices.sendNoticeIfNear({ row, parcel });
    }
    if (await this.repository.updatePosition(row)) {
      await this.arrivals.publishArrivalState(parcel);
    }
  }
}
