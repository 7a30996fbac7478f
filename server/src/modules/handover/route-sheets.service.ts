import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { ParcelEventRow } from '../../database/schema/parcels.js';
import { assertBooking, assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelListing } from '../parcels/parcels.views.js';
import { listAllowedActions } from '../parcels/rules/allowed-actions.js';
import { getSchedule } from '../parcels/rules/schedule.js';
import { IN_PROGRESS_STATUSES } from '../parcels/rules/transitions.js';
import { toPublicUser } from '../users/users.views.js';
import { isCodeBlocked } from './code-lock.js';
import { HandoverRepository } from './handover.repository.js';
import type { RouteSheet } from './handover.schemas.js';

@Injectable()
export class RouteSheetsService {
  constructor(
    private readonly repository: HandoverRepository,
    private readonly parcels: ParcelsRepository,
    private readonly clock: Clock,
  ) {}

  async getRouteSheet(driverId: string, parcelId: string): Promise<RouteSheet> {
    const viewedParcel = await this.parcels.getViewedParcel(parcelId, driverId);
    const { parcel, sender } = viewedParcel;
    assertRole(parcel, driverId, 'driver');
    assertBooking(parcel);

    const { pickup, drop, pickupCode, status } = parcel;
    const lock = await this.repository.getCodeLock(
      parcelId,
      status === 'booked' ? 'pickup' : 'delivery',
    );
    const now = this.clock.now();
    return {
      ...toParcelListing(parcel),
      sender: toPublicUser(sender),
      agreedPriceCents: parcel.agreedPriceCents,
      ...getSchedule(parcel),
      access: IN_PROGRESS_STATUSES.includes(status)
        ? { pickup, drop, pickupCode, senderPhone: sender.phone }
        : null,
      codeLockedUntil: lock.lockedUntil && lock.lockedUntil > now ? lock.lockedUntil : null,
      isCodeBlocked: isCodeBlocked(lock),
      completionDeadlineAt: parcel.completionDeadlineAt,
      events: (await this.parcels.listEvents(parcelId)).map(hideAgentReason),
      allowedActions: listAllowedActions(viewedParcel, toCalendarDate(now)),
    };
  }
}

/** An agent's reason is written for the sender, except in a dispute, where both parties read it. */
function hideAgentReason<Event extends ParcelEventRow>(event: Event): Event {
  const isDisputeEvent = event.status === 'disputed' || event.previousStatus === 'disputed';
  return event.actorRole === 'agent' && !isDisputeEvent ? { ...event, reason: null } : event;
}
